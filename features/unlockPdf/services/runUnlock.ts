import { isProtected, pdfSource, type PdfInput } from '@/services/job/inputs';
import type { RunContext, ToolOutcome } from '@/services/job/tool';
import { failure } from '@/utils/errors';

export function checkUnlockable(input: PdfInput): void {
  if (!isProtected(input)) throw failure('notProtected');
}

export async function runUnlock({
  inputs: [input],
  engines,
  control,
  scratchPath,
}: RunContext<object, 'pdf'>): Promise<ToolOutcome> {
  const { path, pageCount } = await engines.pdf.unlockPdf({ ...pdfSource(input), output: scratchPath('pdf') }, control);
  return {
    outputs: [{ path, mimeType: 'pdf', pageCount }],
    notes: ['This copy opens without a password. The original is still protected.'],
  };
}
