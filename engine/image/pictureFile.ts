import { imageSize } from 'image-size';

import type { TaskContext } from '@/engine/worker/task';
import { bytesIn } from '@/utils/bytes';
import { toAppError } from '@/utils/errors';
import { formatOf, type ImageFormat } from '@/utils/fileFormat';
import { jpegLayout } from '@/utils/jpegSegments';
import { uprightSize } from '@/utils/orientation';

import { readPng } from './formats/png';
import type { FormatReader, StoredPicture } from './formats/storedPicture';
import { readTiff } from './formats/tiff';
import { readWebp } from './formats/webp';
import { endOfAvif, endOfBmp, endOfGif } from './formats/wholeness';
import { profileComponents } from './iccProfile';
import { checkPictureSize } from './limits';

/** A picture file that is whole and within the limits, and not yet decoded. */
export interface PictureFile {
  format: ImageFormat;
  bytes: Uint8Array<ArrayBuffer>;
  pages: StoredPicture[];
}

/** Every browser turns a JPEG upright by itself. */
const readJpeg: FormatReader = (bytes, file) => {
  const jpeg = jpegLayout(bytes);
  if (profileComponents(bytesIn(bytes, jpeg.profile)) !== jpeg.components) jpeg.profile = [];
  return [{ ...uprightSize(jpeg, jpeg.orientation), jpeg, orientation: 1, mayHaveAlpha: false, decodable: () => file }];
};

function leftToBrowser(endOfPicture: (bytes: Uint8Array) => number, { lossy = false } = {}): FormatReader {
  return (bytes, file) => {
    const { width, height, images = [] } = imageSize(bytes);
    [{ width, height }, ...images].forEach(checkPictureSize);
    if (endOfPicture(bytes) > bytes.length) throw new RangeError('The picture is cut short');
    return [{ width, height, orientation: 1, mayHaveAlpha: true, lossy, decodable: () => file }];
  };
}

const READERS: Record<ImageFormat, FormatReader> = {
  jpeg: readJpeg,
  png: readPng,
  webp: readWebp,
  tiff: readTiff,
  avif: leftToBrowser(endOfAvif, { lossy: true }),
  bmp: leftToBrowser(endOfBmp),
  gif: leftToBrowser(endOfGif),
};

export async function readPictureFile(path: string, context: TaskContext): Promise<PictureFile> {
  const file = await context.read(path);
  const bytes = new Uint8Array(await file.arrayBuffer());
  try {
    const format = formatOf(bytes);
    if (!format || format === 'pdf' || format === 'heic') throw new Error('Not a picture that the engine reads');
    const pages = READERS[format](bytes, file);
    if (pages.length === 0) throw new Error('The file holds no picture');
    pages.forEach(checkPictureSize);
    return { format, bytes, pages };
  } catch (error) {
    throw toAppError(error, 'unreadable');
  }
}
