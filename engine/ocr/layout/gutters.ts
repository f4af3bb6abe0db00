import { difference, range } from 'es-toolkit';

import type { Phrase } from './phrases';

// More than a newspaper has, and few enough that a dense table stays quick.
const MAX_GUTTERS = 16;
// A gutter leans where the page is photographed at an angle. In steps across for each step down, the likeliest first.
const LEANS = [0, ...range(1, 11).flatMap((percent) => [-percent / 100, percent / 100])];

/** Gives a gutter's place at each level of the page. */
export type Gutter = (y: number) => number;

/** The most phrases that start in one straight line, from left to right. */
function mostAligned(phrases: Phrase[], tolerance: number): { aligned: Phrase[]; lean: number } {
  let best = { aligned: phrases.slice(0, 1), lean: 0 };
  for (const lean of LEANS) {
    const startOf = ({ left, y }: Phrase): number => left - lean * y;
    const sorted = [...phrases].sort((a, b) => startOf(a) - startOf(b));
    for (let first = 0, last = 0; last < sorted.length; last++) {
      while (startOf(sorted[last]) - startOf(sorted[first]) > tolerance) first++;
      if (last - first >= best.aligned.length) best = { aligned: sorted.slice(first, last + 1), lean };
    }
  }
  return best;
}

/** Where a gutter may run: just before each place at which many phrases start. */
export function likelyGutters(phrases: Phrase[], height: number): Gutter[] {
  const gutters: Gutter[] = [];
  for (let others = phrases; others.length > 0 && gutters.length < MAX_GUTTERS;) {
    const { aligned, lean } = mostAligned(others, height / 2);
    gutters.push((y) => aligned[0].left + lean * (y - aligned[0].y) - height / 4);
    others = difference(others, aligned);
  }
  return gutters;
}
