import { AppError, failure } from '@/utils/errors';
import type { Size } from '@/utils/geometry';

/** Takes a 64 MP camera's photos, and is small enough that a half-size copy fits one canvas. */
const MAX_MEGAPIXELS = 65;
const MAX_SIDE_PIXELS = 32_000;
export const MAX_TIFF_PAGES = 2_000;

export function pastLimit(limit: string): AppError {
  return new AppError('pictureTooLarge', `This image is too large. The limit is ${limit}.`);
}

export function checkPictureSize({ width, height }: Size): void {
  if (!(width > 0 && height > 0)) throw failure('unreadable', 'The picture has no pixels');
  if (width * height > MAX_MEGAPIXELS * 1e6) throw pastLimit(`${MAX_MEGAPIXELS} megapixels`);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    throw pastLimit(`${MAX_SIDE_PIXELS.toLocaleString('en')} pixels a side`);
  }
}
