import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { plainPicture } from '../fixtures/basics';
import {
  locatedPhoto,
  noise,
  planarPage,
  quartered,
  quarteredBmp,
  QUARTERS,
  SECRET,
  tiffOf,
} from '../fixtures/pictureFiles';
import { expect, test } from './support';
import { quartersOf, store } from './support/pictures';
import { colorNameAt, openPdf, pagesOf, renderPage } from './support/readers';

const toPdf = (inputs) => ({ tool: 'imageToPdf', inputs, options: { pageSize: 'fit' } });
const rendered = (pdf) =>
  Promise.all(Array.from({ length: pdf.numPages }, (_, index) => renderPage(pdf, index + 1, 0.1)));

/** The pixels of a page's picture, as pdf.js decodes them. */
async function storedPixels(page) {
  const { OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const { fnArray, argsArray } = await page.getOperatorList();
  const [id] = argsArray[fnArray.indexOf(OPS.paintImageXObject)];
  return Buffer.from((await new Promise((resolve) => page.objs.get(id, resolve))).data);
}

test('three pictures, dragged into the order 3-1-2, make an A4 PDF that Files lists', async ({ app, file }) => {
  const pictures = [plainPicture('red', 400, 600).jpeg(), plainPicture('lime').png(), plainPicture('blue').webp()];
  const names = ['1.jpg', '2.png', '3.webp'];
  await app.tap('Image to PDF');
  await app.pick(await Promise.all(names.map(async (name, index) => file(name, await pictures[index].toBuffer()))));
  await app.choose('A4');
  await expect(app.button('Page 1 of 3')).toBeVisible();

  await app.button('Device files').scrollIntoViewIfNeeded();
  await app.dragAbove('3.webp', '1.jpg');
  await app.run('Create');

  const [{ name, bytes }] = await app.delivered();
  const pdf = await openPdf(bytes);
  expect(await Promise.all((await rendered(pdf)).map((shown) => colorNameAt(shown)))).toEqual(['blue', 'red', 'lime']);
  expect((await pagesOf(pdf)).map(({ view }) => view.slice(2).map(Math.round))).toEqual([
    [842, 595],
    [595, 842],
    [842, 595],
  ]);
  await app.tap('Done');
  await app.openTab('Files');
  await expect(app.text(name)).toBeVisible();
});

test('a bad file is named and left out, and the others make the PDF', async ({ app, file }) => {
  const photo = await noise(200, 200, 3).jpeg().toBuffer();
  await app.tap('Image to PDF');
  await app.pick([file('half.jpg', photo.subarray(0, photo.length / 2)), file('whole.png', photo)]);
  await expect(app.text("Can't open this file")).toBeVisible();
  await app.run('Create');
  await expect(app.text("Left out half.jpg: Can't open this file")).toBeVisible();
  expect((await openPdf((await app.delivered())[0].bytes)).numPages).toBe(1);
});

test('a JPEG goes in byte for byte, with its profile and without its location', async ({ runJob, file }) => {
  const photo = await locatedPhoto();
  const pdf = readFileSync((await runJob(toPdf([file('photo.jpg', photo)]))).outputs[0]);
  const scan = photo.indexOf(Buffer.from([0xff, 0xda]));
  expect(pdf.includes(photo.subarray(scan, photo.indexOf(Buffer.from([0xff, 0xfe]), scan)))).toBe(true);
  expect(pdf.includes((await sharp(photo).metadata()).icc)).toBe(true);
  expect(pdf.includes(SECRET)).toBe(false);
});

test('every orientation and format stands upright, and a TIFF gives all its pages', async ({ runJob, file }) => {
  const turned = (orientation) => quartered().withMetadata({ orientation });
  const pictures = await Promise.all([
    ...[2, 3, 4, 5, 6, 7, 8].map((orientation) => turned(orientation).jpeg().toBuffer()),
    ...['png', 'webp', 'avif', 'tiff'].map((format) => turned(6).toFormat(format).toBuffer()),
    quartered().gif().toBuffer(),
  ]);
  const others = [await quarteredBmp(), tiffOf(await planarPage(), await planarPage())];
  const { outputs } = await runJob(toPdf([...pictures, ...others].map((bytes, index) => file(`${index}`, bytes))));

  const upright = await Promise.all(pictures.map((bytes) => sharp(bytes).autoOrient().png().toBuffer()));
  const shown = await rendered(await openPdf(outputs[0]));
  expect(await Promise.all(shown.map(quartersOf))).toEqual([
    ...(await Promise.all(upright.map(quartersOf))),
    ...Array(3).fill(QUARTERS),
  ]);
});

test('lossless pictures keep every value, and unused alpha is dropped', async ({ runJob, file }) => {
  const [opaque, seeThrough] = [() => noise(101, 70, 3), () => noise(101, 70, 4)];
  const paletted = await opaque().png({ palette: true }).toBuffer();
  const cases = [
    [opaque().png({ adaptiveFiltering: true }), opaque()],
    [opaque().ensureAlpha().png({ adaptiveFiltering: true }), opaque()],
    [seeThrough().png({ adaptiveFiltering: true }), seeThrough()],
    [{ toBuffer: () => paletted }, sharp(paletted)],
    [opaque().png({ progressive: true }), opaque()],
    [opaque().webp({ lossless: true }), opaque()],
    [opaque().tiff({ compression: 'lzw' }), opaque()],
  ];
  const inputs = await Promise.all(cases.map(async ([input], index) => file(`${index}`, await input.toBuffer())));
  const pages = await pagesOf(await openPdf((await runJob(toPdf(inputs))).outputs[0]));
  for (const [index, [, source]] of cases.entries()) {
    expect.soft((await storedPixels(pages[index])).equals(await source.raw().toBuffer()), `case ${index}`).toBe(true);
  }
});

test('black and white pages stay one bit a pixel', async ({ runJob, file }) => {
  const page = () => noise(800, 800, 1).threshold().toColourspace('b-w');
  const png = await page().png({ colours: 2 }).toBuffer();
  const fax = await page().tiff({ compression: 'ccittfax4', bitdepth: 1 }).toBuffer();
  const pdf = readFileSync((await runJob(toPdf([file('scan.png', png), file('fax.tif', fax)]))).outputs[0]);
  expect(pdf.length).toBeLessThan(((2 * 800 * 800) / 8) * 1.03);
});

test('recognised words lie unseen over their places, on a turned picture too', async ({
  page,
  runJob: _opensThePage,
}) => {
  const corners = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
  const level = { text: 'Zażółć', corners: corners([0.1, 0.2], [0.6, 0.2], [0.6, 0.3], [0.1, 0.3]) };
  const runningUp = { text: '(a)\\', corners: corners([0.2, 0.9], [0.2, 0.4], [0.3, 0.4], [0.3, 0.9]) };
  const rect = { x: 50, y: 100, w: 400, h: 400 };
  const pages = [
    { rotation: 0, words: [level] },
    { rotation: 90, words: [runningUp] },
  ].map((picture) => ({ width: 600, height: 800, pictures: [{ path: 'white', rect, ...picture }] }));
  await store(page, 'white', await plainPicture('white', 50, 50).jpeg().toBuffer());
  const bytes = await page.evaluate(
    async (request) => {
      const { engines, device } = window.jobs.services;
      await engines.pdf.buildPdf(request);
      return device.storage.read(request.output);
    },
    { pages, output: 'out.pdf' },
  );

  const pdf = await openPdf(bytes);
  for (const [index, { text }] of [level, runningUp].entries()) {
    const [word] = (await (await pdf.getPage(index + 1)).getTextContent()).items;
    const [, slant, , , left, baseline] = word.transform;
    expect([word.str, slant, left, word.width]).toEqual([text, ...[0, 90, 200].map((n) => expect.closeTo(n, 0))]);
    expect(800 - baseline).toBeCloseTo(211, -1);
    expect((await sharp(await renderPage(pdf, index + 1)).stats()).channels[0].min).toBe(255);
  }
});
