import type { Task } from '@/engine/worker/task';

import { MAX_CANVAS_PIXELS, previewOf, resized } from './canvas';
import { openPicture } from './openPicture';
import { hasTransparency } from './strips';

/** It has workers of its own, so that picked files don't wait to open behind each other's thumbnails. */
export const previewImage: Task<'previewImage'> = async ({ maxSide, ...source }, context) => {
  const picture = await openPicture({ ...source, maxSide: Math.min(maxSide, Math.sqrt(MAX_CANVAS_PIXELS)) }, context);
  const surface = resized(picture, picture);
  picture.close();
  return previewOf(surface, hasTransparency(surface.canvas) ? 'png' : 'jpeg');
};
