import { createSurface, discard, pixelsOf, resized, type Picture, type Surface } from '@/engine/image/canvas';
import type { Size } from '@/utils/geometry';

import type { Pixels } from './grid';

/** A picture on white, stretched to `size`. */
export function opaquePixels(picture: Picture, size: Size = picture): Pixels {
  const surface = resized(picture, size, 'white');
  // An ImageData's fields are getters, which are slow in a loop.
  const { data, width, height } = pixelsOf(surface);
  discard(surface);
  return { data, width, height };
}

export function surfaceOf(size: Size, strips: Iterable<Pixels & { top?: number }>): Surface {
  const surface = createSurface(size);
  for (const { data, width, top = 0 } of strips) surface.putImageData(new ImageData(data, width), 0, top);
  return surface;
}
