import SquareUser from 'lucide-react-native/icons/square-user';

import { defineTool } from '@/features/job';

import { PassportPhotoScreen } from './screens/PassportPhotoScreen';
import { makePhoto } from './services/makePhoto';
import { defaultOptions } from './services/options';

declare module '@/constants/toolIds' {
  interface ToolIds {
    passportPhoto: true;
  }
}

export const passportPhoto = defineTool({
  id: 'passportPhoto',
  title: 'Passport Photo',
  line: 'Official sizes, to print or upload',
  icon: SquareUser,
  hue: 'photo',
  accepts: ['image'],
  minInputs: 1,
  maxInputs: 1,
  warms: { inspectImage: 1, measurePortrait: 1, finishImage: 1 },
  defaultOptions,
  run: makePhoto,
  Screen: PassportPhotoScreen,
});
