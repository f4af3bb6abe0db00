import FileImage from 'lucide-react-native/icons/file-image';

import { MAX_WORKERS } from '@/constants/workers';
import { defineTool } from '@/features/job';

import { PdfToJpgScreen } from './screens/PdfToJpgScreen';
import { exportPages } from './services/exportPages';
import { nearestQuality, type PdfToJpgOptions } from './services/options';

declare module '@/constants/toolIds' {
  interface ToolIds {
    pdfToJpg: true;
  }
}

export const pdfToJpg = defineTool<PdfToJpgOptions, 'pdf'>({
  id: 'pdfToJpg',
  title: 'PDF to JPG',
  line: 'Save pages as images',
  icon: FileImage,
  hue: 'rework',
  accepts: ['pdf'],
  minInputs: 1,
  maxInputs: 1,
  warms: { renderPdfPage: MAX_WORKERS },
  defaultOptions: ({ defaultJpgQuality }) => ({ quality: nearestQuality(defaultJpgQuality) }),
  Screen: PdfToJpgScreen,
  run: exportPages,
});
