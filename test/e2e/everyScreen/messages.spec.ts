import { contractPdf } from '../../fixtures/editable';
import { expect } from '../support';
import { restingBox } from '../support/restingBox';
import { test } from './inspect';
import { setFontScale } from './largeText';

const SCREENS = [
  { width: 320, height: 568, fontScale: 2 },
  { width: 390, height: 844, fontScale: 1 },
];

/** Keeps each toast from going away, and leaves the app's short timers alone. */
const keepToasts = (page) =>
  page.evaluate(() => {
    const start = window.setTimeout;
    window.setTimeout = (run, ms, ...values) => (ms >= 3000 ? 0 : start(run, ms, ...values));
  });

async function expectStacked(page, ...fromTop) {
  for (const { fontScale, ...size } of SCREENS) {
    await page.setViewportSize(size);
    await setFontScale(page, fontScale);
    await expect(async () => {
      const boxes = await Promise.all(fromTop.map((part) => restingBox(part)));
      const edges = [0, ...boxes.flatMap(({ y, height }) => [y, y + height]), size.height].map(Math.round);
      expect(edges).toEqual(edges.toSorted((a, b) => a - b));
    }).toPass({ timeout: 60_000 });
  }
}

test('a toast lies above the tab bar, and covers no control', async ({ app, page, inspect }) => {
  await app.openTab('Settings');
  await keepToasts(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('ENOSPC');
    };
  });
  await app.choose('30 days');
  await expectStacked(
    page,
    page.getByRole('heading', { name: 'Settings' }),
    page.getByRole('alert'),
    page.getByRole('tablist'),
  );
  await inspect('toast-tab');
});

test('Edit PDF’s hint and a toast lie between the page and the tools', async ({ app, page, file, inspect }) => {
  await app.tap('Edit PDF');
  await app.pick([file('contract.pdf', await contractPdf())]);
  const [viewerFoot, tools] = [app.button('Zoom in'), page.getByRole('radio', { name: 'Highlight' })];
  await expectStacked(page, viewerFoot, app.text('Tap a shaded field to fill it in'), tools);
  await page.getByRole('checkbox', { name: 'Pets' }).click();
  await expect(app.button('Undo')).toBeEnabled();
  await app.tap('Back');
  await app.tap('Keep draft');

  await keepToasts(page);
  await app.tap('Edit PDF');
  await app.choose('Highlight');
  const messages = [app.text(/^Drag over the words/), app.text('Your unsaved work is back')];
  await expectStacked(page, app.button('Back'), viewerFoot, ...messages, tools);
  await inspect('toast-tool');
});
