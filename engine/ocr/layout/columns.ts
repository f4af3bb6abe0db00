import { maxBy, medianBy, partition, uniqBy } from 'es-toolkit';

import { splitWhere } from '../splitWhere';
import type { Phrase } from './phrases';
import { isProse, rowsOf, type Row } from './rows';

const MIN_ROWS = 3;
// A gutter leans where the page is photographed at an angle. In steps across for each step down.
const LEANS = [0, -0.03, 0.03, -0.06, 0.06, -0.1, 0.1];

/** Two columns, with what lies above and below them. */
type Split = [above: Phrase[], left: Phrase[], right: Phrase[], below: Phrase[]];

function shareOf(rows: Row[], test: (row: Row) => boolean): number {
  return rows.filter(test).length / rows.length;
}

function isRunningText(rows: Row[]): boolean {
  const widths = rows.map(({ left, right }) => right - left).sort((a, b) => b - a);
  const fullWidth = widths[Math.floor(widths.length / 4)];
  const wraps = shareOf(rows, ({ text }) => /^\p{Ll}/u.test(text)) >= 0.25;
  return wraps && shareOf(rows, (row) => isProse(row) && row.right - row.left > 0.4 * fullWidth) >= 0.6;
}

/** Columns are read one after the other. The sides of a table, a form or a receipt are read across. */
function areColumns(left: Row[], right: Row[]): boolean {
  const [fewer, more] = left.length < right.length ? [left, right] : [right, left];
  const [top, bottom] = [more[0], more[more.length - 1]];
  const beside = fewer.filter(({ y }) => y > top.y - top.height && y < bottom.y + bottom.height);
  if (beside.length < MIN_ROWS - 1 || more.length < MIN_ROWS) return false;
  if (isRunningText(left) && isRunningText(right)) return true;

  const isWordy = (rows: Row[]): boolean => shareOf(rows, ({ text }) => /\p{L}{4}/u.test(text)) >= 0.7;
  const isLevelWithOne = (row: Row): boolean => more.some(({ y }) => Math.abs(y - row.y) < row.height / 4);
  return beside.length >= MIN_ROWS && isWordy(left) && isWordy(right) && shareOf(beside, isLevelWithOne) < 0.6;
}

/** Leaves out a running head and a footer: single rows that stand well apart from the rest. */
function withoutMargins(run: Phrase[], height: number): Phrase[] {
  const bands = splitWhere(run, (before, phrase) => phrase.y - before.y > 2 * height);
  const isOneRow = (band: Phrase[]): boolean => band[band.length - 1].y - band[0].y < height / 2;
  return bands.filter((band, index) => (index > 0 && index < bands.length - 1) || !isOneRow(band)).flat();
}

/** `phrases` run from top to bottom. Each phrase's left edge is tried as the side of a gutter. */
function* splitsOf(phrases: Phrase[], lean: number): Generator<Split> {
  const height = medianBy(phrases, (phrase) => phrase.height);
  const starts = phrases.filter(({ words }) => words.length > 1).map(({ left, y }) => left - lean * y - height / 3);
  for (const gutter of uniqBy(starts, (x) => Math.round((3 * x) / height))) {
    const isLeft = ({ right, y }: Phrase): boolean => right - lean * y < gutter;
    const crosses = (phrase: Phrase): boolean => !isLeft(phrase) && phrase.left - lean * phrase.y < gutter;
    for (const run of splitWhere(phrases, (before, phrase) => crosses(before) || crosses(phrase))) {
      if (run.length < 2 * MIN_ROWS - 1) continue;
      const body = withoutMargins(run, height);
      const [left, right] = partition(body, isLeft);
      if (left.length === 0 || right.length === 0 || !areColumns(rowsOf(left), rowsOf(right))) continue;
      const first = phrases.indexOf(body[0]);
      yield [phrases.slice(0, first), left, right, phrases.slice(first + body.length)];
    }
  }
}

/** A page's blocks of rows, in the order in which they are read. */
export function blocksOf(phrases: Phrase[]): Row[][] {
  if (phrases.length === 0) return [];
  const downwards = [...phrases].sort((a, b) => a.y - b.y);
  const splits = LEANS.flatMap((lean) => [...splitsOf(downwards, lean)]);
  const tallest = maxBy(splits, ([, left, right]) => left.length + right.length);
  return tallest ? tallest.flatMap(blocksOf) : [rowsOf(phrases)];
}
