import { createSurface, pixelsOf, resized, type Surface } from '@/engine/image/canvas';
import { limitedSize } from '@/utils/geometry';

import type { Mask } from './grid';
import { Matte } from './Matte';
import { refineMask } from './refineMask';

/** Edges are worked out on a copy no longer than this. */
export const MATTE_SIDE = 1024;

/**
 * The picture's subject with clean edges, on a colour or on nothing. `coarse` is a model's mask of this same picture,
 * which must fit one canvas.
 */
export function cutOut(picture: ImageBitmap | OffscreenCanvas, coarse: Mask, background?: string): Surface {
  const small = pixelsOf(resized(picture, limitedSize(picture, MATTE_SIDE), 'white'));
  const pixels = pixelsOf(resized(picture, picture));
  new Matte(small, refineMask(small, coarse)).cut(pixels);
  const subject = createSurface(picture);
  subject.putImageData(pixels, 0, 0);
  return background ? resized(subject.canvas, picture, background) : subject;
}
