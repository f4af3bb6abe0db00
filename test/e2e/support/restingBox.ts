import { expect } from '@playwright/test';

const STILL_FRAMES = 6;

/** Where something lies once it has come to rest. A new toolbar, a jump or a tool takes effect over a few frames. */
export async function restingBox(locator) {
  await expect(locator).toBeVisible();
  const box = await locator.evaluate(async (element, frames) => {
    const place = () => JSON.stringify(element.getBoundingClientRect());
    for (let still = 0; still < frames;) {
      const before = place();
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
      still = place() === before ? still + 1 : 0;
    }
    return JSON.parse(place());
  }, STILL_FRAMES);
  // A picture that is drawn again is a new element.
  return box.width > 0 ? box : restingBox(locator);
}
