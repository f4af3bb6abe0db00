import { POINTS_PER_INCH, scaledSize, type Size } from '@/utils/geometry';

/** What a canvas can hold on iOS, with room for rounding. */
export const MAX_PAGE_PIXELS = 16_000_000;
const MAX_PAGE_SIDE = 16_000;

export interface PagePixels extends Size {
  dpi: number;
}

/** The most that `size` can be multiplied by within those limits. */
export function canvasRoom({ width, height }: Size): number {
  return Math.min(Math.sqrt(MAX_PAGE_PIXELS / (width * height)), MAX_PAGE_SIDE / Math.max(width, height));
}

/** The pixels of a page, given in points, at `wantedDpi` or at the highest whole dpi that the limits allow. */
export function pagePixels(page: Size, wantedDpi: number): PagePixels {
  const room = canvasRoom(page);
  const dpi = Math.max(1, Math.min(wantedDpi, Math.floor(room * POINTS_PER_INCH)));
  return { ...scaledSize(page, Math.min(room, dpi / POINTS_PER_INCH)), dpi };
}
