import type { ImageSource } from '@/engine/protocol/image';
import { free } from '@/engine/worker/free';
import type { TaskContext } from '@/engine/worker/task';
import { toAppError } from '@/utils/errors';
import { limitedSize, type Size } from '@/utils/geometry';
import { UPRIGHTING, uprightSize, type Orientation } from '@/utils/orientation';

import { createSurface, discard, fitsCanvas, halvedToward, type Surface } from './canvas';
import type { StoredPicture } from './formats/storedPicture';
import { readPictureFile } from './pictureFile';
import { drawnStrips } from './strips';

export interface Room {
  /** What the task holds beside the decoded picture, if that is more than one copy of it. */
  besideBytes?: number;
  ceiling?: number;
}

export function waitForRoom({ width, height }: Size, context: TaskContext, room: Room = {}): Promise<void> {
  const decodedBytes = 4 * width * height;
  return context.reserveMemory(decodedBytes + Math.max(decodedBytes, room.besideBytes ?? 0), room.ceiling);
}

/** In sRGB, with the pixels as the browser gives them: the page's `orientation` is still to be applied. */
export async function decodeStored(page: StoredPicture, context: TaskContext, room?: Room): Promise<ImageBitmap> {
  await waitForRoom(page, context, room);
  try {
    return await createImageBitmap(await page.decodable());
  } catch (error) {
    throw toAppError(error, 'unreadable');
  }
}

/** Closes `decoded` as early as it can, so that no more than two copies exist at once. */
async function redrawn(decoded: ImageBitmap, orientation: Orientation, size: Size): Promise<ImageBitmap> {
  const halved = halvedToward(decoded, uprightSize(size, orientation));
  const draw = (surface: Surface): void => {
    surface.scale(size.width, size.height);
    surface.transform(...UPRIGHTING[orientation]);
    surface.drawImage(halved?.canvas ?? decoded, 0, 0, 1, 1);
  };

  if (fitsCanvas(size)) {
    const surface = createSurface(size);
    draw(surface);
    decoded.close();
    if (halved) discard(halved);
    return surface.canvas.transferToImageBitmap();
  }
  const pixels = new ImageData(size.width, size.height);
  for (const { data, top } of drawnStrips(size, draw)) pixels.data.set(data, top * size.width * 4);
  decoded.close();
  return createImageBitmap(pixels);
}

/**
 * The one way in which a picture opens: upright, in sRGB, with its transparency, and shrunk if its longer side is
 * over `maxSide`. It may be too large for a canvas: see strips.ts. The caller closes it.
 */
export async function openPicture(
  { path, page = 1, maxSide = Infinity }: ImageSource & { maxSide?: number },
  context: TaskContext,
  room?: Room,
): Promise<ImageBitmap> {
  const { format, bytes, pages } = await readPictureFile(path, context);
  const stored = pages[page - 1];
  const decoded = await decodeStored(stored, context, room);
  free(bytes);
  // Only a TIFF is stretched. Elsewhere the decoder knows best, since it turns and crops an AVIF.
  const size = limitedSize(uprightSize(format === 'tiff' ? stored : decoded, stored.orientation), maxSide);
  const ready = stored.orientation === 1 && size.width === decoded.width && size.height === decoded.height;
  return ready ? decoded : redrawn(decoded, stored.orientation, size);
}
