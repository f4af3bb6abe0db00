import { clamp, sum, sumBy } from 'es-toolkit';

import type { Size } from '@/utils/geometry';
import type { JpegLayout } from '@/utils/jpegSegments';

/** A smaller picture costs little, however it is decoded. */
export const LARGE_PIXELS = 2e6;
/** PDFium keeps decoded pictures up to these sizes. Any others it decodes from the top for each tile. */
const CACHE_BYTES = { picture: 60e6, page: 100e6 };
const BAND_BYTES = { cached: 6e6, uncached: 80e6 };
/** JPEG 2000 is decoded whole, in four bytes a sample, and then copied. */
const JPX_COPIES = 4;
const MOST_COLUMNS = 4;
const MOST_GROUPED_BYTES = 220e6;

export interface PagePicture extends Size {
  storedBytes: number;
  bytesPerPixel: number;
  filters: string[];
  jpeg?: JpegLayout;
  /** Turned by anything but quarters. */
  tilted?: boolean;
  /** Inside a form, where it stays decoded until the page is closed. */
  grouped?: boolean;
}

/** What is drawn at once, with its height rounded up to whole strips. A row of tiles is a band. */
export interface Tile extends Size {
  reloadsPage?: boolean;
}

export interface DrawingPlan {
  tile: Tile;
  heapBytes: number;
}

const isJpx = ({ filters }: PagePicture): boolean => filters.includes('JPXDecode');

function most(pictures: PagePicture[], measure: (picture: PagePicture) => number): number {
  return pictures.reduce((found, picture) => Math.max(found, measure(picture)), 0);
}

/** PDFium halves a JPEG 2000 as often as both sides of the tile allow. */
function halvings(picture: PagePicture, tile: Size): number {
  const ratio = Math.min(picture.width / tile.width, picture.height / tile.height);
  return isJpx(picture) ? Math.max(0, Math.floor(Math.log2(ratio))) : 0;
}

/** 0 for a picture that is too large to be kept. */
function cachedBytes(picture: PagePicture, size: Size): number {
  const bytes = (picture.width * picture.height * picture.bytesPerPixel) / 4 ** halvings(picture, size);
  return isJpx(picture) || bytes < CACHE_BYTES.picture ? bytes : 0;
}

function decoderBytes(picture: PagePicture, size: Size): number {
  return isJpx(picture) ? JPX_COPIES * cachedBytes(picture, size) : (picture.jpeg?.progressiveBytes ?? 0);
}

/** A row of the result, the stored rows that lead to it, narrowed, and two more copies of a tilted picture's. */
function rowBytes(pictures: PagePicture[], size: Size): number {
  return size.width * (4 + most(pictures, ({ height, tilted }) => (3 * height) / size.height + (tilted ? 7 : 0)));
}

/** Small where more tiles are known to cost no more decoding, and otherwise as large as there is room for. */
function thriftyTile(pictures: PagePicture[], size: Size): Size {
  const cached = pictures.map((picture) => cachedBytes(picture, size));
  const staysDecoded = cached.length > 0 && !cached.includes(0) && sum(cached) <= CACHE_BYTES.page;
  if (!staysDecoded) return { width: size.width, height: BAND_BYTES.uncached / rowBytes(pictures, size) };
  // PDFium decodes a picture again for each tile that is wider than the picture.
  const columns = most(pictures, ({ width, height }) => (width * height > LARGE_PIXELS ? size.width / width : 0));
  const width = Math.ceil(size.width / clamp(Math.ceil(columns), 1, MOST_COLUMNS));
  return { width, height: BAND_BYTES.cached / rowBytes(pictures, size) };
}

/** For a page with more grouped pictures than fit in memory: a grid whose cells each touch a few. */
function gridTile(pictures: PagePicture[], size: Size): Tile | undefined {
  const bytes = sumBy(pictures, (one) => (one.grouped ? cachedBytes(one, size) : 0));
  if (bytes <= MOST_GROUPED_BYTES) return undefined;
  const cells = Math.min(MOST_COLUMNS, Math.ceil(Math.sqrt(bytes / CACHE_BYTES.picture)));
  return { width: Math.ceil(size.width / cells), height: size.height / cells, reloadsPage: true };
}

/** How to draw a page that has these pictures. It is one tile if that takes no more than `wholeBytes`. */
export function drawingPlan(pictures: PagePicture[], size: Size, wholeBytes = 0): DrawingPlan {
  const [grid, thrifty] = [gridTile(pictures, size), thriftyTile(pictures, size)];
  const losesDetail = (tile: Size): boolean => pictures.some((one) => halvings(one, tile) > halvings(one, size));
  // A tilted picture shifts by up to a pixel from one tile to the next.
  const wouldShow = losesDetail(thrifty) || pictures.some(({ tilted }) => tilted);
  const isSmall = size.height <= Math.max(thrifty.height, wholeBytes / rowBytes(pictures, size));
  const tile = grid && !losesDetail(grid) ? grid : wouldShow || isSmall ? size : thrifty;

  const kept = sumBy(pictures, (picture) => picture.storedBytes + cachedBytes(picture, size));
  // A stream is copied once more as it is read or decrypted.
  const passing = most(pictures, (picture) => picture.storedBytes + decoderBytes(picture, size));
  return { tile, heapBytes: kept + passing + tile.height * rowBytes(pictures, size) };
}
