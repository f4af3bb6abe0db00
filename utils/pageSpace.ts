import { turnedSize, type Point, type Rect, type Rotation, type Size } from './geometry';
import type { Matrix } from './orientation';

/**
 * From a box as it shows on a page turned by `rotation` (from its top left, y runs down) to the page's own unrotated
 * coordinates (y runs up).
 */
export function uprightToPage({ x, y, w, h }: Rect, rotation: Rotation): Matrix {
  const byRotation: Record<Rotation, Matrix> = {
    0: [1, 0, 0, -1, x, y + h],
    90: [0, 1, 1, 0, x, y],
    180: [-1, 0, 0, 1, x + w, y],
    270: [0, -1, -1, 0, x + w, y + h],
  };
  return byRotation[rotation];
}

export function pageToUpright(box: Rect, rotation: Rotation): Matrix {
  // Each of the four is a reflection, and so its own inverse but for the shift.
  const [a, b, c, d, e, f] = uprightToPage(box, rotation);
  return [a, b, c, d, -(a * e + c * f), -(b * e + d * f)];
}

export function shownSize({ w, h }: Rect, rotation: Rotation): Size {
  return turnedSize({ width: w, height: h }, rotation);
}

/** Takes the first rectangle onto the second. */
export function rectToRect(from: Rect, to: Rect): Matrix {
  const [scaleX, scaleY] = [to.w / from.w, to.h / from.h];
  return [scaleX, 0, 0, scaleY, to.x - from.x * scaleX, to.y - from.y * scaleY];
}

export function mapPoint([a, b, c, d, e, f]: Matrix, { x, y }: Point): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** Along the first row, then along the second. */
export function cornersOf({ x, y, w, h }: Rect): Point[] {
  return [y, y + h].flatMap((row) => [x, x + w].map((column) => ({ x: column, y: row })));
}

export function boundsOf(points: Point[]): Rect {
  let [left, low, right, high] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    [left, low, right, high] = [Math.min(left, x), Math.min(low, y), Math.max(right, x), Math.max(high, y)];
  }
  return { x: left, y: low, w: right - left, h: high - low };
}

export function unionOf(a: Rect, b: Rect): Rect {
  const x = Math.min(a.x, b.x);
  const y = Math.min(a.y, b.y);
  return { x, y, w: Math.max(a.x + a.w, b.x + b.w) - x, h: Math.max(a.y + a.h, b.y + b.h) - y };
}

export function mapRect(matrix: Matrix, rect: Rect): Rect {
  return boundsOf(cornersOf(rect).map((corner) => mapPoint(matrix, corner)));
}

/** From x, y, x, y… as PDF lists them. */
export function pairedPoints(numbers: number[]): Point[] {
  return numbers.flatMap((y, index) => (index % 2 ? [{ x: numbers[index - 1], y }] : []));
}

export function grown({ x, y, w, h }: Rect, by: number): Rect {
  return { x: x - by, y: y - by, w: w + 2 * by, h: h + 2 * by };
}

export function centreOf({ x, y, w, h }: Rect): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

export function rectAround({ x, y }: Point, { width, height }: Size): Rect {
  return { x: x - width / 2, y: y - height / 2, w: width, h: height };
}

/** Zero inside it. */
export function distanceToRect(point: Point, { x, y, w, h }: Rect): number {
  'worklet';
  return Math.hypot(Math.max(x - point.x, 0, point.x - x - w), Math.max(y - point.y, 0, point.y - y - h));
}
