import { mean, range } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { A4, banded, BANDS, handShadow, PENCIL_AT, viewOf } from '../fixtures/scenes';
import { expect, test } from './support';
import { colorNameAt, openPdf, renderPage } from './support/readers';
import { grayIn, scenePhoto } from './support/scans';

test('a page is cut upright and in its true proportions from a photo that is stored sideways', async ({
  runJob,
  file,
}) => {
  const sideways = await sharp(await scenePhoto({ tilt: 35 }))
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { outputs, details } = await runJob({
    tool: 'scan',
    inputs: [file('page.jpg', sideways)],
    options: { saveAs: 'images' },
  });

  const wanted = viewOf({ width: 1200, height: 1600, tilt: 35 }).corners;
  details.corners.forEach(({ x, y }, index) =>
    expect(Math.hypot(x - wanted[index].x, y - wanted[index].y)).toBeLessThan(6),
  );
  const { width, height, format } = await sharp(outputs[0]).metadata();
  expect(format).toBe('jpeg');
  expect(Math.abs(width / height - A4)).toBeLessThan(0.01);
  expect(width).toBeGreaterThan(wanted[2].x - wanted[3].x - 10);
  expect(await colorNameAt(outputs[0], 0.17, 0.11)).toBe('red');
  expect(await grayIn(outputs[0], [0, 0, 0.004, 1])).toBeGreaterThan(225);
});

test('a steeply tilted page comes out with straight lines and no seams', async ({ runJob, file }) => {
  const sheet = (u, v) => (v > 0.1 && v < 0.9 && Math.abs(u - v) < 0.004 ? [20, 20, 20] : [200, 200, 200]);
  const inputs = [file('page.jpg', await scenePhoto({ sheet, tilt: 40, pan: 15, away: 1.4 }))];
  const { outputs } = await runJob({ tool: 'scan', inputs, options: { saveAs: 'images' } });
  const { data, info } = await sharp(outputs[0]).greyscale().raw().toBuffer({ resolveWithObject: true });

  const rows = range(Math.round(0.15 * info.height), 0.8 * info.height).map((y) => {
    const row = data.subarray(y * info.width, (y + 1) * info.width);
    const wanted = ((y + 0.5) / info.height) * info.width - 0.5;
    const line = mean(range(20, info.width - 20).filter((x) => row[x] < 110));
    return { offset: line - wanted, lightest: Math.max(...row.subarray(wanted + 30, -20)) };
  });
  expect(Math.max(...rows.map(({ offset }) => Math.abs(offset)))).toBeLessThan(4);
  expect(Math.max(...rows.map(({ lightest }) => lightest))).toBeLessThan(210);
});

test('where there is no page, the whole photo is kept', async ({ runJob, file }) => {
  const inputs = [
    file('desk.jpg', await scenePhoto({ sheet: null, width: 600, height: 400 })),
    file('dot.jpg', await scenePhoto({ width: 1, height: 1 })),
  ];
  const { outputs, details } = await runJob({ tool: 'scan', inputs, options: { saveAs: 'images', filter: 'gray' } });
  expect(details.corners).toBeNull();
  expect(await sharp(outputs[0]).metadata()).toMatchObject({ width: 600, height: 400 });
  expect(await sharp(outputs[1]).metadata()).toMatchObject({ width: 1, height: 1 });
});

for (const filter of ['gray', 'bw']) {
  test(`${filter} whitens a hand's shadow, and keeps pencil and a solid stamp`, async ({ runJob, file }) => {
    const inputs = [file('page.jpg', await scenePhoto({ light: handShadow }))];
    const { outputs } = await runJob({ tool: 'scan', inputs, options: { filter, paper: 'a4' } });
    const page = await renderPage(await openPdf(outputs[0]), 1, 1.5);

    expect(await grayIn(page, [0.02, 0.84, 0.98, 0.98])).toBeGreaterThan(253);
    expect(await grayIn(page, [0.92, 0.02, 0.98, 0.98])).toBeGreaterThan(253);
    for (const left of [0.12, 0.75])
      expect(await grayIn(page, [left, PENCIL_AT - 0.008, left + 0.1, PENCIL_AT + 0.008])).toBeLessThan(245);
    expect(await grayIn(page, [0.14, 0.09, 0.21, 0.13])).toBeLessThan(80);
    expect(readFileSync(outputs[0], 'latin1').includes('/CCITTFaxDecode')).toBe(filter === 'bw');
  });

  test(`${filter} keeps the bands that run off a page, and the writing on them`, async ({ runJob, file }) => {
    const inputs = [file('page.jpg', await scenePhoto({ sheet: null, desk: banded, light: handShadow }))];
    const { outputs } = await runJob({ tool: 'scan', inputs, options: { filter, saveAs: 'images' } });
    const grayAt = (u, v) => grayIn(outputs[0], [u - 0.001, v - 0.005, u + 0.001, v + 0.005]);

    for (const { middle, writing } of BANDS) {
      const [stroke, between] = [await grayAt(0.205, middle), await grayAt(0.2115, middle)];
      if (writing === 'light') expect(stroke - between).toBeGreaterThan(80);
      if (writing === 'dark') expect(between - stroke).toBeGreaterThan(40);
      else expect(await grayAt(0.05, middle)).toBeLessThan(175);
    }
    expect(await grayIn(outputs[0], [0.02, 0.75, 0.98, 0.98])).toBeGreaterThan(253);
  });
}

test("a searchable scan's words lie where they were printed", async ({ runJob, file }) => {
  const words = { Tenancy: [70, 740], Deposit: [330, 500], Signature: [110, 150] };
  const original = await PDFDocument.create();
  const printed = original.addPage([595.28, 841.89]);
  for (const [word, [x, y]] of Object.entries(words)) printed.drawText(`${word} details`, { x, y, size: 22 });
  const picture = sharp(await renderPage(await openPdf(await original.save()), 1, 2));
  const { data, info } = await picture.extractChannel(1).raw().toBuffer({ resolveWithObject: true });
  const sheet = (u, v) =>
    Array(3).fill(30 + 0.8 * data[Math.floor(v * info.height) * info.width + Math.floor(u * info.width)]);

  const inputs = [file('page.jpg', await scenePhoto({ sheet, light: handShadow }))];
  const { outputs } = await runJob({ tool: 'scan', inputs, options: { filter: 'bw', paper: 'a4', searchable: true } });
  const { items } = await (await (await openPdf(outputs[0])).getPage(1)).getTextContent();
  for (const [word, [x, y]] of Object.entries(words)) {
    const [, , , , foundX, foundY] = items.find(({ str }) => str.startsWith(word)).transform;
    expect(Math.hypot(foundX - x, foundY - y)).toBeLessThan(10);
  }
});

test("an ID card's two sides share a page at true size, and another shape is pointed out", async ({ runJob, file }) => {
  const card = (color) => scenePhoto({ width: 600, height: 800, aspect: 85.6 / 53.98, away: 2.4, sheet: () => color });
  const inputs = [
    file('front.jpg', await card([90, 220, 230])),
    file('back.jpg', await card([235, 230, 90])),
    file('square.jpg', await scenePhoto({ width: 600, height: 800, aspect: 1, away: 1.6 })),
  ];
  const { outputs, notes } = await runJob({ tool: 'scan', inputs, options: { idCard: true } });
  const pdf = await openPdf(outputs[0]);
  expect(pdf.numPages).toBe(2);
  expect(notes).toEqual(['Not the shape of a card, so not at true size: page 3. Check the corners.']);

  const pixelsPerMm = 4;
  const page = await renderPage(pdf, 1, (pixelsPerMm * 25.4) / 72);
  expect([await colorNameAt(page, 0.5, 1 / 3), await colorNameAt(page, 0.5, 2 / 3)]).toEqual(['cyan', 'yellow']);
  const { info } = await sharp(page).trim().toBuffer({ resolveWithObject: true });
  expect(Math.abs(info.width / pixelsPerMm - 85.6)).toBeLessThan(0.6);
});
