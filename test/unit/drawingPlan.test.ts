import { drawingPlan } from '@/engine/pdf/view/drawingPlan';

import { fc } from './property';

const A4 = { width: 1240, height: 1754 };
const POSTER = { width: 3400, height: 4700 };
const PHOTO = { width: 3000, height: 4000, storedBytes: 4e6, bytesPerPixel: 3, filters: ['DCTDecode'] };

test('a poster is drawn in tiles no wider than its photo', () => {
  const { tile, heapBytes } = drawingPlan([PHOTO], POSTER);
  expect(tile.width).toBe(1700);
  expect(heapBytes).toBe(50e6);
});

test.each([
  ['a tilted photo, which would show seams', [{ ...PHOTO, tilted: true }], POSTER],
  ['more photos than stay decoded', Array(3).fill(PHOTO), A4],
  ['no picture that can be seen, since a pattern may hold one', [], POSTER],
])('a page is drawn at once if it has %s', (_, pictures, page) => {
  expect(drawingPlan(pictures, page).tile).toEqual(page);
});

test('a tile is never empty, and never makes PDFium skip detail that the page shows', () => {
  const side = fc.integer({ min: 1, max: 16_000 });
  const size = fc.record({ width: side, height: side });
  const halvings = (picture, { width, height }) =>
    Math.floor(Math.log2(Math.max(1, Math.min(picture.width / width, picture.height / height))));
  fc.assert(
    fc.property(size, size, fc.array(size, { maxLength: 3 }), (page, scan, others) => {
      const pictures = [{ ...PHOTO, ...scan, filters: ['JPXDecode'] }, ...others.map((one) => ({ ...PHOTO, ...one }))];
      const { tile } = drawingPlan(pictures, page);
      expect(tile.width).toBeGreaterThanOrEqual(page.width / 4);
      expect(tile.height).toBeGreaterThan(0);
      expect(halvings(scan, tile)).toBe(halvings(scan, page));
    }),
  );
});
