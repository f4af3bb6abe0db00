import { decodePDFRawStream, PDFRawStream, type PDFObject } from 'pdf-lib';

import { setEntries, valueAt, valuesAt } from '../rewrite/entries';
import { inflate } from '../rewrite/inflate';

export function filtersOf({ dict }: PDFRawStream): string[] {
  return valuesAt(dict, 'Filter').map((filter) => String(filter).slice(1));
}

export function isStream(object: PDFObject | undefined): object is PDFRawStream {
  return object instanceof PDFRawStream;
}

/** A new stream with this one's entries, but for those given. An undefined one is left out. */
export function restated(
  { dict }: PDFRawStream,
  contents: Uint8Array,
  entries: Record<string, PDFObject | undefined> = {},
): PDFRawStream {
  const copy = dict.clone();
  setEntries(copy, entries);
  return PDFRawStream.of(copy, contents);
}

/** Undefined if the stream is damaged, passes `maxBytes`, or is coded in a way that only pictures should be. */
export function unpacked(stream: PDFRawStream, maxBytes: number): Uint8Array | undefined {
  if (valueAt(stream.dict, 'DecodeParms')) return undefined;
  let data: Uint8Array | undefined = stream.contents;
  try {
    for (const Filter of filtersOf(stream)) {
      const stage = PDFRawStream.of(stream.dict.context.obj({ Filter }), data);
      data = Filter === 'FlateDecode' ? inflate(data, maxBytes) : readUpTo(stage, maxBytes);
      if (!data) return undefined;
    }
  } catch {
    return undefined;
  }
  return data;
}

function readUpTo(stream: PDFRawStream, maxBytes: number): Uint8Array | undefined {
  const decoder = decodePDFRawStream(stream);
  for (let length = 0; decoder.getByte() >= 0;) if (++length > maxBytes) return undefined;
  return decoder.decode();
}
