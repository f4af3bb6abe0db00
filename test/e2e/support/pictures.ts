import type { Page } from '@playwright/test';

import { colorNameAt } from './readers';

/** The colours at the middles of a picture's four quarters, in reading order. */
export function quartersOf(picture: Buffer) {
  return Promise.all([0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => colorNameAt(picture, x, y))));
}

/** Puts a file into the storage of the page that `runJob` opened, for a test that calls an engine directly. */
export function store(page: Page, path: string, bytes: Buffer) {
  return page.evaluate(
    ([name, base64]) => window.jobs.services.device.storage.write(name, Uint8Array.fromBase64(base64)),
    [path, bytes.toString('base64')],
  );
}
