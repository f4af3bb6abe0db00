import { failure } from '@/utils/errors';

import type { PdfInput } from './inputs';

/** A `checkInput` for tools that work on pages. */
export function refuseDynamicXfa({ facts }: PdfInput): void {
  if (facts.dynamicXfa) throw failure('dynamicXfa');
}
