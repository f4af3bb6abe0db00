import { findCorners } from '@/engine/scan/corners/findCorners';
import { pageSize } from '@/engine/scan/pageSize';
import { trueShape } from '@/engine/scan/proportions';
import { distance } from '@/utils/geometry';
import { frameQuad } from '@/utils/quad';

import { banded, handShadow, letter, photograph, viewOf, woodenDesk } from '../fixtures/scenes';
import { fc } from './property';

const SMALL = { width: 240, height: 320 };
const PAPER = [238, 236, 230];
const between = (min, max) => fc.integer({ min: 0, max: 1000 }).map((step) => min + ((max - min) * step) / 1000);
const { onSheet } = viewOf(SMALL);
/** A desk with something on it, painted in fractions of the sheet. */
const beside = (paint) => (x, y) =>
  paint(...onSheet(x * SMALL.width + 0.5, y * SMALL.height + 0.5)) ?? woodenDesk(x, y);

/** How far off the worst corner is, in pixels. */
function errorIn(scene) {
  const photo = photograph({ ...SMALL, ...scene });
  return Math.max(
    ...(findCorners(photo)?.map((corner, index) => distance(corner, photo.corners[index])) ?? [Infinity]),
  );
}

test('a page is found however it is tilted and turned, in shadow too', () => {
  const scenes = fc.record({
    tilt: between(0, 35),
    pan: between(-15, 15),
    roll: between(-25, 25),
    away: between(1.6, 2.2),
    light: fc.constantFrom(handShadow, () => 0.4),
  });
  fc.assert(
    fc.property(scenes, (scene) => expect(errorIn(scene)).toBeLessThan(4)),
    { numRuns: 4 },
  );
});

test.each([
  [
    'on a black clipboard',
    { desk: beside((u, v) => (Math.max(Math.abs(u - 0.5), Math.abs(v - 0.5)) < 0.56 ? [25, 25, 28] : null)) },
  ],
  [
    'on a desk as white as itself',
    { desk: beside((u, v) => (Math.max(Math.abs(u - 0.5), Math.abs(v - 0.5)) < 0.509 ? [170, 170, 170] : PAPER)) },
  ],
  [
    'that is a dark card on a light desk',
    { sheet: () => [30, 40, 90], desk: () => [215, 215, 210], aspect: 1.586, away: 3 },
  ],
  [
    'beside the facing page of a book',
    { desk: beside((u, v) => (u > 0.5 || v < 0 || v > 1 ? null : u > -0.015 ? [170, 168, 165] : PAPER)) },
  ],
  ['with a dark letterhead', { sheet: (u, v) => (v < 0.12 ? [30, 55, 120] : letter(u, v)) }],
  [
    'that is a card with a stripe at one end',
    { sheet: (u) => (u > 0.8 ? [20, 110, 120] : PAPER), aspect: 1.586, away: 3 },
  ],
])('a page %s is found', (_, scene) => {
  expect(errorIn(scene)).toBeLessThan(6);
});

test('a folded letter keeps the corner that its bent side leads to', () => {
  const flap = (u, v) => (v > 0.55 && v < 1 && u < 0.5 && u > 0.2 * (0.55 - v) ? PAPER : null);
  const { x, y } = findCorners(photograph({ ...SMALL, desk: beside(flap) }))[3];
  expect(onSheet(x, y)[0]).toBeLessThan(-0.04);
});

test('a ruled page that runs out of the photo is not cut at a ruled line', () => {
  const ruled = (u) => ((u * 16) % 1 < 0.15 ? [120, 130, 170] : PAPER);
  const corners = findCorners(
    photograph({ ...SMALL, sheet: ruled, aspect: 1.3, aside: -0.2, tilt: 0, pan: 0, roll: 0 }),
  );
  expect([corners[0].x, corners[3].x]).toEqual([expect.closeTo(0), expect.closeTo(0)]);
});

test.each([
  ['an empty desk', { light: handShadow }],
  [
    'a picture on a page that fills the photo',
    { desk: (x, y) => (x > 0.25 && x < 0.75 && y > 0.35 && y < 0.6 ? [60, 90, 120] : letter(x, y)) },
  ],
  ['what lies between the bands of a page that fills the photo', { desk: banded }],
])('%s is not taken for a page', (_, scene) => {
  expect(findCorners(photograph({ ...SMALL, sheet: null, ...scene }))).toBeNull();
});

test("true proportions are within 3% through a phone's main lens", () => {
  const views = fc.record({
    aspect: between(0.3, 1.6),
    tilt: between(-35, 35),
    pan: between(-20, 20),
    roll: between(-40, 40),
    away: between(1.6, 3),
    focal: between(0.58, 0.68),
  });
  fc.assert(
    fc.property(views, (camera) => {
      const view = viewOf(camera);
      expect(Math.abs(trueShape(view.corners, view).aspect / camera.aspect - 1)).toBeLessThan(0.03);
    }),
  );
});

test('a zoom lens is recognised from the perspective', () => {
  const view = viewOf({ aspect: 0.7, tilt: 35, pan: 20, away: 2.6, focal: 1.25 });
  expect(trueShape(view.corners, view).aspect).toBeCloseTo(0.7, 2);
});

test('a whole photo keeps its own size', () => {
  const sides = fc.integer({ min: 1, max: 9000 });
  fc.assert(
    fc.property(sides, sides, (width, height) =>
      expect(pageSize(frameQuad({ width, height }), { width, height }, 'original')).toEqual({ width, height }),
    ),
  );
});
