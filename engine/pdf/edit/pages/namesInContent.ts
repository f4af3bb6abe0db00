import { arrayAsString, decodePDFRawStream, PDFName, PDFRawStream, type PDFStream } from 'pdf-lib';

import { valueAt } from '../../rewrite/entries';
import { LIMITS, pastLimit } from '../../rewrite/limits';

const STEP_BYTES = 64 * 1024;
const LONGEST_NAME = 3 * 127;
const SLASH = '/'.charCodeAt(0);
const ENDS_NAME = new Set([...'\0\t\n\f\r ()<>[]{}/%'].map((char) => char.charCodeAt(0)));

/**
 * Every name that a content stream spells, which includes those of all the resources that it uses.
 * Undefined where the stream can't be unpacked.
 */
export function namesInContent(stream: PDFStream): PDFName[] | undefined {
  // pdf-lib would ignore a predictor, and return other bytes than a reader sees.
  if (String(valueAt(stream.dict, 'DecodeParms')).includes('/Predictor')) return undefined;
  const names = new Set<string>();
  let name: number[] | undefined;
  function take(byte: number): void {
    if (name && (ENDS_NAME.has(byte) || name.push(byte) > LONGEST_NAME)) {
      names.add(arrayAsString(name));
      name = undefined;
    }
    if (byte === SLASH) name = [];
  }

  let length = 0;
  try {
    const content = decodePDFRawStream(PDFRawStream.of(stream.dict, stream.getContents()));
    for (let bytes; length <= LIMITS.unpackedBytes && (bytes = content.getBytes(STEP_BYTES)).length > 0;) {
      for (const byte of bytes) take(byte);
      length += bytes.length;
    }
  } catch {
    return undefined;
  }
  if (length > LIMITS.unpackedBytes) throw pastLimit('unpackedBytes');
  take(0);
  return [...names].map((spelled) => PDFName.of(spelled.replace(/#../g, (escape) => escape.toUpperCase())));
}
