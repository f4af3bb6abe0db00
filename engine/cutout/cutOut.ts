import { createSurface, pixelsOf, resized, type Picture, type Surface } from '@/engine/image/canvas';
import { limitedSize } from '@/utils/geometry';

import type { Mask, Pixels } from './grid';
import { Matte } from './Matte';
import { refineMask } from './refineMask';

export const MATTE_SIDE = 1024;

/** The small copy on which a picture's edges are worked out. */
export function mattingCopy(picture: Picture): Pixels {
  // An ImageData's fields are getters, which are slow in a loop.
  const { data, width, height } = pixelsOf(resized(picture, limitedSize(picture, MATTE_SIDE), 'white'));
  return { data, width, height };
}

/**
 * The picture's subject with clean edges, on a colour or on nothing. `coarse` is a model's mask of this same picture,
 * which must fit one canvas.
 */
export function cutOut(picture: Picture, coarse: Mask, background?: string): Surface {
  const small = mattingCopy(picture);
  const pixels = pixelsOf(resized(picture, picture));
  new Matte(small, refineMask(small, coarse)).cut(pixels);
  const subject = createSurface(picture);
  subject.putImageData(pixels, 0, 0);
  return background ? resized(subject.canvas, picture, background) : subject;
}
