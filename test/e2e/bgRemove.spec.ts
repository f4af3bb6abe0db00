import sharp from 'sharp';

import { plainPicture } from '../fixtures/basics';
import { portrait } from '../fixtures/portrait';
import { productPhoto } from '../fixtures/product';
import { expect, test } from './support';
import { colorAt, colorNameAt } from './support/readers';
import { restingBox } from './support/restingBox';

const NOTHING = [0, 0, 0, 0];

/** Drags through places given in fractions of the picture. */
async function paint({ page }, ...places) {
  const box = await restingBox(page.getByRole('img', { name: 'Cut-out to touch up' }).last());
  for (const [index, [x, y]] of places.entries()) {
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: index ? 4 : 1 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

// Every test fails on a request to anything but the app's own files.
test('acceptance 9: Background remove succeeds with no network, at full size and with no halo', async ({
  app,
  file,
}) => {
  const sideways = portrait({ background: '#1fb84a' }).rotate(270).withMetadata({ orientation: 6 });
  await app.tap('Background remove');
  await app.pick([file('me.jpg', await sideways.jpeg({ quality: 95, chromaSubsampling: '4:4:4' }).toBuffer())]);
  await expect(app.button('After')).toBeVisible();
  await app.snap('bgRemove');
  await app.run('Save');

  const [{ name, bytes }] = await app.delivered();
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  expect(name).toMatch(/^bgRemove_\d{8}_\d{6}\.png$/);
  expect(info).toMatchObject({ width: 900, height: 1200, channels: 4 });
  expect(await colorAt(bytes, 0.1, 0.1)).toEqual(NOTHING);
  expect((await colorAt(bytes, 0.5, 0.4))[3]).toBe(255);
  expect((await colorAt(bytes, 0.5, 1))[3]).toBe(255);

  // The outline is 3,000 pixels long. A sliver between each ear and the hair is too fine to be found.
  let greenPixels = 0;
  for (let at = 0; at < data.length; at += 4) {
    if (((data[at + 1] - Math.max(data[at], data[at + 2])) * data[at + 3]) / 255 > 25) greenPixels++;
  }
  expect(greenPixels).toBeLessThan(40);
});

test('the brush erases and restores, more finely when zoomed in, and an undone stroke leaves no mark', async ({
  app,
  file,
}) => {
  await app.tap('Background remove');
  await app.pick([file('me.png', await portrait({ background: '#1fb84a' }).png().toBuffer())]);
  await app.tap('Touch up');
  await paint(app, [0.3, 0.8], [0.7, 0.8]);
  await paint(app, [0.3, 0.92], [0.6, 0.92]);
  await app.tap('Undo');
  await app.choose('Restore');
  await app.tap('Zoom in');
  await paint(app, [0.28, 0.35]);
  await app.snap('bgRemove-brush');
  await app.tap('Done');
  await app.run('Save');

  const [{ bytes }] = await app.delivered();
  expect(await colorAt(bytes, 0.5, 0.8)).toEqual(NOTHING);
  expect(await colorAt(bytes, 0.27, 0.8)).toEqual(NOTHING);
  expect(await colorAt(bytes, 0.5, 0.92)).toEqual([0x23, 0x36, 0x5c, 255]);
  expect(await colorAt(bytes, 0.28, 0.35)).toEqual([0x1f, 0xb8, 0x4a, 255]);
  expect(await colorAt(bytes, 0.25, 0.35)).toEqual(NOTHING);
});

test('products are centred on white squares, and a photo of nothing blocks only itself', async ({ app, file }) => {
  await app.tap('Background remove');
  await app.pick([file('red.jpg', await productPhoto().jpeg().toBuffer())]);
  await app.choose('White');
  await app.page.getByRole('switch', { name: 'Product square' }).click();
  await app.type('Side', '1,000');
  await app.tap('Apply to more photos');
  await app.pick([
    file('wall.jpg', await plainPicture('#b9c2c9').jpeg().toBuffer()),
    file('blue.jpg', await productPhoto('#1f3fd2', 3200).jpeg().toBuffer()),
  ]);
  await expect(app.button("wall.jpg: Couldn't find a subject")).toBeVisible();
  await expect(app.button('blue.jpg: cut out')).toBeVisible();
  await app.snap('bgRemove-review');
  await app.run('Save 2 photos');
  await expect(app.text("Left out wall.jpg: Couldn't find a subject")).toBeVisible();

  const outputs = await app.delivered(/^Share/);
  expect(await Promise.all(outputs.map(({ bytes }) => colorNameAt(bytes)))).toEqual(['red', 'blue']);
  for (const { bytes } of outputs) {
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 1000, height: 1000 });
    expect(await colorAt(bytes, 0.2, 0.5)).toEqual([255, 255, 255, 255]);
    const { info } = await sharp(bytes).trim({ threshold: 60 }).toBuffer({ resolveWithObject: true });
    expect(-info.trimOffsetTop).toBeCloseTo(70, -1);
    expect(1000 + info.trimOffsetTop - info.height).toBeCloseTo(70, -1);
    expect(info.width / 2 - info.trimOffsetLeft).toBeCloseTo(500, -1);
  }
});

test('a photo too large for one canvas keeps every pixel, on a custom colour', async ({ runJob, file }) => {
  const inputs = [file('large.jpg', await productPhoto('#d21f1f', 4800).jpeg().toBuffer())];
  const { outputs } = await runJob({ tool: 'bgRemove', inputs, options: { background: '#FFFF00' } });
  expect(await sharp(outputs[0]).metadata()).toMatchObject({ format: 'jpeg', width: 4800, height: 3600 });
  const acrossEdge = await sharp(outputs[0]).extract({ left: 956, top: 1800, width: 9, height: 1 }).png().toBuffer();
  expect([await colorNameAt(acrossEdge, 0), await colorNameAt(acrossEdge, 1)]).toEqual(['yellow', 'red']);
});
