import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { inkOf } from '@/utils/marks/annotation';

import { numberedPdf } from '../fixtures/basics';
import { contractPdf, CROP, entangledPdf, turnedPagesPdf } from '../fixtures/editable';
import { onePage, rawPdf, rawStream, shownText } from '../fixtures/rawPdf';
import { expect, test } from './support';
import { annotationsOn, everythingIn } from './support/editing';
import { colorNameAt, openPdf, pagesOf, pageTexts, renderPage } from './support/readers';

function textBox(page, text, rect, fontSize = 24) {
  return { id: text, page, type: 'text', rect, text, fontSize, color: '#000000', points: null };
}

/** The box around all that isn't white, in points from the page's top left. */
async function inkOn(pdf, number) {
  const picture = sharp(await renderPage(pdf, number)).trim({ background: 'white' });
  const { info } = await picture.toBuffer({ resolveWithObject: true });
  return { left: -info.trimOffsetLeft, top: -info.trimOffsetTop, width: info.width, height: info.height };
}

test('text reads upright at every rotation, whether it is set or painted', async ({ runJob, file }) => {
  const inputs = [file('turned.pdf', await turnedPagesPdf())];
  const rect = { x: CROP.x + 20, y: CROP.y + 20, w: CROP.width - 40, h: CROP.height - 40 };
  for (const text of ['Привет ₹', 'किराया ₹']) {
    const annotations = [1, 2, 3, 4].map((page) => textBox(page, text, rect));
    const pdf = await openPdf((await runJob({ tool: 'editPdf', inputs, options: { annotations } })).outputs[0]);
    const upright = await inkOn(pdf, 1);
    expect(Math.max(upright.left, upright.top)).toBeLessThan(32);
    expect(upright.width).toBeGreaterThan(2 * upright.height);
    for (const number of [2, 3, 4]) expect(await inkOn(pdf, number)).toEqual(upright);
  }
});

test('any script is drawn, and its text is kept as typed', async ({ runJob, file }) => {
  const texts = ['عقد إيجار', '租赁合同', 'ตกลง 👍', ') Tj ET \\ </script>', 'e\u0301\tx'];
  const annotations = texts.map((text, index) => textBox(index + 1, text, { x: 72, y: 100, w: 300, h: 60 }));
  const inputs = [file('five.pdf', await numberedPdf('Sheet', 5))];
  const pdf = await openPdf((await runJob({ tool: 'editPdf', inputs, options: { annotations } })).outputs[0]);
  for (const [index, text] of texts.entries()) {
    expect((await annotationsOn(pdf, index + 1))[0].contentsObj.str).toBe(text);
    const { top, height } = await inkOn(pdf, index + 1);
    expect(top + height).toBeGreaterThan(841 - 160);
  }
});

test('a form is filled, drawn, and otherwise left as it was', async ({ runJob, file }) => {
  const fieldValues = [
    { name: 'Tenant', values: ['Пётр ₹'] },
    { name: 'Remarks', values: [] },
    { name: 'Payment', values: ['/1'] },
  ];
  const inputs = [file('form.pdf', await contractPdf())];
  const [output] = (await runJob({ tool: 'editPdf', inputs, options: { fieldValues } })).outputs;
  const pdf = await openPdf(output);
  const fields = [...(await annotationsOn(pdf, 1)), ...(await annotationsOn(pdf, 3))];
  expect(Object.fromEntries(fields.map(({ fieldName, fieldValue }) => [fieldName, fieldValue]))).toEqual({
    Tenant: 'Пётр ₹',
    Postcode: '',
    Term: [],
    Pets: 'Off',
    Payment: '1',
    Remarks: '',
    'Lowest rent': 'nine hundred',
  });
  expect(fields.flatMap(({ textContent }) => textContent ?? [])).toEqual(['Пётр ₹', 'nine hundred']);
});

test('a replaced value stays neither as the default nor in a copy of its field', async ({ runJob, file }) => {
  const field = '<</Subtype/Widget/Rect[20 20 180 50]/FT/Tx/T(name)/V(SECRET)/DV(SECRET)/AP<</N 8 0 R>>>>';
  const form = rawPdf({
    ...onePage(''),
    1: '<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[7 0 R]>>>>',
    3: '<</Type/Page/Parent 2 0 R/Annots[6 0 R]>>',
    6: field,
    7: field,
    8: rawStream(shownText('SECRET', 5), '/BBox[0 0 160 30]'),
  });
  const options = { fieldValues: [{ name: 'name', values: ['New'] }] };
  const [output] = (await runJob({ tool: 'editPdf', inputs: [file('form.pdf', form)], options })).outputs;
  expect(everythingIn(readFileSync(output))).not.toContain('SECRET');
  const pdf = await openPdf(output);
  expect(await annotationsOn(pdf, 1)).toMatchObject([{ fieldValue: 'New' }]);
  expect((await pdf.getFieldObjects()).name).toMatchObject([{ value: 'New' }]);
});

// An appearance fills its ground itself, or leaves that to a drawing inside it.
for (const { name, ground, text, inner, ink, row } of [
  { name: 'tinted', ground: '1 1 0', text: '0 0 0', ink: '#0000FF', row: ['blue', 'yellow', 'black'] },
  { name: 'dark', ground: '0 0 1', text: '1 1 1', ink: '#000000', row: ['black', 'blue', 'white'] },
  {
    name: 'layered tinted',
    inner: true,
    ground: '1 1 0',
    text: '0 0 0',
    ink: '#FF0000',
    row: ['red', 'yellow', 'black'],
  },
  { name: 'layered dark', inner: true, ground: '0 0 0', text: '1 1 1', ink: '#FF0000', row: ['red', 'black', 'white'] },
]) {
  test(`a mark on a ${name} field shows, also in a reader that draws fields last`, async ({ runJob, file }) => {
    const drawing = `${ground} rg 0 0 100 200 re f ${text} rg 0 0 100 40 re f`;
    const frame = '/Subtype/Form/BBox[0 0 100 200]';
    const form = rawPdf({
      ...onePage(''),
      1: `<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[6 0 R 7 0 R]/DA(/Helv 9 Tf ${text} rg)>>>>`,
      3: '<</Type/Page/Parent 2 0 R/Contents 4 0 R/Annots[6 0 R 7 0 R]>>',
      4: rawStream('0 1 0 rg 0 0 200 200 re f'),
      6: `<</Subtype/Widget/F 4/Rect[0 100 200 200]/FT/Tx/T(drawn)/MK<</BG[${ground}]>>/AP<</N 8 0 R>>>>`,
      7: `<</Subtype/Widget/F 4/Rect[0 0 200 100]/FT/Tx/T(undrawn)/MK<</BG[${ground}]>>>>`,
      8: rawStream(
        inner ? '/Inner Do' : drawing,
        `${frame}/Matrix[0 1 -1 0 0 0]/Resources<</XObject<</Inner 9 0 R>>>>`,
      ),
      9: rawStream(drawing, frame),
    });
    const points = [20, 180].map((y) => ({ x: 40, y }));
    const annotations = [{ id: 'line', page: 1, type: 'ink', color: ink, ...inkOf([points], 10) }];
    const inputs = [file('form.pdf', form)];
    for (const fieldValues of [[], [{ name: 'undrawn', values: ['Typed'] }]]) {
      const [output] = (await runJob({ tool: 'editPdf', inputs, options: { annotations, fieldValues } })).outputs;
      const [fieldsLast] = (await runJob({ tool: 'pdfToJpg', inputs: [output] })).outputs;
      for (const picture of [fieldsLast, await renderPage(await openPdf(output), 1)]) {
        const colorsAt = (y) => Promise.all([0.2, 0.5, 0.9].map((x) => colorNameAt(picture, x, y)));
        expect(await colorsAt(0.25)).toEqual(row);
        expect(await colorsAt(0.6)).toEqual([row[0], row[1], row[1]]);
      }
    }
  });
}

test('nothing of a deleted page stays in the file, and the others lose nothing', async ({ runJob, file }) => {
  const source = file('entangled.pdf', await entangledPdf());
  const secretsIn = (path) => new Set(everythingIn(readFileSync(path)).match(/SECRET \w+/g));
  expect(secretsIn(source).size).toBe(11);

  const pages = [
    { page: 3, turn: 90 },
    { page: 1, turn: 0 },
  ];
  const annotations = [textBox(2, 'Typed before the page went', { x: 50, y: 500, w: 400, h: 40 })];
  const [output] = (await runJob({ tool: 'editPdf', inputs: [source], options: { pages, annotations } })).outputs;
  expect([...secretsIn(output)]).toEqual([]);
  const everything = everythingIn(readFileSync(output));
  expect(everything).toContain('Kept tag');
  expect(everything).toContain('Kept title');
  expect(everything).not.toContain('NotoSans');

  const pdf = await openPdf(output);
  expect(await pageTexts(pdf)).toEqual(['Three', expect.stringMatching(/^Letterhead\s+One$/)]);
  expect((await pagesOf(pdf)).map(({ rotate }) => rotate)).toEqual([90, 0]);
  expect(await pdf.getPageLabels()).toEqual(['iii', 'i']);
  expect(await annotationsOn(pdf, 1)).toMatchObject([{ fieldName: 'initials', fieldValue: 'AB' }]);
  const ways = [...(await pdf.getOutline()), ...(await annotationsOn(pdf, 2))];
  expect(await Promise.all(ways.map(({ dest }) => pdf.getPageIndex(dest[0])))).toEqual([0, 0]);
});

test('a mark on a page that the file lacks is refused', async ({ runJob, file }) => {
  const annotations = [textBox(3, 'Lost', { x: 0, y: 0, w: 100, h: 40 })];
  const inputs = [file('two.pdf', await numberedPdf('Sheet', 2))];
  expect(await runJob({ tool: 'editPdf', inputs, options: { annotations } })).toMatchObject({
    state: 'failed',
    message: 'This PDF has no page 3',
    outputs: [],
  });
});
