import type { Size } from '@/utils/geometry';
import type { JpegLayout } from '@/utils/jpegSegments';

import { filtersOf } from '../structure/streams';
import { drawingPlan } from '../view/drawingPlan';
import type { Load } from './pace';
import type { Raster, Samples } from './rasters';

/** Up to this size, a scaled copy is cheap enough to make beside the decoded picture, which can then go. */
const MAX_COPY_PIXELS = 6.5e6;
const PDFIUM_BYTES = 8e6;
const PDFIUM_BYTES_PER_PIXEL: Record<Samples, number> = { bilevel: 1 / 8, gray: 1, rgb: 3, converted: 3 };

/** How a picture is decoded in the least memory, and what that takes. */
export type DecodingPlan = Load & ({ decoder: 'browser'; makesCopy: boolean } | { decoder: 'pdfium'; tile: Size });

export function browserPlan({ width, height, progressiveBytes }: JpegLayout, size: Size): DecodingPlan {
  // Four bytes a pixel, and beside them first what the decoder holds, and then the first reduction.
  const decodingBytes = 4 * width * height + Math.max(progressiveBytes, width * height);
  return size.width * size.height <= MAX_COPY_PIXELS
    ? { decoder: 'browser', makesCopy: true, borrowedBytes: decodingBytes, keptBytes: size.width * size.height * 4 }
    : { decoder: 'browser', makesCopy: false, borrowedBytes: 0, keptBytes: decodingBytes };
}

export function pdfiumPlan({ stream, samples, width, height }: Raster, size: Size, jpeg?: JpegLayout): DecodingPlan {
  const storedBytes = stream.contents.length;
  const coding = { storedBytes, jpeg, filters: filtersOf(stream), bytesPerPixel: PDFIUM_BYTES_PER_PIXEL[samples] };
  const { tile, heapBytes } = drawingPlan([{ width, height, ...coding }], size);
  return { decoder: 'pdfium', tile, borrowedBytes: 0, keptBytes: PDFIUM_BYTES + heapBytes };
}
