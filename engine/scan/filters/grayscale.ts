import { clamp } from 'es-toolkit';

import type { Strip } from '@/engine/image/strips';
import { lumaAt } from '@/engine/pixels/luma';
import { ramp } from '@/engine/pixels/numbers';
import type { Size } from '@/utils/geometry';

import type { Lighting } from './lighting';
import { grayPixel, stretchedRows } from './tones';

const STEPS = 512;
// In shares of the paper's light. Its own grain lies above the first.
const WHITE = 0.94;
const BLACK = { print: 0.08, pencil: 0.4 };
// Thin strokes are darker than they seem in the small copy.
const HEADROOM = 0.25;

/** The grey for each share of the paper's light. A page with nothing dark on it gets more contrast. */
function tonesFor(darkestInk: number): Int32Array {
  const black = clamp(darkestInk - HEADROOM, BLACK.print, BLACK.pencil);
  return Int32Array.from({ length: STEPS + 1 }, (_, step) =>
    grayPixel(Math.round(255 * ramp(step / STEPS, black, WHITE) ** 1.35)),
  );
}

/** Divides the lighting out, so paper is white in sun and shade alike. */
export function* grayscale(strips: Iterable<Strip>, size: Size, { paper, darkestInk }: Lighting): Generator<Strip> {
  const tones = tonesFor(darkestInk);
  const paperIn = stretchedRows(paper, size);
  for (const strip of strips) {
    const { data, top, width, height } = strip;
    const pixels = new Int32Array(data.buffer);
    for (let y = 0, at = 0; y < height; y++) {
      const light = paperIn(top + y);
      for (let x = 0; x < width; x++, at++)
        pixels[at] = tones[Math.min(STEPS, ((STEPS * lumaAt(data, at)) / light[x]) | 0)];
    }
    yield strip;
  }
}
