import { AppError } from '@/utils/errors';
import { counted } from '@/utils/words';

const MAX_CHARACTERS = 10_000;

/** Refuses a text that is too long, where a text field's own limit would silently cut a pasted one short. */
export function typedText(typed: string, limit = MAX_CHARACTERS): string {
  const text = typed.trimEnd();
  const { length } = [...text];
  if (length > limit) throw new AppError('tooLong', `This takes up to ${counted(limit, 'character')}, not ${length}`);
  return text;
}
