import { pdfSource } from '@/services/job/inputs';
import type { RunContext, ToolOutcome } from '@/services/job/tool';
import { AppError } from '@/utils/errors';

import { passwordProblem } from './passwordRules';

export interface ProtectOptions {
  /** Held in memory only: this tool keeps no draft. */
  newPassword: string;
}

export async function runProtect({
  inputs: [input],
  options: { newPassword },
  engines,
  control,
  scratchPath,
}: RunContext<ProtectOptions, 'pdf'>): Promise<ToolOutcome> {
  const problem = passwordProblem(newPassword);
  if (problem) throw new AppError('unfitPassword', problem);
  const request = { ...pdfSource(input), newPassword, output: scratchPath('pdf') };
  const { path, pageCount } = await engines.pdf.protectPdf(request, control);
  return {
    outputs: [{ path, mimeType: 'pdf', pageCount }],
    notes: ['This copy is encrypted with AES-256. If you share it, send the password separately.'],
  };
}
