import ScanLine from 'lucide-react-native/icons/scan-line';

import { defineTool } from '@/features/job';
import { AppError } from '@/utils/errors';

import { ScanScreen } from './screens/ScanScreen';
import { defaultScanOptions, type ScanOptions } from './services/options';
import { saveScan } from './services/saveScan';

declare module '@/constants/toolIds' {
  interface ToolIds {
    scan: true;
  }
}

export const scan = defineTool<ScanOptions, 'image'>({
  id: 'scan',
  title: 'Scan',
  line: 'Turn paper into clean pages',
  icon: ScanLine,
  hue: 'create',
  accepts: ['image'],
  minInputs: 1,
  maxInputs: 200,
  warms: { inspectImage: 1, findPageCorners: 2, writeScanPage: 2, buildPdf: 1 },
  Screen: ScanScreen,
  defaultOptions: defaultScanOptions,
  checkInput({ facts }) {
    if (facts.pages.length > 1)
      throw new AppError('manyPages', 'This TIFF has several pages. Open it in Image to PDF.');
  },
  hasUnsavedWork: (inputs) => inputs.some(({ status }) => status !== 'refused'),
  run: saveScan,
});
