import { sumBy } from 'es-toolkit';

import type { Point } from '@/utils/geometry';

/** Where a line of text lies in the picture, in pixels. */
export interface LineShape {
  centre: Point;
  /** The way it reads, in radians clockwise from rightwards. */
  angle: number;
  length: number;
  height: number;
  /** How far its ends hang below its middle, as they do on the page of an open book. */
  sag: number;
}

export function rotated({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The point that lies `along` from the line's centre, and `below` its midline. */
export function pointOn({ centre, angle, length, sag }: LineShape, along: number, below: number): Point {
  const { x, y } = rotated({ x: along, y: below + sag * ((2 * along) / length) ** 2 }, angle);
  return { x: centre.x + x, y: centre.y + y };
}

export function covers({ centre, angle, length, height }: LineShape, point: Point): boolean {
  const { x, y } = rotated({ x: point.x - centre.x, y: point.y - centre.y }, -angle);
  return Math.abs(x) <= length / 2 && Math.abs(y) <= height / 2;
}

/** The same place, read from the other end. */
export function upended(line: LineShape): LineShape {
  return { ...line, angle: line.angle + Math.PI, sag: -line.sag };
}

/** The smallest turn from one direction to another, where a direction and its opposite count as one. */
export function turnBetween(from: number, to: number): number {
  return to - from - Math.PI * Math.round((to - from) / Math.PI);
}

/** The median of a measure, in which each line counts by its length. */
export function typical(lines: LineShape[], measure: (line: LineShape) => number): number {
  let remaining = sumBy(lines, ({ length }) => length) / 2;
  const sorted = [...lines].sort((a, b) => measure(a) - measure(b));
  return measure(sorted.find(({ length }) => (remaining -= length) <= 0)!);
}

/** The direction in which most of the text runs, within a quarter turn of rightwards. */
export function mainAngle(lines: LineShape[]): number {
  const total = (part: (angle: number) => number): number => sumBy(lines, (line) => line.length * part(2 * line.angle));
  const rough = Math.atan2(total(Math.sin), total(Math.cos)) / 2;
  return rough + typical(lines, ({ angle }) => turnBetween(rough, angle));
}

/** The box around some lines, turned by `angle`. */
export function areaAround(lines: LineShape[], angle: number, margin: number): LineShape {
  const corners = lines.flatMap((line) =>
    [-0.5, 0.5].flatMap((x) =>
      [-0.5, 0.5].map((y) => rotated(pointOn(line, x * line.length, y * line.height), -angle)),
    ),
  );
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [left, right, top, bottom] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const centre = rotated({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { centre, angle, length: right - left + 2 * margin, height: bottom - top + 2 * margin, sag: 0 };
}
