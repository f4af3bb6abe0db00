import { imageSize } from 'image-size';

import { asciiAt, viewOf } from '@/utils/bytes';
import { exifOrientation } from '@/utils/orientation';

import type { FormatReader } from './storedPicture';

const FIRST_CHUNK = 12;
const CHUNK_HEAD_BYTES = 8;

/** Browsers differ on whether a WebP's orientation counts, so they are shown blank EXIF data. */
export const readWebp: FormatReader = (bytes, file) => {
  const endOfChunk = (offset: number): number => offset + CHUNK_HEAD_BYTES + viewOf(bytes).getUint32(offset + 4, true);
  const fileEnd = endOfChunk(0);
  if (fileEnd > bytes.length) throw new RangeError('The WebP is cut short');
  const { width, height } = imageSize(bytes);
  const picture = { width, height, mayHaveAlpha: asciiAt(bytes, FIRST_CHUNK, 4) !== 'VP8 ' };

  for (let offset = FIRST_CHUNK; offset + CHUNK_HEAD_BYTES <= fileEnd;) {
    const start = offset + CHUNK_HEAD_BYTES;
    const end = endOfChunk(offset);
    if (asciiAt(bytes, offset, 4) === 'EXIF') {
      const exif = bytes.subarray(start, end);
      const blanked = [file.slice(0, start), new Uint8Array(exif.length), file.slice(end)];
      return [{ ...picture, orientation: exifOrientation(exif), decodable: () => new Blob(blanked) }];
    }
    offset = end + (end % 2);
  }
  return [{ ...picture, orientation: 1, decodable: () => file }];
};
