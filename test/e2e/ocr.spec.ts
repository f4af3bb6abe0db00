import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { plainPicture } from '../fixtures/basics';
import { handMadePdf } from '../fixtures/picturePdfs';
import { printedText } from '../fixtures/printedText';
import { expect, test } from './support';
import { restingBox } from './support/restingBox';

const CLAUSE = [
  'The tenant pays the rent on the first day of each',
  'month, and keeps the rooms in good order until',
  'the end of the term.',
];
const LIST = ['• keys for the front door', '• two parking permits'];
const AGREEMENT = ['Rental agreement', CLAUSE.join(' '), LIST.join('\n')].join('\n\n');

async function agreementPhoto(degrees: number) {
  const blocks = [
    { lines: ['Rental agreement'], size: 44 },
    { lines: CLAUSE, y: 170 },
    { lines: LIST, y: 340 },
  ];
  const shadow = '<rect x="330" width="100%" height="100%" opacity="0.4"/>';
  const page = await printedText(blocks, { width: 820, height: 440, over: shadow }).png().toBuffer();
  return sharp(page).rotate(degrees, { background: '#654' }).jpeg().toBuffer();
}

function note(lines: string[], look = {}) {
  return printedText([{ lines }], { width: 760, height: 180, ...look })
    .png()
    .toBuffer();
}

async function textOf(runJob, inputs: string[], options = {}) {
  const { outputs, message } = await runJob({ tool: 'ocr', inputs, options });
  return outputs.length > 0 ? readFileSync(outputs[0], 'utf8') : message;
}

test('a photo’s text appears, Copy puts it on the clipboard, and edits are saved', async ({ app, file, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.tap('Image to Text');
  await app.pick([file('agreement.jpg', await agreementPhoto(3))], 'Gallery');
  await expect(app.button('Crop agreement.jpg')).toBeVisible();
  await app.snap('ocr-pick');
  await app.tap('Recognize text');
  await expect(app.page.getByLabel('Recognized text')).toHaveValue(AGREEMENT);
  await app.snap('ocr-text');
  await app.tap('Copy');
  await expect(app.text('Copied')).toBeVisible();
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(AGREEMENT);

  await app.type('Recognized text', 'Zażółć </script> 100% 🙂');
  await app.run('Save as .txt');
  const [{ name, bytes }] = await app.delivered();
  expect(name).toMatch(/^ocr_\d{8}_\d{6}\.txt$/);
  expect(bytes.toString()).toBe('Zażółć </script> 100% 🙂');
});

test('only the cropped part is read, in the chosen language', async ({ app, file }) => {
  const blocks = [{ lines: ['Leave this out'] }, { lines: ['Zażółć gęślą jaźń'], y: 300 }];
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.tap('Image to Text');
  await app.pick([file('sign.png', await printedText(blocks, { width: 400 }).png().toBuffer())]);
  await app.tap('Crop sign.png');
  const corner = await restingBox(app.page.getByTestId('top left corner'));
  const below = await restingBox(app.page.getByTestId('bottom left corner'));
  await app.page.mouse.move(corner.x + 22, corner.y + 22);
  await app.page.mouse.down();
  await app.page.mouse.move(corner.x + 32, (corner.y + below.y) / 2 + 22, { steps: 6 });
  await app.page.mouse.up();
  await app.snap('ocr-crop');
  await app.tap('Done');
  await app.snap('ocr-cropped');
  await app.tap('Language of the text: English');
  await app.snap('ocr-language');
  await app.choose('Polish');
  await app.tap('Recognize text');
  await expect(app.page.getByLabel('Recognized text')).toHaveValue('Zażółć gęślą jaźń');
  await app.snap('ocr-small-text');
});

test('skewed, sideways and upside-down photos give the same text', async ({ runJob, file }) => {
  for (const degrees of [20, 90, 180, 262]) {
    expect.soft(await textOf(runJob, [file(`${degrees}.jpg`, await agreementPhoto(degrees))])).toBe(AGREEMENT);
  }
});

test('columns are read one after the other, and a receipt across', async ({ runJob, file }) => {
  const left = [
    'The river runs past the mill',
    'and under the old stone bridge',
    'where the children like to fish',
    'on warm summer days.',
  ];
  const right = [
    'A market fills the square each',
    'week with bread and cheese',
    'from the farms that lie beyond',
    'the northern hills.',
  ];
  const book = printedText([{ lines: left }, { lines: right, x: 560 }], { width: 1060, height: 280 });
  const items = [
    { lines: ['Large flat white coffee', 'Toast with plum jam', 'Total to pay'] },
    { lines: ['3.80', '4.25', '8.05'], x: 520 },
  ];
  const receipt = printedText(items, { width: 640, height: 240 });
  const inputs = [file('book.png', await book.png().toBuffer()), file('receipt.png', await receipt.png().toBuffer())];
  expect((await textOf(runJob, inputs)).split('\n\n')).toEqual([
    left.join(' '),
    right.join(' '),
    'Large flat white coffee 3.80\nToast with plum jam 4.25\nTotal to pay 8.05',
  ]);
});

test('each language keeps its accents', async ({ runJob, file }) => {
  const samples = {
    fra: ['Le garçon a reçu un cœur à Noël.'],
    deu: ['Größere Änderungen für die Straße'],
    ita: ['Perché la città è più bella così?'],
    por: ['A informação não está disponível às três.'],
    spa: ['¿Dónde está el niño?', 'Escriba a ventas@example.com'],
    tur: ['Pijamalı hasta yağız şoföre çabucak güvendi.'],
    vie: ['Người thuê phải trả tiền trước ngày mười'],
  };
  for (const [language, lines] of Object.entries(samples)) {
    expect
      .soft(await textOf(runJob, [file(`${language}.png`, await note(lines))], { language }))
      .toBe(lines.join('\n'));
  }
});

test('light text reads on a dark or see-through ground, and a bare picture has none', async ({ runJob, file }) => {
  const lines = ['Boarding closes at 18:45'];
  for (const paper of ['navy', 'none']) {
    expect
      .soft(await textOf(runJob, [file(`${paper}.png`, await note(lines, { ink: 'white', paper }))]))
      .toBe(lines[0]);
  }
  expect(await textOf(runJob, [file('wall.png', await plainPicture('tan').png().toBuffer())])).toBe('No text found');
});

test('a PDF gives its own text where it has any, and its scans are recognised', async ({ runJob, file }) => {
  const pdf = await PDFDocument.create();
  // Only the PDF's own text can tell what this page says.
  pdf.addPage([380, 120]).drawText('Typed but unseen', { y: 50, opacity: 0 });
  const scan = pdf.addPage([380, 120]);
  scan.drawImage(await pdf.embedPng(await note(['Signed by both parties'])), { y: 30, width: 380, height: 90 });
  scan.drawText('Page 2', { x: 30, y: 10, size: 12 });
  expect(await textOf(runJob, [file('mixed.pdf', await pdf.save())])).toMatch(
    /^Typed but unseen\n\nSigned by both parties\n+Page 2$/,
  );
});

test('a stamped page is recognised when a form paints its scan through a pattern', async ({ runJob, file }) => {
  const { pdf, page, image, form, stream } = await handMadePdf();
  const line = 'The rent is due today';
  const scan = printedText([{ lines: [line], x: 60, y: 300, size: 48 }], { width: 900, height: 900 });
  const P = image(await scan.jpeg().toBuffer(), 900, { Filter: 'DCTDecode' });
  const tiling = { PatternType: 1, PaintType: 1, TilingType: 1, BBox: [0, 0, 288, 288], XStep: 288, YStep: 288 };
  const Tile = stream('288 0 0 288 0 0 cm /P Do', { ...tiling, Resources: { XObject: { P } } });
  const Scan = form('/Pattern cs /Tile scn 0 0 288 288 re f', { Resources: { Pattern: { Tile } } });
  page('/Scan Do', { XObject: { Scan } }).drawText('Filed', { x: 10, y: 10, size: 10 });
  const { outputs } = await runJob({ tool: 'ocr', inputs: [file('filed.pdf', await pdf.save())] });
  expect(readFileSync(outputs[0], 'utf8')).toContain(line);
});
