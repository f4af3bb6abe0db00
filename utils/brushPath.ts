import type { Point, Rect } from './geometry';

/** An SVG path through points given in fractions of `area`. A lone point gets a tiny length, so that its cap shows. */
export function brushPath(points: Point[], area: Rect): string {
  return `M${points.map(({ x, y }) => `${area.x + x * area.w} ${area.y + y * area.h}`).join('L')}h0.01`;
}
