import { arrayAsString, type PDFName, type PDFRawStream } from 'pdf-lib';

import { LIMITS } from '../../rewrite/limits';
import { spelledName } from '../../shrink/contents';
import { unpacked } from '../../shrink/streams';

const LONGEST_NAME = 512;
const SLASH = '/'.charCodeAt(0);
const ENDS_NAME = new Set([...'\0\t\n\f\r ()<>[]{}/%'].map((char) => char.charCodeAt(0)));

/**
 * Every name that a content stream spells, byte for byte, which includes those of all the resources that it uses.
 * Undefined where the stream can't be unpacked.
 */
export function namesInContent(stream: PDFRawStream): PDFName[] | undefined {
  const content = unpacked(stream, LIMITS.unpackedBytes);
  if (!content) return undefined;
  const spellings = new Set<string>();
  for (let slash = content.indexOf(SLASH); slash >= 0; slash = content.indexOf(SLASH, slash + 1)) {
    let end = slash + 1;
    while (end < content.length && !ENDS_NAME.has(content[end])) end++;
    spellings.add(arrayAsString(content.subarray(slash + 1, Math.min(end, slash + LONGEST_NAME))));
  }
  return [...spellings].map(spelledName);
}
