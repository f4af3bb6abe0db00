import { FITS, layoutOf } from '@/utils/imageLayout';

import { fc } from './property';

const side = fc.integer({ min: 1, max: 9000 });
const sizes = fc.record({ width: side, height: side });
const OPEN = { widthPx: null, heightPx: null, percent: 100, fit: 'crop' };

/** How many pixels `size` is from having the shape of `model`. */
function misshape(size, model) {
  const ratio = model.width / model.height;
  return Math.min(Math.abs(size.width - size.height * ratio), Math.abs(size.height - size.width / ratio));
}

test('both sides give exactly that size, from a crop of whole pixels inside the picture', () =>
  fc.assert(
    fc.property(sizes, sizes, fc.constantFrom(...FITS), (source, wanted, fit) => {
      const { crop, size, frame } = layoutOf(source, { ...OPEN, widthPx: wanted.width, heightPx: wanted.height, fit });
      expect(frame).toEqual(wanted);
      const margins = [crop.x, crop.y, source.width - crop.x - crop.w, source.height - crop.y - crop.h];
      const room = [crop.w - 1, crop.h - 1, frame.width - size.width, frame.height - size.height];
      expect([...margins, ...room].filter((value) => value < 0 || !Number.isInteger(value))).toEqual([]);
      if (fit === 'crop') expect(misshape({ width: crop.w, height: crop.h }, wanted)).toBeLessThan(1);
      if (fit === 'pad') expect(misshape(size, source)).toBeLessThan(1);
    }),
  ));

test('one side is met exactly, and the picture keeps its shape', () =>
  fc.assert(
    fc.property(sizes, side, fc.constantFrom('width', 'height'), (source, length, name) => {
      const { crop, frame } = layoutOf(source, { ...OPEN, [`${name}Px`]: length });
      expect(frame[name]).toBe(length);
      expect(misshape(frame, source)).toBeLessThan(1);
      expect(crop).toEqual({ x: 0, y: 0, w: source.width, h: source.height });
    }),
  ));

test('a percentage scales both sides, to no less than a pixel', () => {
  expect(layoutOf({ width: 4000, height: 3 }, { ...OPEN, percent: 10 }).frame).toEqual({ width: 400, height: 1 });
});
