import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { PORTRAIT, portrait } from '../fixtures/portrait';
import { busyScene } from '../fixtures/snapshots';
import { expect, test as base } from './support';
import { colorAt } from './support/readers';
import { restingBox } from './support/restingBox';

const MM_PER_PIXEL = 25.4 / 300;

/** A green collar starts right at the chin, and a red badge sits on the viewer's left, so both can be found by colour. */
async function markedPortrait(options = {}) {
  const { width, height, centreX, chinY } = PORTRAIT;
  const marks = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect x="${centreX - 62}" y="${chinY}" width="124" height="100" fill="#0a8a3c"/>
    <circle cx="${centreX - 130}" cy="790" r="25" fill="#f00"/></svg>`;
  return portrait(options)
    .composite([{ input: Buffer.from(marks) }])
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** Where the pixels of one colour are. */
async function extentOf(photo: Buffer, matches: (red: number, green: number, blue: number) => boolean) {
  const { data, info } = await sharp(photo).raw().toBuffer({ resolveWithObject: true });
  const extent = { top: Infinity, left: Infinity, right: 0 };
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    if (!matches(data[pixel * 3], data[pixel * 3 + 1], data[pixel * 3 + 2])) continue;
    extent.top = Math.min(extent.top, Math.floor(pixel / info.width));
    extent.left = Math.min(extent.left, pixel % info.width);
    extent.right = Math.max(extent.right, pixel % info.width);
  }
  return { top: extent.top, middle: (extent.left + extent.right) / 2 / info.width };
}

async function measured(photo: Buffer) {
  const hair = await extentOf(photo, (red, green, blue) => red < 90 && red > green && green > blue + 8);
  const collar = await extentOf(photo, (red, green, blue) => green > red + 40 && green > blue + 40);
  const badge = await extentOf(photo, (red, green) => red > 220 && green < 40);
  return { headMm: (collar.top - hair.top) * MM_PER_PIXEL, hair, collar, badge };
}

const test = base.extend({
  passport: ({ runJob, file }, provide) =>
    provide(async (picture, options = {}) => {
      const { outputs, ...result } = await runJob({
        tool: 'passportPhoto',
        inputs: [file('me', await picture)],
        options,
      });
      return { ...result, photo: outputs[0] && readFileSync(outputs[0]) };
    }),
});

test('the US preset gives 600×600 px at 300 dpi on white', async ({ app, file }) => {
  await app.tap('Passport Photo');
  await app.pick([file('me.jpg', await portrait().jpeg().toBuffer())]);
  await app.choose('US');
  await app.snap('passport');
  await app.choose('Single photo');
  await app.run('Save');
  const [{ bytes }] = await app.delivered();
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 600, height: 600, density: 300 });
  for (const x of [0.05, 0.95]) expect(await colorAt(bytes, x, 0.4)).toEqual([255, 255, 255, 255]);
});

test('dragging and pinching change the reading, and the saved head is the one read', async ({ app, file, page }) => {
  await app.tap('Passport Photo');
  await app.pick([file('me.jpg', await markedPortrait())]);
  await app.tap('Adjust crop');
  const reading = async () => parseFloat((await app.text(/^Head /).innerText()).slice('Head '.length));
  const touchscreen = await page.context().newCDPSession(page);
  const swipe = async (fingersAt: (step: number) => { x: number; y: number }[]) => {
    for (let step = 0; step <= 10; step++) {
      const type = step === 0 ? 'touchStart' : 'touchMove';
      await touchscreen.send('Input.dispatchTouchEvent', { type, touchPoints: fingersAt(step) });
    }
    await touchscreen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  };

  await expect(page.getByText('Crown')).toHaveCount(2);
  const tab = await restingBox(page.getByText('Crown').first());
  await swipe((step) => [{ x: tab.x, y: tab.y + 8 + 5 * step }]);
  await expect(app.text(/^Head .* under 25–35 mm/)).toBeVisible();
  await app.tap('Reset');
  expect(await reading()).toBe(30);
  await app.snap('passport-crop');

  await swipe((step) => [-1, 1].map((side) => ({ x: 195 + side * (100 + 3.5 * step), y: 340 })));
  await swipe((step) => [{ x: 195 + 3 * step, y: 340 }]);
  const shown = await reading();
  expect(shown).toBeGreaterThan(32);
  await app.tap('Done');
  await app.run('Save');
  const { headMm, hair } = await measured((await app.delivered())[0].bytes);
  expect(Math.abs(headMm - shown)).toBeLessThan(0.8);
  expect(hair.middle).toBeGreaterThan(0.54);
});

test('every preset has its size, its background, and the head in the middle of its range', async ({ passport }) => {
  const picture = markedPortrait();
  for (const [country, width, height, head, background] of [
    ['US', 600, 600, 30, 255],
    ['UK', 413, 531, 31.5, 230],
    ['Schengen', 413, 531, 34, 230],
    ['India', 413, 531, 37, 255],
    ['Canada', 591, 827, 33.5, 255],
    ['China', 390, 567, 30.5, 255],
  ] as const) {
    const { photo } = await passport(picture, { country });
    expect(await sharp(photo).metadata(), country).toMatchObject({ width, height, density: 300 });
    expect(await colorAt(photo, 0.02, 0.02), country).toEqual([background, background, background, 255]);
    expect(Math.abs((await measured(photo)).headMm - head), country).toBeLessThan(0.8);
  }
});

test('a sleeping face at any turn comes out level, centred and not mirrored', async ({ passport }) => {
  const asleep = await markedPortrait({ eyesClosed: true });
  for (const degrees of [12, 90, 180, 270]) {
    const { photo } = await passport(sharp(asleep).rotate(degrees, { background: '#8fb8a8' }).toBuffer());
    const { hair, collar, badge } = await measured(photo);
    for (const { middle } of [hair, collar]) expect(Math.abs(middle - 0.5), `${degrees}°`).toBeLessThan(0.02);
    expect(badge.middle).toBeLessThan(0.4);
  }
});

test('no face, or two, is refused with the reason', async ({ passport }) => {
  const refusal = (start) => ({ state: 'failed', photo: undefined, message: expect.stringMatching(start) });
  expect(await passport(busyScene(600, 400).jpeg().toBuffer())).toMatchObject(refusal(/^No face/));
  expect(await passport(portrait({ people: 2 }).jpeg().toBuffer())).toMatchObject(refusal(/^More than one face/));
});

test('Keep original keeps the wall, and a KB range keeps the pixels and the dpi', async ({ passport }) => {
  const { photo } = await passport(markedPortrait(), { background: 'original', minKb: 200, targetKb: 240 });
  expect(await sharp(photo).metadata()).toMatchObject({ width: 600, height: 600, density: 300, size: 204_800 });
  expect((await colorAt(photo, 0.05, 0.05))[0]).toBeCloseTo(0x8f, -1);
});

test('a sheet holds eight UK photos at their exact size, centred, with cut lines', async ({ passport }) => {
  const { photo: sheet, notes } = await passport(markedPortrait(), { country: 'UK', layout: 'sheet' });
  expect(notes).toEqual([expect.stringMatching(/^Print it at 100%.* 8 photos/)]);
  expect(await sharp(sheet).metadata()).toMatchObject({ width: 1800, height: 1200, density: 300 });
  const margin = await sharp(sheet).extract({ left: 0, top: 20, width: 1800, height: 1 }).greyscale().raw().toBuffer();
  expect([...margin.keys()].filter((x) => margin[x] < 200)).toEqual([74, 487, 900, 1313, 1726]);
  const last = await sharp(sheet).extract({ left: 1313, top: 600, width: 413, height: 531 }).png().toBuffer();
  expect(Math.abs((await measured(last)).headMm - 31.5)).toBeLessThan(0.8);
});
