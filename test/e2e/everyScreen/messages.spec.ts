import { contractPdf } from '../../fixtures/editable';
import { expect } from '../support';
import { restingBox } from '../support/restingBox';
import { test } from './inspect';
import { setFontScale } from './largeText';

const SCREENS = [
  { width: 320, height: 568, fontScale: 2 },
  { width: 390, height: 844, fontScale: 1 },
];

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

test('Edit PDF’s hint lies between the page and the tools', async ({ app, page, file }) => {
  await app.tap('Edit PDF');
  await app.pick([file('contract.pdf', await contractPdf())]);
  const [viewerFoot, tools] = [app.button('Zoom in'), page.getByRole('radio', { name: 'Highlight' })];
  await expectStacked(page, viewerFoot, app.text('Tap a shaded field to fill it in'), tools);
});
