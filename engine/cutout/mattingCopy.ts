import { pixelsOf, resized, type Picture } from '@/engine/image/canvas';
import type { Pixels } from '@/engine/pixels/grid';
import { limitedSize } from '@/utils/geometry';

export const MATTE_SIDE = 1024;

/** The small copy on which a picture's edges are worked out. */
export function mattingCopy(picture: Picture): Pixels {
  // An ImageData's fields are getters, which are slow in a loop.
  const { data, width, height } = pixelsOf(resized(picture, limitedSize(picture, MATTE_SIDE), 'white'));
  return { data, width, height };
}
