import { range } from 'es-toolkit';

import { withoutMarks } from '@/engine/pixels/filters';
import type { Grid, Pixels } from '@/engine/pixels/grid';
import { quantile } from '@/engine/pixels/numbers';
import type { Size } from '@/utils/geometry';

/** The search works at about this size, and all its lengths are in such pixels. */
const SCENE_SIDE = 320;
const WHITE = 240;
const MOST_GAIN = 3;

/** A small copy of the photo, evenly exposed and with its writing erased, so that a page is one plain patch. */
export interface Scene extends Size {
  /** The photo's pixels for each of these. */
  scale: number;
  light: Grid;
  /** The light before the marks were erased. */
  marked: Grid;
  /** Red less green. */
  redness: Grid;
  /** Blue less yellow. */
  blueness: Grid;
  /** How much of the light the erased marks took, from 0 to 1. */
  ink: Grid;
}

export function sceneOf(photo: Pixels): Scene {
  const scale = Math.max(1, Math.round(Math.max(photo.width, photo.height) / SCENE_SIDE));
  const size = { width: Math.floor(photo.width / scale), height: Math.floor(photo.height / scale) };
  const [reds, greens, blues, means] = range(4).map(() => new Float32Array(size.width * size.height));
  const { data } = photo;
  // Each block keeps its lightest pixel: a mean would turn small print into a grey slab with edges of its own.
  for (let block = 0; block < means.length; block++) {
    const corner = scale * (Math.floor(block / size.width) * photo.width + (block % size.width));
    let [lightest, total] = [0, 0];
    for (let row = corner; row < corner + scale * photo.width; row += photo.width) {
      for (let at = 4 * row; at < 4 * (row + scale); at += 4) {
        const sum = data[at] + data[at + 1] + data[at + 2];
        total += sum;
        if (sum <= lightest) continue;
        lightest = sum;
        reds[block] = data[at];
        greens[block] = data[at + 1];
        blues[block] = data[at + 2];
      }
    }
    means[block] = total / (3 * scale * scale);
  }

  const [red, green, blue] = [reds, greens, blues].map((data) => withoutMarks({ ...size, data }, 2).data);
  const sample = range(0, green.length, 37).map((at) => Math.max(red[at], green[at], blue[at]));
  const gain = Math.min(MOST_GAIN, WHITE / quantile(sample, 0.98));
  const [light, redness, blueness, ink] = range(4).map(() => ({ ...size, data: new Float32Array(means.length) }));
  for (let at = 0; at < means.length; at++) {
    const ground = (red[at] + green[at] + blue[at]) / 3;
    light.data[at] = gain * ground;
    redness.data[at] = gain * (red[at] - green[at]);
    blueness.data[at] = gain * (blue[at] - (red[at] + green[at]) / 2);
    ink.data[at] = (ground - means[at]) / (ground + 20);
  }
  return { ...size, scale, light, marked: { ...size, data: means }, redness, blueness, ink };
}
