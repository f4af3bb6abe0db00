import { screen } from '@testing-library/react-native';

import { pdfToJpg } from '@/features/pdfToJpg';
import { failure } from '@/utils/errors';

import { fakeServices } from '../fakes/services';
import { pick, renderApp, tap, type } from './renderApp';

async function openTool() {
  const services = await fakeServices();
  await renderApp(services, [pdfToJpg]);
  await tap('PDF to JPG');
  await pick(services, 'five.pdf');
  return services;
}

test('typed and tapped pages stay in step, and another PDF starts with all of its own', async () => {
  const services = await openTool();
  await type('Pages', '1 – 2');
  await tap('Page 4', 'checkbox');
  expect(screen.getByLabelText('Pages')).toHaveDisplayValue('1-2, 4');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);

  await type('Pages', '4-6');
  expect(screen.getByText('There is no page 6. This PDF has 5 pages.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();

  await pick(services, 'other.pdf');
  expect(await screen.findByRole('button', { name: 'Export 5 pages' })).toBeEnabled();
});

test('a damaged page is named', async () => {
  const services = await openTool();
  services.engines.pdf.renderPdfPage = () => Promise.reject(failure('unreadable'));
  await type('Pages', '3');
  await tap('Export 1 page');
  expect(await screen.findByText("Can't open this file: page 3 is damaged")).toBeVisible();
});
