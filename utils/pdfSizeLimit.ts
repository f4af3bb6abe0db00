import { AppError } from './errors';
import { formatBytes } from './sizes';

/** A rewrite holds its inputs in memory. */
const MAX_REWRITE_BYTES = 500_000_000;

export function rewriteSizeError(bytes: number): AppError | undefined {
  if (bytes <= MAX_REWRITE_BYTES) return undefined;
  return new AppError('tooLarge', `Too large: the limit is ${formatBytes(MAX_REWRITE_BYTES)} of PDF at a time`);
}

export function requireRewritableSize(bytes: number): void {
  const error = rewriteSizeError(bytes);
  if (error) throw error;
}
