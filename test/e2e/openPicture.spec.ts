import sharp from 'sharp';

import { plainPicture } from '../fixtures/basics';
import { locatedPhoto, planarPage, quartered, quarteredBmp, QUARTERS, tiffOf } from '../fixtures/pictureFiles';
import { expect, test as base } from './support';
import { quartersOf, store } from './support/pictures';
import { colorAt } from './support/readers';

const test = base.extend({
  /** What the engine finds out about a file, and how it shows it. */
  open: async ({ page, runJob: _opensThePage }, provide) => {
    let count = 0;
    await provide(async (bytes, maxSide = 500) => {
      const request = { path: `picture-${++count}`, maxSide };
      await store(page, request.path, bytes);
      const [facts, { uri, ...size }] = await page.evaluate((asked) => {
        const { image } = window.jobs.services.engines;
        return Promise.all([image.inspectImage(asked), image.previewImage(asked)]);
      }, request);
      return { facts, size, shown: Buffer.from(uri.split(',')[1], 'base64') };
    });
  },
});

test('every format shows the same picture', async ({ open }) => {
  const files = {
    'progressive JPEG': quartered().jpeg({ progressive: true }).toBuffer(),
    'interlaced PNG': quartered().png({ progressive: true }).toBuffer(),
    AVIF: quartered().avif({ effort: 0 }).toBuffer(),
    GIF: quartered().gif().toBuffer(),
    BMP: quarteredBmp(),
    'JPEG in TIFF': quartered().tiff({ compression: 'jpeg' }).toBuffer(),
    'tiled TIFF': quartered().tiff({ compression: 'deflate', tile: true, tileWidth: 64, tileHeight: 48 }).toBuffer(),
    '16-bit TIFF': quartered().toColourspace('rgb16').tiff({ compression: 'lzw' }).toBuffer(),
    'CMYK TIFF': tiffOf({
      tags: { 256: [96], 257: [64], 258: [8, 8, 8, 8], 262: [5], 277: [4] },
      strips: [(await quartered().ensureAlpha().raw().toBuffer()).map((value) => 255 - value)],
    }),
    'planar TIFF': tiffOf(await planarPage()),
  };
  for (const [name, bytes] of Object.entries(files)) {
    const { facts, shown } = await open(await bytes);
    expect.soft(facts, name).toMatchObject({ width: 96, height: 64, transparent: false });
    expect.soft(await quartersOf(shown), name).toEqual(QUARTERS);
  }
});

test('a picture stands upright, whichever way it is stored', async ({ open }) => {
  const turned = (orientation) => quartered().withMetadata({ orientation });
  const files = await Promise.all([
    ...[2, 3, 4, 5, 6, 7, 8].map((orientation) => turned(orientation).webp().toBuffer()),
    ...['png', 'tiff', 'avif'].map((format) => turned(6).toFormat(format).toBuffer()),
    locatedPhoto(),
  ]);
  for (const [index, bytes] of files.entries()) {
    const { data, info } = await sharp(bytes).autoOrient().png().toBuffer({ resolveWithObject: true });
    const { facts, size, shown } = await open(bytes, 24);
    expect.soft(facts, `file ${index}`).toMatchObject({ width: info.width, height: info.height });
    expect.soft(size, `file ${index}`).toEqual({ width: info.width / 4, height: info.height / 4 });
    expect.soft(await quartersOf(shown), `file ${index}`).toEqual(await quartersOf(data));
  }
});

test("a TIFF's profile is applied, and a fax's tall pixels are made square", async ({ open }) => {
  const wideGamut = await open(
    await plainPicture('#c83232').withIccProfile('p3').tiff({ compression: 'lzw' }).toBuffer(),
  );
  expect(await colorAt(wideGamut.shown)).toEqual([200, 50, 50, 255].map((value) => expect.closeTo(value, -1)));

  const faxed = { compression: 'ccittfax4', bitdepth: 1, xres: 8, yres: 4 } as const;
  const fax = await open(await quartered(1728, 1100).toColourspace('b-w').tiff(faxed).toBuffer());
  expect(fax.facts).toMatchObject({ width: 1728, height: 2200 });
  expect(await quartersOf(fax.shown)).toEqual(['black', 'white', 'black', 'white']);
});

test('one see-through pixel makes a picture transparent, and unused alpha does not', async ({ open }) => {
  const raw = { width: 1500, height: 1000, channels: 4 } as const;
  const pixels = Buffer.alloc(1500 * 1000 * 4, 255);
  expect((await open(await sharp(pixels, { raw }).png().toBuffer())).facts.transparent).toBe(false);
  pixels[pixels.length - 1] = 254;
  expect((await open(await sharp(pixels, { raw }).png().toBuffer())).facts.transparent).toBe(true);
});

test("a scanner's grey TIFFs open, and a kind that would come out wrong is refused", async ({ open }) => {
  const gray = () => quartered().toColourspace('b-w');
  const withAlpha = gray().ensureAlpha().toColourspace('grey16').tiff({ compression: 'lzw' });
  for (const tiff of [gray().tiff({ compression: 'jpeg' }), withAlpha]) {
    expect(await quartersOf((await open(await tiff.toBuffer())).shown)).toEqual([
      expect.anything(),
      'white',
      'black',
      'white',
    ]);
  }
  const deep = tiffOf({ tags: { 256: [1], 257: [1], 258: [16], 262: [1] }, strips: [Buffer.from([0x10, 0xc0])] });
  expect((await colorAt((await open(deep)).shown))[0]).toBeCloseTo(0xc0, -1);
  const floats = tiffOf({ tags: { 256: [2], 257: [2], 258: [16], 262: [1], 339: [3] }, strips: [Buffer.alloc(8)] });
  await expect(open(floats)).rejects.toThrow('rare kind of TIFF');
});

test('a sideways picture too large for one canvas is turned and written whole, in strips', async ({ runJob, file }) => {
  const webp = await quartered(4203, 4101).withMetadata({ orientation: 6 }).webp({ effort: 0 }).toBuffer();
  const options = { widthPx: 4100, heightPx: 4202 };
  const { outputs } = await runJob({ tool: 'resizeImage', inputs: [file('large.webp', webp)], options });
  expect(await sharp(outputs[0]).metadata()).toMatchObject({ format: 'jpeg', width: 4100, height: 4202 });
  expect(await quartersOf(await sharp(outputs[0]).resize(100).toBuffer())).toEqual(['blue', 'red', 'yellow', 'lime']);
});
