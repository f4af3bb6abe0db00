import { median } from 'es-toolkit';

import { isProse, type Row } from './rows';
import { LINE_END } from './splitWords';

const LIST_MARKER = /^([•·▪●○*+«»>–—-]|\(?(\d{1,2}(\.\d{1,2})*|\p{L}|[ivx]{2,4})[.)]|\d{1,2}(\.\d{1,2})+) /u;
const ENDS_IN_AMOUNT = /\d[.,]\d\d( ?\S)?$/;
const ENDS_A_SENTENCE = /[.!?:;]["”’»)]?$/;
const STARTS_SMALL = /^\p{Ll}/u;
const BROKEN_WORD = /\p{L}-$/u;
const LABELLED = /^\p{Lu}[\p{L} .]{0,24}: /u;
// Rows as long as this seldom reach the margin by chance, as those of an address or a list do.
const LONG_ROW = 45;
// How many rows on either side show where the margins are.
const NEARBY_ROWS = 4;

function isSetApart(before: Row, row: Row, usualStep: number): boolean {
  const step = row.y - before.y;
  const height = (before.height + row.height) / 2;
  const widened = (STARTS_SMALL.test(row.text) ? 1.7 : 1.4) * usualStep;
  return step > 1.2 * height && step > Math.min(widened, 3 * height);
}

/** Whether `row` only starts a new line because its first word didn't fit on the line before. */
function continues(before: Row, row: Row, nearby: Row[], amidParagraph: boolean): boolean {
  const height = Math.max(before.height, row.height);
  const inCells = Math.max(before.widestGap, row.widestGap) > 2 * height;
  if (inCells || LIST_MARKER.test(row.text)) return false;
  const startsSmall = STARTS_SMALL.test(row.text);
  const unfinished = BROKEN_WORD.test(before.text) || (amidParagraph && /\p{L}$/u.test(before.text));
  if (startsSmall && unfinished) return true;
  if (!isProse(before) || height > 1.6 * Math.min(before.height, row.height)) return false;

  const room = Math.max(...nearby.map(({ right }) => right)) - before.right;
  const firstWord = ((row.words[0].text.length + 1) * (before.right - before.left)) / before.text.length;
  if (room > firstWord + height) return false;

  const long = before.text.length >= LONG_ROW;
  if (ENDS_IN_AMOUNT.test(before.text)) return startsSmall && long && !ENDS_IN_AMOUNT.test(row.text);
  if (startsSmall) return before.text.length >= LONG_ROW / 2;
  if (LABELLED.test(row.text)) return false;
  const indented = row.left - before.left > 0.6 * height && !LIST_MARKER.test(before.text);
  if (indented && ENDS_A_SENTENCE.test(before.text)) return false;
  // A capital may start a name or a new item. The rows around tell running text from a list.
  return nearby.filter(({ text }) => /^\p{Ll}+[ ,.]/u.test(text)).length >= (long ? 1 : 3);
}

/** A block's text: a paragraph on one line, any other row on its own, and an empty line wherever the page has one. */
export function textOf(rows: Row[]): string {
  const steps = rows
    .slice(1)
    .map((row, index) => row.y - rows[index].y)
    .sort((a, b) => a - b);
  const usualStep = median(steps.slice(0, Math.ceil(steps.length * 0.75)));

  let amidParagraph = false;
  const jointBefore = (index: number): string => {
    const [before, row] = [rows[index - 1], rows[index]];
    const nearby = rows.slice(Math.max(0, index - NEARBY_ROWS), index + NEARBY_ROWS);
    const apart = isSetApart(before, row, usualStep);
    amidParagraph = !apart && continues(before, row, nearby, amidParagraph);
    if (!amidParagraph) return apart ? '\n\n' : '\n';
    return BROKEN_WORD.test(before.text) ? LINE_END : ' ';
  };
  return rows.map(({ text }, index) => (index === 0 ? text : jointBefore(index) + text)).join('');
}
