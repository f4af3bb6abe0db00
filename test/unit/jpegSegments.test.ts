import sharp from 'sharp';

import { bytesIn } from '@/utils/bytes';
import { jpegLayout, paddedJpeg, withJpegDpi, withoutLocation } from '@/utils/jpegSegments';

import { locatedPhoto, noise, SECRET } from '../fixtures/pictureFiles';
import { fc } from './property';

const pixelsOf = (jpeg) => sharp(Buffer.from(jpeg), { ignoreIcc: true }).raw().toBuffer();
const metadataOf = (jpeg) => sharp(Buffer.from(jpeg)).metadata();

test('the layout gives the same pixels and the whole profile, and none of the metadata', async () => {
  const photo = await locatedPhoto();
  const layout = jpegLayout(photo);
  const picture = Buffer.from(bytesIn(photo, layout.picture));
  expect(layout).toMatchObject({ width: 96, height: 64, components: 3, orientation: 6 });
  expect(picture.includes(SECRET)).toBe(false);
  expect(await pixelsOf(picture)).toEqual(await pixelsOf(photo));
  expect(Buffer.from(bytesIn(photo, layout.profile))).toEqual((await metadataOf(photo)).icc);
});

test('a photo without its location keeps its orientation and profile', async () => {
  const photo = await locatedPhoto();
  const clean = Buffer.from(withoutLocation(photo));
  expect(clean.includes(SECRET)).toBe(false);
  expect(await metadataOf(clean)).toMatchObject({ orientation: 6, icc: (await metadataOf(photo)).icc });
  expect(await pixelsOf(clean)).toEqual(await pixelsOf(photo));
});

test('a new density replaces the one in EXIF too', async () => {
  const tagged = withJpegDpi(await noise(20, 20, 3).withMetadata({ density: 72 }).jpeg().toBuffer(), 300);
  expect((await metadataOf(tagged)).density).toBe(300);
  expect(jpegLayout(tagged).dpi).toBe(300);
});

test('padding reaches any size and changes no pixel', async () => {
  const jpeg = await noise(20, 20, 3).jpeg().toBuffer();
  const pixels = await pixelsOf(jpeg);
  const extras = fc.oneof(fc.integer({ min: -5, max: 9 }), fc.integer({ min: 65_530, max: 65_545 }), fc.nat(300_000));
  await fc.assert(
    fc.asyncProperty(extras, async (extra) => {
      const padded = paddedJpeg(jpeg, jpeg.length + extra);
      expect([0, 1, 2, 3]).toContain(padded.length - jpeg.length - Math.max(0, extra));
      expect((await pixelsOf(padded)).equals(pixels)).toBe(true);
    }),
    { numRuns: 50 },
  );
});

test.each([false, true])('a JPEG that is cut anywhere is refused (progressive: %s)', async (progressive) => {
  const jpeg = await noise(40, 40, 3).jpeg({ progressive }).toBuffer();
  fc.assert(
    fc.property(fc.nat(jpeg.length - 1), (length) => {
      expect(() => jpegLayout(jpeg.subarray(0, length))).toThrow("Can't open this file");
    }),
  );
});

test('changed bytes give ranges inside the file, or the plain refusal', async () => {
  const photo = await locatedPhoto();
  const changes = fc.array(fc.tuple(fc.nat(photo.length >> 1), fc.constantFrom(0, 1, 0xc0, 0xd9, 0xff)));
  fc.assert(
    fc.property(changes, (edits) => {
      const damaged = Buffer.from(photo);
      for (const [at, value] of edits) damaged[at] = value;
      let ranges = [];
      try {
        const { picture, profile } = jpegLayout(damaged);
        ranges = [...picture, ...profile];
      } catch (error) {
        expect(error.code).toBe('unreadable');
      }
      expect(ranges.filter(({ start, end }) => !(start <= end && end <= damaged.length))).toEqual([]);
    }),
  );
});
