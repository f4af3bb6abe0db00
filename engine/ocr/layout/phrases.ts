import { meanBy, partition, sumBy } from 'es-toolkit';

import type { RecognizedWord } from '@/engine/protocol/ocr';
import type { Point, Size } from '@/utils/geometry';

import { mainAngle, pointOn, rotated, turnBetween, type LineShape } from '../lines/lineShape';
import type { Reading } from '../models';
import type { ReadLine } from '../reading/readLines';
import { splitWhere } from '../splitWhere';

// In line heights. The detector sometimes runs a line across a gutter, or from one cell into the next.
const WIDE_GAP = 0.6;

/** Words that stand close together on one line, placed on the levelled page. */
export interface Phrase {
  words: RecognizedWord[];
  left: number;
  right: number;
  /** Of its midline. */
  y: number;
  height: number;
}

function wordOn(shape: LineShape, { text, start, end }: Reading, picture: Size): RecognizedWord {
  const corner = (along: number, side: number): Point => {
    const { x, y } = pointOn(shape, along, (side * shape.height) / 2);
    return { x: x / picture.width, y: y / picture.height };
  };
  return {
    text: text.normalize('NFC'),
    corners: [corner(start, -1), corner(end, -1), corner(end, 1), corner(start, 1)],
  };
}

/** Undoes the page's turn, and the way in which its lines fan out when it is photographed from one side. */
function levelling(shapes: LineShape[], angle: number): (point: Point) => Point {
  const lines = shapes.map((shape) => ({
    ...rotated(shape.centre, -angle),
    slope: Math.tan(turnBetween(angle, shape.angle)),
    weight: shape.length ** 2,
  }));
  const steady = lines.filter(({ slope }) => Math.abs(slope) < 0.2);
  const mean = (value: (line: (typeof lines)[number]) => number): number =>
    sumBy(steady, (line) => line.weight * value(line)) / sumBy(steady, ({ weight }) => weight);
  const middle = { x: mean(({ x }) => x), y: mean(({ y }) => y), slope: mean(({ slope }) => slope) };
  // The added square keeps lines of a single row from showing a fan.
  const spread = mean(({ y }) => (y - middle.y) ** 2) + meanBy(shapes, ({ height }) => height) ** 2;
  const fan = mean(({ y, slope }) => (y - middle.y) * slope) / spread;
  return (point) => {
    const { x, y } = rotated(point, -angle);
    return { x, y: y - (x - middle.x) * (middle.slope + fan * (y - middle.y)) };
  };
}

/** The phrases of each direction in which text runs, such as a page and then a note up its margin. */
export function phrasesByDirection(lines: ReadLine[], picture: Size): Phrase[][] {
  if (lines.length === 0) return [];
  const axis = mainAngle(lines.map(({ shape }) => shape));
  const forwards = sumBy(lines, ({ shape }) => shape.length * Math.round(Math.cos(shape.angle - axis) ** 3)) >= 0;
  const angle = forwards ? axis : axis + Math.PI;
  const [alike, others] = partition(lines, ({ shape }) => Math.abs(turnBetween(angle, shape.angle)) < Math.PI / 4);
  const level = levelling(
    alike.map(({ shape }) => shape),
    angle,
  );

  const phrases = alike.flatMap(({ shape, words }) =>
    splitWhere(words, (before, word) => word.start - before.end > WIDE_GAP * shape.height).map((close): Phrase => {
      const start = level(pointOn(shape, close[0].start, 0));
      const end = level(pointOn(shape, close[close.length - 1].end, 0));
      const placed = close.map((word) => wordOn(shape, word, picture));
      return { words: placed, left: start.x, right: end.x, y: (start.y + end.y) / 2, height: shape.height };
    }),
  );
  return [phrases, ...phrasesByDirection(others, picture)];
}
