import { mmToPoints, PAPER } from '@/utils/geometry';
import { layOutPages } from '@/utils/pageLayout';

import { fc } from './property';

const SETUP = { pageSize: 'a4', orientation: 'auto', picturesPerPage: 1, marginMm: 0 };
const WIDE = { width: 4000, height: 3000 };
const TALL = { width: 3000, height: 4000 };
const SLACK = 1e-6;

const layOut = (pictures, changes = {}) => layOutPages(pictures, { ...SETUP, ...changes });
const ways = (pages) => pages.map(({ width, height }) => (width > height ? 'landscape' : 'portrait'));

test('Auto turns each page by itself, and a chosen orientation holds for all', () => {
  const pictures = [WIDE, TALL, { width: 500, height: 500 }];
  expect(ways(layOut(pictures))).toEqual(['landscape', 'portrait', 'portrait']);
  expect(ways(layOut(pictures, { orientation: 'landscape' }))).toEqual(['landscape', 'landscape', 'landscape']);
});

test('both sides of a card share an upright page, one above the other', () => {
  const [page] = layOut([WIDE, WIDE], { picturesPerPage: 2, marginMm: 10 });
  const [front, back] = page.pictures.map(({ rect }) => rect);
  expect(page).toMatchObject(PAPER.a4);
  expect(back.y - front.y - front.h).toBeCloseTo(mmToPoints(10));
});

test("Fit to image keeps a scan's true size, and makes a photo as wide as A4", () => {
  const [scan, photo] = layOut(
    [
      { width: 1200, height: 1800, dpi: 300 },
      { ...TALL, dpi: 72 },
    ],
    { pageSize: 'fit' },
  );
  expect(scan).toMatchObject({ width: 4 * 72, height: 6 * 72 });
  expect(photo.width).toBeCloseTo(PAPER.a4.width);
});

test('every picture keeps its shape and order, inside the margins and clear of the others', () => {
  const side = fc.integer({ min: 1, max: 32_000 });
  const picture = fc.record({ width: side, height: side, dpi: fc.constantFrom(undefined, 1, 72, 300, 2400) });
  const setups = fc.record({
    pageSize: fc.constantFrom('a4', 'letter', 'fit'),
    orientation: fc.constantFrom('auto', 'portrait', 'landscape'),
    picturesPerPage: fc.constantFrom(1, 2, 4),
    marginMm: fc.constantFrom(0, 10, 20),
  });
  fc.assert(
    fc.property(fc.array(picture), setups, (pictures, setup) => {
      const pages = layOutPages(pictures, setup);
      expect(pages.flatMap((page) => page.pictures)).toMatchObject(pictures);
      for (const page of pages) {
        expect([page.width, page.height].every((length) => length >= 3 && length <= 14_400)).toBe(true);
        page.pictures.forEach(({ width, height, rect: { x, y, w, h } }, index) => {
          expect(w / h / (width / height)).toBeCloseTo(1);
          const clearance = Math.min(x, y, page.width - x - w, page.height - y - h);
          expect(clearance).toBeGreaterThan(mmToPoints(setup.marginMm) - SLACK);
          const later = page.pictures.slice(index + 1);
          expect(later.every(({ rect }) => rect.x > x + w - SLACK || rect.y > y + h - SLACK)).toBe(true);
        });
      }
    }),
  );
});
