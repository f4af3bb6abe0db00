import { blobOf, deflated } from '@/engine/image/deflate';
import { encodeJpegStrips } from '@/engine/image/jpeg';
import type { StoredPicture } from '@/engine/image/formats/storedPicture';
import { decodeStored, waitForRoom } from '@/engine/image/openPicture';
import { readPictureFile } from '@/engine/image/pictureFile';
import { pngRows, type Channels } from '@/engine/image/pngRows';
import { hasTransparency, pictureStrips } from '@/engine/image/strips';
import type { ImageSource } from '@/engine/protocol/image';
import type { TaskContext } from '@/engine/worker/task';
import { bytesOf } from '@/utils/bytes';
import { toAppError } from '@/utils/errors';

import { jpegImage, type PdfImage } from './pdfImage';
import { pngImage } from './pngImage';

/** For a photo in a lossy format that PDF lacks. Stored without loss, it would be twenty times its file's size. */
const JPEG_QUALITY = 92;

type Pixels = Omit<PdfImage, 'orientation'>;

async function reencoded(stored: StoredPicture, context: TaskContext): Promise<Pixels> {
  const picture = await decodeStored(stored, context);
  const rows = async (channels: Channels): Promise<Blob[]> => [
    await blobOf(deflated(pngRows(pictureStrips(picture), channels))),
  ];
  const shape = { width: picture.width, height: picture.height, components: 3, bitsPerComponent: 8 };
  try {
    const alpha = stored.mayHaveAlpha && hasTransparency(picture) ? await rows('alpha') : undefined;
    if (alpha || !stored.lossy) return { ...shape, coding: 'png', data: await rows('rgb'), alpha };
    const jpeg = await encodeJpegStrips(picture, pictureStrips(picture), JPEG_QUALITY, context);
    return { ...shape, coding: 'jpeg', data: [jpeg] };
  } finally {
    picture.close();
  }
}

export async function preparePdfImage({ path, page = 1 }: ImageSource, context: TaskContext): Promise<PdfImage> {
  const { format, bytes, pages } = await readPictureFile(path, context);
  const stored = pages[page - 1];
  if (stored.jpeg) return jpegImage(path, stored.jpeg);
  await waitForRoom(stored, context);
  try {
    const unchanged =
      format === 'png'
        ? await pngImage(bytes, path)
        : stored.toPng && !stored.lossy && (await pngImage(await bytesOf(await stored.toPng())));
    return { ...(unchanged || (await reencoded(stored, context))), orientation: stored.orientation };
  } catch (error) {
    throw toAppError(error, 'unreadable');
  }
}
