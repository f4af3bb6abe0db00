import Shrink from 'lucide-react-native/icons/shrink';

import { MAX_WORKERS } from '@/constants/workers';
import { defineTool } from '@/features/job';

import { ComparisonCard } from './components/ComparisonCard';
import { ResizePdfScreen } from './screens/ResizePdfScreen';
import type { ResizePdfOptions } from './services/options';
import { resize } from './services/resize';

// The engine hands the pictures on to `recodeRaster`, which the app itself never calls.
const WORKERS = { inspectPdf: 1, shrinkPdf: 1, recodeRaster: MAX_WORKERS };

declare module '@/constants/toolIds' {
  interface ToolIds {
    resizePdf: true;
  }
}

export const resizePdf = defineTool<ResizePdfOptions, 'pdf'>({
  id: 'resizePdf',
  title: 'Resize PDF',
  line: 'Make a PDF smaller',
  icon: Shrink,
  hue: 'send',
  accepts: ['pdf'],
  minInputs: 1,
  maxInputs: 1,
  protection: 'kept',
  warms: WORKERS,
  defaultOptions: () => ({ method: 'level', level: 'medium', targetKb: null }),
  shortcut: { label: 'Fit under a size', options: { method: 'fit' } },
  Screen: ResizePdfScreen,
  ResultExtras: ComparisonCard,
  run: resize,
});
