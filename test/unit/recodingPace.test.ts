import { browserPlan } from '@/engine/pdf/shrink/decodingPlan';
import { paceFor } from '@/engine/pdf/shrink/pace';

import { fc } from './property';

const PHOTO = { width: 3000, height: 4000, progressiveBytes: 0 };
const ON_A4 = browserPlan(PHOTO, { width: 1240, height: 1654 });

test('a small file decodes one photo at a time, and a large one several', () => {
  const decodedAtOnce = (input) => paceFor({ input, output: input / 10 }, [ON_A4]).decodingBytes / ON_A4.borrowedBytes;
  expect([4e6, 25e6, 100e6].map((input) => Math.floor(decodedAtOnce(input)))).toEqual([1, 2, 4]);
});

test('photos that keep all their pixels go fewer at a time', () => {
  const bytes = { input: 21e6, output: 8e6 };
  expect(paceFor(bytes, [ON_A4]).pictures).toBe(6);
  expect(paceFor(bytes, [browserPlan(PHOTO, PHOTO)]).pictures).toBe(2);
});

test('there is always a picture under way, and several only where they fit beside the file and its output', () => {
  const load = fc.record({ borrowedBytes: fc.nat(200e6), keptBytes: fc.nat(200e6) });
  fc.assert(
    fc.property(fc.nat(500e6), fc.nat(100), load, (input, percent, { borrowedBytes, keptBytes }) => {
      const output = (input * percent) / 100;
      const { pictures } = paceFor({ input, output }, [{ borrowedBytes, keptBytes }]);
      const taken = input + output + borrowedBytes + pictures * keptBytes;
      expect(pictures === 1 || (pictures > 1 && taken < 200e6 + 3 * input)).toBe(true);
    }),
  );
});
