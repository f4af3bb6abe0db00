import { AppError } from './errors';
import { parseTypedNumber } from './typedNumber';

/** A page as the user typed it, from 1. Throws the message for the field. */
export function parsePageNumber(typed: string, pageCount: number): number {
  const page = parseTypedNumber(typed) ?? 0;
  if (Number.isInteger(page) && page >= 1 && page <= pageCount) return page;
  throw new AppError('badPage', `Enter a page from 1 to ${pageCount}`);
}
