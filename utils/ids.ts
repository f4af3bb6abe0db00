import { customAlphabet } from 'nanoid/non-secure';

/** Safe in a path and a URL, and distinct on file systems that ignore case. */
export const newId: () => string = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 10);
