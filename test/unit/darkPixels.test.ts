import { darkPixels } from '@/engine/pdf/shrink/recode/darkPixels';

import { fc } from './property';

const SIDE = 60;

function darkWhere(levelAt) {
  const lumas = Uint8Array.from({ length: SIDE * SIDE }, (_, at) => levelAt(at % SIDE));
  return [...darkPixels(lumas, { width: SIDE, height: SIDE })];
}

const countOf = (dark) => dark.filter(Boolean).length;

test('a copier’s grey keeps its tone', () => {
  fc.assert(
    fc.property(fc.nat(255), (level) => {
      expect(countOf(darkWhere(() => level)) / SIDE ** 2).toBeCloseTo(1 - level / 255, 1);
    }),
    { numRuns: 30 },
  );
});

test('a hairline still shows', () => {
  expect(countOf(darkWhere((x) => (x === 9 ? 170 : 255)))).toBeGreaterThan(SIDE / 5);
});

test('the edges of a stroke stay straight', () => {
  const dark = darkWhere((x) => ({ 9: 128, 10: 0, 11: 190 })[x] ?? 255);
  expect(dark).toEqual(dark.map((_, at) => Number([9, 10].includes(at % SIDE))));
});
