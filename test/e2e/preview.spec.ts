import { expect, test } from './support';
import { openPdf } from './support/readers';

test.use({ viewport: { width: 1200, height: 900 }, hasTouch: false });

test('a desktop window shows the app at phone width, beside samples that work', async ({ app, page }) => {
  expect((await page.locator('#root').boundingBox()).width).toBe(390);
  await app.tap('Two PDFs');
  await expect(app.text('Open 2 files in')).toBeVisible();
  await app.tap('Merge PDF');
  await app.run('Merge 2 PDFs');
  expect((await openPdf((await app.delivered())[0].bytes)).numPages).toBe(5);
});
