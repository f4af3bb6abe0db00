import { numberedPdf } from '../fixtures/basics';
import { inflatingPdf } from '../fixtures/inflatingPdf';
import { protectedPdf } from '../fixtures/protectedPdf';
import { onePage, rawPdf } from '../fixtures/rawPdf';
import { richPdf } from '../fixtures/richPdf';
import { expect, test } from './support';
import { colorNameAt, openPdf, pageTexts, renderPage } from './support/readers';

async function pageOf(pdf, destination) {
  const [page] = Array.isArray(destination) ? destination : await pdf.getDestination(destination);
  return (await pdf.getPageIndex(page)) + 1;
}

test('PDFs of 2 and 3 pages merge into 5, in the order dragged', async ({ app, file }) => {
  await app.tap('Merge PDF');
  await app.pick([file('two.pdf', await numberedPdf('Two', 2)), file('three.pdf', await numberedPdf('Three', 3))]);
  await expect(app.text('One PDF of 5 pages')).toBeVisible();

  await app.dragAbove('three.pdf', 'two.pdf');
  await app.snap('merge');

  await app.run('Merge 2 PDFs');
  await app.snap('merge-result');
  const [{ bytes }] = await app.delivered();
  expect(await pageTexts(await openPdf(bytes))).toEqual(['Three 1', 'Three 2', 'Three 3', 'Two 1', 'Two 2']);
});

test('each protected file asks for its own password, and one left locked blocks only itself', async ({ app, file }) => {
  const locked = async (name, user) => file(`${name}.pdf`, await protectedPdf(await numberedPdf(name, 1), { user }));
  await app.tap('Merge PDF');
  await app.pick([await locked('Open', ''), await locked('Lease', 'first')]);
  await app.enterPassword('first');
  await app.pick([await locked('Deed', 'second')]);
  await app.enterPassword('second');
  await app.pick([await locked('Lost', 'forgotten')]);
  await app.enterPassword('first');
  await expect(app.text('Incorrect password')).toBeVisible();
  await app.tap('Cancel');
  await app.snap('merge-protected');

  await app.run('Merge 3 PDFs');
  const [{ bytes }] = await app.delivered();
  await expect(openPdf(bytes)).rejects.toThrow(/password/i);
  expect(await pageTexts(await openPdf(bytes, 'first'))).toEqual(['Open 1', 'Lease 1', 'Deed 1']);
});

test('nothing is lost where names clash, or a file is given twice', async ({ runJob, file }) => {
  const twice = file('a.pdf', richPdf('A'));
  const { outputs } = await runJob({
    tool: 'mergePdf',
    inputs: [twice, file('b.pdf', richPdf('B', 'Courier')), twice],
  });
  const pdf = await openPdf(outputs[0]);
  expect(await pageTexts(pdf)).toEqual(['A 1', 'A 2', 'B 1', 'B 2', 'A 1', 'A 2']);
  expect(await pdf.getPageLabels()).toEqual(['i', 'ii', 'i', 'ii', 'i', 'ii']);

  const bookmarks = await pdf.getOutline();
  const attachments = Object.values(await pdf.getAttachments());
  const layers = [...(await pdf.getOptionalContentConfig())];
  const files = [
    { label: 'A', fieldName: 'name', fontName: 'F1' },
    { label: 'B', fieldName: 'file2.name', fontName: 'F1-2' },
    { label: 'A', fieldName: 'file3.name', fontName: 'F1' },
  ];
  for (const [index, { label, fieldName, fontName }] of files.entries()) {
    const page = await pdf.getPage(2 * index + 1);
    const annotations = await page.getAnnotations();
    const ofType = (type) => annotations.filter(({ subtype }) => subtype === type);
    const [field, echo] = ofType('Widget');
    expect(bookmarks[index].title).toBe(`End of ${label}`);
    expect(await pageOf(pdf, bookmarks[index].dest)).toBe(page.pageNumber + 1);
    expect(await pageOf(pdf, ofType('Link')[0].dest)).toBe(page.pageNumber + 1);
    expect(ofType('Text')[0].contentsObj.str).toBe(`Note on ${label}`);
    expect(field).toMatchObject({ fieldName, fieldValue: label, defaultAppearanceData: { fontName } });
    expect(echo.actions.Calculate[0]).toContain(`getField("${fieldName}")`);
    expect(Buffer.from(attachments[index].content).toString()).toBe(`Data of ${label}`);
    expect(layers[index][1].name).toBe(`Draft of ${label}`);
    expect(await colorNameAt(await renderPage(pdf, page.pageNumber))).toBe('white');
    expect((await page.getStructTree()).children[0].alt).toBe(`Title of ${label}`);
  }
});

test('"Bookmark each file" puts a file’s own bookmarks under its name', async ({ runJob, file }) => {
  const inputs = [file('Résumé (1) 🙂.pdf', await numberedPdf('Cover', 1)), file('Report.PDF', richPdf('B'))];
  const { outputs } = await runJob({ tool: 'mergePdf', inputs, options: { bookmarkEachFile: true } });
  const pdf = await openPdf(outputs[0]);
  const bookmarks = await pdf.getOutline();
  expect(bookmarks).toMatchObject([
    { title: 'Résumé (1) 🙂', items: [] },
    { title: 'Report', items: [{ title: 'End of B' }] },
  ]);
  expect(await Promise.all(bookmarks.map(({ dest }) => pageOf(pdf, dest)))).toEqual([1, 2]);
});

test('damaged files that a reader would show are mended, and stay protected', async ({ runJob, file }) => {
  const changed = (bytes, from, to) => Buffer.from(bytes.toString('latin1').replace(from, to), 'latin1');
  const damaged = [
    changed(rawPdf(onePage('Prefixed')), /^/, 'Content-Type: application/pdf\n\n'),
    changed(rawPdf(onePage('Shifted')), '2 0 obj', '\n\n\n2 0 obj'),
    changed(rawPdf(onePage('Miscounted')), /Length \d\d/, 'Length 99'),
    changed(await protectedPdf(rawPdf(onePage('Locked'))), /startxref\s+\d+/, 'startxref\n7'),
  ];
  const { outputs } = await runJob({
    tool: 'mergePdf',
    inputs: damaged.map((bytes, index) => file(`${index}.pdf`, bytes)),
    passwords: [null, null, null, 'secret'],
  });
  await expect(openPdf(outputs[0])).rejects.toThrow(/password/i);
  expect(await pageTexts(await openPdf(outputs[0], 'secret'))).toEqual(['Prefixed', 'Shifted', 'Miscounted', 'Locked']);
});

test('a file that has lost a page is named, and the next job works', async ({ runJob, file }) => {
  const looping = (count) => rawPdf({ ...onePage('Loop'), 2: `<</Type/Pages/Count ${count}/Kids[3 0 R 2 0 R]>>` });
  const whole = file('whole.pdf', looping(1));
  const failed = await runJob({ tool: 'mergePdf', inputs: [whole, file('torn.pdf', looping(2))] });
  expect(failed).toMatchObject({ outputs: [], message: "Can't open this file: torn.pdf" });

  const { outputs } = await runJob({ tool: 'mergePdf', inputs: [whole, whole] });
  expect(await pageTexts(await openPdf(outputs[0]))).toEqual(['Loop', 'Loop']);
});

test('a structure that inflates without end is refused, naming the limit', async ({ runJob, file }) => {
  const sound = file('sound.pdf', rawPdf(onePage('Sound')));
  // Bytes before the header send the second file through qpdf.
  for (const bytes of [inflatingPdf(), Buffer.concat([Buffer.from('junk\n'), inflatingPdf()])]) {
    const result = await runJob({ tool: 'mergePdf', inputs: [sound, file('inflating.pdf', bytes)] });
    expect(result).toMatchObject({ outputs: [], message: expect.stringContaining('limit of 128 MB') });
  }
});
