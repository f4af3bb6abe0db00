import WandSparkles from 'lucide-react-native/icons/wand-sparkles';

import { TRANSPARENT } from '@/constants/backgrounds';
import { defineTool } from '@/features/job';

import { BgRemoveScreen } from './screens/BgRemoveScreen';
import { strokesOn, type BgRemoveOptions } from './services/options';
import { removeBackgrounds } from './services/removeBackgrounds';

declare module '@/constants/toolIds' {
  interface ToolIds {
    bgRemove: true;
  }
}

export const bgRemove = defineTool<BgRemoveOptions, 'image'>({
  id: 'bgRemove',
  title: 'Background remove',
  line: 'Cut out a person, a product or a pet',
  icon: WandSparkles,
  hue: 'photo',
  accepts: ['image'],
  minInputs: 1,
  maxInputs: 50,
  warms: { findSubject: 1, refineSubject: 1 },
  defaultOptions: () => ({ background: TRANSPARENT, squarePx: null, strokes: {} }),
  hasUnsavedWork: (inputs, options) => inputs.some((input) => strokesOn(input, options).length > 0),
  run: removeBackgrounds,
  Screen: BgRemoveScreen,
});
