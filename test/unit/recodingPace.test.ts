import { bytesToDecode, paceFor } from '@/engine/pdf/shrink/pace';

import { fc } from './property';

const PHOTO = { storedPixels: 12e6, scaledPixels: 2e6, browserDecodes: true };
const decodedAtOnce = ({ decodingBytes }) => Math.floor(decodingBytes / bytesToDecode(PHOTO.storedPixels));

test('a small album decodes one photo at a time, and a large one several', () => {
  expect(paceFor(20e6, [PHOTO]).pictures).toBe(3);
  expect(paceFor(20e6, [{ ...PHOTO, browserDecodes: false }]).pictures).toBe(1);
  expect(decodedAtOnce(paceFor(20e6, [PHOTO]))).toBe(1);
  expect(decodedAtOnce(paceFor(200e6, [PHOTO]))).toBeGreaterThan(2);
});

test('there is always a picture under way, and a larger file never gets fewer', () => {
  const pixels = fc.nat(300e6);
  const load = fc.record({ storedPixels: pixels, scaledPixels: pixels, browserDecodes: fc.boolean() });
  fc.assert(
    fc.property(fc.nat(500e6), fc.array(load), (bytes, counts) => {
      expect(paceFor(bytes, counts).pictures).toBeGreaterThanOrEqual(1);
      expect(paceFor(2 * bytes, counts).pictures).toBeGreaterThanOrEqual(paceFor(bytes, counts).pictures);
    }),
  );
});
