import sharp from 'sharp';

import { drawingCalls } from '@/engine/pdf/shrink/drawingCalls';
import { firstRungUnder, LADDER } from '@/engine/pdf/shrink/ladder';
import { neededPixels } from '@/engine/pdf/shrink/rasters';
import { encodeGroup4 } from '@/engine/image/group4';
import { LEVELS } from '@/features/resizePdf/services/options';
import { readLimit, suggestedLimits } from '@/features/resizePdf/services/sizeLimit';

import { fc } from './property';

const callsIn = (content) => drawingCalls(Buffer.from(content, 'latin1'));

test('transformations nest and are undone', () => {
  expect(callsIn('Q 2 0 0 2 5 5 cm q .5 0 0 +3. 1 1 cm/A Do Q/B Do')).toEqual([
    { name: 'A', matrix: [1, 0, 0, 6, 7, 7] },
    { name: 'B', matrix: [2, 0, 0, 2, 5, 5] },
  ]);
});

test.each([
  '(a \\) (9 0 0 9 0 0 cm) /X Do) Tj',
  '% 9 0 0 9 0 0 cm (\r',
  '/Span <</ActualText <FEFF28>>> BDC [<28> -3 (%)] TJ',
  'BI /W 4 /H 4 ID (\xff EI \xfe( 9 0 0 9 0 0 cm\nEI',
  '9 9 cm',
])('%j changes nothing', (content) => {
  expect(callsIn(`${content} /A Do`)).toEqual([{ name: 'A', matrix: [1, 0, 0, 1, 0, 0] }]);
});

test('any content at all yields no more calls than it has Do operators', () => {
  const piece = fc.constantFrom(
    'q',
    'Q',
    'cm',
    'Do',
    '/A',
    '1',
    '-',
    '(',
    ')',
    '\\',
    '%',
    'ID',
    'EI',
    ' ',
    '\n',
    '\xff',
  );
  fc.assert(
    fc.property(fc.array(piece, { size: 'medium' }), (pieces) => {
      expect(callsIn(pieces.join('')).length).toBeLessThanOrEqual(pieces.filter((text) => text === 'Do').length);
    }),
  );
});

test('a picture is never enlarged, nor left with less than the dpi', () => {
  const size = fc.record({ width: fc.integer({ min: 1, max: 9000 }), height: fc.integer({ min: 1, max: 9000 }) });
  fc.assert(
    fc.property(
      size,
      size,
      fc.constantFrom(...LADDER),
      fc.constantFrom('rgb', 'bilevel'),
      (stored, drawn, { dpi }, samples) => {
        const needed = neededPixels({ ...stored, samples }, drawn, dpi);
        for (const side of ['width', 'height']) {
          expect(needed[side]).toBeLessThanOrEqual(stored[side]);
          expect(needed[side]).toBeGreaterThanOrEqual(Math.min(stored[side], Math.floor((drawn[side] * dpi) / 72)));
        }
      },
    ),
  );
});

test('the ladder only goes down, and passes through the three levels', () => {
  LADDER.slice(1).forEach(({ dpi, quality }, above) => {
    expect(dpi).toBeLessThan(LADDER[above].dpi);
    expect(quality).toBeLessThanOrEqual(LADDER[above].quality);
  });
  for (const { dpi, quality } of Object.values(LEVELS)) expect(LADDER).toContainEqual({ dpi, quality });
});

test('the search finds what trying every rung would, however wrong its estimates', async () => {
  const falling = fc
    .array(fc.integer({ min: 1, max: 1000 }), { minLength: 43, maxLength: 43 })
    .map((sizes) => sizes.sort((a, b) => b - a));
  await fc.assert(
    fc.asyncProperty(falling, falling, fc.integer({ min: -10, max: 1100 }), async (sizes, guesses, limit) => {
      const best = sizes.at(-1) > limit ? 42 : sizes.findIndex((bytes) => bytes <= limit);
      for (const [estimates, maxTries] of [
        [guesses, 10],
        [sizes.map((bytes) => bytes * 4), 3],
      ]) {
        const measure = jest.fn(async (rung) => sizes[rung]);
        expect(await firstRungUnder(limit, estimates, measure)).toBe(best);
        expect(measure).toHaveBeenCalledWith(best);
        expect(measure.mock.calls.length).toBeLessThanOrEqual(maxTries);
      }
    }),
  );
});

function faxTiff(data, width, height) {
  const tags = Object.entries({ 256: width, 257: height, 259: 4, 262: 0, 273: 86, 279: data.length });
  const header = Buffer.alloc(86);
  header.write('II*\0\x08\0\0\0\x06');
  tags.forEach(([tag, value], index) =>
    [Number(tag) + (4 << 16), 1, value].forEach((word, place) =>
      header.writeUInt32LE(word, 10 + index * 12 + place * 4),
    ),
  );
  return Buffer.concat([header, data]);
}

test('libtiff reads back any Group 4 picture', async () => {
  const runs = fc.array(fc.oneof(fc.nat(5), fc.nat(130), fc.nat(6000)));
  const width = fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 9000 }));
  await fc.assert(
    fc.asyncProperty(width, fc.array(runs, { minLength: 1 }), async (columns, rows) => {
      const filled = (row) => row.map((length, index) => Buffer.alloc(length, index % 2));
      const black = Buffer.concat(rows.map((row) => Buffer.concat([...filled(row), Buffer.of(0)], columns)));
      const tiff = faxTiff(encodeGroup4(black, columns), columns, rows.length);
      const read = await sharp(tiff).extractChannel(0).raw().toBuffer();
      expect(black.equals(read.map((value) => Number(value === 0)))).toBe(true);
    }),
  );
});

test.each([
  ['500', 'KB', 500],
  ['1,5', 'MB', 1500],
  ['1,500', 'KB', 1500],
  ['2.01', 'MB', 2010],
  [' 500 kb ', 'MB', 500],
  ['2 Mo', 'KB', 2000],
  ['２ＭＢ', 'KB', 2000],
  ['2', 'KB', null],
  ['1.250', 'MB', null],
  ['small', 'KB', null],
])('%j with %s chosen is %j KB', (amount, unit, kb) => {
  expect(readLimit({ amount, unit })).toEqual({ kb, problem: kb ? undefined : expect.any(String) });
});

test('only limits that the file is over are suggested', () => {
  expect(suggestedLimits(2_000_000)).toEqual([200, 300, 500, 1000]);
  expect(suggestedLimits(40_000)).toEqual([]);
});
