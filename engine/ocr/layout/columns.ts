import { maxBy, medianBy, partition } from 'es-toolkit';

import { splitWhere } from '../splitWhere';
import { likelyGutters, type Gutter } from './gutters';
import type { Phrase } from './phrases';
import { isProse, rowsOf, type Row } from './rows';

const MIN_ROWS = 3;
// The spaces of a few rows can line up by chance.
const MIN_ROWS_BY_NARROW_GUTTER = 7;
// How many phrases before and after one may be level with it.
const NEIGHBOURS = 12;

interface Section {
  /** From top to bottom. */
  phrases: Phrase[];
  enclosed: Phrase[][];
  /** Of its usual line. */
  height: number;
}

/** Two columns, with what lies above, between and below them. */
type Split = [above: Phrase[], left: Phrase[], right: Phrase[], insets: Phrase[], below: Phrase[]];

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
function areColumns(left: Row[], right: Row[], minRows: number): boolean {
  const [fewer, more] = left.length < right.length ? [left, right] : [right, left];
  const [top, bottom] = [more[0], more[more.length - 1]];
  const beside = fewer.filter(({ y }) => y > top.y - top.height && y < bottom.y + bottom.height);
  if (beside.length < minRows - 1 || more.length < minRows) return false;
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

/** A phrase and its close neighbours, if other text stands apart from them on both sides. */
function enclosedAt(downwards: Phrase[], index: number, height: number): Phrase[] {
  const phrase = downwards[index];
  const level = downwards
    .slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS)
    .filter(({ y }) => Math.abs(y - phrase.y) < 0.8 * height)
    .sort((a, b) => a.left - b.left);
  const groups = splitWhere(level, (before, { left }) => left - before.right > height);
  return groups.slice(1, -1).find((group) => group.includes(phrase)) ?? [];
}

function* splitsAlong({ phrases, enclosed, height }: Section, gutterAt: Gutter): Generator<Split> {
  const clearanceOf = ({ left, right, y }: Phrase): number => Math.max(gutterAt(y) - right, left - gutterAt(y));
  // The columns flow around an inset, such as a caption, while anything else across the gutter ends them.
  const crossing = enclosed.filter((group) => clearanceOf({ ...group[0], right: group[group.length - 1].right }) <= 0);
  const inInset = new Set(crossing.flat());
  const endsColumns = (phrase: Phrase): boolean => clearanceOf(phrase) <= 0 && !inInset.has(phrase);

  for (const run of splitWhere(phrases, (before, phrase) => endsColumns(before) || endsColumns(phrase))) {
    const body = withoutMargins(run, height);
    const [insets, flowing] = partition(body, (phrase) => inInset.has(phrase));
    const [left, right] = partition(flowing, (phrase) => phrase.right < gutterAt(phrase.y));
    if (Math.min(left.length, right.length) <= 3 * insets.length) continue;

    const width = Math.min(...left.map(clearanceOf)) + Math.min(...right.map(clearanceOf));
    if (!areColumns(rowsOf(left), rowsOf(right), width > 1.2 * height ? MIN_ROWS : MIN_ROWS_BY_NARROW_GUTTER)) continue;
    const first = phrases.indexOf(body[0]);
    yield [phrases.slice(0, first), left, right, insets, phrases.slice(first + body.length)];
  }
}

/** A page's blocks of rows, in the order in which they are read. */
export function blocksOf(phrases: Phrase[]): Row[][] {
  if (phrases.length === 0) return [];
  const downwards = [...phrases].sort((a, b) => a.y - b.y);
  const height = medianBy(phrases, (phrase) => phrase.height);
  const enclosed = downwards.map((_, index) => enclosedAt(downwards, index, height)).filter(({ length }) => length > 0);
  const section = { phrases: downwards, enclosed, height };
  const splits = likelyGutters(phrases, height).flatMap((gutter) => [...splitsAlong(section, gutter)]);
  const tallest = maxBy(splits, ([, left, right]) => left.length + right.length);
  return tallest ? tallest.flatMap(blocksOf) : [rowsOf(phrases)];
}
