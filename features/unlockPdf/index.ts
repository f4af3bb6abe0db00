import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';

import { defineTool } from '@/features/job';

import { UnlockScreen } from './screens/UnlockScreen';
import { checkUnlockable, runUnlock } from './services/runUnlock';

declare module '@/constants/toolIds' {
  interface ToolIds {
    unlockPdf: true;
  }
}

export const unlockPdf = defineTool<object, 'pdf'>({
  id: 'unlockPdf',
  title: 'Unlock PDF',
  line: 'Remove a password that you know',
  icon: LockKeyholeOpen,
  hue: 'send',
  accepts: ['pdf'],
  minInputs: 1,
  maxInputs: 1,
  protection: 'changed',
  warms: { inspectPdf: 1, unlockPdf: 1 },
  defaultOptions: () => ({}),
  checkInput: checkUnlockable,
  run: runUnlock,
  Screen: UnlockScreen,
});
