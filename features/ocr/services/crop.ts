import { clamp } from 'es-toolkit';

import type { Point, Rect } from '@/utils/geometry';

export type Edge = 'left' | 'top' | 'right' | 'bottom';

// All in fractions of the picture.
export const MIN_SIDE = 0.02;

export function isCropped({ w, h }: Rect): boolean {
  return w * h < 0.999;
}

/** Edges stop at the picture's border, and short of the edge opposite. */
export function withEdgesMoved({ x, y, w, h }: Rect, edges: readonly Edge[], by: Point): Rect {
  const left = edges.includes('left') ? clamp(x + by.x, 0, x + w - MIN_SIDE) : x;
  const top = edges.includes('top') ? clamp(y + by.y, 0, y + h - MIN_SIDE) : y;
  const right = edges.includes('right') ? clamp(x + w + by.x, x + MIN_SIDE, 1) : x + w;
  const bottom = edges.includes('bottom') ? clamp(y + h + by.y, y + MIN_SIDE, 1) : y + h;
  return { x: left, y: top, w: right - left, h: bottom - top };
}

export function slid({ x, y, w, h }: Rect, by: Point): Rect {
  return { x: clamp(x + by.x, 0, 1 - w), y: clamp(y + by.y, 0, 1 - h), w, h };
}
