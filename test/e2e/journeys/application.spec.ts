import sharp from 'sharp';

import { portrait } from '../../fixtures/portrait';
import { signatureOnDesk } from '../../fixtures/snapshots';
import { expect, test } from '../support';
import { colorNameAt, openPdf, renderPage } from '../support/readers';
import { grainy, scenePhoto } from '../support/scans';

function expectKb({ length }: Buffer, least: number, most: number) {
  expect(length).toBeGreaterThanOrEqual(least * 1024);
  expect(length).toBeLessThanOrEqual(most * 1000);
}

test('make a 35×45 mm photo, a signature and an ID card’s PDF, each in its range of KB', async ({ app, file }) => {
  await test.step('the photo', async () => {
    await app.tap('Passport Photo');
    await app.pick([file('me.jpg', await portrait().jpeg().toBuffer())], 'Gallery');
    await app.choose('India');
    await app.type('Minimum size', '20');
    await app.type('Target size', '50');
    await app.run('Save');
    const [{ bytes }] = await app.delivered();
    expectKb(bytes, 20, 50);
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 413, height: 531, density: 300 });
    await app.tap('Done');
  });

  await test.step('the signature', async () => {
    await app.tap('Resize Image');
    await app.pick([file('signature.jpg', await signatureOnDesk().jpeg().toBuffer())], 'Gallery');
    await app.toggle('Signature');
    await app.type('Minimum size', '10');
    await app.type('Target size', '20');
    await app.run('Resize');
    const [{ bytes }] = await app.delivered();
    expectKb(bytes, 10, 20);
    const { width, height } = await sharp(bytes).metadata();
    expect(width / height).toBeGreaterThan(2);
    expect(await colorNameAt(bytes, 0.99, 0.01)).toBe('white');
    await app.tap('Done');
  });

  await test.step('the ID card', async () => {
    const side = async (color) => grainy(await scenePhoto({ aspect: 85.6 / 54, away: 2.4, sheet: () => color }));
    await app.tap('Scan');
    await app.pick(
      [file('front.jpg', await side([240, 230, 60])), file('back.jpg', await side([60, 220, 240]))],
      'Scan photos from the gallery',
    );
    await app.tap('Finish');
    await app.toggle('ID card');
    await app.run('Save as PDF');
    const [{ bytes }] = await app.delivered();
    expectKb(bytes, 0, 300);
    const pdf = await openPdf(bytes);
    const page = await renderPage(pdf, 1, 0.2);
    const downThePage = await Promise.all(Array.from({ length: 21 }, (_, at) => colorNameAt(page, 0.5, at / 20)));
    expect(pdf.numPages).toBe(1);
    expect([...new Set(downThePage)]).toEqual(['white', 'yellow', 'cyan']);
  });
});
