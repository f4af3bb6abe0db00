import { withoutMarks } from '@/engine/pixels/filters';
import { gridOf } from '@/engine/pixels/grid';
import { ramp } from '@/engine/pixels/numbers';
import { findBands } from '@/engine/scan/filters/bands';
import { layOutCards, layOutSheets, paperOfRegion } from '@/features/scan/services/layout';
import { inPreview, withCorner } from '@/features/scan/services/outline';
import { afterCapture, isReadyToCapture, NOT_TRACKING, tracked } from '@/features/scan/services/tracking';
import { mmToPoints, PAPER } from '@/utils/geometry';
import { frameQuad, isConvex, UNIT } from '@/utils/quad';

import { fc } from './property';

const pageAt = (left) => frameQuad({ width: 0.5, height: 0.7 }).map(({ x, y }) => ({ x: x + left, y: y + 0.1 }));
const after = (looks, from = NOT_TRACKING) => looks.reduce(tracked, from);

test('the outline ignores jitter and one missed look', () => {
  expect(after([pageAt(0.1), pageAt(0.103), null]).outline).toEqual(pageAt(0.1));
  expect(after([pageAt(0.1), pageAt(0.2)]).outline).toEqual(pageAt(0.2));
  expect(after([pageAt(0.1), null, null]).outline).toBeNull();
});

test('a page is ready once it holds still, and not again until it has left', () => {
  const still = [pageAt(0.1), pageAt(0.11), pageAt(0.1)];
  expect(isReadyToCapture(after([pageAt(0.1), pageAt(0.15), pageAt(0.2)]))).toBe(false);
  expect(isReadyToCapture(after(still))).toBe(true);

  const captured = afterCapture(after(still));
  expect(isReadyToCapture(after([...still, null, ...still], captured))).toBe(false);
  expect(isReadyToCapture(after([null, null, ...still], captured))).toBe(true);
  expect(isReadyToCapture(after(still, afterCapture(NOT_TRACKING)))).toBe(false);
});

test("a sideways frame's top left shows at the preview's top right", () => {
  const frame = { width: 640, height: 480, rotation: 90, mirrored: false };
  expect(inPreview(frameQuad(UNIT), frame, { width: 300, height: 400 }).slice(0, 2)).toEqual([
    { x: 300, y: 0 },
    { x: 300, y: 400 },
  ]);
});

test('no drag takes a corner out of the photo or folds the outline', () => {
  const place = fc.integer({ min: -20, max: 120 }).map((percent) => percent / 100);
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(3), fc.record({ x: place, y: place }))), (drags) => {
      const corners = drags.reduce((now, [index, to]) => withCorner(now, index, to), frameQuad(UNIT));
      expect(isConvex(corners, 5)).toBe(true);
      expect(corners.every(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1)).toBe(true);
    }),
  );
});

test('the region chooses the paper', () => {
  expect(['US', 'CA', 'IN', 'DE', null].map(paperOfRegion)).toEqual(['letter', 'letter', 'a4', 'a4', 'a4']);
});

test('a sheet fills its page, and other shapes keep their proportions', () => {
  const sizes = [
    { width: 2140, height: 2970 },
    { width: 850, height: 1100 },
    { width: 600, height: 2400 },
  ];
  const [sheet, letter, receipt] = layOutSheets(sizes, 'a4').map(({ pictures }) => pictures[0].rect);
  expect([sheet.w, sheet.h]).toEqual([PAPER.a4.width, PAPER.a4.height]);
  expect(letter.w / letter.h).toBeCloseTo(8.5 / 11);
  expect([receipt.w, receipt.h]).toEqual([expect.closeTo(PAPER.a4.height / 4), expect.closeTo(PAPER.a4.height)]);
});

test.each(['a4', 'letter'])('two upright cards keep their true size and stay apart on %s', (paper) => {
  const [front, back] = layOutCards(Array(2).fill({ width: 550, height: 856 }), paper)[0].pictures.map(
    ({ rect }) => rect,
  );
  expect([front.w, front.h]).toEqual([mmToPoints(53.98), mmToPoints(85.6)]);
  expect(back.y).toBeGreaterThan(front.y + front.h);
});

test('no shadow is taken for a printed band, however sharp it is and whatever writing crosses it', () => {
  const scenes = fc.record({
    reach: fc.integer({ min: 40, max: 120 }),
    softness: fc.integer({ min: 1, max: 30 }),
    depth: fc.constantFrom(0.3, 0.45, 0.6),
    ink: fc.constantFrom(0.3, 0.7, 0.8),
  });
  fc.assert(
    fc.property(scenes, ({ reach, softness, depth, ink }) => {
      const page = gridOf({ width: 160, height: 120 }, (cell) => {
        const [x, y] = [cell % 160, Math.floor(cell / 160)];
        const light = 1 - depth * ramp(Math.hypot(x, y), reach + softness, reach);
        return 230 * light * (x > 8 && x < 152 && y < 100 && y % 8 === 7 ? ink : 1);
      });
      expect(findBands(page, withoutMarks(page, 5))).toHaveLength(0);
    }),
    { numRuns: 30, examples: [[{ reach: 107.18, softness: 14.01, depth: 0.49, ink: 0.68 }]] },
  );
});
