import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { plainPicture } from '../fixtures/basics';
import { locatedPhoto, quartered, SECRET } from '../fixtures/pictureFiles';
import { busyScene, signatureOnDesk } from '../fixtures/snapshots';
import { expect, test as base } from './support';
import { quartersOf, store } from './support/pictures';
import { colorAt, colorNameAt } from './support/readers';

async function described(bytes: Buffer) {
  const { format, autoOrient } = await sharp(bytes).metadata();
  return `${format} ${autoOrient.width}×${autoOrient.height}`;
}

function expectBetween(value: number, low: number, high: number) {
  expect(value).toBeGreaterThanOrEqual(low);
  expect(value).toBeLessThanOrEqual(high);
}

const test = base.extend({
  resize: ({ runJob, file }, provide) =>
    provide(async (options, ...pictures) => {
      const inputs = (await Promise.all(pictures)).map((bytes, index) => file(`picture ${index}`, bytes));
      const { outputs, ...result } = await runJob({ tool: 'resizeImage', inputs, options });
      return { ...result, outputs: outputs.map((path) => readFileSync(path)) };
    }),
});

test('a 3 MB photo comes under a target of 200 KB, and so does its cleaner version', async ({ app, file }) => {
  const photo = await busyScene(2400, 1800).jpeg({ quality: 98, chromaSubsampling: '4:4:4' }).toBuffer();
  expect(photo.length).toBeGreaterThan(3e6);
  await app.tap('Resize Image');
  await app.pick([file('holiday.jpg', photo)]);
  await app.type('Target size', '200');
  await app.run('Resize');
  await app.snap('resize-result');
  const [fitted] = await app.delivered();
  expectBetween(fitted.bytes.length, 140_000, 200_000);

  await app.run('Make a cleaner version');
  const [cleaner] = await app.delivered();
  expectBetween(cleaner.bytes.length, 140_000, 200_000);
  expect((await sharp(cleaner.bytes).metadata()).width).toBeLessThan((await sharp(fitted.bytes).metadata()).width);
  await expect(app.button('Make a cleaner version')).toBeHidden();
});

test('a form’s "200×230 px, 20–50 KB" is met by cropping, not stretching', async ({ app, file }) => {
  const bordered = plainPicture('blue', 800, 900).extend({ left: 400, right: 400, background: 'red' });
  await app.tap('Resize Image');
  await app.pick([file('me.jpg', await bordered.jpeg().toBuffer())]);
  await app.page.getByRole('switch', { name: 'Lock ratio' }).click();
  await app.type('Width', '200');
  await app.type('Height', '230');
  await app.type('Minimum size', '20');
  await app.type('Target size', '50');
  await app.snap('resize-form');
  await app.run('Resize');
  const [{ bytes }] = await app.delivered();
  expect(await described(bytes)).toBe('jpeg 200×230');
  expectBetween(bytes.length, 20_480, 50_000);
  expect([await colorNameAt(bytes, 0), await colorNameAt(bytes, 1)]).toEqual(['blue', 'blue']);
});

test('a picture that the user turned gets the typed width after the turn', async ({ app, file }) => {
  await app.tap('Resize Image');
  await app.pick([file('sideways.png', await quartered().png().toBuffer())]);
  await app.tap('Rotate sideways.png');
  await app.type('Width', '32');
  await app.run('Resize');
  const [{ bytes }] = await app.delivered();
  expect(await described(bytes)).toBe('jpeg 32×48');
  expect(await colorNameAt(bytes, 0.75, 0.25)).toBe('red');
});

test('the engine crops, scales and turns a photo as the manipulator does', async ({ resize: _opened, page }) => {
  await store(page, 'photo.jpeg', await quartered().jpeg({ quality: 100 }).toBuffer());
  const source = { path: 'photo.jpeg', width: 96, height: 64 };
  const shape = { source, crop: { x: 16, y: 8, w: 64, h: 48 }, size: { width: 48, height: 36 }, minBytes: null };
  const quartersByTurn = { 90: 'blue red yellow lime', 180: 'yellow blue lime red', 270: 'lime yellow red blue' };
  for (const [turn, quarters] of Object.entries(quartersByTurn)) {
    // With a ceiling, the manipulator does the turning.
    for (const maxBytes of [null, 50_000]) {
      const request = { ...shape, maxBytes, rotation: Number(turn), output: `${turn}-${maxBytes}.jpeg` };
      const numbers = await page.evaluate(async (asked) => {
        const { engines, device } = window.jobs.services;
        const ladder = [[{ quality: 95, scale: 1 }]];
        const { path, sizeBytes } = await engines.image.resizeImage({ ...asked, ladder, format: 'jpeg' });
        return [...(await device.storage.read(path, 0, sizeBytes))];
      }, request);
      const bytes = Buffer.from(numbers);
      expect(await described(bytes)).toBe(turn === '180' ? 'jpeg 48×36' : 'jpeg 36×48');
      expect((await quartersOf(bytes)).join(' ')).toBe(quarters);
    }
  }
});

test('in a mixed batch each picture keeps its shape, comes out upright, and loses its location', async ({ resize }) => {
  const { outputs } = await resize(
    { widthPx: 48 },
    locatedPhoto(),
    quartered().tiff().toBuffer(),
    quartered().withMetadata({ orientation: 6 }).webp().toBuffer(),
    quartered().withMetadata({ orientation: 6 }).png().toBuffer(),
  );
  expect(await Promise.all(outputs.map(described))).toEqual(['jpeg 48×72', 'jpeg 48×32', 'jpeg 48×72', 'jpeg 48×72']);
  const topRight = await Promise.all(outputs.map((bytes) => colorNameAt(bytes, 0.75, 0.25)));
  expect(topRight).toEqual(['red', 'lime', 'red', 'red']);
  expect(outputs[0].includes(SECRET)).toBe(false);
});

test('transparency stays in a PNG, and turns white in a JPG', async ({ resize }) => {
  const logo = plainPicture('red', 40, 40).extend({ left: 40, background: '#0000' }).png().toBuffer();
  const [padded] = (await resize({ widthPx: 40, heightPx: 60, fit: 'pad' }, logo)).outputs;
  expect(await described(padded)).toBe('png 40×60');
  expect([await colorAt(padded, 0.75, 0.5), (await colorAt(padded, 0.75, 0.2))[3]]).toEqual([[255, 0, 0, 255], 0]);

  const [limited] = (await resize({ targetKb: 20 }, logo)).outputs;
  expect([await described(limited), await colorNameAt(limited, 0.2)]).toEqual(['jpeg 80×40', 'white']);

  const [grown] = (await resize({ format: 'png', minKb: 10 }, logo)).outputs;
  expect([await described(grown), grown.length, (await colorAt(grown, 0.2))[3]]).toEqual(['png 80×40', 10_240, 0]);
});

test('"Already optimized" gives the same pixels, without the location', async ({ resize }) => {
  const noted = (picture, orientation) =>
    picture
      .withMetadata({ orientation })
      .withExifMerge({ IFD0: { ImageDescription: SECRET } })
      .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`);
  const originals = await Promise.all([
    noted(busyScene(400, 300), 6).jpeg({ quality: 20 }).toBuffer(),
    noted(quartered(600, 400), 1).png({ palette: true }).toBuffer(),
    noted(quartered(600, 400), 6).png({ palette: true }).toBuffer(),
  ]);
  const { message, outputs } = await resize({ quality: 100 }, ...originals);
  expect(message).toBe('Already optimized');
  const pixels = (bytes) => sharp(bytes).autoOrient().removeAlpha().raw().toBuffer();
  for (const [index, original] of originals.entries()) {
    expect([original.includes(SECRET), outputs[index].includes(SECRET)]).toEqual([true, false]);
    expect((await pixels(outputs[index])).equals(await pixels(original))).toBe(true);
  }
});

test('a signature is trimmed to its ink, on white, whatever the light and the desk', async ({ resize }) => {
  const photo = signatureOnDesk().jpeg().toBuffer();
  const blank = plainPicture('#cccccc').jpeg().toBuffer();
  const { outputs, notes } = await resize({ signature: true, format: 'png' }, photo, blank);
  expect(notes).toEqual([expect.stringContaining('Couldn’t find a signature')]);
  const { data, info } = await sharp(outputs[0]).extractChannel('green').raw().toBuffer({ resolveWithObject: true });
  expectBetween(info.width, 910, 1000);
  expectBetween(info.height, 240, 330);
  expectBetween(data.filter((value) => value === 255).length / data.length, 0.88, 0.96);

  const [sized] = (await resize({ signature: true, widthPx: 140, heightPx: 60, minKb: 10, targetKb: 20 }, photo))
    .outputs;
  expect(await described(sized)).toBe('jpeg 140×60');
  expectBetween(sized.length, 10_240, 20_000);
});

test('a felt pen’s thick stroke stays solid', async ({ resize }) => {
  const stroke = plainPicture('#111', 30, 200).extend({
    left: 200,
    right: 200,
    top: 50,
    bottom: 50,
    background: '#bbb',
  });
  const [cleaned] = (await resize({ signature: true }, stroke.jpeg().toBuffer())).outputs;
  expect([await colorNameAt(cleaned), await colorNameAt(cleaned, 0)]).toEqual(['black', 'white']);
});

test('a size past the limit is refused by name', async ({ resize }) => {
  const { state, message } = await resize({ widthPx: 16_000 }, quartered().jpeg().toBuffer());
  expect([state, message]).toEqual(['failed', expect.stringContaining('up to 50 megapixels')]);
});
