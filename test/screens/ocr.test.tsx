import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { ocr } from '@/features/ocr';

import { fakeServices, PDF_FACTS } from '../fakes/services';
import { pick, renderApp, tap, type } from './renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'hi' }, { languageCode: 'pt' }] }));

async function openWith(text: string, name = 'page.jpg', pdfFacts = {}) {
  const services = await fakeServices();
  services.engines.ocr.recognizeText = jest.fn(async () => ({ text, words: [] }));
  services.engines.pdf.inspectPdf = async () => ({ ...PDF_FACTS, ...pdfFacts });
  await renderApp(services, [ocr]);
  await tap('Image to Text');
  await pick(services, name);
  await tap('Recognize text');
  return services;
}

test('Copy, Share and Save as .txt all take the edited text', async () => {
  const { device, engines, library } = await openWith('Totl 8.05');
  await type('Recognized text', 'Total 8.05');
  await tap('Copy');
  expect(setStringAsync).toHaveBeenCalledWith('Total 8.05');
  await tap('Share');
  expect(device.shareText).toHaveBeenCalledWith('Total 8.05');
  await tap('Save as .txt');
  await screen.findByText('Your file is ready');
  expect(await device.storage.readText(library.files[0].path)).toBe('Total 8.05');
  expect(engines.ocr.recognizeText).toHaveBeenCalledTimes(1);
});

test('edits are lost neither by leaving nor by recognising a crop, without a question', async () => {
  const { engines } = await openWith('As read');
  await type('Recognized text', 'As edited');
  await tap('Back');
  await tap('Back');
  await tap('Stay');
  await tap('Crop page.jpg');
  await tap('Move down');
  await tap('Done');
  await tap('Recognize text');
  await tap('Keep my text');
  expect(screen.getByDisplayValue('As edited')).toBeVisible();

  await tap('Back');
  await tap('Recognize text');
  await tap('Replace');
  expect(await screen.findByDisplayValue('As read')).toBeVisible();
  expect(engines.ocr.recognizeText.mock.lastCall[0]).toMatchObject({
    language: 'por',
    region: { x: 0, y: 0.025, w: 1, h: 0.975 },
  });
});

test('edited text can be shared after its picture has left the list', async () => {
  const { device } = await openWith('As read');
  await type('Recognized text', 'As edited');
  for (const button of ['Back', 'Remove page.jpg', 'Your edited text', 'Share']) await tap(button);
  expect(device.shareText).toHaveBeenCalledWith('As edited');
});

test('a picture without text says so', async () => {
  await openWith('');
  expect(await screen.findByText('No text found')).toBeVisible();
});

test('a text too long to edit is saved whole', async () => {
  const { library } = await openWith('word '.repeat(30_000));
  expect(await screen.findByText(/Too long to edit/)).toBeVisible();
  await tap('Save as .txt');
  await screen.findByText('Your file is ready');
  expect(library.files[0].sizeBytes).toBe(150_000);
});

test('too many pages are refused by naming the limit', async () => {
  await openWith('', 'archive.pdf', { pageCount: 5001 });
  expect(await screen.findByText(/up to 5,000 pages/)).toBeVisible();
});
