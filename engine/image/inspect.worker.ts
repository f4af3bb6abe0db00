import { free } from '@/engine/worker/free';
import type { Task } from '@/engine/worker/task';
import { uprightSize } from '@/utils/orientation';

import { decodeStored } from './openPicture';
import { readPictureFile } from './pictureFile';
import { hasTransparency } from './strips';

export const inspectImage: Task<'inspectImage'> = async ({ path }, context) => {
  const { format, bytes, pages: stored } = await readPictureFile(path, context);
  const pages = stored.map((page) => ({ ...uprightSize(page, page.orientation), dpi: page.dpi }));
  const [first] = stored;
  // A JPEG's segments already show that it is whole. Only decoding shows that of the others.
  if (first.jpeg) {
    free(bytes);
    return { ...pages[0], format, transparent: false, pages, jpeg: first.jpeg };
  }

  const picture = await decodeStored(first, context);
  if (format === 'avif') Object.assign(pages[0], { width: picture.width, height: picture.height });
  const transparent = first.mayHaveAlpha && hasTransparency(picture);
  picture.close();
  return { ...pages[0], format, transparent, pages };
};
