import type { Preview } from '@/engine/protocol/image';
import type { Size } from '@/utils/geometry';

export type Surface = OffscreenCanvasRenderingContext2D;
export type Picture = ImageBitmap | OffscreenCanvas;

/** iOS before 18 draws nothing on a larger canvas. Larger pictures go in strips. */
export const MAX_CANVAS_PIXELS = 4096 * 4096;

export function fitsCanvas({ width, height }: Size): boolean {
  return width * height <= MAX_CANVAS_PIXELS;
}

/** A canvas that is being encoded: its pixels, and the encoder's copy. */
export const ENCODING_BYTES_PER_PIXEL = 8;

/** A canvas in main memory, since its pixels are always read back. */
export function createSurface({ width, height }: Size, background?: string): Surface {
  const surface = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  if (background) {
    surface.fillStyle = background;
    surface.fillRect(0, 0, width, height);
  }
  return surface;
}

/** WebKit counts a canvas against its memory cap until it is collected, unless it is emptied. */
export function discard({ canvas }: Surface): void {
  canvas.width = canvas.height = 0;
}

/** WebKit ignores high-quality scaling, so a reduction goes by halves until one plain draw can finish it. */
export function halvedToward(picture: Picture, size: Size): Surface | undefined {
  const step = {
    width: Math.min(picture.width, Math.max(size.width, Math.ceil(picture.width / 2))),
    height: Math.min(picture.height, Math.max(size.height, Math.ceil(picture.height / 2))),
  };
  if ((step.width <= size.width && step.height <= size.height) || !fitsCanvas(step)) return undefined;
  const half = createSurface(step);
  half.drawImage(picture, 0, 0, step.width, step.height);
  const smaller = halvedToward(half.canvas, size);
  if (smaller) discard(half);
  return smaller ?? half;
}

/** Stretches to `size`, which must fit a canvas; `pictureStrips` has no such limit. */
export function resized(picture: Picture, size: Size, background?: string): Surface {
  const halved = halvedToward(picture, size);
  const surface = createSurface(size, background);
  surface.drawImage(halved?.canvas ?? picture, 0, 0, size.width, size.height);
  if (halved) discard(halved);
  return surface;
}

export function pixelsOf(surface: Surface): ImageData {
  return surface.getImageData(0, 0, surface.canvas.width, surface.canvas.height);
}

/** `quality` runs from 1 to 100. */
export function encodeJpeg(surface: Surface, quality: number): Promise<Blob> {
  return surface.canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
}

export async function previewOf(surface: Surface, type: 'jpeg' | 'png' = 'jpeg'): Promise<Preview> {
  const { width, height } = surface.canvas;
  const blob = await surface.canvas.convertToBlob({ type: `image/${type}`, quality: 0.88 });
  return { uri: new FileReaderSync().readAsDataURL(blob), width, height };
}
