import type { Pixels } from '@/engine/image/warp';
import type { Size } from '@/utils/geometry';

import { planeOf, quantile, withoutMarks, type Plane } from '../plane';

/** The search works at about this size, and all its lengths are in such pixels. */
export const SCENE_SIDE = 320;
const WHITE = 240;
const MOST_GAIN = 3;

/** A small copy of the photo, evenly exposed and with its writing erased, so that a page is one plain patch. */
export interface Scene extends Size {
  /** The photo's pixels for each of these. */
  scale: number;
  light: Plane;
  /** The light before the marks were erased. */
  marked: Plane;
  /** Red less green. */
  redness: Plane;
  /** Blue less yellow. */
  blueness: Plane;
  /** How much of the light the erased marks took, from 0 to 1. */
  ink: Plane;
}

function luma(red: number, green: number, blue: number): number {
  return (red + green + blue) / 3;
}

export function sceneOf(photo: Pixels): Scene {
  const scale = Math.max(1, Math.round(Math.max(photo.width, photo.height) / SCENE_SIDE));
  const size = { width: Math.floor(photo.width / scale), height: Math.floor(photo.height / scale) };
  const [reds, greens, blues, means] = [0, 1, 2, 3].map(() => new Float32Array(size.width * size.height));
  const { data } = photo;
  // Each block keeps its lightest value: a mean would turn small print into a grey slab with edges of its own.
  for (let y = 0; y < size.height * scale; y++) {
    for (let x = 0; x < size.width * scale; x++) {
      const from = 4 * (y * photo.width + x);
      const to = ((y / scale) | 0) * size.width + ((x / scale) | 0);
      reds[to] = Math.max(reds[to], data[from]);
      greens[to] = Math.max(greens[to], data[from + 1]);
      blues[to] = Math.max(blues[to], data[from + 2]);
      means[to] += luma(data[from], data[from + 1], data[from + 2]) / (scale * scale);
    }
  }

  const [red, green, blue] = [reds, greens, blues].map((values) => withoutMarks({ ...size, values }, 2).values);
  const light = planeOf(size, (at) => luma(red[at], green[at], blue[at])).values;
  const gain = Math.min(MOST_GAIN, WHITE / quantile(light, 0.98));
  return {
    ...size,
    scale,
    light: planeOf(size, (at) => gain * light[at]),
    marked: { ...size, values: means },
    redness: planeOf(size, (at) => gain * (red[at] - green[at])),
    blueness: planeOf(size, (at) => gain * (blue[at] - (red[at] + green[at]) / 2)),
    ink: planeOf(size, (at) => (light[at] - means[at]) / (light[at] + 20)),
  };
}
