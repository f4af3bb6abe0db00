export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point {
  w: number;
  h: number;
}

/** All of a picture or a page, in fractions of it. */
export const WHOLE: Rect = { x: 0, y: 0, w: 1, h: 1 };

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

export const POINTS_PER_INCH = 72;
export const MM_PER_INCH = 25.4;

export function mmToPoints(mm: number): number {
  return (mm / MM_PER_INCH) * POINTS_PER_INCH;
}

/** Portrait, in points. */
export const PAPER = {
  a4: { width: mmToPoints(210), height: mmToPoints(297) },
  letter: { width: 612, height: 792 },
} satisfies Record<string, Size>;

export function turn(rotation: Rotation, by: Rotation = 90): Rotation {
  return ((rotation + by) % 360) as Rotation;
}

export function turnedSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** The largest rectangle of `content`'s shape that fits in `box`, centred in it. */
export function fitInside(content: Size, box: Size): Rect {
  const scale = Math.min(box.width / content.width, box.height / content.height);
  const w = content.width * scale;
  const h = content.height * scale;
  return { x: (box.width - w) / 2, y: (box.height - h) / 2, w, h };
}

/** Whole pixels, never under one. */
export function scaledSize({ width, height }: Size, scale: number): Size {
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Shrinks, and never enlarges, until the longer side is at most `maxSide`. */
export function limitedSize(size: Size, maxSide: number): Size {
  return scaledSize(size, Math.min(1, maxSide / Math.max(size.width, size.height)));
}

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function between(from: Point, to: Point, share: number): Point {
  return { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) };
}
