import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import { onePage, rawPdf, rawStream } from '../fixtures/rawPdf';
import { expect, test } from './support';
import { openPdf, renderPage } from './support/readers';

const FIELDS = {
  string: '/FT/Tx/V(Oak Street)',
  stream: '/FT/Tx/V 6 0 R',
  number: '/FT/Tx/V 1250',
  name: '/FT/Ch/Ff 131072/V/Monthly',
  ticked: '/FT/Btn/V/On/AS/On',
  tickedByText: '/FT/Btn/V(Yes)',
  unticked: '/FT/Btn/V/Off',
  blank: '/FT/Tx',
};
const FILLED = ['string', 'stream', 'number', 'name', 'ticked', 'tickedByText'];
const ROW = 25;

/** A form as a server fills it: values without their looks, a field a row. */
function formPdf(formEntries: string) {
  const widgets = Object.entries(FIELDS).map(([name, entries], row) => {
    const top = 200 - row * ROW;
    return [10 + row, `<</Subtype/Widget/F 4/T(${name})${entries}/Rect[10 ${top - 22} 190 ${top - 2}]>>`];
  });
  const refs = widgets.map(([number]) => `${number} 0 R`).join(' ');
  return rawPdf({
    ...onePage(''),
    1: `<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[${refs}]${formEntries}>>>>`,
    3: `<</Type/Page/Parent 2 0 R/Annots[${refs}]>>`,
    6: rawStream('A long remark'),
    ...Object.fromEntries(widgets),
  });
}

async function fieldsThatShow(path, page) {
  const picture = await renderPage(await openPdf(path), page);
  const pixels = await sharp(picture).extractChannel(0).raw().toBuffer();
  const band = (row) => pixels.subarray(row * ROW * 200, (row + 1) * ROW * 200);
  return Object.keys(FIELDS).filter((_, row) => band(row).some((value) => value < 128));
}

async function formEntriesOf(path) {
  return String((await PDFDocument.load(readFileSync(path))).catalog.AcroForm());
}

test('filling one field leaves every other value showing, however it was written', async ({ runJob, file }) => {
  const inputs = [file('form.pdf', formPdf('/NeedAppearances true'))];
  const fieldValues = [{ name: 'blank', values: ['Typed'] }];
  const [output] = (await runJob({ tool: 'editPdf', inputs, options: { fieldValues } })).outputs;
  expect(await fieldsThatShow(output, 1)).toEqual([...FILLED, 'blank']);
});

test('merging with such a form draws it, so that readers leave the other form’s looks alone', async ({
  runJob,
  file,
}) => {
  const inputs = [file('drawn.pdf', formPdf('')), file('undrawn.pdf', formPdf('/NeedAppearances true'))];
  const [output] = (await runJob({ tool: 'mergePdf', inputs })).outputs;
  expect(await formEntriesOf(output)).not.toContain('NeedAppearances');
  expect(await fieldsThatShow(output, 2)).toEqual(FILLED);
});
