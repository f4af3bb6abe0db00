import { bigEndian, bytesIn, viewOf } from '@/utils/bytes';
import { FRAME, FRAME_MARKERS, HEAD_BYTES, jpegSegments, MARKER, newSegment } from '@/utils/jpegSegments';

/** A scan is a row of square units. Each of a unit's blocks is coded by the tables for luma, 0, or for chroma, 1. */
const UNITS = {
  gray: { side: 8, blocks: [0] },
  rgb: { side: 16, blocks: [0, 0, 0, 0, 1, 1] },
};
export type JpegColors = keyof typeof UNITS;

type Bytes = Uint8Array<ArrayBuffer>;

/** A strip that was encoded as a JPEG of its own, in pieces. */
export interface CodedStrip {
  opening: Bytes;
  frame: Bytes;
  /** Each Huffman table, after a byte that names it. */
  tables: Bytes;
  scanHeader: Bytes;
  scan: Bytes;
  units: number;
  blocks: number[];
}

/** Takes a baseline JPEG, grey or 4:2:0, that has no restart markers. */
export function codedStrip(jpeg: Bytes): CodedStrip {
  const segments = jpegSegments(jpeg);
  const { start, end } = segments.find(({ marker }) => FRAME_MARKERS.includes(marker))!;
  const frame = jpeg.subarray(start, end);
  const tables = segments.filter(({ marker }) => marker === MARKER.huffman);
  const payloads = tables.map((segment) => ({ ...segment, start: segment.start + HEAD_BYTES }));
  const scan = segments.find(({ marker }) => marker === MARKER.scan)!;
  const scanStart = scan.start + 2 + viewOf(jpeg).getUint16(scan.start + 2);
  const { side, blocks } = UNITS[frame[FRAME.components] === 1 ? 'gray' : 'rgb'];
  const unitsAlong = (offset: number): number => Math.ceil(viewOf(frame).getUint16(offset) / side);
  return {
    opening: jpeg.subarray(0, start),
    frame,
    tables: bytesIn(jpeg, payloads),
    scanHeader: jpeg.subarray(scan.start, scanStart),
    scan: jpeg.subarray(scanStart, scan.end),
    units: unitsAlong(FRAME.width) * unitsAlong(FRAME.height),
    blocks,
  };
}

/** One JPEG, with a restart marker at each seam. The strips are cut by `stripBounds`, and have the same tables. */
export async function* joinedJpeg(
  strips: Iterable<CodedStrip> | AsyncIterable<CodedStrip>,
  height: number,
): AsyncGenerator<Bytes> {
  let count = 0;
  for await (const { opening, frame, tables, scanHeader, scan, units } of strips) {
    if (count === 0) {
      frame.set(bigEndian(height, 2), FRAME.height);
      yield* [opening, frame, newSegment(MARKER.huffman, tables)];
      yield* [newSegment(MARKER.restartInterval, bigEndian(units, 2)), scanHeader];
    } else {
      yield Uint8Array.of(0xff, MARKER.firstRestart + ((count - 1) % 8));
    }
    yield scan;
    count++;
  }
  yield Uint8Array.of(0xff, MARKER.end);
}
