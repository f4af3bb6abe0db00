import { imageSize } from 'image-size';

import { asciiAt, viewOf, type ByteRange } from '@/utils/bytes';
import { exifOrientation } from '@/utils/orientation';

import type { FormatReader } from './storedPicture';

const FIRST_CHUNK = 12;
const CHUNK_HEAD_BYTES = 8;

function chunksOf(bytes: Uint8Array): Record<string, ByteRange | undefined> {
  const endOfChunk = (offset: number): number => offset + CHUNK_HEAD_BYTES + viewOf(bytes).getUint32(offset + 4, true);
  const fileEnd = endOfChunk(0);
  if (fileEnd > bytes.length) throw new RangeError('The WebP is cut short');
  const chunks: Record<string, ByteRange> = {};
  for (let offset = FIRST_CHUNK; offset + CHUNK_HEAD_BYTES <= fileEnd;) {
    const end = endOfChunk(offset);
    chunks[asciiAt(bytes, offset, 4)] = { start: offset + CHUNK_HEAD_BYTES, end };
    offset = end + (end % 2);
  }
  return chunks;
}

/** Browsers differ on whether a WebP's orientation counts, so they are shown blank EXIF data. */
export const readWebp: FormatReader = (bytes, file) => {
  const chunks = chunksOf(bytes);
  const { width, height } = imageSize(bytes);
  const lossy = 'VP8 ' in chunks;
  const picture = { width, height, lossy, mayHaveAlpha: !lossy || 'ALPH' in chunks };
  if (!chunks.EXIF) return [{ ...picture, orientation: 1, decodable: () => file }];
  const { start, end } = chunks.EXIF;
  const exif = bytes.subarray(start, end);
  const blanked = [file.slice(0, start), new Uint8Array(exif.length), file.slice(end)];
  return [{ ...picture, orientation: exifOrientation(exif), decodable: () => new Blob(blanked) }];
};
