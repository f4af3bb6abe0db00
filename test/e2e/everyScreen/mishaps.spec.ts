import { chromiumOptions } from '@/dev/node/chromium';

import { numberedPdf } from '../../fixtures/basics';
import { productPhoto } from '../../fixtures/product';
import { protectedPdf } from '../../fixtures/protectedPdf';
import { onePage, rawPdf } from '../../fixtures/rawPdf';
import { expect } from '../support';
import { LONG_NAME, test } from './inspect';

// What shows when something is refused, slow or broken.

test.use({ launchOptions: chromiumOptions(['--use-fake-device-for-media-stream']) });

const signedPdf = () =>
  rawPdf({
    ...onePage('Deed'),
    1: '<</Type/Catalog/Pages 2 0 R/AcroForm<</Fields[<</FT/Sig/T(Owner)/V<</Contents<01>>>>>]>>>>',
  });

const shareIntoApp = (page, names) =>
  page.evaluate((shared) => {
    const detail = shared.map((name) => new File(['%PDF-'], name));
    window.dispatchEvent(new CustomEvent('incomingfiles', { detail }));
  }, names);

test('storage that can’t be read at start-up', async ({ app, page, inspect }) => {
  await page.addInitScript(() => {
    const set = (device) => (device.storage.list = () => Promise.reject(new Error('EIO')));
    Object.defineProperty(window, 'device', { set });
  });
  await page.reload();
  await expect(app.button('Try again')).toBeVisible();
  await inspect('start-failed');
});

test('refused permissions', async ({ app, page, file, inspect }) => {
  await app.tap('Scan');
  await expect(app.button('Open Settings')).toBeVisible();
  await inspect('scan-refused');
  await app.tap('Back');

  await app.tap('Merge PDF');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw Object.assign(new Error('Refused'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    };
  });
  await app.pick([file('lease.pdf', '%PDF-')]);
  await expect(app.text('File access is off')).toBeVisible();
  await inspect('files-refused');
});

test('a camera that doesn’t start', async ({ app, context, page, inspect }) => {
  await context.grantPermissions(['camera']);
  await page.evaluate(() => {
    // Asking for the permission takes any camera, and the preview names one.
    navigator.mediaDevices.getUserMedia = async ({ video }) =>
      video === true ? new MediaStream() : Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await app.tap('Scan');
  await expect(app.text('The camera didn’t start')).toBeVisible();
  await inspect('scan-no-camera');
});

test('files from another app', async ({ app, page, inspect }) => {
  await shareIntoApp(page, [LONG_NAME]);
  await expect(app.button('Close')).toBeVisible();
  await inspect('open-in');
  await app.tap('Close');
  await shareIntoApp(page, Array(101).fill('lease.pdf'));
  await expect(app.text(/^No tool takes all/)).toBeVisible();
  await inspect('open-in-none');
});

test('inputs that are opening, locked, protected or signed', async ({ app, page, file, inspect }) => {
  await app.tap('Merge PDF');
  await page.evaluate(() => {
    const { storage } = window.device;
    const { adopt } = storage;
    const allowed = new Promise((resolve) => (window.allowCopies = resolve));
    storage.adopt = (uri, path) => allowed.then(() => adopt(uri, path));
  });
  await app.pick([file(LONG_NAME, await protectedPdf(await numberedPdf('Lease', 1))), file('deed.pdf', signedPdf())]);
  await expect(app.text('Opening…')).toBeVisible();
  await inspect('picker-opening');
  await page.evaluate(() => window.allowCopies());
  await app.tap('Cancel');
  await expect(app.text('Add 1 more file')).toBeVisible();
  await inspect('picker-locked');
  await app.tap(/^Tenancy/);
  await app.enterPassword('secret');
  await expect(app.text(/^The new PDF stays protected/)).toBeVisible();
  await expect(app.text(/^The digital signature/)).toBeVisible();
  await inspect('picker-notices');
});

test('work of which no draft is kept', async ({ app, page, file, inspect }) => {
  const pdf = await numberedPdf('Lease', 1);
  const editTextOf = async (path, password?) => {
    await app.tap('Image to Text');
    await app.pick([path]);
    if (password) await app.enterPassword(password);
    await app.tap('Recognize text');
    await app.type('Recognized text', 'Lease, signed');
  };
  await editTextOf(file('locked.pdf', await protectedPdf(pdf)), 'secret');
  await app.tap('Back');
  await expect(app.button('Show text')).toBeVisible();
  await app.tap('Back');
  await expect(app.text(/no draft is kept/)).toBeVisible();
  await inspect('leave-protected');
  await app.tap('Discard');

  await page.evaluate(() => void (window.device.storage.write = () => Promise.reject(new Error('ENOSPC'))));
  await editTextOf(file('lease.pdf', pdf));
  await expect(app.text(/draft isn’t being kept/)).toBeVisible();
  await inspect('draft-failed');
});

test('typed values that are refused, and a size out of reach', async ({ app, file, inspect }) => {
  await app.openTab('Settings');
  await app.type('Output folder name', 'a/b');
  await expect(app.text(/^A name can’t contain/)).toBeVisible();
  await inspect('settings-problem');
  await app.openTab('Home');

  await app.tap('Resize Image');
  await app.pick([file('bottle.jpg', await productPhoto().jpeg().toBuffer())]);
  await app.choose('Percentage');
  await app.type('Minimum size', '20–50');
  await app.type('Target size', '1 gigabyte');
  await app.tap('Resize');
  await expect(app.text('Enter just one number')).toBeVisible();
  await inspect('resizeImage-problems');
  await app.choose('Pixels');
  await app.type('Width', '1000');
  await app.type('Minimum size', '');
  await app.type('Target size', '1');
  await app.run('Resize');
  await expect(app.button('Make a cleaner version')).toBeVisible();
  await inspect('result-short');
});

test('an output that is damaged, then deleted', async ({ app, page, file, inspect }) => {
  await app.tap('Resize PDF');
  await app.pick([file('lease.pdf', await numberedPdf('Lease', 1))]);
  await app.choose('Fit under');
  await app.type('Size limit', '500');
  await page.evaluate(() => {
    const { storage } = window.device;
    storage.copy = (_, to) => storage.write(to, 'Damaged'.padEnd(2000));
  });
  await app.run('Fit under 500 KB');
  await expect(app.text('Already optimized')).toBeVisible();
  await inspect('result-optimized');

  await app.tap('Open');
  await expect(app.text("Can't open this file")).toBeVisible();
  await inspect('file-unreadable');
  await app.tap('Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.button('Adjust')).toBeVisible();
  await inspect('result-deleted');
});
