import Scaling from 'lucide-react-native/icons/scaling';

import { defineTool } from '@/features/job';

import { ResizeResult } from './components/ResizeResult';
import { ResizeImageScreen } from './screens/ResizeImageScreen';
import { defaultOptions } from './services/options';
import { resizeAll } from './services/resizeAll';

declare module '@/constants/toolIds' {
  interface ToolIds {
    resizeImage: true;
  }
}

export const resizeImage = defineTool({
  id: 'resizeImage',
  title: 'Resize Image',
  line: 'The pixels and KB that a form asks for',
  icon: Scaling,
  hue: 'photo',
  accepts: ['image'],
  minInputs: 1,
  maxInputs: 50,
  warms: { inspectImage: 1, redrawImage: 3 },
  defaultOptions,
  run: resizeAll,
  Screen: ResizeImageScreen,
  ResultExtras: ResizeResult,
});
