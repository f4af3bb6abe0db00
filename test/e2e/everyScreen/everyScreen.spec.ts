import { chromiumOptions } from '@/dev/node/chromium';

import { numberedPdf, plainPicture } from '../../fixtures/basics';
import { contractPdf } from '../../fixtures/editable';
import { album } from '../../fixtures/picturePdfs';
import { portrait } from '../../fixtures/portrait';
import { printedText } from '../../fixtures/printedText';
import { productPhoto } from '../../fixtures/product';
import { expect } from '../support';
import { answer, sheet, swipe } from '../support/editing';
import { scenePhoto } from '../support/scans';
import { LONG_NAME, test } from './inspect';
import { setFontScale } from './largeText';
import { restingBox } from '../support/restingBox';

test.use({
  permissions: ['camera'],
  launchOptions: chromiumOptions(['--use-fake-device-for-media-stream']),
});

const jpeg = (picture) => picture.jpeg().toBuffer();

test('the simulated text scale reaches the layout, and each text up to its cap', async ({ app, page }) => {
  await setFontScale(page, 2);
  await expect(app.text('Scan')).toHaveCSS('font-size', '26px');
  await expect(page.getByRole('heading', { name: 'Pocketfold' })).toHaveCSS('font-size', '28.6px');
  expect((await app.button('Scan').boundingBox()).width).toBeGreaterThan(300);
});

test('the tabs of a fresh install', async ({ app, inspect }) => {
  await inspect('home-empty');
  await app.openTab('Files');
  await inspect('files-empty');
  await app.openTab('Settings');
  await inspect('settings');
  await app.tap('Open-source licenses');
  await app.tap(/^PDFium/);
  await inspect('licenses');
});

test('Merge PDF, Result, Files and File detail', async ({ app, file, inspect }) => {
  await app.tap('Merge PDF');
  await app.tap('Pocketfold files');
  await inspect('picker-own-empty');
  await app.tap('Back');
  const pdf = await numberedPdf('Page', 2);
  await app.pick([file(LONG_NAME, pdf), file('annex.pdf', pdf), file('broken.pdf', 'Not a PDF')]);
  await expect(app.button('Merge 2 PDFs')).toBeEnabled();
  await inspect('merge');
  await app.tap(/^annex/);
  await inspect('picker-sheet');
  await app.tap('Close');
  await app.run('Merge 2 PDFs');
  await inspect('merge-result');
  await app.tap('Use in another tool');
  await inspect('tool-sheet');
  await app.tap('Close');
  await app.tap(/^Rename/);
  await inspect('rename');
  await answer(app, 'Name', LONG_NAME, 'Rename');
  await app.tap('Done');
  await inspect('home');
  await app.openTab('Files');
  await inspect('files');
  await app.choose('Text');
  await inspect('files-no-match');
  await app.tap('Show all files');
  await app.tap('Select');
  await inspect('files-selecting');
  await app.tap('Done');
  await app.hold(/^Tenancy/);
  await inspect('files-menu');
  await app.tap('Close');
  await app.tap(/^Tenancy/);
  await expect(app.button(/Go to page$/)).toBeVisible();
  await inspect('file-pdf');
  await app.tap(/Go to page$/);
  await app.tap('Go');
  await inspect('go-to-page');
  await app.tap('Cancel');
  await app.tap('Delete');
  await inspect('file-delete');
});

test('Protect PDF and Unlock PDF', async ({ app, file, inspect }) => {
  await app.tap('Protect PDF');
  await inspect('picker-pdf');
  await app.pick([file('lease.pdf', await numberedPdf('Lease', 1))]);
  await app.type('New password', 'abc');
  await app.tap('Protect PDF');
  await inspect('protect');
  await app.type('New password', 'abcd1234');
  await app.type('Confirm password', 'abcd1234');
  await app.run('Protect PDF');
  await inspect('protect-result');
  await app.tap('Open');
  await app.tap('Cancel');
  await inspect('file-locked');
  await app.tap('Use in another tool');
  await app.tap('Unlock PDF');
  await app.enterPassword('wrong');
  await expect(app.text('Incorrect password')).toBeVisible();
  await inspect('unlock-password');
  await app.enterPassword('abcd1234');
  await expect(app.text('Password accepted')).toBeVisible();
  await inspect('unlock');
});

test('Resize PDF, PDF to JPG and Image to PDF', async ({ app, file, inspect }) => {
  await app.tap('Resize PDF');
  await app.pick([file('album.pdf', await album(5))]);
  await expect(app.text('Original size')).toBeVisible();
  await inspect('resizePdf');
  await app.choose('Fit under');
  await inspect('resizePdf-fit');
  await app.choose('By level');
  await app.run('Resize');
  await inspect('resizePdf-result');
  await app.tap('Compare pages');
  await inspect('resizePdf-compare');
  await app.tap('Back');

  await app.continueIn('PDF to JPG');
  await expect(app.button('Export 5 pages')).toBeEnabled();
  await inspect('pdfToJpg');
  await app.run('Export 5 pages');
  await inspect('pdfToJpg-result');
  await app.tap('Open');
  await inspect('result-list');
  await app.tap(/^pdfToJpg/);
  await inspect('file-image');
  await app.tap('Back');

  await app.continueIn('Image to PDF');
  await expect(app.button('Create')).toBeEnabled();
  await inspect('imageToPdf');
  await app.tap('Page 1 of 5');
  await inspect('imageToPdf-page');
  await app.tap('Back');
  await app.tap('Pocketfold files');
  for (const name of [/_p4/, /_p2/]) await app.page.getByRole('checkbox', { name }).click();
  await inspect('picker-own');
});

test('Resize Image, Progress and a failed job', async ({ app, page, file, inspect }) => {
  await app.tap('Resize Image');
  await inspect('picker-image');
  await app.pick([file('bottle.jpg', await jpeg(productPhoto()))]);
  await app.toggle('Lock ratio');
  await app.type('Width', '300');
  await app.type('Height', '200');
  await app.tap('Save these settings');
  await inspect('resizeImage-name');
  await answer(app, 'Name', 'Shop listing', 'Save');
  await inspect('resizeImage');
  await app.run('Resize');
  await inspect('resizeImage-result');

  await app.tap('Adjust');
  // A job starts by asking for the free space, so it waits for as long as the answer does.
  await page.evaluate(() => {
    window.device.storage.freeBytes = () => new Promise((resolve) => (window.answerFreeBytes = resolve));
  });
  await app.tap('Resize');
  await inspect('progress');
  await page.evaluate(() => window.answerFreeBytes(0));
  await expect(app.text('That didn’t work')).toBeVisible();
  await inspect('result-failed');
});

test('Scan', async ({ app, file, inspect }) => {
  await app.tap('Scan');
  await expect(app.button('Capture')).toBeEnabled();
  await inspect('scan-camera');
  const photo = await scenePhoto({ width: 600, height: 800 });
  await app.pick([file('one.jpg', photo), file('two.jpg', photo)], 'Gallery');
  await app.tap('Corners');
  await inspect('scan-corners');
  await app.tap('Done');
  await app.choose('Grayscale');
  await inspect('scan-pages');
  await app.tap('Delete');
  await inspect('scan-delete');
  await app.tap('Cancel');
  await app.tap('Reorder');
  await inspect('scan-order');
  await app.tap('Done');
  await app.tap('Back');
  await inspect('leave');
  await app.tap('Stay');
  await app.tap('Finish');
  await inspect('scan-save');
});

test('Edit PDF', async ({ app, file, inspect }) => {
  await app.tap('Edit PDF');
  await app.pick([file('contract.pdf', await contractPdf())]);
  await app.tap('Tenant');
  await inspect('edit-field');
  await app.tap('Cancel');
  await app.tap('Term');
  await inspect('edit-choice');
  await app.choose('12 months');
  await app.choose('Freehand ink');
  await inspect('edit');
  await app.choose('Text box');
  await sheet(app, 1, 600).tap([60, 580]);
  await inspect('edit-text');
  await answer(app, 'Text', 'Agreed', 'Add');
  await app.choose('Move');
  await inspect('edit-selected');
  await app.tap('Done');
  await app.choose('Fill & sign');
  await app.tap('Signature');
  await inspect('edit-signature');
  const pad = await restingBox(app.page.getByRole('img', { name: 'Signature pad' }));
  await swipe(app, [
    [pad.x + 40, pad.y + 160],
    [pad.x + 260, pad.y + 90],
  ]);
  await app.tap('Save signature');
  await app.choose('Note');
  await app.choose('Fill & sign');
  await inspect('edit-fill');
  await app.tap('Close');
  await app.tap('Pages');
  await inspect('edit-pages');
  await app.tap('Select all');
  await app.tap('Move to');
  await app.tap('Move');
  await expect(app.text(/^Enter a page from/)).toBeVisible();
  await inspect('edit-move-pages');
});

test('Image to Text', async ({ app, file, inspect }) => {
  await app.tap('Image to Text');
  await app.pick([file('wall.jpg', await jpeg(plainPicture('tan', 200, 200)))]);
  await app.tap('Recognize text');
  await expect(app.text('No text found')).toBeVisible();
  await inspect('ocr-none');
  await app.tap('Try again');
  await app.tap('Remove wall.jpg');
  await app.pick([
    file('sign.jpg', await jpeg(printedText([{ lines: ['Boarding closes at 18:45'] }], { width: 500 }))),
  ]);
  await app.tap('Crop sign.jpg');
  await inspect('ocr-crop');
  await app.tap('Done');
  await inspect('ocr');
  await app.tap('Recognize text');
  await expect(app.button('Copy')).toBeEnabled();
  await inspect('ocr-text');
  await app.type('Recognized text', 'Boarding closes at 19:45');
  await app.tap('Back');
  await app.tap(/^Language of the text/);
  await inspect('ocr-language');
  await app.choose('Polish');
  await app.tap('Recognize text');
  await inspect('ocr-replace');
  await app.tap('Keep my text');
  await app.run('Save as .txt');
  await inspect('ocr-result');
  await app.tap('Open');
  await inspect('file-text');
});

test('Background remove', async ({ app, file, inspect }) => {
  await app.tap('Background remove');
  await app.pick([file('bottle.jpg', await jpeg(productPhoto()))]);
  await app.tap('Touch up');
  await inspect('bgRemove-brush');
  await app.tap('Done');
  await app.choose('Custom');
  await app.toggle('Product square');
  await inspect('bgRemove');
  await app.tap('Apply to more photos');
  await inspect('bgRemove-add');
  await app.pick([file('wall.jpg', await jpeg(plainPicture('tan')))]);
  await app.tap(/^wall.jpg: Couldn/);
  await inspect('bgRemove-none');
  await app.tap('Done');
  await inspect('bgRemove-review');
});

test('Passport Photo', async ({ app, file, inspect }) => {
  await app.tap('Passport Photo');
  await inspect('passport-empty');
  await app.pick([file('wall.jpg', await jpeg(plainPicture('tan')))]);
  await expect(app.page.getByRole('alert')).toBeVisible();
  await inspect('passport-none');
  await app.pick([file('me.jpg', await jpeg(portrait()))]);
  await app.tap('Adjust crop');
  await inspect('passport-crop');
  await app.tap('Done');
  await app.choose('Custom');
  await inspect('passport');
});
