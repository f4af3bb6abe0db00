import { imageSize } from 'image-size';

import { keepOpen } from '@/engine/worker/keepOpen';
import type { TaskContext } from '@/engine/worker/task';
import { bytesIn, bytesOf } from '@/utils/bytes';
import { toAppError } from '@/utils/errors';
import { FORMAT_PROBE_BYTES, formatOf, type ImageFormat } from '@/utils/fileFormat';
import { jpegLayout } from '@/utils/jpegSegments';
import { uprightSize } from '@/utils/orientation';

import { readPng } from './formats/png';
import type { FormatReader, StoredPicture } from './formats/storedPicture';
import { readTiff } from './formats/tiff';
import { readWebp } from './formats/webp';
import { endOfAvif, endOfBmp, endOfGif } from './formats/wholeness';
import { profileComponents } from './iccProfile';
import { checkPictureSize } from './limits';

const LARGE_FILE_BYTES = 16e6;

/** A picture file that is whole and within the limits, and not yet decoded. */
export interface PictureFile {
  format: ImageFormat;
  /** Of a TIFF, which is read piece by piece, this may be only the start. */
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

const READERS: Record<Exclude<ImageFormat, 'tiff'>, FormatReader> = {
  jpeg: readJpeg,
  png: readPng,
  webp: readWebp,
  avif: leftToBrowser(endOfAvif, { lossy: true }),
  bmp: leftToBrowser(endOfBmp),
  gif: leftToBrowser(endOfGif),
};

const keptTiff = keepOpen<StoredPicture[]>();

async function surveyed(path: string, file: Blob, context: TaskContext): Promise<PictureFile> {
  const large = file.size > LARGE_FILE_BYTES;
  const head = await bytesOf(large ? file.slice(0, FORMAT_PROBE_BYTES) : file);
  const format = formatOf(head);
  if (!format || format === 'pdf' || format === 'heic') throw new Error('Not a picture that the engine reads');
  if (format === 'tiff') return { format, bytes: head, pages: await keptTiff(path, async () => readTiff(file)) };
  // Until its header is read, there is no telling how much room it will take.
  if (large) await context.reserveMemory(Infinity);
  const bytes = large ? await bytesOf(file) : head;
  return { format, bytes, pages: READERS[format](bytes, file) };
}

export async function readPictureFile(path: string, context: TaskContext): Promise<PictureFile> {
  try {
    const found = await surveyed(path, await context.read(path), context);
    if (found.pages.length === 0) throw new Error('The file holds no picture');
    found.pages.forEach(checkPictureSize);
    return found;
  } catch (error) {
    throw toAppError(error, 'unreadable');
  }
}
