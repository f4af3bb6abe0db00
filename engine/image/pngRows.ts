import type { Strip, Strips } from './strips';

/** Which samples of an RGBA strip are kept. `gray` and `bilevel` read the green one; `bilevel` is white from 128. */
export type Channels = 'rgba' | 'rgb' | 'gray' | 'alpha' | 'bilevel';

const SAMPLES = {
  rgba: { first: 0, count: 4 },
  rgb: { first: 0, count: 3 },
  gray: { first: 1, count: 1 },
  alpha: { first: 3, count: 1 },
};
const FILTER_UP = 2;

function bilevelRows({ data, width, height }: Strip): Uint8Array<ArrayBuffer> {
  const stride = 1 + Math.ceil(width / 8);
  const rows = new Uint8Array(stride * height);
  for (let y = 0, from = SAMPLES.gray.first; y < height; y++) {
    const row = y * stride + 1;
    for (let x = 0; x < width; x++, from += 4) rows[row + (x >> 3)] |= (data[from] & 0x80) >> (x & 7);
  }
  return rows;
}

/** Each row but the strip's first is stored as its difference from the row above, so strips don't depend on each other. */
function filteredRows({ data, width, height }: Strip, channels: keyof typeof SAMPLES): Uint8Array<ArrayBuffer> {
  const { first, count } = SAMPLES[channels];
  const rows = new Uint8Array((1 + width * count) * height);
  const above = width * 4;
  let to = 1;
  let from = first;
  for (; from < above; from += 4) {
    for (let at = from; at < from + count; at++) rows[to++] = data[at];
  }
  for (let y = 1; y < height; y++) {
    rows[to++] = FILTER_UP;
    for (let x = 0; x < width; x++, from += 4) {
      for (let at = from; at < from + count; at++) rows[to++] = data[at] - data[at - above];
    }
  }
  return rows;
}

/** Rows as PNG compresses them, which is also what a PDF's PNG predictor reads. */
export async function* pngRows(strips: Strips, channels: Channels): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  for await (const strip of strips) yield channels === 'bilevel' ? bilevelRows(strip) : filteredRows(strip, channels);
}
