import { pagePixels } from '@/engine/pdf/view/pagePixels';
import { passwordSpellings } from '@/engine/pdf/view/passwords';
import { nearestQuality } from '@/features/pdfToJpg/services/options';
import {
  allPages,
  formatPageRanges,
  inPageOrder,
  parsePageRanges,
  selectionProblem,
} from '@/features/pdfToJpg/services/pageRanges';
import { PAPER } from '@/utils/geometry';

import { fc } from './property';

test.each([
  '1-3, 7',
  '1 – 3; 7',
  '7 3 2 1',
  '3-1,7,',
  '1 to 3 and 7',
  '-3, 7-',
  '１〜３、７',
  '١-٣، ٧',
  '\u200f๑\u00a0–\u00a0๓ ๗',
  '１ー３，７',
  '1..3. 7',
  '1-2, 2-3, 7',
])('%j selects pages 1, 2, 3 and 7 of seven', (typed) =>
  expect(parsePageRanges(typed, 7)).toEqual({ pages: [1, 2, 3, 7] }),
);

test.each([
  ['0', 'There is no page 0. This PDF has 7 pages.'],
  ['2, 5-99999999999', 'There is no page 99999999999. This PDF has 7 pages.'],
  ['1-2-3', 'Type page numbers, such as 1-3, 7'],
  ['iv', 'Type page numbers, such as 1-3, 7'],
])('%j selects nothing, and says why', (typed, problem) => {
  expect(parsePageRanges(typed, 7)).toEqual({ pages: [], problem });
});

test('any selection reads back from its own text', () => {
  expect(formatPageRanges([1, 2, 3, 7])).toBe('1-3, 7');
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 15 })).map(inPageOrder), (pages) => {
      expect(parsePageRanges(formatPageRanges(pages), 15)).toEqual({ pages });
    }),
  );
});

test("the default quality is the nearest to Settings' own", () => {
  expect([10, 69, 70, 87, 88, 100].map(nearestQuality)).toEqual([60, 60, 80, 80, 95, 95]);
});

test('any page fits an iOS canvas, and paper up to A2 keeps 150 dpi', () => {
  expect(pagePixels(PAPER.a4, 150)).toEqual({ width: 1240, height: 1754, dpi: 150 });
  expect(pagePixels({ width: 1191, height: 1684 }, 150).dpi).toBe(150);
  const side = fc.integer({ min: 1, max: 2_000_000 });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), (page) => {
      const { width, height } = pagePixels(page, 150);
      expect(width * height).toBeGreaterThan(0);
      expect(width * height).toBeLessThanOrEqual(4096 * 4096);
      expect(Math.max(width, height)).toBeLessThanOrEqual(16_384);
    }),
  );
});

test('a password is tried as older files spell it, and a plain one only once', () => {
  expect(passwordSpellings('pa\u0308ss€')).toEqual(expect.arrayContaining(['päss€', 'päss\xa0', 'päss\x80']));
  expect(passwordSpellings('I\u00adX\u2764\ufe0f')).toContain('IX\u2764');
  expect(passwordSpellings('\u00ad')).not.toContain('');
  expect(passwordSpellings(' two words')).toEqual([' two words']);
});

test('over 5,000 pages are refused by naming the limit', () => {
  expect(selectionProblem(allPages(5000), 6000)).toBeUndefined();
  expect(selectionProblem(allPages(5001), 6000)).toBe('The limit is 5,000 pages at a time');
});
