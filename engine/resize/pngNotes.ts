import { chunk } from '@/engine/image/encodePng';
import { pngLayout } from '@/engine/image/formats/png';
import { asciiBytes, bytesIn, joinBytes, type ByteRange } from '@/utils/bytes';

const SIGNATURE: ByteRange = { start: 0, end: 8 };
/** What a decoder reads. A location can hide in any other chunk. */
const PICTURE_CHUNKS = 'IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP cICP sBIT pHYs acTL fcTL fdAT'.split(' ');

/** With the length and type before the data, and the checksum after it. */
function wholeChunk({ start, end }: ByteRange): ByteRange {
  return { start: start - 8, end: end + 4 };
}

export function pngWithoutNotes(bytes: Uint8Array): Uint8Array {
  const { chunks } = pngLayout(bytes);
  const kept = PICTURE_CHUNKS.flatMap((type) => chunks[type] ?? []).sort((a, b) => a.start - b.start);
  return bytesIn(bytes, [SIGNATURE, ...kept.map(wholeChunk)]);
}

/** Grows a smaller file to `minBytes`, or a few bytes more, with a blank comment. */
export function paddedPng(bytes: Uint8Array, minBytes: number): Uint8Array {
  if (bytes.length >= minBytes) return bytes;
  const comment = (length: number): Uint8Array =>
    chunk('tEXt', asciiBytes('Comment\0'), new Uint8Array(Math.max(0, length)).fill(0x20));
  const { start } = wholeChunk(pngLayout(bytes).chunks.IEND![0]);
  const padding = comment(minBytes - bytes.length - comment(0).length);
  return joinBytes([bytes.subarray(0, start), padding, bytes.subarray(start)]);
}
