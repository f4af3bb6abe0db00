import type { Size } from '@/utils/geometry';
import type { JpegLayout } from '@/utils/jpegSegments';

import { filtersOf } from '../structure/streams';
import type { Load } from './pace';
import type { Raster, Samples } from './rasters';

/** Up to this size, a scaled copy is cheap enough to make beside the decoded picture, which can then go. */
const MAX_COPY_PIXELS = 6.5e6;
/** The decoded picture, with its first reduction or with the coefficients that a progressive JPEG needs kept. */
const BROWSER_BYTES_PER_PIXEL = { baseline: 5, progressive: 7 };

const PDFIUM_BYTES = 8e6;
const PDFIUM_BYTES_PER_PIXEL: Record<Samples, number> = { bilevel: 1 / 8, gray: 1, rgb: 3, converted: 3 };
/** PDFium keeps a decoded picture up to this size. A larger one it decodes from the top for each band. */
const PDFIUM_CACHE_BYTES = 60e6;
const BAND_BYTES = { cached: 6e6, uncached: 80e6 };
/** JPEG 2000 is decoded whole, in four bytes a sample, and then copied. */
const JPX_COPIES = 5;

/** How a picture is decoded in the least memory, and what that takes. */
export type DecodingPlan = Load &
  ({ decoder: 'browser'; makesCopy: boolean } | { decoder: 'pdfium'; rowsPerBand: number });

export function browserPlan({ width, height, progressive }: JpegLayout, size: Size): DecodingPlan {
  const decodingBytes = width * height * BROWSER_BYTES_PER_PIXEL[progressive ? 'progressive' : 'baseline'];
  return size.width * size.height <= MAX_COPY_PIXELS
    ? { decoder: 'browser', makesCopy: true, borrowedBytes: decodingBytes, keptBytes: size.width * size.height * 4 }
    : { decoder: 'browser', makesCopy: false, borrowedBytes: 0, keptBytes: decodingBytes };
}

export function pdfiumPlan({ stream, samples, width, height }: Raster, size: Size): DecodingPlan {
  const decodedBytes = width * height * PDFIUM_BYTES_PER_PIXEL[samples];
  // A row of the result, and the stored rows that lead to it, narrowed.
  const rowBytes = size.width * (4 + (3 * height) / size.height);

  function plan(pictureBytes: number, bandBytes: number): DecodingPlan {
    const rowsPerBand = Math.min(size.height, bandBytes / rowBytes);
    const keptBytes = PDFIUM_BYTES + 2 * stream.contents.length + pictureBytes + rowsPerBand * rowBytes;
    return { decoder: 'pdfium', rowsPerBand, borrowedBytes: 0, keptBytes };
  }

  if (!filtersOf(stream).includes('JPXDecode')) {
    return decodedBytes < PDFIUM_CACHE_BYTES ? plan(decodedBytes, BAND_BYTES.cached) : plan(0, BAND_BYTES.uncached);
  }
  // It is halved as often as the band's sides allow, so a low band could drop detail that the whole height needs.
  const [across, down] = [width / size.width, height / size.height].map((ratio) => Math.floor(Math.log2(ratio)));
  return plan((JPX_COPIES * decodedBytes) / 4 ** Math.min(across, down), across > down ? Infinity : BAND_BYTES.cached);
}
