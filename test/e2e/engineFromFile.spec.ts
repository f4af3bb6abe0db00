import { expect, test } from '@playwright/test';

import { chromiumOptions } from '@/dev/node/chromium';

import { phoneFolder } from './support/engineFromFile';
import { runEveryTask } from './support/everyTask';

// What `allowFileAccessFromFileURLs` is to a WebView.
test.use({ launchOptions: chromiumOptions(['--allow-file-access-from-files']) });

test('every engine task runs from file:// over the string bridge, as on Android', async ({ page }) => {
  const folder = await phoneFolder(test.info().outputPath('app folder'));
  const schemes = new Set();
  page.on('request', (request) => schemes.add(new URL(request.url()).protocol));

  await page.exposeFunction('toApp', folder.bridge.onMessage);
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (message) => toApp(message) }');
  await page.goto(folder.pageUrl);
  folder.bridge.onConnect(
    (data) =>
      void page
        .evaluate(`document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`)
        .catch(() => {}),
  );

  await runEveryTask(folder);
  expect([...schemes].filter((scheme) => scheme !== 'blob:' && scheme !== 'data:')).toEqual(['file:']);
});
