import { PDFName, type PDFDict, type PDFObject } from 'pdf-lib';

import { joinBytes } from '@/utils/bytes';

import { dictAt } from '../rewrite/entries';
import { isStream, unpacked } from './streams';

const MAX_CONTENT_BYTES = 32_000_000;
const MAX_TOTAL_BYTES = 400_000_000;
const LINE_FEED = [10];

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
