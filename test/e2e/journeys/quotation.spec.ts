import { PDFDocument } from 'pdf-lib';

import { printedText } from '../../fixtures/printedText';
import { expect, test } from '../support';

const LEFT = [
  'The ferry leaves the harbor at',
  'dawn and crosses to the island',
  'where the keeper of the light',
  'waits for the mail.',
];
const RIGHT = [
  'In winter the crossing is often',
  'put off for days by storms that',
  'come in from the open sea to',
  'the north and west.',
];

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copiedText(app) {
  await app.tap('Recognize text');
  await app.tap('Copy');
  await expect(app.text('Copied')).toBeVisible();
  return app.page.evaluate(() => navigator.clipboard.readText());
}

async function scannedPdf(...pages: string[][]) {
  const pdf = await PDFDocument.create();
  for (const lines of pages) {
    const scan = await pdf.embedPng(await printedText([{ lines }], { width: 600, height: 280 }).png().toBuffer());
    pdf.addPage([216, 101]).drawImage(scan, { width: 216, height: 101 });
  }
  return pdf.save();
}

test('copy the text of a two-column book page, and of a scanned PDF', async ({ app, file }) => {
  const book = printedText([{ lines: LEFT }, { lines: RIGHT, x: 570 }], { width: 1080, height: 280 });
  await app.tap('Image to Text');
  await app.pick([file('book.jpg', await book.jpeg().toBuffer())], 'Gallery');
  expect(await copiedText(app)).toBe(`${LEFT.join(' ')}\n\n${RIGHT.join(' ')}`);

  await app.tap('Back');
  await app.tap('Remove book.jpg');
  await app.pick([file('scan.pdf', await scannedPdf(RIGHT, LEFT))]);
  expect(await copiedText(app)).toBe(`${RIGHT.join(' ')}\n\n${LEFT.join(' ')}`);
});
