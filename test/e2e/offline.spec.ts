import { sample } from '../fixtures/sampleJobs';
import { expect, test } from './support';
import { colorNameAt, openPdf } from './support/readers';

test('with the network off, Scan, Background remove and Resize PDF succeed', async ({
  app,
  page,
  context,
  server,
  file,
}) => {
  // The app's own files come from its package on a phone, so only those are still answered.
  await context.route(`${server.url}/**`, async (route) => route.fulfill({ response: await route.fetch() }));
  await context.setOffline(true);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await app.tap('Scan');
  await app.pick([file('page.jpg', await sample('page.jpeg'))], /gallery/i);
  await app.tap('Finish');
  await app.run('Save as PDF');
  expect((await openPdf((await app.delivered())[0].bytes)).numPages).toBe(1);
  await app.tap('Done');

  await app.tap('Background remove');
  await app.pick([file('bottle.jpg', await sample('product.jpeg'))]);
  await app.run(/^Save/);
  expect(await colorNameAt((await app.delivered())[0].bytes, 0.275, 0.47)).toBe('red');
  await app.tap('Done');

  const album = await sample('album.pdf');
  await app.tap('Resize PDF');
  await app.pick([file('album.pdf', album)]);
  await app.run(/^Resize/);
  expect((await app.delivered())[0].bytes.length).toBeLessThan(album.length);
  await context.unrouteAll({ behavior: 'ignoreErrors' });
});
