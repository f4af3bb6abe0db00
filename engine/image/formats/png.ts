import { asciiAt, viewOf, type ByteRange } from '@/utils/bytes';
import { MM_PER_INCH, type Size } from '@/utils/geometry';
import { exifOrientation } from '@/utils/orientation';

import type { FormatReader } from './storedPicture';

const SIGNATURE_BYTES = 8;
const CHUNK_HEAD_BYTES = 8;
const CHECKSUM_BYTES = 4;
const ALPHA_BIT = 4;

export interface PngLayout extends Size {
  depth: number;
  colorType: number;
  interlaced: boolean;
  mayHaveAlpha: boolean;
  /** Where the data of each type of chunk lies. */
  chunks: Record<string, ByteRange[] | undefined>;
}

export function pngLayout(bytes: Uint8Array): PngLayout {
  const view = viewOf(bytes);
  const chunks: PngLayout['chunks'] = {};
  for (let offset = SIGNATURE_BYTES; !chunks.IEND;) {
    const start = offset + CHUNK_HEAD_BYTES;
    const end = start + view.getUint32(offset);
    (chunks[asciiAt(bytes, offset + 4, 4)] ??= []).push({ start, end });
    offset = end + CHECKSUM_BYTES;
  }
  const header = chunks.IHDR![0].start;
  const [depth, colorType, , , interlace] = bytes.subarray(header + 8);
  return {
    width: view.getUint32(header),
    height: view.getUint32(header + 4),
    depth,
    colorType,
    interlaced: interlace > 0,
    mayHaveAlpha: (colorType & ALPHA_BIT) > 0 || 'tRNS' in chunks,
    chunks,
  };
}

function dpiIn(bytes: Uint8Array, { start }: ByteRange): number | undefined {
  const inMetres = bytes[start + 8] === 1;
  return inMetres ? Math.round((viewOf(bytes).getUint32(start) * MM_PER_INCH) / 1000) : undefined;
}

/** Browsers differ on whether a PNG's orientation counts, so they aren't shown it. */
export const readPng: FormatReader = (bytes, file) => {
  const { width, height, mayHaveAlpha, chunks } = pngLayout(bytes);
  const picture = { width, height, mayHaveAlpha, dpi: chunks.pHYs && dpiIn(bytes, chunks.pHYs[0]) };
  const exif = chunks.eXIf?.[0];
  if (!exif) return [{ ...picture, orientation: 1, decodable: () => file }];
  const rest = [file.slice(0, exif.start - CHUNK_HEAD_BYTES), file.slice(exif.end + CHECKSUM_BYTES)];
  const orientation = exifOrientation(bytes.subarray(exif.start, exif.end));
  return [{ ...picture, orientation, decodable: () => new Blob(rest) }];
};
