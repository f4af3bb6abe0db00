import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { defineTool } from '@/features/job';

import { ProtectScreen } from './screens/ProtectScreen';
import { runProtect, type ProtectOptions } from './services/runProtect';

declare module '@/constants/toolIds' {
  interface ToolIds {
    protectPdf: true;
  }
}

export const protectPdf = defineTool<ProtectOptions, 'pdf'>({
  id: 'protectPdf',
  title: 'Protect PDF',
  line: 'Make a copy that needs a password',
  icon: LockKeyhole,
  hue: 'send',
  accepts: ['pdf'],
  minInputs: 1,
  maxInputs: 1,
  protection: 'changed',
  warms: { inspectPdf: 1, protectPdf: 1 },
  defaultOptions: () => ({ newPassword: '' }),
  run: runProtect,
  Screen: ProtectScreen,
});
