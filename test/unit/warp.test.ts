import { warp } from '@/engine/image/warp';
import { frameQuad, isConvex, perspectiveOf, project, turnedQuad, UNIT, uprightQuad } from '@/utils/quad';

import { fc } from './property';

const pictures = fc
  .record({ width: fc.integer({ min: 1, max: 9 }), height: fc.integer({ min: 1, max: 9 }) })
  .chain((size) => {
    const length = size.width * size.height * 4;
    return fc.uint8ClampedArray({ minLength: length, maxLength: length }).map((data) => ({ ...size, data }));
  });
const quads = fc
  .array(fc.integer({ min: -20, max: 20 }), { minLength: 8, maxLength: 8 })
  .map((by) => frameQuad({ width: 100, height: 100 }).map(({ x, y }, i) => ({ x: x + by[i], y: y + by[i + 4] })));

test('the whole frame at its own size comes out unchanged', () => {
  fc.assert(fc.property(pictures, (picture) => expect(warp(picture, frameQuad(picture), picture)).toEqual(picture)));
});

test('turned corners turn the picture clockwise', () => {
  const picture = { width: 2, height: 1, data: Uint8ClampedArray.of(1, 1, 1, 255, 2, 2, 2, 255) };
  const topOf = (rotation) => warp(picture, turnedQuad(frameQuad(picture), rotation), { width: 1, height: 2 }).data[0];
  expect([topOf(90), topOf(270)]).toEqual([1, 2]);
});

test('between two pixels, every channel is their mean', () => {
  const picture = { width: 2, height: 1, data: Uint8ClampedArray.of(0, 100, 254, 255, 200, 0, 0, 255) };
  expect([...warp(picture, frameQuad(picture), UNIT).data]).toEqual([100, 50, 127, 255]);
});

test("a perspective lays the unit square's corners on the quadrilateral's", () => {
  fc.assert(
    fc.property(quads, (quad) => {
      const corners = frameQuad(UNIT).map((corner) => project(perspectiveOf(quad), corner));
      expect(corners).toEqual(quad.map(({ x, y }) => ({ x: expect.closeTo(x), y: expect.closeTo(y) })));
    }),
  );
});

test('corners are put upright from any start, and crossed ones are not convex', () => {
  fc.assert(
    fc.property(quads, fc.constantFrom(0, 90, 180, 270), (quad, rotation) => {
      expect(uprightQuad(turnedQuad(quad, rotation))).toEqual(quad);
      expect(isConvex(quad, 1)).toBe(true);
      expect(isConvex([quad[1], quad[0], quad[2], quad[3]], 1)).toBe(false);
    }),
  );
});
