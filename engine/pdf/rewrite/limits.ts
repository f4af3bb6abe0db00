import { AppError } from '@/utils/errors';

const MB = 1_000_000;

/** What one rewrite may hold in memory, counted over all its inputs. */
export const LIMITS = {
  fileBytes: 600 * MB,
  objects: 1_000_000,
  unpackedBytes: 128 * MB,
};

const PAST_LIMIT: Record<keyof typeof LIMITS, string> = {
  fileBytes: `This is too large. The limit is ${LIMITS.fileBytes / MB} MB of PDF at a time.`,
  objects: `This PDF is too complex. The limit is ${LIMITS.objects / 1_000_000} million objects at a time.`,
  unpackedBytes: `This PDF is too complex. Its structure unpacks past the limit of ${LIMITS.unpackedBytes / MB} MB.`,
};

export function pastLimit(limit: keyof typeof LIMITS): AppError {
  return new AppError('tooLarge', PAST_LIMIT[limit]);
}
