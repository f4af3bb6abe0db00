import { plainPicture } from '../fixtures/basics';
import { expect, test } from './support';

const NO_FILES = 'No files yet — pick a tool to start';

test('Home shows exactly 12 tiles and the top of Recent on a 390×844 phone', async ({ app, page }) => {
  // A browser has no status bar and no home bar, so their heights are taken off.
  await page.setViewportSize({ width: 390, height: 844 - 47 - 34 });
  const tiles = page.getByRole('button');
  await expect(tiles).toHaveCount(12);
  for (const tile of await tiles.all()) await expect(tile).toBeInViewport({ ratio: 1 });

  const recent = await page.getByRole('heading', { name: 'Recent' }).boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();
  const ONE_FILE_ROW = 60;
  expect(recent.y + recent.height + ONE_FILE_ROW).toBeLessThan(tabBar.y);
  await expect(app.text(NO_FILES)).toBeAttached();
});

test('acceptance 12: deleting the only file shows the empty state, and frees its storage', async ({ app, file }) => {
  await app.tap('Image to PDF');
  await app.pick([file('red.jpg', await plainPicture('red').jpeg().toBuffer())]);
  await app.run('Create');
  await app.tap('Done');
  await app.openTab('Files');
  expect(await app.stored('files')).toHaveLength(1);

  await app.hold(/^imageToPdf_/);
  await app.tap('Delete');
  await expect(app.text(/can’t be undone/)).toBeVisible();
  await app.tap('Delete');
  await expect(app.text(NO_FILES)).toBeVisible();
  await expect.poll(() => app.stored('files')).toEqual([]);

  await app.page.reload();
  await expect(app.text(NO_FILES)).toBeVisible();
});
