import { blurred } from '@/engine/pixels/filters';
import { mappedMask, resizedMask, type Mask, type Pixels } from '@/engine/pixels/grid';
import { unit } from '@/engine/pixels/numbers';

import { solveOpacity } from './solveOpacity';

/** About the models' own resolution. */
const ROUGH_SIDE = 340;

interface Pass {
  /** How far the outline may be off, as a share of the picture's longer side. */
  doubt: number;
  /** How far a correction spreads through flat colour, as such a share too. */
  spread: number;
  /** Results this near to clear or to solid become so. */
  snap: number;
}

/** The first pass settles the patches that the models left hazy, and the second finds the hairs. */
const ROUGH: Pass = { doubt: 0.005, spread: 0.015, snap: 0.35 };
const FINE: Pass = { doubt: 0.006, spread: 0.011, snap: 0.1 };

function snapped(mask: Mask, snap: number): Mask {
  return mappedMask(mask, (value) => unit((value - snap) / (1 - 2 * snap)));
}

/** The mean of each block of about `block`×`block` pixels. */
function reduced(pixels: Pixels, block: number): Pixels {
  const width = Math.ceil(pixels.width / block);
  const height = Math.ceil(pixels.height / block);
  const sums = new Float32Array(width * height * 4);
  const { data, width: columns, height: rows } = pixels;
  for (let y = 0, from = 0; y < rows; y++) {
    const row = Math.floor(((y + 0.5) * height) / rows) * width;
    for (let x = 0; x < columns; x++, from += 4) {
      const to = (row + Math.floor(((x + 0.5) * width) / columns)) * 4;
      for (let channel = 0; channel < 3; channel++) sums[to + channel] += data[from + channel];
      sums[to + 3]++;
    }
  }
  return { width, height, data: new Uint8ClampedArray(sums.map((sum, at) => sum / sums[at | 3])) };
}

function matted(pixels: Pixels, mask: Mask, { doubt, spread }: Pass): Mask {
  const side = Math.max(pixels.width, pixels.height);
  const radius = Math.ceil(doubt * side);
  const unknown = mappedMask(blurred(mask, radius), (share) => Number(share > 0.001 && share < 0.999));
  return solveOpacity(pixels, mask, unknown, 1 / (spread * side) ** 2);
}

/** Moves a model's coarse outline onto the picture's own edges and hairs. The result has the picture's size. */
export function refineMask(pixels: Pixels, coarse: Mask): Mask {
  const small = reduced(pixels, Math.max(1, Math.round(Math.max(pixels.width, pixels.height) / ROUGH_SIDE)));
  const rough = matted(small, snapped(resizedMask(coarse, small), 0.05), ROUGH);
  return snapped(matted(pixels, snapped(resizedMask(rough, pixels), ROUGH.snap), FINE), FINE.snap);
}
