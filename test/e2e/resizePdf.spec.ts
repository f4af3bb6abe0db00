import { readFileSync, statSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import { PDFDocument, PDFName, PDFRawStream, PDFString } from 'pdf-lib';
import sharp from 'sharp';

import { album, halves, handMadePdf, photoLike, speckles } from '../fixtures/picturePdfs';
import { protectedPdf } from '../fixtures/protectedPdf';
import { expect, test } from './support';
import { colorNameAt, openPdf, pageTexts, renderPage, worstLineError } from './support/readers';

const WHOLE_PAGE = '288 0 0 288 0 0 cm /P Do';
const [RED, BLUE] = [
  [255, 0, 0],
  [0, 0, 255],
];

async function pictureStreams(path) {
  const { context } = await PDFDocument.load(readFileSync(path));
  const objects = context.enumerateIndirectObjects().map(([, object]) => object);
  return objects.filter((object) => object instanceof PDFRawStream && object.dict.has(PDFName.of('Width')));
}

/** Each stored picture as "width×height filter". */
async function picturesIn(path) {
  return (await pictureStreams(path))
    .map(({ dict }) => ['Width', 'Height', 'Filter'].map((key) => dict.get(PDFName.of(key))))
    .map(([width, height, filter]) => `${width}×${height} ${filter}`);
}

async function sideColors(path, page) {
  const picture = await renderPage(await openPdf(path), page, 0.25);
  return `${await colorNameAt(picture, 0.25)} ${await colorNameAt(picture, 0.75)}`;
}

const resizing = test.extend({
  resize: ({ runJob, file }, provide) =>
    provide(async (pdf, options = {}) => {
      const inputs = [file('input.pdf', await pdf.save())];
      const { state, message, detail, outputs } = await runJob({ tool: 'resizePdf', inputs, options });
      expect(state, `${message} ${detail}`).toBe('succeeded');
      return outputs[0];
    }),
});

test('a 20-photo PDF fits under 1 MB, and its pages can be compared', async ({ app, page, file }) => {
  await app.tap('Resize PDF');
  await app.pick([file('album.pdf', await album(20))]);
  await expect(app.text('Original size')).toBeVisible();
  await app.snap('resize-pdf-levels');
  await app.choose('Fit under');
  await app.type('Size limit', '1,0');
  await app.choose('MB');
  await app.snap('resize-pdf-fit');
  await app.run('Fit under 1 MB');
  await expect(app.text('Fits under 1 MB')).toBeVisible();
  await app.snap('resize-pdf-result');

  const [{ bytes }] = await app.delivered();
  expect(bytes.length).toBeLessThanOrEqual(1_000_000);
  expect(bytes.length).toBeGreaterThan(800_000);
  expect((await openPdf(bytes)).numPages).toBe(20);

  await app.tap('Compare pages');
  const after = await page.getByRole('img', { name: /^After, page/ }).getAttribute('src');
  await app.snap('resize-pdf-compare');
  await app.choose('Before');
  expect(await page.getByRole('img', { name: /^Before, page/ }).getAttribute('src')).not.toBe(after);
});

resizing(
  'each level scales a picture by the largest size at which it is drawn, and keeps the rest',
  async ({ resize }) => {
    const { pdf, page, image, form } = await handMadePdf();
    const P = image(await photoLike(900, 900), 900, { Filter: 'DCTDecode' });
    const Turned = form('72 0 0 36 0 0 cm /P Do', { Matrix: [0, 2, -2, 0, 200, 0], Resources: { XObject: { P } } });
    const link = { Subtype: 'Link', Rect: [0, 0, 50, 50], A: { S: 'URI', URI: PDFString.of('https://example.com/') } };
    const first = page('q 36 0 0 36 0 0 cm /P Do Q /Turned Do', { XObject: { P, Turned } }, { Annots: [link] });
    first.drawText('Still text', { x: 10, y: 250 });
    const field = pdf.getForm().createTextField('name');
    field.setText('Filled');
    field.addToPage(first);

    for (const [level, size] of Object.entries({ low: '400×200', medium: '300×150', high: '200×100' })) {
      const output = await resize(pdf, { level });
      expect(await picturesIn(output)).toEqual([`${size} /DCTDecode`]);
      const read = await openPdf(output);
      expect(await pageTexts(read)).toEqual(['Still text']);
      expect(await (await read.getPage(1)).getAnnotations()).toMatchObject([
        { url: 'https://example.com/' },
        { fieldValue: 'Filled' },
      ]);
    }
  },
);

resizing('colours and transparency look the same in every kind of picture', async ({ resize }) => {
  const { pdf, page, image, stream } = await handMadePdf();
  const side = 500;
  const colours = halves(side, RED, BLUE);
  const mask = (entries) => image(halves(side, [255], [0]), side, { ColorSpace: 'DeviceGray', ...entries });
  const palette = stream(Uint8Array.from({ length: 768 }, (_, at) => (at < 384 ? RED : BLUE)[at % 3]));
  const sideways = await sharp(colours, { raw: { width: side, height: side, channels: 3 } })
    .withMetadata({ orientation: 3 })
    .jpeg({ quality: 95 })
    .toBuffer();
  const kinds = [
    ['red blue', image(sideways, side, { Filter: 'DCTDecode' })],
    ['cyan yellow', image(colours, side, { Decode: [1, 0, 1, 0, 1, 0] })],
    ['black white', image(halves(side, [0], [255]), side, { ColorSpace: 'DeviceGray' })],
    ['yellow black', image(halves(side, [0, 0, 255, 0], [0, 0, 0, 255]), side, { ColorSpace: 'DeviceCMYK' })],
    ['red blue', image(halves(side, [0], [255]), side, { ColorSpace: ['Indexed', 'DeviceRGB', 255, palette] })],
    ['red lime', image(colours, side, { SMask: mask() })],
    ['red lime', image(halves(side, RED, [0, 0, 0]), side, { SMask: mask({ Matte: [0, 0, 0] }) })],
  ];
  for (const [, P] of kinds) page(`0 1 0 rg 0 0 288 288 re f ${WHOLE_PAGE}`, { XObject: { P } });

  const output = await resize(pdf, { level: 'high' });
  expect((await picturesIn(output)).sort()).toEqual([
    ...Array(7).fill('400×400 /DCTDecode'),
    ...Array(2).fill('400×400 /FlateDecode'),
  ]);
  for (const [index, [expected]] of kinds.entries()) expect(await sideColors(output, index + 1)).toBe(expected);
});

resizing('no seam shows in a large picture, whichever way it is decoded', async ({ resize }) => {
  const side = 2700;
  const jpeg = await photoLike(side, side);
  const raw = await sharp(jpeg).raw().toBuffer();
  const ways = [2700, 1875].flatMap((scaled) => [
    [scaled, jpeg, { Filter: 'DCTDecode' }],
    [scaled, raw],
  ]);
  for (const [scaled, bytes, entries] of ways) {
    const { pdf, page, image } = await handMadePdf();
    const points = (scaled * 72) / 150;
    page(`${points} 0 0 ${points} 0 0 cm /P Do`, { XObject: { P: image(bytes, side, entries) } });
    const [{ contents }] = await pictureStreams(await resize(pdf));
    expect(contents.length).toBeLessThan(jpeg.length);
    expect(await worstLineError(contents, sharp(jpeg).resize(scaled))).toBeLessThan(scaled === side ? 2.6 : 4.3);
  }
});

resizing('a 1-bit scan stays 1-bit, and loses no pixel unless it is scaled', async ({ resize }) => {
  const { pdf, page, image } = await handMadePdf();
  const side = 1200;
  const blots = sharp(speckles(900), { raw: { width: 30, height: 30, channels: 1 } }).resize(side, side);
  const white = (await blots.extractChannel(0).raw().toBuffer()).map((value) => Number(value > 90));
  const bits = Buffer.alloc(white.length / 8).map((_, at) => parseInt(white.subarray(at * 8, at * 8 + 8).join(''), 2));
  page(WHOLE_PAGE, { XObject: { P: image(bits, side, { ColorSpace: 'DeviceGray', BitsPerComponent: 1 }) } });

  const output = await resize(pdf);
  expect(await picturesIn(output)).toEqual(['1200×1200 /CCITTFaxDecode']);
  const drawn = await sharp(await renderPage(await openPdf(output), 1, 4.166666))
    .extractChannel(0)
    .raw()
    .toBuffer();
  expect(drawn.filter((value, at) => value >> 7 !== white[at]).length).toBe(0);
  expect(await picturesIn(await resize(pdf, { level: 'high' }))).toEqual(['800×800 /CCITTFaxDecode']);
});

resizing('duplicate and unused pictures go, while borrowed, damaged and colour-keyed ones stay', async ({ resize }) => {
  const { pdf, page, image, form, stream } = await handMadePdf();
  const photo = await photoLike(700, 700);
  const [P, Twin] = [1, 2].map(() => image(photo, 700, { Filter: 'DCTDecode' }));
  const XObject = pdf.context.register(
    pdf.context.obj({
      P,
      Twin,
      Unused: image(speckles(3 * 11 * 11), 11),
      Borrowed: image(speckles(3 * 12 * 12), 12),
      Damaged: image(speckles(9000), 701, { Filter: 'JPXDecode' }),
      Keyed: image(halves(100, RED, BLUE), 100, { Mask: [255, 255, 0, 0, 0, 0] }),
      Loop: form('2 0 0 2 0 0 cm /Loop Do'),
    }),
  );
  const tile = stream('/Borrowed Do', {
    PatternType: 1,
    PaintType: 1,
    TilingType: 1,
    BBox: [0, 0, 1, 1],
    XStep: 1,
    YStep: 1,
  });
  page(WHOLE_PAGE, { XObject });
  page('288 0 0 288 0 0 cm /Twin Do /Damaged Do /Keyed Do /Loop Do', { XObject, Pattern: { tile } });

  expect((await picturesIn(await resize(pdf))).sort()).toEqual([
    '100×100 /FlateDecode',
    '12×12 /FlateDecode',
    '600×600 /DCTDecode',
    '701×701 /JPXDecode',
  ]);
});

resizing('a picture that is drawn small stays sharp where something else draws it large', async ({ resize }) => {
  const { pdf, page, image, form, stream } = await handMadePdf();
  const photos = await Promise.all([1, 2, 3, 4].map((seed) => photoLike(700, 700, seed)));
  const lists = photos.map((photo) => ({ XObject: { P: image(photo, 700, { Filter: 'DCTDecode' }) } }));
  lists.forEach((list) => page('24 0 0 24 0 0 cm /P Do', list));

  const tiling = { PatternType: 1, PaintType: 1, TilingType: 1, BBox: [0, 0, 288, 288], XStep: 288, YStep: 288 };
  const Inner = form(WHOLE_PAGE, { Resources: lists[0] });
  const Tile = stream('/Inner Do', { ...tiling, Resources: { XObject: { Inner } } });
  page('/Pattern cs /Tile scn 0 0 288 288 re f', { Pattern: { Tile } });
  const G = form(WHOLE_PAGE, { Group: { S: 'Transparency' }, Resources: lists[1] });
  page('/Masked gs 0 0 288 288 re f', { ExtGState: { Masked: { SMask: { S: 'Luminosity', G } } } });
  const withoutChecksum = deflateSync(WHOLE_PAGE).subarray(0, -4);
  page(stream(withoutChecksum, { Filter: 'FlateDecode' }), lists[2]);

  const pictures = await picturesIn(await resize(pdf));
  expect(pictures.sort()).toEqual(['50×50 /DCTDecode', ...Array(3).fill('600×600 /DCTDecode')]);
});

resizing('every square of a dense QR code can still be told after the hardest level', async ({ resize }) => {
  const { pdf, page, image } = await handMadePdf();
  const squares = speckles(100 * 100).map((value) => (value >> 7) * 255);
  const code = sharp(squares, { raw: { width: 100, height: 100, channels: 1 } }).resize(700, 700, {
    kernel: 'nearest',
  });
  const P = image(await code.jpeg({ quality: 100 }).toBuffer(), 700, { Filter: 'DCTDecode' });
  page('72 0 0 72 0 0 cm /P Do', { XObject: { P } }, { MediaBox: [0, 0, 72, 72] });

  const output = await resize(pdf, { level: 'high' });
  expect(await picturesIn(output)).toEqual(['300×300 /DCTDecode']);
  const drawn = await sharp(await renderPage(await openPdf(output), 1, 4.166666))
    .extractChannel(0)
    .raw()
    .toBuffer();
  const centreOf = (square) => drawn[(Math.floor(square / 100) * 3 + 1) * 300 + (square % 100) * 3 + 1];
  expect(squares.filter((value, square) => centreOf(square) >> 7 !== value >> 7).length).toBe(0);
});

test("a file that can't shrink is kept, and a limit out of reach reports the smallest size", async ({
  runJob,
  file,
}) => {
  const tooSmall = await runJob({
    tool: 'resizePdf',
    inputs: [file('wide.pdf', await album(2, 4000))],
    options: { targetKb: 10 },
  });
  expect(tooSmall.message).toMatch(/^Smallest size reached: [\d.]+ KB$/);
  expect(await picturesIn(tooSmall.outputs[0])).toEqual(Array(2).fill('545×409 /DCTDecode'));

  const again = await runJob({ tool: 'resizePdf', inputs: tooSmall.outputs });
  expect(again.message).toBe('Already optimized');
  expect(readFileSync(again.outputs[0]).equals(readFileSync(tooSmall.outputs[0]))).toBe(true);
});

test('a protected PDF fits under its limit, still protected', async ({ runJob, file }) => {
  const inputs = [file('a.pdf', await protectedPdf(await album(2), { user: 'pässword' }))];
  const passwords = ['pässword'.normalize('NFD')];
  const [output] = (await runJob({ tool: 'resizePdf', inputs, passwords, options: { targetKb: 150 } })).outputs;
  expect(statSync(output).size).toBeLessThanOrEqual(150_000);
  await expect(openPdf(output)).rejects.toThrow(/password/i);
  expect((await openPdf(output, 'pässword')).numPages).toBe(2);
});
