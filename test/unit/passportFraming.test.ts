import { PASSPORT_PRESETS } from '@/constants/passportPresets';
import { headReading, retakeAdvice } from '@/features/passportPhoto/services/advice';
import { compose } from '@/features/passportPhoto/services/composition';
import { headMm, visibleEdge, withMarkMoved, withPhotoMoved } from '@/features/passportPhoto/services/framing';
import { defaultOptions, formatOf, problemsOf } from '@/features/passportPhoto/services/options';
import { contains } from '@/utils/imageLayout';
import { photoCount, photoSheet } from '@/utils/photoSheet';

import { measuredPortrait } from '../fakes/portraits';
import { fc } from './property';

const optionsWith = (changes) => ({ ...defaultOptions(), ...changes });
const composed = (changes, photo?) => compose('photo', measuredPortrait(photo), optionsWith(changes));

const countries = fc.constantFrom(...PASSPORT_PRESETS.map(({ countryCode }) => countryCode));
const between = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const photos = fc.record({
  beside: between(200, 900),
  above: between(220, 900),
  below: between(300, 900),
  tiltDegrees: between(-10, 10),
});
const moves = fc.record({
  zoom: between(0.25, 3),
  focus: fc.record({ x: between(0, 1), y: between(0, 1) }),
  shift: fc.record({ x: between(-1, 1), y: between(-1, 1) }),
});

test.each([
  ['US', 600, 600, 30, '#FFFFFF', 6],
  ['UK', 413, 531, 31.5, '#E6E6E6', 8],
  ['Schengen', 413, 531, 34, '#E6E6E6', 8],
  ['India', 413, 531, 37, '#FFFFFF', 8],
  ['Canada', 591, 827, 33.5, '#FFFFFF', 4],
  ['China', 390, 567, 30.5, '#FFFFFF', 9],
])('%s is %i×%i px with a head of %d mm on %s, %i to a sheet', (country, width, height, head, color, count) => {
  const composition = composed({ country });
  expect(composition).toMatchObject({ color, cutOut: true, format: { size: { width, height } } });
  expect(headMm(composition.framing, composition.format)).toBe(head);
  expect(photoCount(photoSheet({ width, height }))).toBe(count);
  expect(retakeAdvice(composition)).toEqual([]);
});

test('the automatic crop is centred, holds the whole head, and has it in range', () =>
  fc.assert(
    fc.property(countries, photos, (country, photo) => {
      const composition = composed({ country }, photo);
      const { crop } = composition.framing;
      expect(crop.x + crop.w / 2).toBeCloseTo(0);
      expect([-200, 199].map((y) => contains(crop, { x: 0, y }))).toEqual([true, true]);
      expect(headReading(composition).inRange).toBe(true);
    }),
  ));

test('however the photo is moved, the crop keeps its shape and the body reaches its bottom edge', () =>
  fc.assert(
    fc.property(countries, photos, fc.array(moves), (country, photo, steps) => {
      const { portrait, format, framing } = composed({ country }, photo);
      const { crop } = steps.reduce((now, move) => withPhotoMoved(now, portrait, move), framing);
      expect(crop.w / crop.h).toBeCloseTo(format.size.width / format.size.height);
      expect(contains(crop, { x: 0, y: 0 })).toBe(true);
      expect(crop.y + crop.h).toBeLessThanOrEqual(portrait.area.y + portrait.area.h + 1e-6);
      const inside = { ...crop, h: crop.h - 1e-6 };
      expect(visibleEdge(portrait, inside, true).filter(({ side }) => side === 'bottom')).toEqual([]);
    }),
  ));

test('any accepted custom size starts with the head in range', () =>
  fc.assert(
    fc.property(fc.integer({ min: 60, max: 2400 }), between(0.75, 2), (customWidth, tallness) => {
      const customHeight = Math.round(customWidth * tallness);
      const custom = { country: 'custom', customUnit: 'px', customWidth, customHeight };
      fc.pre(!Object.values(problemsOf(optionsWith(custom))).some(Boolean));
      const composition = composed(custom);
      expect(composition.format.size).toEqual({ width: customWidth, height: customHeight });
      expect(headReading(composition).inRange).toBe(true);
      expect(composition.framing.crop.w).toBeLessThanOrEqual(composition.portrait.reach.w);
    }),
  ));

test('the head grows within its range where that hides the photo’s edge', () => {
  const composition = composed({}, { beside: 310 });
  expect(headReading(composition).text).toBe('Head 33.2 mm, within 25–35 mm');
  expect(retakeAdvice(composition)).toEqual([]);
});

test.each([
  [{ beside: 220 }, {}, 'too tight at the sides'],
  [{ above: 180 }, {}, 'too tight at the top'],
  [{ above: 215 }, { background: 'original' }, 'too tight at the top'],
  [{ below: 250 }, {}, 'too tight below the chin'],
  [{ below: 360 }, { country: 'CA' }, 'too tight below the chin'],
  [{}, { country: 'custom', customWidth: 100, customHeight: 130 }, 'too few pixels'],
])('a photo with %j and options %j is %s', (photo, options, advice) => {
  expect(retakeAdvice(composed(options, photo))).toEqual([expect.stringContaining(advice)]);
});

test('corrected marks carry over to another country, and nothing carries over to another photo', () => {
  const { portrait, format, framing } = composed({});
  const adjustment = { ...withMarkMoved(framing, portrait, 'crownY', 0.05), inputId: 'photo', format };
  expect(headReading(composed({ adjustment })).text).toMatch('Head 27.5 mm');
  const india = composed({ adjustment, country: 'IN' });
  expect([india.framing.crownY, headMm(india.framing, india.format)]).toEqual([adjustment.crownY, 37]);
  expect(compose('another', portrait, optionsWith({ adjustment })).framing).toEqual(framing);
});

test('an unknown country is refused by name', () => {
  expect(() => formatOf(optionsWith({ country: 'Atlantis' }))).toThrow('no preset for Atlantis');
});

test('a sheet is 4×6 inches, centred, with no room for another row or column', () =>
  fc.assert(
    fc.property(fc.integer({ min: 60, max: 1200 }), fc.integer({ min: 60, max: 1800 }), (width, height) => {
      const { paper, corner, columns, rows } = photoSheet({ width, height });
      expect([paper.width, paper.height].sort()).toEqual([1200, 1800]);
      const [across, down] = [paper.width - columns * width, paper.height - rows * height];
      expect(corner).toEqual({ x: Math.floor(across / 2), y: Math.floor(down / 2) });
      expect([across >= 0, down >= 0, across < width, down < height, rows * columns > 0]).not.toContain(false);
    }),
  ));
