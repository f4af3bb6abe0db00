import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { resizePdf } from '@/features/resizePdf';

import { fakeServices, outsideFile, writingTask } from '../fakes/services';
import { renderApp, tap, type } from './renderApp';

/** Opens the tool on a PDF of 400 KB, with an engine that makes files of these sizes. */
async function openTool({ shrunk = 1, fitted = 1 }) {
  const services = await fakeServices();
  const recoded = { page: 3, quality: 40, dpi: 72 };
  const making = (sizeBytes) =>
    writingTask(services, { pageCount: 5, sizeBytes, recoded }, '%PDF-1.7'.padEnd(sizeBytes));
  Object.assign(services.engines.pdf, { shrinkPdf: making(shrunk), fitPdfUnder: making(fitted) });
  await renderApp(services, [resizePdf]);
  await tap('Resize PDF');
  getDocumentAsync.mockResolvedValueOnce({ assets: [outsideFile(services, 'a.pdf', '%PDF-1.7'.padEnd(400_000))] });
  await tap('Device files');
  return services;
}

test("a level's result can be compared, and then fitted under a size without picking again", async () => {
  const { engines, library } = await openTool({ shrunk: 250_000, fitted: 95_000 });
  await tap(/^High/, 'radio');
  await tap('Resize');
  expect(engines.pdf.shrinkPdf.mock.calls[0][0]).toMatchObject({ quality: 50, dpi: 100 });

  await tap('Compare pages');
  await tap('Next page');
  expect(screen.getByText('4 / 5')).toBeVisible();
  await tap('Back');

  await tap('Fit under a size');
  expect(engines.release).toHaveBeenCalledWith(library.files[0].path, false);
  await tap('100 KB', 'radio');
  await tap('Fit under 100 KB');
  expect(engines.pdf.fitPdfUnder.mock.calls[0][0].maxBytes).toBe(100_000);
  expect(await screen.findByText('250 KB → 95 KB · 62% smaller')).toBeVisible();
  expect(screen.getByText(/quality 40, 72 dpi\. Check/)).toBeVisible();
});

test('a result that grew gives way to the original', async () => {
  const { library } = await openTool({ shrunk: 410_000 });
  await tap('Resize');
  expect(await screen.findByText('Already optimized')).toBeVisible();
  expect(library.files).toMatchObject([{ sizeBytes: 400_000 }]);
  expect(screen.queryByText('Compare pages')).toBeNull();
});

test('a size must be readable, and one out of reach reports the smallest', async () => {
  await openTool({ fitted: 61_000 });
  await tap('Fit under', 'radio');
  await type('Size limit', 'tiny');
  expect(await screen.findByText('Enter a number', {}, { timeout: 10_000 })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Resize' })).toBeDisabled();
  await type('Size limit', '20');
  await tap('Fit under 20 KB');
  expect(await screen.findByText('Smallest size reached: 61 KB')).toBeVisible();
});
