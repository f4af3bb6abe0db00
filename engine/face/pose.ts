import type { Point } from '@/utils/geometry';

/** Axes laid on a picture: where they meet, and how far they are turned clockwise, in radians. */
export interface Pose {
  origin: Point;
  angle: number;
}

/** A square that is centred on its origin. */
export interface Square extends Pose {
  side: number;
}

export function toPicture({ origin, angle }: Pose, { x, y }: Point): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: origin.x + x * cos - y * sin, y: origin.y + x * sin + y * cos };
}

export function fromPicture({ origin, angle }: Pose, { x, y }: Point): Point {
  return toPicture({ origin: { x: 0, y: 0 }, angle: -angle }, { x: x - origin.x, y: y - origin.y });
}

/** The picture's point at these fractions of the square. */
export function pointIn(square: Square, across: number, down: number): Point {
  return toPicture(square, { x: (across - 0.5) * square.side, y: (down - 0.5) * square.side });
}

export function direction(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}
