import { sumBy } from 'es-toolkit';

import { encodeGroup4 } from '@/engine/image/group4';
import type { Size } from '@/utils/geometry';

import { inflatedRows } from './inflatedRows';

/**
 * A black-and-white PNG's rows in Group 4, in which a scanned page takes about half the room. Gives nothing for a
 * dithered picture, which would grow, or for filtered rows, which are rare at one bit a pixel.
 */
export function asFax(compressed: Uint8Array[], { width, height }: Size): Uint8Array | undefined {
  const blacks = new Uint8Array(width * height);
  let at = 0;
  for (const row of inflatedRows(compressed, 1 + Math.ceil(width / 8), height)) {
    if (row[0] !== 0) return undefined;
    for (let x = 0; x < width; x++) blacks[at++] = (~row[1 + (x >> 3)] >> (7 - (x & 7))) & 1;
  }
  const fax = encodeGroup4(blacks, width);
  return fax.length < sumBy(compressed, ({ length }) => length) ? fax : undefined;
}
