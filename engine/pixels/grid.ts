import type { Rect, Size } from '@/utils/geometry';

export type Pixels = Pick<ImageData, 'data' | 'width' | 'height'>;

/** Values in rows, stretched over a whole picture whatever its shape. */
export interface Grid extends Size {
  data: Float32Array;
}

/** One value a cell: 0 for background, 1 for subject. */
export type Mask = Grid;

export function createGrid({ width, height }: Size, channels = 1): Grid {
  return { width, height, data: new Float32Array(width * height * channels) };
}

export function gridOf({ width, height }: Size, valueAt: (index: number) => number): Grid {
  const data = new Float32Array(width * height);
  for (let index = 0; index < data.length; index++) data[index] = valueAt(index);
  return { width, height, data };
}

/** The pixel that holds a point, or the nearest one. */
export function indexAt({ width, height }: Size, x: number, y: number): number {
  return Math.min(height - 1, Math.max(0, y | 0)) * width + Math.min(width - 1, Math.max(0, x | 0));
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

export function mappedMask(mask: Mask, change: (value: number, index: number) => number): Mask {
  return gridOf(mask, (index) => change(mask.data[index], index));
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
