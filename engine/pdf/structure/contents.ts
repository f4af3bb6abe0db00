import { arrayAsString, PDFName, type PDFDict, type PDFObject } from 'pdf-lib';

import { asciiBytes, joinBytes } from '@/utils/bytes';

import { dictAt } from '../rewrite/entries';
import { isStream, unpacked } from '../structure/streams';

const MAX_CONTENT_BYTES = 32_000_000;
const MAX_TOTAL_BYTES = 400_000_000;
const LINE_FEED = [10];
const LONGEST_NAME = 512;
const [SLASH] = asciiBytes('/');
const ENDS_NAME = new Set(asciiBytes('\0\t\n\f\r ()<>[]{}/%'));

/** The drawing instructions in these streams, joined. Undefined if any of them can't be read. */
export type ReadContents = (streams: (PDFObject | undefined)[]) => Uint8Array | undefined;

/** All reads share one allowance, so streams that inflate without end cost a bounded time. */
export function createContentsReader(): ReadContents {
  let allowance = MAX_TOTAL_BYTES;
  return (streams) => {
    const parts: ArrayLike<number>[] = [];
    let room = Math.min(allowance, MAX_CONTENT_BYTES);
    for (const stream of streams.filter(isStream)) {
      const part = room > 0 ? unpacked(stream, room) : undefined;
      allowance -= part?.length ?? Math.max(0, room);
      if (!part) return undefined;
      room -= part.length;
      parts.push(part, LINE_FEED);
    }
    return joinBytes(parts);
  };
}

/** The pictures and forms that a page or a form may draw, by name. */
export function xObjectsOf(owner: PDFDict): PDFDict | undefined {
  return dictAt(dictAt(owner, 'Resources'), 'XObject');
}

/** A name as a content stream spells it. pdf-lib decodes only upper-case escapes. */
export function spelledName(spelling: string): PDFName {
  return PDFName.of(spelling.replace(/#[\da-f]{2}/gi, (escape) => escape.toUpperCase()));
}

/** Every name that the instructions spell, byte for byte, which includes those of all the resources that they use. */
export function namesIn(content: Uint8Array): PDFName[] {
  const spellings = new Set<string>();
  for (let slash = content.indexOf(SLASH); slash >= 0; slash = content.indexOf(SLASH, slash + 1)) {
    let end = slash + 1;
    while (end < content.length && !ENDS_NAME.has(content[end])) end++;
    spellings.add(arrayAsString(content.subarray(slash + 1, Math.min(end, slash + LONGEST_NAME))));
  }
  return [...spellings].map(spelledName);
}
