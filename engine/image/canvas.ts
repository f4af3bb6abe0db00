import type { Preview } from '@/engine/protocol/image';
import type { Size } from '@/utils/geometry';

export type Surface = OffscreenCanvasRenderingContext2D;

/** A canvas in main memory, since its pixels are always read back. */
export function createSurface({ width, height }: Size, background?: string): Surface {
  const surface = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  if (background) {
    surface.fillStyle = background;
    surface.fillRect(0, 0, width, height);
  }
  return surface;
}

/** Stretches to `size`. WebKit ignores high-quality scaling, so a large reduction goes by halves. */
export function resized(picture: ImageBitmap | OffscreenCanvas, size: Size, background?: string): Surface {
  const step = {
    width: Math.max(size.width, Math.ceil(picture.width / 2)),
    height: Math.max(size.height, Math.ceil(picture.height / 2)),
  };
  const last = step.width === size.width && step.height === size.height;
  const surface = createSurface(step, last ? background : undefined);
  surface.drawImage(picture, 0, 0, step.width, step.height);
  return last ? surface : resized(surface.canvas, size, background);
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
