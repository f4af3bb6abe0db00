import { createGrid, sampleGrid, type Grid, type Mask, type Pixels } from '@/engine/pixels/grid';

/** The weighted mean colour of each 2×2 block, and then its total weight. */
function halved({ width, height, data }: Pixels | Grid, weightAt: (cell: number) => number): Grid {
  const half = createGrid({ width: Math.ceil(width / 2), height: Math.ceil(height / 2) }, 4);
  const blocks = half.data;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const cell = y * width + x;
      const weight = weightAt(cell);
      if (weight === 0) continue;
      const at = ((y >> 1) * half.width + (x >> 1)) * 4;
      blocks[at + 3] += weight;
      for (let channel = 0; channel < 3; channel++) {
        blocks[at + channel] += ((data[cell * 4 + channel] - blocks[at + channel]) * weight) / blocks[at + 3];
      }
    }
  }
  return half;
}

function fillGaps(grid: Grid): Grid {
  const { width, height, data } = grid;
  if (width === 1 && height === 1) return grid;
  const coarser = fillGaps(halved(grid, (cell) => Math.min(1, data[cell * 4 + 3])));
  const around = new Float32Array(4);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 4) {
      const missing = 1 - data[at + 3];
      if (missing <= 0) continue;
      sampleGrid(coarser, (x + 0.5) / (2 * coarser.width), (y + 0.5) / (2 * coarser.height), around);
      for (let channel = 0; channel < 3; channel++)
        data[at + channel] += (around[channel] - data[at + channel]) * missing;
    }
  }
  return grid;
}

/** Carries the colours of the `known` pixels into all the others. The grid has four channels, colour first. */
export function spreadColors(pixels: Pixels, known: Mask): Grid {
  return fillGaps(halved(pixels, (cell) => known.data[cell]));
}
