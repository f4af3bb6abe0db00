import type { Task } from '@/engine/worker/task';
import { uprightSize } from '@/utils/orientation';

import { MAX_CANVAS_PIXELS, previewOf, resized } from './canvas';
import { decodeStored, openPicture } from './openPicture';
import { readPictureFile } from './pictureFile';
import { hasTransparency } from './strips';

export const inspectImage: Task<'inspectImage'> = async ({ path }, context) => {
  const { format, pages: stored } = await readPictureFile(path, context);
  const pages = stored.map((page) => uprightSize(page, page.orientation));
  const [first] = stored;
  // A JPEG's segments already show that it is whole. Only decoding shows that of the others.
  if (first.jpeg) return { ...pages[0], format, transparent: false, pages };

  const picture = await decodeStored(first);
  if (format === 'avif') pages[0] = { width: picture.width, height: picture.height };
  const transparent = first.mayHaveAlpha && hasTransparency(picture);
  picture.close();
  return { ...pages[0], format, transparent, pages };
};

export const previewImage: Task<'previewImage'> = async ({ maxSide, ...source }, context) => {
  const picture = await openPicture({ ...source, maxSide: Math.min(maxSide, Math.sqrt(MAX_CANVAS_PIXELS)) }, context);
  const surface = resized(picture, picture);
  picture.close();
  return previewOf(surface, hasTransparency(surface.canvas) ? 'png' : 'jpeg');
};
