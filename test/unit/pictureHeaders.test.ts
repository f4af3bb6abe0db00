import { readPictureFile } from '@/engine/image/pictureFile';

import { planarPage, pngClaiming, quartered, quarteredBmp, tiffOf } from '../fixtures/pictureFiles';
import { fc } from './property';

const FILES = {
  png: () => quartered().png().toBuffer(),
  webp: () => quartered().withMetadata({ orientation: 6 }).webp().toBuffer(),
  avif: () => quartered().avif({ effort: 0 }).toBuffer(),
  gif: () => quartered().gif().toBuffer(),
  bmp: quarteredBmp,
  tiff: async () => tiffOf(await planarPage()),
};
// A PNG's last checksum and a GIF's trailer hold no pixels.
const SPARE_BYTES = 4;

globalThis.FileReaderSync = class {
  readAsArrayBuffer = (blob) => blob.buffer;
};

function blobWith(bytes) {
  const { buffer } = new Uint8Array(bytes);
  const slice = (start, end) => blobWith(bytes.subarray(start, end));
  return { size: bytes.length, buffer, arrayBuffer: async () => buffer, slice };
}

let filesRead = 0;
const read = (bytes) => readPictureFile(`picture-${++filesRead}`, { read: async () => blobWith(bytes) });

describe.each(Object.keys(FILES))('%s', (format) => {
  test('is measured from its header, and refused wherever it is cut', async () => {
    const bytes = await FILES[format]();
    expect(await read(bytes)).toMatchObject({ format, pages: [{ width: 96, height: 64 }] });
    await fc.assert(
      fc.asyncProperty(fc.nat(bytes.length - SPARE_BYTES - 1), async (length) => {
        await expect(read(bytes.subarray(0, length))).rejects.toThrow("Can't open this file");
      }),
    );
  });

  test('with a changed header is within the limits, or refused with a reason', async () => {
    const bytes = await FILES[format]();
    const nearAnEnd = fc.integer({ min: -130, max: 130 }).map((at) => (at + bytes.length) % bytes.length);
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(nearAnEnd, fc.nat(255))), async (edits) => {
        const damaged = Buffer.from(bytes);
        for (const [at, value] of edits) damaged[at] = value;
        await read(damaged).then(
          ({ pages: [{ width, height }] }) => expect(width * height).toBeLessThanOrEqual(65e6),
          (error) => expect(['unreadable', 'pictureTooLarge']).toContain(error.code),
        );
      }),
    );
  });
});

test('a picture past a limit is refused, and the limit is named', async () => {
  await expect(read(await pngClaiming(60_000, 60_000))).rejects.toThrow('The limit is 65 megapixels');
  await expect(read(await pngClaiming(10, 40_000))).rejects.toThrow('The limit is 32,000 pixels a side');
  const pages = Array(2001).fill({ tags: { 256: [1], 257: [1] }, strips: [Uint8Array.of(0)] });
  await expect(read(tiffOf(...pages))).rejects.toThrow('The limit is 2,000 pages');
});

test("a TIFF's thumbnail is no page, and pages that loop are read once", async () => {
  const page = await planarPage();
  const tiff = tiffOf(page, { ...page, tags: { ...page.tags, 254: [1] } }, page);
  tiff.writeUInt32LE(tiff.readUInt32LE(4), tiff.length - 4);
  expect((await read(tiff)).pages).toHaveLength(2);
});
