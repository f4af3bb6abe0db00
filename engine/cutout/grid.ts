import type { Rect, Size } from '@/utils/geometry';

export type Pixels = Pick<ImageData, 'data' | 'width' | 'height'>;

/** Values in rows, stretched over a whole picture whatever its shape. */
export interface Grid extends Size {
  data: Float32Array;
}

/** One value a cell: 0 for background, 1 for subject. */
export type Mask = Grid;

/** All of a picture, in fractions of it. */
export const WHOLE: Rect = { x: 0, y: 0, w: 1, h: 1 };

export function createGrid({ width, height }: Size, channels = 1): Grid {
  return { width, height, data: new Float32Array(width * height * channels) };
}

export function unit(value: number): number {
  return value < 0 ? 0 : value > 1 ? 1 : value;
}

/** Interpolates at fractions of the width and height. `values` has one place for each of the grid's channels. */
export function sampleGrid({ width, height, data }: Grid, across: number, down: number, values: Float32Array): void {
  const channels = values.length;
  const x = Math.min(Math.max(across * width - 0.5, 0), width - 1);
  const y = Math.min(Math.max(down * height - 0.5, 0), height - 1);
  const towardsRight = x - (x | 0);
  const towardsBelow = y - (y | 0);
  const right = towardsRight > 0 ? channels : 0;
  const below = towardsBelow > 0 ? width * channels : 0;
  for (let channel = 0, at = ((y | 0) * width + (x | 0)) * channels; channel < channels; channel++, at++) {
    const upper = data[at] + (data[at + right] - data[at]) * towardsRight;
    const lower = data[at + below] + (data[at + below + right] - data[at + below]) * towardsRight;
    values[channel] = upper + (lower - upper) * towardsBelow;
  }
}

export function resizedMask(mask: Mask, size: Size): Mask {
  const result = createGrid(size);
  const value = new Float32Array(1);
  for (let y = 0; y < size.height; y++) {
    for (let x = 0; x < size.width; x++) {
      sampleGrid(mask, (x + 0.5) / size.width, (y + 0.5) / size.height, value);
      result.data[y * size.width + x] = value[0];
    }
  }
  return result;
}

function blurredRowsTransposed({ width, height, data }: Mask, radius: number): Mask {
  const result = createGrid({ width: height, height: width });
  const sums = new Float64Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) sums[x + 1] = sums[x] + data[y * width + x];
    for (let x = 0; x < width; x++) {
      const from = Math.max(0, x - radius);
      const to = Math.min(width, x + radius + 1);
      result.data[x * height + y] = (sums[to] - sums[from]) / (to - from);
    }
  }
  return result;
}

/** The mean of the square around each cell. */
export function blurredMask(mask: Mask, radius: number): Mask {
  return blurredRowsTransposed(blurredRowsTransposed(mask, radius), radius);
}

export function mappedMask(mask: Mask, change: (value: number, index: number) => number): Mask {
  const result = createGrid(mask);
  for (let index = 0; index < mask.data.length; index++) result.data[index] = change(mask.data[index], index);
  return result;
}

/** Around the cells that count, in fractions of the grid. Null if none does. */
export function boundsOf({ width, height }: Size, counts: (cell: number) => boolean): Rect | null {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (!counts(y * width + x)) continue;
      left = Math.min(left, x);
      top = Math.min(top, y);
      right = Math.max(right, x + 1);
      bottom = y + 1;
    }
  }
  return right ? { x: left / width, y: top / height, w: (right - left) / width, h: (bottom - top) / height } : null;
}

export function meanOf({ data }: Mask, term: (value: number, index: number) => number | boolean): number {
  let sum = 0;
  for (let index = 0; index < data.length; index++) sum += Number(term(data[index], index));
  return sum / data.length;
}
