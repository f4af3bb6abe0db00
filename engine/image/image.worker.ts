import type { Task } from '@/engine/worker/task';
import type { ImageFormat } from '@/utils/fileFormat';
import { limitedSize } from '@/utils/geometry';

import { pixelsOf, previewOf, resized, type Surface } from './canvas';
import { openPicture } from './openPicture';

function isTransparent(surface: Surface): boolean {
  return pixelsOf(surface).data.some((value, index) => index % 4 === 3 && value < 255);
}

export const inspectImage: Task<'inspectImage'> = async (source, context) => {
  const picture = await openPicture(source, context);
  const size = { width: picture.width, height: picture.height };
  const format = source.path.split('.').pop() as ImageFormat;
  const transparent = format !== 'jpeg' && isTransparent(resized(picture, limitedSize(size, 512)));
  picture.close();
  return { ...size, format, transparent, pages: [size] };
};

export const previewImage: Task<'previewImage'> = async ({ maxSide, ...source }, context) => {
  const picture = await openPicture(source, context);
  const surface = resized(picture, limitedSize(picture, maxSide));
  picture.close();
  return previewOf(surface, isTransparent(surface) ? 'png' : 'jpeg');
};
