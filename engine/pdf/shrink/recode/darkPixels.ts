import type { Size } from '@/utils/geometry';

/** A scaled-down pixel turns to ink at this much cover. It is under half, so that thin strokes don't break. */
const INK_COVER = 0.42 * 255;
const EDGE_CONTRAST = 0.8 * 255;

/**
 * One byte a pixel, 1 where it is dark. The ink is whichever colour there is less of. Grey at the edge of a stroke is
 * rounded. Any other grey was a hairline or a copier's dots for a photo or a pale stamp, which rounding would erase,
 * so what is rounded off there is handed on to the next pixels.
 */
export function darkPixels(lumas: Uint8Array, { width, height }: Size): Uint8Array {
  const dark = new Uint8Array(width * height);
  let light = 0;
  for (let at = 0; at < lumas.length; at++) light += lumas[at] >> 7;
  const paper = light * 2 > dark.length ? 255 : 0;

  function isAtEdge(x: number, y: number): boolean {
    let least = 255;
    let most = 0;
    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
      for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
        const value = lumas[row * width + column];
        least = Math.min(least, value);
        most = Math.max(most, value);
      }
    }
    return most - least >= EDGE_CONTRAST;
  }

  const fromAbove = new Float32Array(width);
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0, fromLeft = 0; x < width; x++, at++) {
      const cover = lumas[at] ^ paper;
      const isTone = cover > 0 && cover < 255 && !isAtEdge(x, y);
      const owed = isTone ? cover + fromLeft + fromAbove[x] : cover;
      const given = owed > INK_COVER ? 255 : 0;
      fromAbove[x] = fromLeft = isTone ? (owed - given) / 2 : 0;
      dark[at] = given === paper ? 1 : 0;
    }
  }
  return dark;
}
