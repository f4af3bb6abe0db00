import Images from 'lucide-react-native/icons/images';

import { MAX_WORKERS } from '@/constants/workers';
import { defineTool } from '@/features/job';

import { ImageToPdfScreen } from './screens/ImageToPdfScreen';
import { planPages, type ImageToPdfOptions } from './services/planPages';

declare module '@/constants/toolIds' {
  interface ToolIds {
    imageToPdf: true;
  }
}

export const imageToPdf = defineTool<ImageToPdfOptions, 'image'>({
  id: 'imageToPdf',
  title: 'Image to PDF',
  line: 'Put your images into one PDF',
  icon: Images,
  hue: 'create',
  accepts: ['image'],
  minInputs: 1,
  maxInputs: 100,
  warms: { inspectImage: MAX_WORKERS, buildPdf: 1 },
  Screen: ImageToPdfScreen,
  defaultOptions: () => ({ pageSize: 'a4', marginMm: 0, orientation: 'auto', picturesPerPage: 1, rotations: {} }),
  async run({ inputs, options, engines, control, scratchPath }) {
    const request = { pages: planPages(inputs, options), output: scratchPath('pdf') };
    const { path, pageCount } = await engines.pdf.buildPdf(request, control);
    return { outputs: [{ path, pageCount, mimeType: 'pdf' }] };
  },
});
