import type { Rect, Size } from './geometry';

/** On each side of the subject's longer way. Shops ask that a product fill at least 85% of its picture. */
export const SQUARE_MARGIN = 0.07;

export interface CutoutLayout extends Size {
  /** Where the whole photo lies, which may be partly outside. */
  photo: Rect;
}

export function ownFrame({ width, height }: Size): CutoutLayout {
  return { width, height, photo: { x: 0, y: 0, w: width, h: height } };
}

/** Centres the subject, whose `bounds` are in fractions of the photo, in a square. */
export function productSquare({ width, height }: Size, bounds: Rect, side: number): CutoutLayout {
  const scale = (side * (1 - 2 * SQUARE_MARGIN)) / Math.max(bounds.w * width, bounds.h * height);
  const w = width * scale;
  const h = height * scale;
  const x = side / 2 - (bounds.x + bounds.w / 2) * w;
  const y = side / 2 - (bounds.y + bounds.h / 2) * h;
  return { width: side, height: side, photo: { x, y, w, h } };
}
