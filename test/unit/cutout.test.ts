import { Matte } from '@/engine/cutout/Matte';
import { refineMask } from '@/engine/cutout/refineMask';
import { subjectMask } from '@/engine/cutout/subjectMask';
import { blurred } from '@/engine/pixels/filters';
import { boundsOf, createGrid, mappedMask, meanOf, resizedMask } from '@/engine/pixels/grid';
import { parseColor, parseSquareSide } from '@/features/bgRemove/services/options';
import { productSquare, SQUARE_MARGIN } from '@/utils/cutoutLayout';

import { fc } from './property';

const RED = [200, 30, 30];
const GREEN = [20, 180, 60];

function maskOf(width, height, valueAt) {
  return mappedMask(createGrid({ width, height }), (_, cell) =>
    Number(valueAt(cell % width, Math.floor(cell / width))),
  );
}

/** Red, as opaque as the mask says, over green. */
function photoOf({ width, height, data }) {
  const pixels = [...data].flatMap((share) => [...RED.map((red, i) => share * red + (1 - share) * GREEN[i]), 255]);
  return { width, height, data: Uint8ClampedArray.from(pixels) };
}

describe('choosing the subject', () => {
  /** Boxes as [left, top, right, bottom, value] on a grid of 100. */
  const boxes = (...list) =>
    maskOf(100, 100, (x, y) =>
      Math.max(0, ...list.map(([l, t, r, b, v = 1]) => (x >= l && x < r && y >= t && y < b ? v : 0))),
    );
  const model = (mask, again = mask) => ({ look: async () => mask, lookAgain: jest.fn(async () => again) });
  const extent = (mask) => {
    const { x, y, w, h } = boundsOf(mask, (cell) => mask.data[cell] > 0.5);
    return [x, y, x + w, y + h].map((edge) => Math.round(edge * 100));
  };

  test.each([
    ['a clear product', [[20, 20, 70, 80]], [], [20, 20, 70, 80]],
    [
      'a product, not the speck beside it',
      [
        [20, 20, 70, 80],
        [90, 5, 94, 9],
      ],
      [],
      [20, 20, 70, 80],
    ],
    [
      'both of a pair',
      [
        [10, 20, 40, 80],
        [60, 30, 80, 70],
      ],
      [],
      [10, 20, 80, 80],
    ],
    ['a product, not the bystander', [[10, 20, 60, 80]], [[70, 0, 100, 100]], [10, 20, 60, 80]],
  ])('one slow pass finds %s', async (_, salient, person, expected) => {
    const models = { salient: model(boxes(...salient)), person: model(boxes(...person)) };
    expect(extent(await subjectMask(models))).toEqual(expected);
    expect(models.salient.lookAgain).not.toHaveBeenCalled();
  });

  test('the person model fills in clothes that fade out, but adds to a crisp outline only with a second vote', async () => {
    const person = model(boxes([30, 10, 70, 100]));
    const head = boxes([30, 10, 70, 50]);
    const fading = boxes([30, 10, 70, 50], [30, 50, 70, 60, 0.4]);
    expect(extent(await subjectMask({ salient: model(fading), person }))).toEqual([30, 10, 70, 100]);
    expect(extent(await subjectMask({ salient: model(head), person }))).toEqual([30, 10, 70, 50]);
  });

  test('a thing beside a person stays only if a second look sees it too', async () => {
    const alone = boxes([30, 10, 70, 100]);
    const withThing = boxes([30, 10, 70, 100], [70, 50, 95, 70]);
    expect(extent(await subjectMask({ salient: model(withThing), person: model(alone) }))).toEqual([30, 10, 95, 100]);
    expect(extent(await subjectMask({ salient: model(withThing, alone), person: model(alone) }))).toEqual([
      30, 10, 70, 100,
    ]);
  });

  test('a hazy part is settled by a closer look', async () => {
    const salient = model(boxes([0, 0, 100, 50], [0, 50, 100, 100, 0.4]), boxes([0, 0, 100, 80]));
    expect(extent(await subjectMask({ salient, person: model(boxes()) }))).toEqual([0, 0, 100, 80]);
  });

  test('haze alone is no subject', async () => {
    const haze = model(boxes([10, 10, 90, 90, 0.6]));
    expect(await subjectMask({ salient: haze, person: haze })).toBeNull();
  });
});

describe('edges', () => {
  test("an outline that is a little off moves onto the picture's edge", () => {
    const truth = maskOf(1000, 30, (x) => x >= 500);
    const refined = refineMask(
      photoOf(truth),
      blurred(
        maskOf(250, 8, (x) => x >= 124),
        1,
      ),
    );
    expect(meanOf(refined, (value, cell) => Math.abs(value - truth.data[cell]) > 0.2)).toBe(0);
  });

  test('a soft edge keeps its opacity and loses the colour of the old background', () => {
    const ramp = maskOf(60, 20, (x) => Math.min(1, Math.max(0, (x - 25) / 10)));
    const photo = photoOf(ramp);
    new Matte(photoOf(ramp), ramp).cut(photo);
    const pixelAt = (x) => [...photo.data.subarray((600 + x) * 4, (601 + x) * 4)];
    expect(pixelAt(5)).toEqual([0, 0, 0, 0]);
    expect(pixelAt(50)).toEqual([...RED, 255]);
    expect(pixelAt(30)).toEqual([...RED, 128].map((level) => expect.closeTo(level, -1)));
  });

  test('a picture of any shape is cut the same in strips as whole', () => {
    const side = fc.integer({ min: 1, max: 12 });
    fc.assert(
      fc.property(side, side, fc.nat(), (width, height, seed) => {
        const shape = maskOf(width, height, (x, y) => x + y > seed % (width + height));
        const mask = refineMask(photoOf(shape), shape);
        expect(mask.data.every((value) => value >= 0 && value <= 1)).toBe(true);

        const matte = new Matte(photoOf(shape), mask);
        const large = resizedMask(shape, { width: 2 * width, height: 2 * height });
        const [whole, pieced] = [photoOf(large), photoOf(large)];
        matte.cut(whole);
        for (let row = 0; row < large.height; row++) {
          const data = pieced.data.subarray(row * large.width * 4, (row + 1) * large.width * 4);
          matte.cut(
            { data, width: large.width, height: 1 },
            { x: 0, y: row / large.height, w: 1, h: 1 / large.height },
          );
        }
        expect(whole.data.every((level, at) => Math.abs(level - pieced.data[at]) <= 1)).toBe(true);
      }),
      { numRuns: 40 },
    );
  });
});

test('a product square centres any subject, unstretched, with the margin on its longer way', () => {
  const pixels = fc.integer({ min: 100, max: 9000 });
  const fraction = fc.integer({ min: 1, max: 50 }).map((percent) => percent / 100);
  const anyBounds = fc.record({ x: fraction, y: fraction, w: fraction, h: fraction });
  fc.assert(
    fc.property(pixels, pixels, anyBounds, pixels, (width, height, bounds, side) => {
      const { photo } = productSquare({ width, height }, bounds, side);
      const left = photo.x + bounds.x * photo.w;
      const top = photo.y + bounds.y * photo.h;
      expect(side - left - bounds.w * photo.w).toBeCloseTo(left);
      expect(side - top - bounds.h * photo.h).toBeCloseTo(top);
      expect(Math.min(left, top)).toBeCloseTo(side * SQUARE_MARGIN);
      expect(photo.w / photo.h).toBeCloseTo(width / height);
    }),
  );
});

test.each([
  ['#1a73e8', '#1A73E8'],
  [' 1A73E8 ', '#1A73E8'],
  ['#fc0', '#FFCC00'],
  ['＃ｆｆ００００', '#FF0000'],
  ['#12345', null],
  ['blue', null],
  ['', null],
])('the colour %j is %j', (typed, color) => expect(parseColor(typed)).toBe(color));

test('whatever is typed gives a whole colour or none', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^#?[\da-f]{2,7}$/)), (typed) => {
      expect(parseColor(typed) ?? '#000000').toMatch(/^#[\dA-F]{6}$/);
    }),
  );
});

test.each([
  ['1600', 1600],
  ['1,600 px', 1600],
  ['4000', 4000],
  ['4001', null],
  ['99', null],
  ['160.5', null],
  ['', null],
])('the side %j is %j', (typed, side) => expect(parseSquareSide(typed)).toBe(side));
