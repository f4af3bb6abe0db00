import { range } from 'es-toolkit';

import type { PictureSetting } from '@/engine/protocol/pdfShrink';

/** The ladder passes through the three levels. `rungs` is how many lead from each landing to the next. */
const LANDINGS = [
  { dpi: 600, quality: 90, rungs: 12 },
  { dpi: 200, quality: 85, rungs: 8 },
  { dpi: 150, quality: 70, rungs: 9 },
  { dpi: 100, quality: 50, rungs: 6 },
  { dpi: 72, quality: 40, rungs: 7 },
  { dpi: 48, quality: 30, rungs: 1 },
];

/** Settings from the best to the smallest, each giving about a tenth fewer bytes than the one before. */
export const LADDER: PictureSetting[] = LANDINGS.flatMap((from, index) => {
  const to = LANDINGS[index + 1] ?? from;
  return range(from.rungs).map((rung) => ({
    dpi: Math.round(from.dpi * (to.dpi / from.dpi) ** (rung / from.rungs)),
    quality: Math.round(from.quality + ((to.quality - from.quality) * rung) / from.rungs),
  }));
});

/** After this many tries the estimates are plainly off, and halving is quicker. */
const GUIDED_TRIES = 4;

/**
 * The first of `estimates.length` rungs whose bytes are at most `maxBytes`, or the last if none is. A measure encodes
 * every picture, so each try goes where the estimates, corrected by the try before, expect the answer.
 */
export async function firstRungUnder(
  maxBytes: number,
  estimates: number[],
  measure: (rung: number) => Promise<number>,
): Promise<number> {
  let tooLarge = -1;
  let fitting = estimates.length;
  let correction = 1;
  for (let tries = 0; fitting - tooLarge > 1; tries++) {
    const open = range(tooLarge + 1, fitting);
    const expected = open.find((rung) => estimates[rung] * correction <= maxBytes) ?? fitting - 1;
    const rung = tries < GUIDED_TRIES ? expected : open[open.length >> 1];
    const bytes = await measure(rung);
    correction = bytes / estimates[rung];
    if (bytes <= maxBytes) fitting = rung;
    else tooLarge = rung;
  }
  return Math.min(fitting, estimates.length - 1);
}
