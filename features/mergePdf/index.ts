import Combine from 'lucide-react-native/icons/combine';

import { defineTool } from '@/features/job';
import { refuseDynamicXfa } from '@/services/job/pdfChecks';

import { MergeScreen } from './screens/MergeScreen';
import { runMerge, type MergeOptions } from './services/runMerge';

declare module '@/constants/toolIds' {
  interface ToolIds {
    mergePdf: true;
  }
}

export const mergePdf = defineTool<MergeOptions, 'pdf'>({
  id: 'mergePdf',
  title: 'Merge PDF',
  line: 'Join PDFs into one, in your order',
  icon: Combine,
  hue: 'create',
  accepts: ['pdf'],
  minInputs: 2,
  maxInputs: 50,
  protection: 'kept',
  warms: { inspectPdf: 3, mergePdfs: 1 },
  defaultOptions: () => ({ bookmarkEachFile: false }),
  checkInput: refuseDynamicXfa,
  run: runMerge,
  Screen: MergeScreen,
});
