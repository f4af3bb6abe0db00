import { clamp, sumBy } from 'es-toolkit';

import type { Size } from '@/utils/geometry';
import type { JpegLayout } from '@/utils/jpegSegments';

/** A smaller picture costs little, however it is decoded. */
export const LARGE_PIXELS = 2e6;
/** PDFium keeps a decoded picture up to this size. A larger one it decodes from the top for each tile. */
const CACHED_BYTES = 60e6;
const BAND_BYTES = { cached: 6e6, uncached: 80e6 };
/** JPEG 2000 is decoded whole, in four bytes a sample, and then copied. */
const JPX_COPIES = 4;
const MOST_COLUMNS = 4;

export interface PagePicture extends Size {
  storedBytes: number;
  bytesPerPixel: number;
  filters: string[];
  jpeg?: JpegLayout;
}

export interface DrawingPlan {
  /** What is drawn at once. A row of tiles is a band. */
  tile: Size;
  heapBytes: number;
}

const isJpx = ({ filters }: PagePicture): boolean => filters.includes('JPXDecode');

/** PDFium halves a JPEG 2000 as often as both sides of the tile allow. */
function halvings(picture: PagePicture, tile: Size): number {
  const ratio = Math.min(picture.width / tile.width, picture.height / tile.height);
  return isJpx(picture) ? Math.max(0, Math.floor(Math.log2(ratio))) : 0;
}

/** How to draw a page that has these pictures. It is one tile if that takes no more than `wholeBytes`. */
export function drawingPlan(pictures: PagePicture[], size: Size, wholeBytes = 0): DrawingPlan {
  const most = (measure: (picture: PagePicture) => number): number =>
    pictures.reduce((found, picture) => Math.max(found, measure(picture)), 0);
  const decoded = (one: PagePicture): number => (one.width * one.height * one.bytesPerPixel) / 4 ** halvings(one, size);
  const cached = (one: PagePicture): number => (isJpx(one) || decoded(one) < CACHED_BYTES ? decoded(one) : 0);
  const decoding = (one: PagePicture): number =>
    isJpx(one) ? JPX_COPIES * decoded(one) : (one.jpeg?.progressiveBytes ?? 0);

  // A row of the result, and the stored rows that lead to it, narrowed.
  const rowBytes = size.width * (4 + (3 * most(({ height }) => height)) / size.height);
  // PDFium decodes a picture again for each tile that is wider than the picture.
  const columns = most(({ width, height }) => (width * height > LARGE_PIXELS ? Math.ceil(size.width / width) : 0));
  const wanted = pictures.every((picture) => cached(picture) === decoded(picture))
    ? { width: Math.ceil(size.width / clamp(columns, 1, MOST_COLUMNS)), height: BAND_BYTES.cached / rowBytes }
    : { width: size.width, height: BAND_BYTES.uncached / rowBytes };
  const losesDetail = pictures.some((picture) => halvings(picture, wanted) > halvings(picture, size));
  const tile = losesDetail || size.height <= Math.max(wanted.height, wholeBytes / rowBytes) ? size : wanted;

  const keptBytes = sumBy(pictures, (picture) => picture.storedBytes + cached(picture));
  return { tile, heapBytes: keptBytes + most(decoding) + tile.height * rowBytes };
}
