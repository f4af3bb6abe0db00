import { sumBy } from 'es-toolkit';

import { pdfSource } from '@/services/job/inputs';
import type { RunContext, ToolOutcome } from '@/services/job/tool';
import { requireRewritableSize } from '@/utils/pdfSizeLimit';

export interface MergeOptions {
  bookmarkEachFile: boolean;
}

export async function runMerge({
  inputs,
  options,
  engines,
  control,
  scratchPath,
}: RunContext<MergeOptions, 'pdf'>): Promise<ToolOutcome> {
  requireRewritableSize(sumBy(inputs, (input) => input.sizeBytes));
  const sources = inputs.map((input) => ({ ...pdfSource(input), name: input.name }));
  // A file that needs a password to open outranks one that only restricts, or its pages would lie open.
  const protectedLike = inputs.findIndex(({ facts }) => facts.protection === 'password');
  const request = { ...options, sources, protectedLike, output: scratchPath('pdf') };
  const { path, pageCount } = await engines.pdf.mergePdfs(request, control);
  return { outputs: [{ path, mimeType: 'pdf', pageCount }] };
}
