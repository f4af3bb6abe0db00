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

/** Filters each row and writes it as a column, so two passes cover a square and end the right way round. */
function sweep({ width, height, values }: Plane, radius: number, kind: 'max' | 'min' | 'mean'): Plane {
  const swept = new Float32Array(values.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const first = y * width + Math.max(0, x - radius);
      const last = y * width + Math.min(width - 1, x + radius);
      let value = values[first];
      if (kind === 'max') for (let at = first + 1; at <= last; at++) value = Math.max(value, values[at]);
      else if (kind === 'min') for (let at = first + 1; at <= last; at++) value = Math.min(value, values[at]);
      else for (let at = first + 1; at <= last; at++) value += values[at];
      swept[x * height + y] = kind === 'mean' ? value / (last - first + 1) : value;
    }
  }
  return { width: height, height: width, values: swept };
}

/** Each pixel becomes the largest, the smallest or the mean of the square around it. */
export function filtered(plane: Plane, kind: 'max' | 'min' | 'mean', radius: number): Plane {
  return sweep(sweep(plane, radius, kind), radius, kind);
}

/** Erases dark marks up to twice `radius` wide, and leaves the edges of anything larger where they are. */
export function withoutMarks(plane: Plane, radius: number): Plane {
  return filtered(filtered(plane, 'max', radius), 'min', radius);
}

/** The value that `share` of the others lie below. */
export function quantile(values: ArrayLike<number>, share: number): number {
  return Float32Array.from(values).sort()[Math.round(share * (values.length - 1))];
}

/** 0 up to `from`, 1 from `to` on, and a straight line between. */
export function ramp(value: number, from: number, to: number): number {
  return Math.min(1, Math.max(0, (value - from) / (to - from)));
}
