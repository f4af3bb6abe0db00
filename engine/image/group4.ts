import { BitWriter } from './BitWriter';
import { RUN_CODES } from './faxCodes';

// As with the run codes, the leading 1 isn't written.
const PASS = 0b1_0001;
const HORIZONTAL = 0b1_001;
/** For an edge from three pixels left of the one above it to three pixels right. */
const VERTICAL = [0b1_0000010, 0b1_000010, 0b1_010, 0b1_1, 0b1_011, 0b1_000011, 0b1_0000011];
const END_OF_LINE = 0b1_000000000001;
const LONGEST_RUN = 2560;

/** Where the colour changes, starting from white. */
function edgesOf(row: Uint8Array): number[] {
  const edges: number[] = [];
  for (let x = row.indexOf(1); x >= 0; x = row.indexOf(1 - row[x], x)) edges.push(x);
  return edges;
}

/** CCITT Group 4 (ITU-T T.6), the fax coding that every PDF reader knows. Takes a byte a pixel, 1 for black. */
export function encodeGroup4(pixels: Uint8Array, width: number): Uint8Array {
  const bits = new BitWriter();

  function putRun(length: number, colour: number): void {
    while (length >= 64) {
      const sixtyFours = Math.min(length, LONGEST_RUN) >> 6;
      bits.put(RUN_CODES[colour][63 + sixtyFours]);
      length -= sixtyFours * 64;
    }
    bits.put(RUN_CODES[colour][length]);
  }

  /** The standard's names: a0 is the position, a1 and a2 the next edges, and b1 and b2 their likes in the row above. */
  function putRow(edges: number[], above: number[]): void {
    for (let a0 = -1, next = 0, nextAbove = 0; a0 < width;) {
      const colour = next & 1;
      while (nextAbove < above.length && above[nextAbove] <= a0) nextAbove++;
      const like = nextAbove + ((nextAbove ^ colour) & 1);
      const [a1, a2] = [edges[next] ?? width, edges[next + 1] ?? width];
      const [b1, b2] = [above[like] ?? width, above[like + 1] ?? width];
      if (b2 < a1) {
        bits.put(PASS);
        a0 = b2;
      } else if (Math.abs(a1 - b1) <= 3) {
        bits.put(VERTICAL[a1 - b1 + 3]);
        a0 = a1;
        next += 1;
      } else {
        bits.put(HORIZONTAL);
        putRun(a1 - Math.max(0, a0), colour);
        putRun(a2 - a1, 1 - colour);
        a0 = a2;
        next += 2;
      }
    }
  }

  let above: number[] = [];
  for (let start = 0; start < pixels.length; start += width) {
    const edges = edgesOf(pixels.subarray(start, start + width));
    putRow(edges, above);
    above = edges;
  }
  bits.put(END_OF_LINE);
  bits.put(END_OF_LINE);
  return bits.finish(0);
}
