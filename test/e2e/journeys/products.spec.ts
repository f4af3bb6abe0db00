import { range } from 'es-toolkit';
import sharp from 'sharp';

import { productPhoto } from '../../fixtures/product';
import { expect, test } from '../support';
import { colorAt, colorNameAt } from '../support/readers';

const COUNT = process.env.ALL_SEEDS ? 30 : 3;
const SLOWEST_PHOTO_MS = 20_000;

test(`put ${COUNT} product photos on white at 1600×1600`, async ({ app, file }) => {
  test.setTimeout(test.info().timeout + COUNT * SLOWEST_PHOTO_MS);
  const colors = range(COUNT).map((at) => (at % 3 === 0 ? 'blue' : 'red'));
  const photos = colors.map(async (color, at) =>
    file(
      `${at}.jpg`,
      await productPhoto(color, 1200 + 8 * at)
        .jpeg()
        .toBuffer(),
    ),
  );
  await app.tap('Background remove');
  await app.pick(await Promise.all(photos), 'Gallery');
  await app.choose('White');
  await app.toggle('Product square');
  await app.run(`Save ${COUNT} photos`, test.info().timeout);
  await app.snap('products');

  const outputs = await app.delivered('Save to device');
  expect(await Promise.all(outputs.map(({ bytes }) => colorNameAt(bytes)))).toEqual(colors);
  for (const { bytes } of outputs) {
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 1600 });
    expect(await colorAt(bytes, 0.1, 0.5)).toEqual([255, 255, 255, 255]);
  }
});
