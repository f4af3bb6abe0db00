import { AppError } from '@/utils/errors';

const MB = 1_000_000;

/** What one rewrite may hold in memory besides its inputs. */
export const LIMITS = {
  objects: 1_000_000,
  unpackedBytes: 128 * MB,
};

const PAST_LIMIT: Record<keyof typeof LIMITS, string> = {
  objects: `This PDF is too complex. The limit is ${LIMITS.objects / 1_000_000} million objects at a time.`,
  unpackedBytes: `This PDF is too complex. Its structure unpacks past the limit of ${LIMITS.unpackedBytes / MB} MB.`,
};

export function pastLimit(limit: keyof typeof LIMITS): AppError {
  return new AppError('tooLarge', PAST_LIMIT[limit]);
}
