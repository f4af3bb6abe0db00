import { screen } from '@testing-library/react-native';

import { imageToPdf } from '@/features/imageToPdf';
import { mmToPoints } from '@/utils/geometry';

import { fakeServices, writingTask } from '../fakes/services';
import { pick, renderApp, tap } from './renderApp';

async function openWith(...names) {
  const services = await fakeServices();
  services.engines.pdf.buildPdf = writingTask(services, { pageCount: names.length });
  await renderApp(services, [imageToPdf]);
  await tap('Image to PDF');
  await pick(services, ...names);
  return services.engines.pdf.buildPdf;
}

test('the chosen size, margin and turn reach the PDF', async () => {
  const buildPdf = await openWith('a.jpg', 'b.jpg');
  await tap('Letter', 'radio');
  await tap('20 mm', 'radio');
  await tap('Rotate b.jpg');
  await tap('Create');
  expect(await screen.findByText('Result')).toBeVisible();
  expect(buildPdf.mock.calls[0][0].pages).toMatchObject([
    { width: 792, height: 612, pictures: [{ rotation: 0, rect: { y: expect.closeTo(mmToPoints(20)) } }] },
    { width: 612, height: 792, pictures: [{ rotation: 90, rect: { x: expect.closeTo(mmToPoints(20)) } }] },
  ]);
});

test('the preview follows the choices, and Fit to image offers only those that apply', async () => {
  await openWith('a.jpg', 'b.jpg', 'c.jpg');
  await tap('2', 'radio');
  expect(screen.getByLabelText('Page 2 of 2')).toBeVisible();
  await tap('Fit to image', 'radio');
  expect(screen.getByLabelText('Page 1 of 3')).toBeVisible();
  expect(screen.queryByText('Orientation')).toBeNull();
});

test('a long list folds above the choices, and its hidden images reach the PDF', async () => {
  const buildPdf = await openWith('a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg');
  expect(screen.queryByText('e.jpg')).toBeNull();
  await tap('Show all 5 files');
  expect(screen.getByText('e.jpg')).toBeOnTheScreen();
  await tap('Show fewer');
  await tap('Create');
  expect(await screen.findByText('Result')).toBeVisible();
  expect(buildPdf.mock.calls[0][0].pages).toHaveLength(5);
});

test('a refused file is never folded away', async () => {
  await openWith('a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.pdf');
  expect(await screen.findByText('This is a PDF, and this tool takes images')).toBeOnTheScreen();
});
