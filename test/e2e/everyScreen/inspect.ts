import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { test as base, expect } from '../support';
import { allowFontScale, setFontScale } from './largeText';
import { layoutFaults } from './layoutFaults';

export const LONG_NAME = 'Tenancy agreement for the flat above the bakery, signed by both.pdf';

const PHONE = { name: 'phone', width: 390, height: 844, fontScale: 1 };
const SIZES = [
  { name: 'tablet', width: 820, height: 1180, fontScale: 1 },
  { name: 'small', width: 320, height: 568, fontScale: 1 },
  { name: 'small-200', width: 320, height: 568, fontScale: 2 },
  { ...PHONE, name: 'phone-200', fontScale: 2 },
];
// What an iPhone's keyboard leaves of each screen.
const ABOVE_KEYBOARD = [
  { name: 'small-keyboard', width: 320, height: 315, fontScale: 1 },
  { name: 'phone-200-keyboard', width: 390, height: 508, fontScale: 2 },
];
// Only a real fault waits for all of these.
const SETTLING_FRAMES = 240;

const nextFrame = (page: Page) => page.evaluate(() => new Promise(requestAnimationFrame));

/** Lists and sheets take a few frames to follow a new size, so only what lasts is a fault. */
async function lastingFaults(page: Page) {
  for (let frame = 1; ; frame++) {
    await nextFrame(page);
    const faults = await page.evaluate(layoutFaults);
    if (faults.length === 0 || frame === SETTLING_FRAMES) return faults;
  }
}

async function seriousViolations(page: Page, options = {}) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (rules) => window.axe.run([...document.querySelectorAll('#root, [aria-modal]')].at(-1), rules),
    { iframes: false, resultTypes: ['violations'], ...options },
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function keepPicture(page: Page, name: string) {
  if (process.env.SCREENSHOTS) await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.jpg` });
}

/** `inspect` checks what is on screen at every size, and ends on the phone in light mode. */
export const test = base.extend<{ inspect(screen: string): Promise<void> }>({
  contextOptions: { reducedMotion: 'reduce' },

  context: async ({ context }, provide) => {
    await allowFontScale(context);
    await provide(context);
  },

  inspect: async ({ app: { page } }, provide) => {
    const faults: string[] = [];
    await provide(async (screen) => {
      const note = (condition, found) => faults.push(...found.map((fault) => `${screen}, ${condition}: ${fault}`));
      const topLayer = page.locator('#root, [aria-modal]').last();
      const takesTyping = (await topLayer.getByRole('textbox').count()) > 0;
      for (const { name, fontScale, ...size } of [...SIZES, ...(takesTyping ? ABOVE_KEYBOARD : []), PHONE]) {
        await page.setViewportSize(size);
        await setFontScale(page, fontScale);
        note(name, await lastingFaults(page));
        await keepPicture(page, `${name}/${screen}`);
      }
      note('light', await seriousViolations(page));
      await page.emulateMedia({ colorScheme: 'dark' });
      await nextFrame(page);
      note('dark', await seriousViolations(page, { runOnly: 'color-contrast' }));
      await keepPicture(page, `dark/${screen}`);
      await page.emulateMedia({ colorScheme: 'light' });
    });
    expect(faults).toEqual([]);
  },
});
