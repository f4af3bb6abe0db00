import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import sharp from 'sharp';

import { chromiumOptions } from '@/dev/node/chromium';

import { A4, viewOf } from '../fixtures/scenes';
import { expect, test } from './support';
import { colorNameAt, openPdf, pagesOf, renderPage } from './support/readers';
import { grayIn, scenePhoto } from './support/scans';
import { restingBox } from './support/restingBox';

const VIDEO = resolve(`.cache/e2e/camera-${process.pid}.mjpeg`);
const FILMED = { width: 640, height: 480, away: 1.5, aside: 0.04 };

test.use({
  locale: 'en-GB',
  permissions: ['camera'],
  launchOptions: chromiumOptions(['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO}`]),
});

test.beforeAll(async () => {
  const frames = await Promise.all([7, 7.1].map((roll) => scenePhoto({ ...FILMED, roll })));
  mkdirSync(dirname(VIDEO), { recursive: true });
  writeFileSync(VIDEO, Buffer.concat(frames));
});

const shownPage = (app, number) => app.page.getByRole('img', { name: `Page ${number}` });

test('with no network, the outline follows a tilted page and its pages are saved straight', async ({ app, page }) => {
  await app.tap('Scan');
  const outline = page.getByRole('img', { name: 'Outline of the page' });
  await expect(outline).toBeVisible();
  await app.snap('scan-camera');

  // The preview covers its frame, and a browser mirrors a camera that doesn't say that it faces away.
  const { width, height } = await outline.boundingBox();
  const scale = height / FILMED.height;
  const wanted = viewOf(FILMED).corners.flatMap(({ x, y }) => [width / 2 - (x - FILMED.width / 2) * scale, y * scale]);
  const drawn = (await outline.locator('path').getAttribute('d')).match(/-?[\d.]+/g);
  wanted.forEach((place, index) => expect(Math.abs(drawn[index] - place)).toBeLessThan(5));

  await app.tap('Capture');
  await expect(app.button('Review 1 page')).toBeEnabled();
  await app.tap('Capture');
  await expect(app.button('Review 2 pages')).toBeEnabled();
  await app.snap('scan-captured');
  await app.tap('Review 2 pages');
  await app.tap('Show page 2');
  await app.choose('B/W');
  await app.tap('Rotate');
  await expect(shownPage(app, 2)).toBeVisible();
  await app.snap('scan-pages');
  const preview = Buffer.from((await shownPage(app, 2).getAttribute('src')).split(',')[1], 'base64');
  await app.tap('Finish');
  await app.snap('scan-save');
  await app.run('Save as PDF');

  const pdf = await openPdf((await app.delivered())[0].bytes);
  expect((await pagesOf(pdf)).map(({ view }) => view.slice(2).map(Math.round).join('x'))).toEqual([
    '595x842',
    '842x595',
  ]);
  const [first, second] = [await renderPage(pdf, 1), await renderPage(pdf, 2)];
  expect(await colorNameAt(first, 0.17, 0.11)).toBe('red');
  for (const x of [0.02, 0.98]) for (const y of [0.02, 0.98]) expect(await colorNameAt(first, x, y)).toBe('white');
  for (const picture of [second, preview]) expect(await colorNameAt(picture, 0.89, 0.17)).toBe('black');
  expect(Math.abs((await grayIn(second, [0, 0, 1, 1])) - (await grayIn(preview, [0, 0, 1, 1])))).toBeLessThan(3);
});

test('a page that holds still is captured once by itself, and survives a restart', async ({ app, page }) => {
  await app.tap('Scan');
  await page.getByRole('switch', { name: 'Auto capture' }).click();
  await expect(app.text('Captured. Next page?')).toBeVisible();
  await app.tap('Review 1 page');
  await app.choose('Grayscale');
  await expect(shownPage(app, 1)).toBeVisible();

  await page.reload();
  await app.tap('Scan');
  await expect(shownPage(app, 1)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Grayscale' })).toBeChecked();
  await app.tap('Back');
  await app.tap('Discard');
  await expect.poll(() => app.stored('drafts')).toEqual([]);
});

test.describe('with the camera refused', () => {
  test.use({ permissions: [] });

  test('Scan explains and offers Settings, and gallery photos are adjusted and reordered', async ({
    app,
    page,
    file,
  }) => {
    await app.tap('Scan');
    await expect(app.text(/needs the camera to scan pages/)).toBeVisible();
    await expect(app.button('Open Settings')).toBeVisible();
    await app.snap('scan-refused');

    const small = { width: 600, height: 800 };
    const photos = [
      file('letter.jpg', await scenePhoto(small)),
      file('receipt.jpg', await scenePhoto({ ...small, aspect: 0.35 })),
    ];
    await app.pick(photos, 'Scan photos from the gallery');
    await app.tap('Corners');
    const handle = await restingBox(page.getByRole('radio', { name: 'Top right corner' }));
    await page.mouse.move(handle.x + 26, handle.y + 26);
    await page.mouse.down();
    await page.mouse.move(handle.x + 46, handle.y + 6, { steps: 8 });
    await expect(page.getByRole('img', { name: 'Magnifier' })).toBeVisible();
    await app.snap('scan-corners');
    await page.mouse.up();
    await app.tap('Done');
    await app.tap('Reorder');
    await app.tap('Later');
    await app.snap('scan-order');
    await app.tap('Done');
    await app.tap('Finish');
    await app.run('Save as images');

    const [receipt, letter] = (await app.delivered()).map(({ bytes }) => bytes);
    const aspectOf = (picture) =>
      sharp(picture)
        .metadata()
        .then(({ width, height }) => width / height);
    expect(await aspectOf(receipt)).toBeCloseTo(0.35, 1);
    expect(await aspectOf(letter)).toBeCloseTo(A4, 1);
    expect(await grayIn(letter, [0.98, 0, 1, 0.02])).toBeLessThan(150);
    expect(await grayIn(letter, [0.01, 0.97, 0.03, 0.99])).toBeGreaterThan(220);
  });
});
