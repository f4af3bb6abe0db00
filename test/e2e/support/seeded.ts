import fc from 'fast-check';

/** The same cases on every run: a few by default, and all of them with ALL_SEEDS set. */
export function seededCases(arbitrary, seed: number, { quick, all }) {
  return fc.sample(fc.noBias(arbitrary), { seed, numRuns: process.env.ALL_SEEDS ? all : quick });
}

export const fraction = fc.integer({ min: 0, max: 999_999 }).map((n) => n / 1e6);

export function pickAt(choices, place) {
  return choices[Math.floor(place * choices.length)];
}
