import type { Strip } from '@/engine/image/strips';
import type { Size } from '@/utils/geometry';

import { ramp } from '../plane';
import type { Lighting } from './lighting';
import { grayPixel, lumaAt, stretchedRows } from './tones';

const STEPS = 512;
// By the share of the paper's light: its grain turns white, print black, and the curve deepens pencil.
const TONES = Int32Array.from({ length: STEPS + 1 }, (_, step) =>
  grayPixel(Math.round(255 * ramp(step / STEPS, 0.08, 0.94) ** 1.35)),
);

/** Divides the lighting out, so paper is white in sun and shade alike. */
export function* grayscale(strips: Iterable<Strip>, size: Size, { paper }: Lighting): Generator<Strip> {
  const paperIn = stretchedRows(paper, size);
  for (const strip of strips) {
    const { data, top, width, height } = strip;
    const pixels = new Int32Array(data.buffer);
    for (let y = 0, at = 0; y < height; y++) {
      const light = paperIn(top + y);
      for (let x = 0; x < width; x++, at++)
        pixels[at] = TONES[Math.min(STEPS, ((STEPS * lumaAt(data, at)) / light[x]) | 0)];
    }
    yield strip;
  }
}
