import { range } from 'es-toolkit';

import { numberedPdf } from '../../fixtures/basics';
import { expect, test } from '../support';
import { answer } from '../support/editing';
import { colorNameAt, openPdf, pageTexts, renderPage } from '../support/readers';
import { grainy, scenePhoto } from '../support/scans';

const LIMIT = 2_000_000;

test('scan 14 pages, put a typed cover in front, and share one named PDF under 2 MB', async ({ app, file }) => {
  const photo = await scenePhoto();
  const pages = await Promise.all(range(14).map(async (at) => file(`${at}.jpg`, await grainy(photo, at))));
  await app.tap('Scan');
  await app.pick(pages, 'Scan photos from the gallery');
  await app.tap('Finish');
  await app.run('Save as PDF');

  await app.continueIn('Merge PDF');
  await app.pick([file('cover.pdf', await numberedPdf('Cover', 1))]);
  await app.tap(/^cover/);
  await app.tap('Move up');
  await app.run('Merge 2 PDFs');

  await app.tap('Fit under a size');
  await app.choose('2 MB');
  await app.run('Fit under 2 MB');
  await app.tap(/^Rename/);
  await answer(app, 'Name', 'Biology, week 3', 'Rename');
  await app.snap('assignment');

  const [{ name, bytes }] = await app.delivered();
  expect(name).toBe('Biology, week 3.pdf');
  expect(bytes.length).toBeLessThanOrEqual(LIMIT);
  const pdf = await openPdf(bytes);
  expect(await pageTexts(pdf)).toEqual(['Cover 1', ...Array(14).fill('')]);
  expect(await colorNameAt(await renderPage(pdf, 15), 0.17, 0.11)).toBe('red');
});
