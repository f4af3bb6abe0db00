import FilePenLine from 'lucide-react-native/icons/file-pen-line';

import type { PdfEdits } from '@/engine/protocol/pdfEdit';
import { MAX_WORKERS } from '@/constants/workers';
import { defineTool } from '@/features/job';
import { pdfSource } from '@/services/job/inputs';
import { refuseDynamicXfa } from '@/services/job/pdfChecks';

import { EditPdfScreen } from './screens/EditPdfScreen';
import { hasEdits, NO_EDITS } from './services/edits';

declare module '@/constants/toolIds' {
  interface ToolIds {
    editPdf: true;
  }
}

export const editPdf = defineTool<PdfEdits, 'pdf'>({
  id: 'editPdf',
  title: 'Edit PDF',
  line: 'Mark up, fill in and sign',
  icon: FilePenLine,
  hue: 'rework',
  Screen: EditPdfScreen,
  accepts: ['pdf'],
  minInputs: 1,
  maxInputs: 1,
  protection: 'kept',
  warms: { inspectPdf: MAX_WORKERS, previewTextBlock: 1, editPdf: 1 },
  defaultOptions: () => NO_EDITS,
  checkInput: refuseDynamicXfa,
  hasUnsavedWork: (inputs, edits) => inputs.length > 0 && hasEdits(edits),
  quotesInputs: ({ annotations, fieldValues }) =>
    fieldValues.length > 0 || annotations.some(({ savedAt }) => savedAt !== undefined),

  async run({ inputs: [input], options, engines, control, scratchPath }) {
    const request = { ...options, ...pdfSource(input), output: scratchPath('pdf') };
    return { outputs: [{ ...(await engines.pdf.editPdf(request, control)), mimeType: 'pdf' }] };
  },
});
