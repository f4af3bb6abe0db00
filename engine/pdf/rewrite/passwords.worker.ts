import type { PdfSource, WrittenPdf } from '@/engine/protocol/pdfView';
import type { Assets, Task, TaskContext } from '@/engine/worker/task';

import { openForRewrite } from './openForRewrite';
import { passwordProtection, type Protection } from './protection';
import { writePdf } from './writePdf';

const OPENING_SHARE = 0.2;

/** WebAssembly is compiled as it first runs, so this makes a key that nothing uses. */
export function warm(assets: Assets): Promise<Protection> {
  return passwordProtection('rehearsal', assets);
}

async function copyUnder(
  protection: Protection | null,
  { output, ...source }: PdfSource & { output: string },
  task: TaskContext,
): Promise<WrittenPdf> {
  task.progress(0, 'Reading');
  const { document } = await openForRewrite({ ...source, keepsProtection: false }, task);
  return writePdf({ document, protection }, output, task, (fraction) =>
    task.progress(OPENING_SHARE + (1 - OPENING_SHARE) * fraction, protection ? 'Encrypting' : 'Writing'),
  );
}

export const protectPdf: Task<'protectPdf'> = async ({ newPassword, ...request }, task) =>
  copyUnder(await passwordProtection(newPassword, task), request, task);

export const unlockPdf: Task<'unlockPdf'> = (request, task) => copyUnder(null, request, task);
