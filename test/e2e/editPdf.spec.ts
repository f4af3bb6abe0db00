import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { INK } from '@/constants/markColors';

import { numberedPdf } from '../fixtures/basics';
import { contractPdf, CROP, turnedPagesPdf } from '../fixtures/editable';
import { onePage, rawPdf, rawStream } from '../fixtures/rawPdf';
import { expect, test } from './support';
import { annotationsOn, answer, goToPage, sheet, swipe } from './support/editing';
import { restingBox } from './support/restingBox';
import { colorNameAt, openPdf, pageTexts, renderPage } from './support/readers';

const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');
const within = (tolerance, numbers) => numbers.map((number) => expect.closeTo(number, -Math.log10(2 * tolerance)));

async function edit(app, path) {
  await app.tap('Edit PDF');
  await app.pick([path]);
}

async function saved(app) {
  await app.run('Save');
  return (await app.delivered())[0].bytes;
}

/** Empty while one revision is giving way to the next. */
function storedDraft(app) {
  return app.page.evaluate(async () => {
    const { storage } = window.device;
    const folder = `drafts/${await storage.list('drafts')}/state`;
    const revisions = await storage.list(folder);
    return revisions.length === 1 ? storage.readText(`${folder}/${revisions[0]}`).catch(() => '') : '';
  });
}

test('acceptance 11: a new file holds a highlight and a text box, and the source is unchanged', async ({
  app,
  file,
}) => {
  const source = file('agreement.pdf', await contractPdf());
  const sourceHash = hashOf(readFileSync(source));
  await edit(app, source);
  const page = sheet(app, 1, 600);
  await app.choose('Highlight');
  await page.drag([300, 105], [110, 127]);
  await expect(app.button('Highlight')).toBeVisible();
  await app.snap('highlighting');
  await app.choose('Text box');
  await page.tap([60, 580]);
  await answer(app, 'Text', 'Agreed: ₹500 to Łódź', 'Add');
  await app.snap('selected');
  const first = await saved(app);

  const marksOf = async (bytes) => (await annotationsOn(await openPdf(bytes), 1)).filter(({ fieldName }) => !fieldName);
  const [highlight, textBox] = await marksOf(first);
  expect(highlight).toMatchObject({ subtype: 'Highlight', hasAppearance: true, annotationFlags: 4 });
  // From "first" to the end of its line, then from the start of the next to the end of "gives".
  expect([0, 2, 8, 10].map((at) => highlight.quadPoints[at])).toEqual(within(1, [286.8, 448.7, 60, 128.5]));
  expect(textBox).toMatchObject({ subtype: 'FreeText', textContent: ['Agreed: ₹500 to Łódź'], annotationFlags: 4 });
  expect(await pageTexts(await openPdf(first))).toEqual(await pageTexts(await openPdf(source)));
  expect(hashOf(readFileSync(source))).toBe(sourceHash);

  await test.step('the saved marks can be changed, which leaves that file as it was too', async () => {
    await app.continueIn('Edit PDF');
    await app.tap('Highlight');
    await app.tap('Delete');
    await app.tap(/^Text box: Agreed/);
    await app.choose('Red');
    await app.tap('Edit text');
    await answer(app, 'Text', 'Agreed');
    await page.drag([70, 580], [170, 620]);
    const [changed, ...others] = await marksOf(await saved(app));
    expect(others).toEqual([]);
    expect(changed.textContent).toEqual(['Agreed']);
    expect([...changed.defaultAppearanceData.fontColor]).toEqual([0xdc, 0x26, 0x26]);
    expect([changed.rect[0], changed.rect[3]]).toEqual(within(1, [textBox.rect[0] + 100, textBox.rect[3] - 40]));

    const stored = await app.page.evaluate(async () => {
      const { storage } = window.device;
      const read = async (name) => [...(await storage.read(`files/${name}`, 0, Infinity))];
      return Promise.all((await storage.list('files')).map(read));
    });
    expect(stored).toHaveLength(2);
    expect(stored.map((bytes) => hashOf(Buffer.from(bytes)))).toContain(hashOf(first));
  });
});

test('marks are saved within a point of where they showed, on turned and cropped pages', async ({ app, file }) => {
  await edit(app, file('turned.pdf', await turnedPagesPdf()));
  const shown = [];
  for (const number of [1, 2, 3, 4]) {
    const width = number % 2 ? CROP.width : CROP.height;
    const page = sheet(app, number, width);
    await goToPage(app, number);
    await app.choose('Rectangle');
    await page.drag([30, 60], [130, 100]);
    await app.tap('Done');
    await app.choose('Highlight');
    await page.drag([150, 60], [250, 80]);
    await app.choose('Freehand ink');
    await page.drag([30, 130], [80, 170], [130, 130]);
    await page.tap([80, 120]);
    await app.choose('Note');
    await page.tap([200, 150]);
    await answer(app, 'Text', `Note ${number}`, 'Add');
    await app.tap('Done');
    await app.choose('Text box');
    await page.tap([160, 200]);
    await answer(app, 'Text', `Upright on page ${number}, and long enough to wrap onto another line`, 'Add');
    await app.tap('Done');

    const [paper, box] = [
      await restingBox(page.picture),
      await restingBox(app.button(new RegExp(`^Text box: .* ${number},`))),
    ];
    const [left, top] = [box.x - paper.x, box.y - paper.y];
    shown.push([left, top, left + box.width, top + box.height].map((pixels) => (pixels * width) / paper.width));
  }
  await app.snap('five-marks');

  const pdf = await openPdf(file('marked.pdf', await saved(app)));
  for (const number of [1, 2, 3, 4]) {
    const viewport = (await pdf.getPage(number)).getViewport({ scale: 1 });
    const marks = await annotationsOn(pdf, number);
    const places = marks.map(({ subtype, rect }) => {
      // A note hangs upright from the top left corner of its rectangle.
      if (subtype === 'Text') return [subtype, ...viewport.convertToViewportPoint(rect[0], rect[3])];
      const [x1, y1, x2, y2] = viewport.convertToViewportRectangle(rect);
      return [subtype, Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2)];
    });
    expect(places).toEqual([
      ['Square', ...within(1, [30, 60, 130, 100])],
      ['Highlight', ...within(1, [150, 60, 250, 80])],
      ['Ink', ...within(1, [28, 118, 132, 172])],
      ['Text', ...within(1, [187, 137])],
      ['FreeText', ...within(1, shown[number - 1])],
    ]);
  }
});

test('a ticked box shows the form’s own cross, on the screen and in the new file', async ({ app, file }) => {
  const form = rawPdf({
    ...onePage(''),
    1: '<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[6 0 R]>>>>',
    3: '<</Type/Page/Parent 2 0 R/Annots[6 0 R]>>',
    6: '<</Subtype/Widget/F 4/Rect[50 50 150 150]/FT/Btn/T(Pets)/AS/Off/AP<</N<</Yes 7 0 R>>>>>>',
    7: rawStream('10 w 20 20 m 80 80 l 20 80 m 80 20 l S', '/Subtype/Form/BBox[0 0 100 100]'),
  });
  const arms = (picture) => Promise.all([0.4, 0.6].flatMap((x) => [0.4, 0.6].map((y) => colorNameAt(picture, x, y))));
  const crossed = Array(4).fill('black');
  await edit(app, file('form.pdf', form));
  await app.page.getByRole('checkbox', { name: 'Pets' }).click();
  await expect.poll(async () => arms(await sheet(app, 1, 200).picture.screenshot())).toEqual(crossed);
  expect(await arms(await renderPage(await openPdf(await saved(app)), 1))).toEqual(crossed);
});

test('one finger scrolls until a tool is chosen, and two always move and zoom', async ({ app, file }) => {
  await edit(app, file('long.pdf', await numberedPdf('Sheet', 1000)));
  const page = sheet(app, 700, 595.28);
  await goToPage(app, 700);
  await expect(app.button(/Go to page$/)).toHaveText(/\b700\b/);
  await app.choose('Freehand ink');
  const [[, topBefore]] = await page.onScreen([0, 0]);
  // prettier-ignore
  await swipe(app, [[90, 130], [30, 110]], [[150, 150], [260, 190]]);
  await expect.poll(async () => (await restingBox(page.picture)).width).toBeGreaterThan(600);
  expect((await restingBox(page.picture)).y).toBeLessThan(topBefore);
  await expect(app.button('Undo')).toBeDisabled();

  // Something that fills the view has a pixel of its own for each of the screen's.
  const isSharp = (images) =>
    images.some(
      (image) => Math.abs(image.getBoundingClientRect().width - image.naturalWidth) < 2 && image.naturalWidth > 350,
    );
  await expect.poll(() => app.page.locator('img').evaluateAll(isSharp)).toBe(true);
  await app.snap('zoomed');

  await app.choose('Freehand ink');
  await app.tap('Zoom out');
  await app.tap('Zoom out');
  await expect.poll(async () => (await restingBox(page.picture)).width).toBeLessThan(390);
  // Twice, because a slow swipe doesn't glide on.
  // prettier-ignore
  for (const x of [200, 210]) await swipe(app, [[x, 600], [x, 100]]);
  await expect(app.button(/Go to page$/)).toHaveText(/\b7(?!00)\d\d\b/);
  await expect(app.button('Undo')).toBeDisabled();
});

test('marks survive a restart, and leaving asks first', async ({ app, file }) => {
  await edit(app, file('notes.pdf', await numberedPdf('Sheet', 2)));
  const page = sheet(app, 1, 595.28);
  await app.choose('Rectangle');
  await page.drag([100, 200], [300, 300]);
  await expect(app.button('Delete')).toBeVisible();
  await page.drag([312, 312], [412, 362]);
  await app.tap('Delete');
  await app.tap('Undo');
  await app.tap('Undo');
  await app.tap('Redo');
  await app.tap('Rectangle');
  await app.choose('Green');
  await app.tap('Back');
  await app.tap('Stay');

  await expect.poll(() => storedDraft(app)).toContain(INK.green);
  await app.page.reload();
  await app.tap('Edit PDF');
  await expect(app.button('Rectangle')).toBeVisible();
  const marks = await annotationsOn(await openPdf(await saved(app)), 1);
  expect(marks.map(({ rect }) => rect)).toEqual([within(1, [100, 841.89 - 350, 400, 841.89 - 200])]);
});
