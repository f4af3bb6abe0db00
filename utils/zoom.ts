import type { Point, Size } from './geometry';

/** A point `p` of the content shows at `p * scale + (x, y)`. */
export interface Zoom extends Point {
  scale: number;
}

export const UNZOOMED: Zoom = { x: 0, y: 0, scale: 1 };
const MAX_SCALE = 8;

/** Scales about `focus`, then shifts, and keeps the content covering a view of its own size. */
export function zoomed(zoom: Zoom, view: Size, factor: number, focus: Point, shift: Point): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, zoom.scale * factor));
  const growth = scale / zoom.scale;
  return {
    scale,
    x: Math.min(0, Math.max(view.width * (1 - scale), focus.x - (focus.x - zoom.x) * growth + shift.x)),
    y: Math.min(0, Math.max(view.height * (1 - scale), focus.y - (focus.y - zoom.y) * growth + shift.y)),
  };
}
