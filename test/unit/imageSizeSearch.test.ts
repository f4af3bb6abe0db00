import { cleanLadder, losslessLadder, qualityLadder, searchEncoding, standardLadder } from '@/utils/imageSizeSearch';
import { byteBoundsOf, kbRangeProblems } from '@/utils/kbRange';

import { fc } from './property';

const qualities = fc.integer({ min: 10, max: 100 });
const bytes = fc.integer({ min: 60, max: 150 }).map((power) => Math.round(Math.exp(power / 10)));

/** Encoders whose files grow with quality and with scale, by uneven steps and sometimes not at all. */
const encoders = fc
  .tuple(fc.array(fc.nat(50), { minLength: 101, maxLength: 101 }), fc.integer({ min: 1, max: 1000 }))
  .map(
    ([steps, pixels]) =>
      async ({ quality, scale }) =>
        600 + Math.round(steps.slice(0, quality + 1).reduce((sum, step) => sum + step) * pixels * scale ** 2),
  );

async function stepByStep(quality, maxBytes, weigh) {
  let tenths = 10;
  while ((await weigh({ quality, scale: tenths / 10 })) > maxBytes && tenths > 1) {
    if (quality > 10) quality = Math.max(10, quality - 10);
    else tenths--;
  }
  return { quality, scale: tenths / 10 };
}

test('the search ends where going down one step at a time does, in at most eight trials', () =>
  fc.assert(
    fc.asyncProperty(qualities, bytes, encoders, async (quality, maxBytes, weigh) => {
      const counted = jest.fn(weigh);
      const found = await searchEncoding(standardLadder(quality), { minBytes: null, maxBytes }, counted);
      expect(found).toEqual(await stepByStep(quality, maxBytes, weigh));
      expect(counted.mock.calls.length).toBeLessThanOrEqual(8);
    }),
  ));

test('without a limit, nothing is tried', async () => {
  const weigh = jest.fn();
  const found = await searchEncoding(standardLadder(73), { minBytes: null, maxBytes: null }, weigh);
  expect(found).toEqual({ quality: 73, scale: 1 });
  expect(weigh).not.toHaveBeenCalled();
});

test('a minimum never costs the ceiling or a pixel, and padding is left only what quality can’t reach', () =>
  fc.assert(
    fc.asyncProperty(qualities, bytes, bytes, encoders, async (start, minBytes, room, weigh) => {
      const maxBytes = minBytes + room;
      const found = await searchEncoding(qualityLadder(start), { minBytes, maxBytes }, weigh);
      const size = await weigh(found);
      expect(found.scale).toBe(1);
      expect(size <= maxBytes).toBe((await weigh({ quality: 10, scale: 1 })) <= maxBytes);
      if (size < minBytes && found.quality < 100) {
        expect(await weigh({ quality: found.quality + 1, scale: 1 })).toBeGreaterThan(maxBytes);
      }
    }),
  ));

test('the cleaner version has a quality of 60 or more, and fits wherever the usual one did', () =>
  fc.assert(
    fc.asyncProperty(qualities, bytes, encoders, async (quality, maxBytes, weigh) => {
      const bounds = { minBytes: null, maxBytes };
      fc.pre((await weigh(await searchEncoding(standardLadder(quality), bounds, weigh))) <= maxBytes);
      const cleaner = await searchEncoding(cleanLadder(quality), bounds, weigh);
      expect(cleaner.quality).toBeGreaterThanOrEqual(60);
      expect(await weigh(cleaner)).toBeLessThanOrEqual(maxBytes);
    }),
  ));

test('a PNG meets a target by its scale alone, unless its pixels are fixed', async () => {
  const search = (mayShrink) =>
    searchEncoding(losslessLadder(mayShrink), { minBytes: null, maxBytes: 450 }, async ({ scale }) => 1000 * scale);
  expect((await search(true)).scale).toBe(0.4);
  expect((await search(false)).scale).toBe(1);
});

test('a range holds for both readings of a KB, or is refused', () => {
  expect(byteBoundsOf({ minKb: 20, targetKb: 50 })).toEqual({ minBytes: 20_480, maxBytes: 50_000 });
  expect(kbRangeProblems({ minKb: 48, targetKb: 50 })).toEqual({});
  expect(kbRangeProblems({ minKb: 49, targetKb: 50 }).minKb).toMatch('up to 48 KB');
  expect(kbRangeProblems({ minKb: null, targetKb: 0 }).targetKb).toMatch('Enter 1 to');
});
