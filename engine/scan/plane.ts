import type { Size } from '@/utils/geometry';

/** One number a pixel. */
export interface Plane extends Size {
  values: Float32Array;
}

export function planeOf({ width, height }: Size, valueAt: (index: number) => number): Plane {
  const values = new Float32Array(width * height);
  for (let index = 0; index < values.length; index++) values[index] = valueAt(index);
  return { width, height, values };
}

/** The pixel that holds a point, or the nearest one. */
export function indexAt({ width, height }: Size, x: number, y: number): number {
  return Math.min(height - 1, Math.max(0, y | 0)) * width + Math.min(width - 1, Math.max(0, x | 0));
}

type Filter = 'max' | 'min' | 'mean';

/** Filters each column and writes it as a row, so two passes cover a square and end the right way round. */
function sweep({ width, height, values }: Plane, kind: Filter, radius: number): Plane {
  const swept = new Float32Array(values.length);
  const row = new Float64Array(width);
  // (a + b ± |a - b|) / 2 is the larger or the smaller without a branch, which noise would make unpredictable.
  const sign = kind === 'max' ? 1 : -1;
  for (let y = 0; y < height; y++) {
    const [first, last] = [Math.max(0, y - radius), Math.min(height - 1, y + radius)];
    row.set(values.subarray(first * width, (first + 1) * width));
    for (let start = (first + 1) * width; start <= last * width; start += width) {
      if (kind === 'mean') for (let x = 0; x < width; x++) row[x] += values[start + x];
      else {
        for (let x = 0; x < width; x++) {
          const value = values[start + x];
          row[x] = (row[x] + value + sign * Math.abs(row[x] - value)) / 2;
        }
      }
    }
    const weight = kind === 'mean' ? 1 / (last - first + 1) : 1;
    for (let x = 0; x < width; x++) swept[x * height + y] = weight * row[x];
  }
  return { width: height, height: width, values: swept };
}

/** Each pixel becomes the largest, the smallest or the mean of the square around it. */
export function filtered(plane: Plane, kind: Filter, radius: number): Plane {
  return sweep(sweep(plane, kind, radius), kind, radius);
}

/** Erases dark marks up to twice `radius` wide, and leaves the edges of anything larger where they are. */
export function withoutMarks(plane: Plane, radius: number): Plane {
  return filtered(filtered(plane, 'max', radius), 'min', radius);
}

/** The value that `share` of the others lie below. */
export function quantile(values: ArrayLike<number>, share: number): number {
  return Float32Array.from(values).sort()[Math.round(share * (values.length - 1))];
}

export function quantileBy<T>(items: T[], share: number, valueOf: (item: T) => number): number {
  return quantile(items.map(valueOf), share);
}

/** 0 up to `from`, 1 from `to` on, and a straight line between. */
export function ramp(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}
