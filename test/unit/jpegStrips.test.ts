import { range } from 'es-toolkit';
import sharp from 'sharp';

import { noise } from '@/dev/generators/noise';
import { codedStrip, joinedJpeg } from '@/engine/image/jpeg/codedStrip';
import { codesOf, tableFor } from '@/engine/image/jpeg/huffman';
import { withSharedTables } from '@/engine/image/jpeg/sharedTables';

import { fc } from './property';

const bitsOf = (code) => code.toString(2).slice(1);

test('every symbol that occurs gets a code that a JPEG allows, however uneven the counts', () => {
  const count = fc.oneof(
    fc.constant(0),
    fc.nat(28).map((power) => 2 ** power),
  );
  const steepest = [range(29).map((power) => 2 ** power)];
  fc.assert(
    fc.property(fc.array(count, { maxLength: 256, size: 'medium' }), (counts) => {
      const all = codesOf(tableFor(counts));
      expect(counts.map((_, symbol) => all[symbol] > 0)).toEqual(counts.map(Boolean));
      const codes = all.filter(Boolean).map(bitsOf).sort();
      expect(codes.filter((code) => code.length > 16 || !code.includes('0'))).toEqual([]);
      expect(codes.filter((code, index) => codes[index + 1]?.startsWith(code))).toEqual([]);
    }),
    { examples: [steepest] },
  );
});

test('strips with tables of their own join into the pixels and the size of one whole JPEG', async () => {
  const pictures = fc.record({
    width: fc.integer({ min: 1, max: 150 }),
    height: fc.integer({ min: 1, max: 200 }),
    rows: fc.constantFrom(16, 48),
    quality: fc.integer({ min: 25, max: 100 }),
    contrast: fc.constantFrom(0, 0.1, 1),
    space: fc.constantFrom('b-w', 'srgb'),
  });
  await fc.assert(
    fc.asyncProperty(pictures, async ({ width, height, rows, quality, contrast, space }) => {
      const png = await noise(width, height, 3).linear(contrast, 0).png().toBuffer();
      const jpegOf = (top, bottom) =>
        sharp(png)
          .extract({ left: 0, top, width, height: Math.min(bottom, height) - top })
          .toColourspace(space)
          .jpeg({ quality, optimiseCoding: true })
          .toBuffer();
      const strips = await Promise.all(range(0, height, rows).map((top) => jpegOf(top, top + rows)));
      const parts = [];
      for await (const part of joinedJpeg(withSharedTables(strips.map(codedStrip)), height)) parts.push(part);

      const [joined, whole] = [Buffer.concat(parts), await jpegOf(0, height)];
      const pixelsOf = (jpeg) => sharp(jpeg).raw().toBuffer();
      expect((await pixelsOf(joined)).equals(await pixelsOf(whole))).toBe(true);
      expect(joined.length).toBeLessThan(1.01 * whole.length + 10 * strips.length);
    }),
    { numRuns: 60 },
  );
});
