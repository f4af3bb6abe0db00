import { maxBy, meanBy, minBy } from 'es-toolkit';

import type { Phrase } from './phrases';

/** The phrases that stand side by side, such as an item and its price, as one. */
export interface Row extends Phrase {
  text: string;
  widestGap: number;
}

// A phrase can only belong to one of the latest rows.
const OPEN_ROWS = 3;

function standsIn(row: Phrase[], phrase: Phrase): boolean {
  const overlap = (other: Phrase): number => Math.min(other.right, phrase.right) - Math.max(other.left, phrase.left);
  const nearest = maxBy(row, overlap)!;
  const height = (nearest.height + phrase.height) / 2;
  return Math.abs(nearest.y - phrase.y) < height / 2 && overlap(nearest) < height;
}

function asRow(phrases: Phrase[]): Row {
  const inOrder = [...phrases].sort((a, b) => a.left - b.left);
  const words = inOrder.flatMap((phrase) => phrase.words);
  const { y, height } = maxBy(phrases, ({ left, right }) => right - left)!;
  return {
    words,
    y,
    height,
    text: words.map(({ text }) => text).join(' '),
    left: inOrder[0].left,
    right: Math.max(...phrases.map(({ right }) => right)),
    widestGap: Math.max(0, ...inOrder.slice(1).map(({ left }, index) => left - inOrder[index].right)),
  };
}

/** From top to bottom. */
export function rowsOf(phrases: Phrase[]): Row[] {
  const rows: Phrase[][] = [];
  for (const phrase of [...phrases].sort((a, b) => a.y - b.y)) {
    const fitting = rows.slice(-OPEN_ROWS).filter((row) => standsIn(row, phrase));
    const closest = minBy(fitting, (row) => phrase.y - meanBy(row, ({ y }) => y));
    if (closest) closest.push(phrase);
    else rows.push([phrase]);
  }
  return rows.map(asRow);
}

/** Whether a row reads like part of a sentence, and not like a label, an amount or a code. */
export function isProse({ text, words }: Row): boolean {
  return words.length >= 3 && (text.match(/\p{L}/gu)?.length ?? 0) >= 0.6 * text.length;
}
