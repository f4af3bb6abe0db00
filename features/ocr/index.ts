import ScanText from 'lucide-react-native/icons/scan-text';

import { defineTool } from '@/features/job';
import { defaultOcrLanguage, OCR_WARMS } from '@/services/ocr';
import { failure } from '@/utils/errors';

import { OcrScreen } from './screens/OcrScreen';
import type { OcrOptions } from './services/options';
import { readInputs } from './services/readInputs';

declare module '@/constants/toolIds' {
  interface ToolIds {
    ocr: true;
  }
}

export const ocr = defineTool<OcrOptions, 'image' | 'pdf'>({
  id: 'ocr',
  title: 'Image to Text',
  line: 'Get editable text from a photo or a PDF',
  icon: ScanText,
  hue: 'rework',
  accepts: ['image', 'pdf'],
  minInputs: 1,
  maxInputs: 100,
  warms: { inspectImage: 1, ...OCR_WARMS },
  Screen: OcrScreen,
  defaultOptions: () => ({ language: defaultOcrLanguage(), crops: {}, text: null, readFrom: null, edited: false }),
  hasUnsavedWork: (_, { edited }) => edited,
  quotesInputs: ({ text }) => text !== null,
  async run(context) {
    const text = context.options.text ?? (await readInputs(context));
    if (!text.trim()) throw failure('noText');
    const path = context.scratchPath('txt');
    await context.storage.write(path, text);
    return { outputs: [{ path, mimeType: 'txt' }] };
  },
});
