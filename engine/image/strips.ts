import { range } from 'es-toolkit';

import { free } from '@/engine/worker/free';
import type { Size } from '@/utils/geometry';

import { createSurface, discard, halvedToward, type Picture, type Surface } from './canvas';

// Small enough to stay in the processor's cache, and for the allocator to reuse its memory.
const STRIP_PIXELS = 1 << 17;
const JPEG_BLOCK_ROWS = 16;

/** Whole rows of a picture, from row `top`. */
export interface StripBounds extends Size {
  top: number;
}

/** `data` is RGBA, as in an ImageData. */
export interface Strip extends StripBounds {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** A picture from top to bottom. A strip may be emptied once the next is asked for. */
export type Strips = Iterable<Strip> | AsyncIterable<Strip>;

/** Cuts a picture into strips, at rows where a JPEG can be joined. */
export function stripBounds({ width, height }: Size): StripBounds[] {
  const rows = JPEG_BLOCK_ROWS * Math.ceil(STRIP_PIXELS / width / JPEG_BLOCK_ROWS);
  return range(0, height, rows).map((top) => ({ top, width, height: Math.min(rows, height - top) }));
}

/** What `draw` would paint on a canvas of `size`, however large. It may add to the transform, but not set it. */
export function* drawnStrips(size: Size, draw: (surface: Surface) => void, background?: string): Generator<Strip> {
  for (const bounds of stripBounds(size)) {
    const surface = createSurface(bounds, background);
    surface.translate(0, -bounds.top);
    draw(surface);
    const { data } = surface.getImageData(0, 0, bounds.width, bounds.height);
    discard(surface);
    yield { ...bounds, data };
    free(data);
  }
}

export function* surfaceStrips(surface: Surface): Generator<Strip> {
  for (const bounds of stripBounds(surface.canvas)) {
    const { data } = surface.getImageData(0, bounds.top, bounds.width, bounds.height);
    yield { ...bounds, data };
    free(data);
  }
}

/** A picture's pixels, stretched to `size`. */
export function* pictureStrips(picture: Picture, size: Size = picture, background?: string): Generator<Strip> {
  const halved = halvedToward(picture, size);
  const source = halved?.canvas ?? picture;
  yield* drawnStrips(size, (surface) => surface.drawImage(source, 0, 0, size.width, size.height), background);
  if (halved) discard(halved);
}

export function isOpaque({ data }: Strip): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha] < 255) return false;
  return true;
}

export function hasTransparency(picture: Picture): boolean {
  for (const strip of pictureStrips(picture)) if (!isOpaque(strip)) return true;
  return false;
}
