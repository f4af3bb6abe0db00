import { test } from '@playwright/test';
import { delay } from 'es-toolkit';

import { phoneFolder } from '../e2e/support/engineFromFile';
import { runEveryTask } from '../e2e/support/everyTask';
import { openWebKit } from './openWebKit';

// WebDriver can't hear from a page, so each round delivers the app's messages and collects the page's.
const INSTALL = 'window.sent = []; window.ReactNativeWebView = { postMessage: (message) => sent.push(message) };';
const EXCHANGE =
  "arguments[0].forEach((data) => window.dispatchEvent(new MessageEvent('message', { data }))); return sent.splice(0);";

test('every engine task runs from file:// over the string bridge in WebKit, as on iOS', async () => {
  test.setTimeout(600_000);
  const folder = await phoneFolder(test.info().outputPath('app folder'));
  const webKit = await openWebKit();
  try {
    await webKit.goto(folder.pageUrl);
    await webKit.execute(INSTALL);
    const unsent = [];
    folder.bridge.onConnect((message) => unsent.push(message));

    let running = true;
    const relay = async () => {
      for (; running; await delay(10))
        (await webKit.execute(EXCHANGE, unsent.splice(0))).forEach((message) => folder.bridge.onMessage(message));
    };
    await Promise.all([relay(), runEveryTask(folder).finally(() => (running = false))]);
  } finally {
    await webKit.close();
  }
});
