import { memoize, range, sum } from 'es-toolkit';
import { basename } from 'node:path';
import { PDFString, rgb } from 'pdf-lib';
import sharp from 'sharp';

import { numberedPdf } from '../fixtures/basics';
import { handMadePdf, photoLike } from '../fixtures/picturePdfs';
import { inflatingPage } from '../fixtures/inflatingPdf';
import { expect, test } from './support';
import { colorNameAt, worstLineError } from './support/readers';

const FILLS = { red: '1 0 0', lime: '0 1 0', blue: '0 0 1', yellow: '1 1 0', cyan: '0 1 1' };

/** The share of the picture that is dark. */
async function inkOf(picture) {
  return 1 - (await sharp(picture).stats()).channels[1].mean / 255;
}

test('pages 2 and 4 of five, at High quality, become two JPGs at 150 dpi', async ({ app, page, file }) => {
  const made = await handMadePdf();
  for (const fill of Object.values(FILLS))
    made.page(`${fill} rg 72 72 468 648 re f`, {}, { MediaBox: [0, 0, 612, 792] });
  await app.tap('PDF to JPG');
  await app.pick([file('five.pdf', await made.pdf.save())]);
  await expect(app.button('Export 5 pages')).toBeEnabled();

  await page.getByRole('switch', { name: 'Select all' }).click();
  await expect(app.button('Export')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Page 4' }).click();
  await page.getByRole('checkbox', { name: 'Page 2' }).click();
  await expect(page.getByRole('checkbox', { name: 'Page 2' }).locator('img')).toBeVisible();
  await app.choose('High');
  await app.snap('pdf-to-jpg');
  await app.run('Export 2 pages');

  const pictures = await app.delivered();
  expect(pictures.map(({ name }) => name.replace(/\d{8}_\d{6}/, 'TIME'))).toEqual([
    'pdfToJpg_TIME_p2.jpg',
    'pdfToJpg_TIME_p4.jpg',
  ]);
  expect(await Promise.all(pictures.map(({ bytes }) => colorNameAt(bytes)))).toEqual(['lime', 'yellow']);
  for (const { bytes } of pictures) {
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', density: 150, width: 1275, height: 1650 });
    // The first quantiser is 2 at quality 95, and 6 at 80.
    expect(bytes[bytes.indexOf('ffdb', 0, 'hex') + 5]).toBe(2);
  }
});

test('a long PDF draws only the thumbnails in view, and typed pages sort in order', async ({ app, page, file }) => {
  await app.tap('PDF to JPG');
  await app.pick([file('long.pdf', await numberedPdf('Page', 2000))]);
  await expect(page.getByRole('checkbox', { name: 'Page 1', exact: true }).locator('img')).toBeVisible();
  await app.type('Pages', '2000; 9 – 10');
  await app.run('Export 3 pages');
  expect((await app.delivered()).map(({ name }) => name.slice(-9))).toEqual(['p0009.jpg', 'p0010.jpg', 'p2000.jpg']);
  expect(await page.getByRole('checkbox', { includeHidden: true }).count()).toBeLessThan(60);

  await app.tap('Adjust');
  await page.getByRole('checkbox', { name: 'Page 1', exact: true }).hover();
  await page.mouse.wheel(0, 1_000_000);
  await expect(
    page
      .getByRole('checkbox', { name: /^Page \d{4}$/ })
      .last()
      .locator('img'),
  ).toBeVisible();
});

test('crop boxes, rotation, annotations and form values show, and scripts never run', async ({ runJob, file }) => {
  const { pdf, page } = await handMadePdf();
  page('1 0 0 rg 0 0 288 288 re f 0 0 1 rg 100 100 72 72 re f', {}, { CropBox: [100, 100, 244, 172], Rotate: 90 });
  page('', {}, { Annots: [{ Subtype: 'Square', Rect: [100, 100, 188, 188], IC: [0, 1, 0], F: 4 }] });
  const [filled, scripted] = ['filled', 'scripted'].map((name) => pdf.getForm().createTextField(name));
  filled.setText('WWWW');
  for (const field of [filled, scripted])
    field.addToPage(page(''), { x: 10, y: 100, width: 260, height: 80, borderWidth: 0, borderColor: rgb(1, 1, 1) });
  pdf.addJavaScript('fill', 'this.getField("scripted").value = "WWWW"');

  const { outputs } = await runJob({ tool: 'pdfToJpg', inputs: [file('a.pdf', await pdf.save())] });
  expect(await sharp(outputs[0]).metadata()).toMatchObject({ width: 150, height: 300 });
  expect([await colorNameAt(outputs[0], 0.5, 0.25), await colorNameAt(outputs[0], 0.5, 0.75)]).toEqual(['blue', 'red']);
  expect(await colorNameAt(outputs[1])).toBe('lime');
  expect(await inkOf(outputs[2])).toBeGreaterThan(0.02);
  expect(await inkOf(outputs[3])).toBeLessThan(0.001);
});

test("Cyrillic, accented, Chinese and Korean letters show in fonts that aren't embedded", async ({ runJob, file }) => {
  const { pdf, page } = await handMadePdf();
  const simple = (BaseFont, glyph) => ({
    Type: 'Font',
    Subtype: 'Type1',
    BaseFont,
    Encoding: { Differences: [65, glyph] },
  });
  const asian = (BaseFont, Encoding, ordering) => ({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont,
    Encoding,
    DescendantFonts: [
      {
        Subtype: 'CIDFontType0',
        BaseFont,
        CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of(ordering) },
      },
    ],
  });
  for (const [F, code] of [
    [simple('Times-Roman', 'afii10024'), '41'],
    [simple('Helvetica', 'gbreve'), '41'],
    [asian('STSong-Light', 'UniGB-UCS2-H', 'GB1'), '56FD'],
    [asian('HYSMyeongJo-Medium', 'UniKS-UCS2-H', 'Korea1'), 'D55C'],
  ])
    page(`BT /F 200 Tf 40 70 Td <${code}> Tj ET`, { Font: { F } });

  const { outputs } = await runJob({ tool: 'pdfToJpg', inputs: [file('a.pdf', await pdf.save())] });
  expect(outputs).toHaveLength(4);
  for (const output of outputs) expect(await inkOf(output), basename(output)).toBeGreaterThan(0.05);
});

test('a poster is scaled down, and the result says so', async ({ runJob, file }) => {
  const { pdf, page } = await handMadePdf();
  page('1 0 0 rg 0 0 14400 720 re f', {}, { MediaBox: [0, 0, 14400, 720] });
  const { outputs, notes } = await runJob({ tool: 'pdfToJpg', inputs: [file('a.pdf', await pdf.save())] });
  expect(notes).toEqual(['Page 1 is too large for 150 dpi, so it was scaled down to 80 dpi.']);
  expect(await sharp(outputs[0]).metadata()).toMatchObject({ density: 80, width: 16000, height: 800 });
});

test('no seam shows in a large page, which is drawn in tiles', async ({ runJob, file }) => {
  const { pdf, page, image } = await handMadePdf();
  const photo = await photoLike(1500, 1500);
  const XObject = { P: image(photo, 1500, { Filter: 'DCTDecode' }) };
  page('1440 0 0 1440 0 0 cm /P Do', { XObject }, { MediaBox: [0, 0, 1440, 1440] });
  const inputs = [file('a.pdf', await pdf.save())];
  const { outputs } = await runJob({ tool: 'pdfToJpg', inputs, options: { quality: 95 } });
  expect(await worstLineError(outputs[0], sharp(photo).resize(3000))).toBeLessThan(3.2);
});

test('an edge stays straight in a scan that was turned a little', async ({ runJob, file }) => {
  const { pdf, page, image } = await handMadePdf();
  const leftIsBlack = Buffer.alloc(3000 * 3000).map((_, at) => (at % 3000 < 1500 ? 0 : 255));
  const XObject = { P: image(leftIsBlack, 3000, { ColorSpace: 'DeviceGray' }) };
  page('900 30 -30 900 0 -30 cm /P Do', { XObject }, { MediaBox: [0, 0, 840, 840] });
  const inputs = [file('a.pdf', await pdf.save())];
  const { outputs } = await runJob({ tool: 'pdfToJpg', inputs, options: { quality: 95 } });
  const around = { left: 800, top: 0, width: 200, height: 1750 };
  const grays = await sharp(outputs[0]).extract(around).greyscale().raw().toBuffer();
  const whiteIn = (row) => sum([...grays.subarray(row * 200, (row + 1) * 200)]) / 255;
  const jumps = range(1, 1750).map((row) => Math.abs(whiteIn(row) - whiteIn(row - 1)));
  expect(Math.max(...jumps)).toBeLessThan(0.3);
});

test('a page of sixteen grouped photos of 12 MP is drawn, though they don’t fit in memory together', async ({
  runJob,
  file,
}) => {
  const { pdf, page, image, form } = await handMadePdf();
  const colors = range(16).map((cell) => Object.keys(FILLS)[cell % 5]);
  const photoOf = memoize((background) =>
    sharp({ create: { width: 3500, height: 3500, channels: 3, background } })
      .jpeg()
      .toBuffer(),
  );
  const XObject = {};
  for (const [cell, color] of colors.entries()) {
    // Real photos differ in length.
    const bytes = Buffer.concat([await photoOf(color), Buffer.alloc(100 * cell)]);
    XObject[`P${cell}`] = image(bytes, 3500, { Filter: 'DCTDecode' });
  }
  const cells = range(16).map((cell) => `q 72 0 0 72 ${72 * (cell % 4)} ${216 - 72 * (cell >> 2)} cm /P${cell} Do Q`);
  page('/Sheet Do', { XObject: { Sheet: form(cells.join(' '), { Resources: { XObject } }) } });

  const { outputs } = await runJob({ tool: 'pdfToJpg', inputs: [file('a.pdf', await pdf.save())] });
  const colorIn = (cell) => colorNameAt(outputs[0], ((cell % 4) + 0.5) / 4, ((cell >> 2) + 0.5) / 4);
  expect(await Promise.all(range(16).map(colorIn))).toEqual(colors);
});

test('a page that inflates without end is refused by name of the limit, and the next job works', async ({
  runJob,
  file,
}) => {
  const inputs = [file('a.pdf', inflatingPage())];
  expect((await runJob({ tool: 'pdfToJpg', inputs })).message).toContain('limit of 512 MB');
  expect((await runJob({ tool: 'pdfToJpg', inputs, options: { pages: [2] } })).outputs).toHaveLength(1);
  expect((await runJob({ tool: 'resizePdf', inputs })).message).toBe('Already optimized');
});
