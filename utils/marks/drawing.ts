import { between, type Point, type Rect, type Rotation, type Size } from '../geometry';
import { mapPoint, shownSize, uprightToPage } from '../pageSpace';

/** A step of a path, under its SVG letter. */
type PathStep = [command: 'M' | 'L' | 'C' | 'Z', ...points: Point[]];

export interface Shape {
  path: PathStep[];
  color: string;
  /** With this the path is stroked, with round ends. Without it, filled. */
  lineWidth?: number;
  opacity?: number;
  /** Darkens what is under it, as a marker pen does. */
  multiplies?: boolean;
}

/** Text to set in a box, from the box's top left. The size shrinks until all of it fits. */
export interface TextBlock extends Size {
  text: string;
  color: string;
  fontSize: number;
  /** Kept free at the left and the right. */
  padding: number;
  align: 'start' | 'centre' | 'right';
  /** `line` and `cells` stay on one line, midway down. `cells` gives each character one of that many equal cells. */
  flow: 'wrap' | 'line' | { cells: number };
}

/** How a mark or a filled field looks. The screen and the saved file are both drawn from this, so they agree. */
export interface Drawing {
  rect: Rect;
  rotation: Rotation;
  /** In the page's own coordinates. */
  shapes: Shape[];
  /** Fills `rect`, upright at `rotation`. */
  text?: TextBlock;
}

const CIRCLE_HANDLE = 0.5523;
const SHARP_TURN = Math.PI / 3;

/** Places a figure that is given in fractions of a box, from its top left as it shows. */
export function figureIn(rect: Rect, rotation: Rotation, figure: number[][][]): Point[][] {
  const { width, height } = shownSize(rect, rotation);
  const toPage = uprightToPage(rect, rotation);
  return figure.map((line) => line.map(([x, y]) => mapPoint(toPage, { x: x * width, y: y * height })));
}

export function polygonPath([first, ...others]: Point[]): PathStep[] {
  return [['M', first], ...others.map((point): PathStep => ['L', point]), ['Z']];
}

export function rectPath({ x, y, w, h }: Rect): PathStep[] {
  return polygonPath([
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ]);
}

export function ellipsePath({ x, y, w, h }: Rect): PathStep[] {
  const at = (quarter: number, along = 0): Point => {
    const [cos, sin] = [Math.cos((quarter * Math.PI) / 2), Math.sin((quarter * Math.PI) / 2)];
    return { x: x + (w / 2) * (1 + cos - along * sin), y: y + (h / 2) * (1 + sin + along * cos) };
  };
  const arcs = [1, 2, 3, 4].map((end): PathStep => ['C', at(end - 1, CIRCLE_HANDLE), at(end, -CIRCLE_HANDLE), at(end)]);
  return [['M', at(0)], ...arcs, ['Z']];
}

function turnsSharply(before: Point, point: Point, after: Point): boolean {
  const turn = Math.atan2(after.y - point.y, after.x - point.x) - Math.atan2(point.y - before.y, point.x - before.x);
  return Math.cos(turn) < Math.cos(SHARP_TURN);
}

/** A pen's stroke: gentle turns are rounded off, corners stay, and a single point is a dot. */
export function strokePath(points: Point[]): PathStep[] {
  const bends = points.slice(1, -1).flatMap((point, index): PathStep[] => {
    const [before, after] = [points[index], points[index + 2]];
    if (turnsSharply(before, point, after)) return [['L', point]];
    const [from, to] = [between(before, point, 1 / 2), between(after, point, 1 / 2)];
    return [
      ['L', from],
      ['C', between(from, point, 2 / 3), between(to, point, 2 / 3), to],
    ];
  });
  const last = points[points.length - 1];
  // Some readers draw nothing for a line of no length.
  return [['M', points[0]], ...bends, ['L', points.length > 1 ? last : { x: last.x + 0.05, y: last.y }]];
}

/** Short, and never with an exponent, which PDF lacks. */
export function numbersText(numbers: number[]): string {
  return numbers.map((number) => Number(number.toFixed(4))).join(' ');
}

export function pointsText(points: Point[]): string {
  return numbersText(points.flatMap(({ x, y }) => [x, y]));
}
