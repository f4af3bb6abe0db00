import type { Point, Rotation, Size } from './geometry';

/** Top left, top right, bottom right and bottom left. */
export type Quad = [Point, Point, Point, Point];

/** The size of any picture, for corners that are in fractions of it. */
export const UNIT: Size = { width: 1, height: 1 };

export function mapQuad(quad: Quad, change: (corner: Point, index: number) => Point): Quad {
  return quad.map(change) as Quad;
}

export function frameQuad({ width, height }: Size): Quad {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

/** The same corners in a picture of another size. */
export function rescaledQuad(quad: Quad, from: Size, to: Size): Quad {
  return mapQuad(quad, ({ x, y }) => ({ x: (x * to.width) / from.width, y: (y * to.height) / from.height }));
}

/** Names the corners anew, so that what is cut out comes out turned clockwise. */
export function turnedQuad(quad: Quad, rotation: Rotation): Quad {
  return mapQuad(quad, (_, index) => quad[(index + 4 - rotation / 90) % 4]);
}

/** Negative where the corners run anticlockwise. */
export function quadArea([a, b, c, d]: Quad): number {
  return ((c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)) / 2;
}

/** Whether the corners run clockwise, and no angle comes within `margin` degrees of closed or flat. */
export function isConvex(quad: Quad, margin: number): boolean {
  const least = Math.sin((margin * Math.PI) / 180);
  return quad.every((corner, index) => {
    const [before, after] = [quad[(index + 3) % 4], quad[(index + 1) % 4]];
    const [inX, inY, outX, outY] = [corner.x - before.x, corner.y - before.y, after.x - corner.x, after.y - corner.y];
    return inX * outY - inY * outX > least * Math.sqrt((inX * inX + inY * inY) * (outX * outX + outY * outY));
  });
}

/** Starts a clockwise quadrilateral at the side that is most nearly its top. */
export function uprightQuad(quad: Quad): Quad {
  const slant = ([a, b, c, d]: Quad): number => Math.abs(Math.atan2(b.y - a.y + c.y - d.y, b.x - a.x + c.x - d.x));
  const turns = ([0, 90, 180, 270] as const).map((rotation) => turnedQuad(quad, rotation));
  return turns.reduce((best, turned) => (slant(turned) < slant(best) ? turned : best));
}

/** Maps (u, v) of the unit square to ((a u + b v + c) / w, (d u + e v + f) / w), where w = g u + h v + 1. */
type Perspective = Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>;

/** The perspective that lays the unit square on a convex quadrilateral. */
export function perspectiveOf([p0, p1, p2, p3]: Quad): Perspective {
  const skew = { x: p0.x - p1.x + p2.x - p3.x, y: p0.y - p1.y + p2.y - p3.y };
  const right = { x: p1.x - p2.x, y: p1.y - p2.y };
  const bottom = { x: p3.x - p2.x, y: p3.y - p2.y };
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const g = (skew.x * bottom.y - bottom.x * skew.y) / determinant;
  const h = (right.x * skew.y - skew.x * right.y) / determinant;
  return {
    a: p1.x * (1 + g) - p0.x,
    b: p3.x * (1 + h) - p0.x,
    c: p0.x,
    d: p1.y * (1 + g) - p0.y,
    e: p3.y * (1 + h) - p0.y,
    f: p0.y,
    g,
    h,
  };
}

export function project({ a, b, c, d, e, f, g, h }: Perspective, { x: u, y: v }: Point): Point {
  const w = g * u + h * v + 1;
  return { x: (a * u + b * v + c) / w, y: (d * u + e * v + f) / w };
}
