import { attempt } from 'es-toolkit';
import { arrayAsString, PDFRawStream, type PDFObject } from 'pdf-lib';

import type { Unpack } from '../rewrite/read/createUnpacker';
import { byteString } from './trees';

const MAX_TEXT_BYTES = 100_000;

/** A long script or field value is kept as a stream. This gives it as a string, or undefined if it can't be read. */
export function unstreamed(value: PDFObject | undefined, unpack: Unpack): PDFObject | undefined {
  if (!(value instanceof PDFRawStream)) return value;
  const [, bytes] = attempt(() => unpack(value.dict, value.contents));
  return bytes && bytes.length <= MAX_TEXT_BYTES ? byteString(arrayAsString(bytes)) : undefined;
}
