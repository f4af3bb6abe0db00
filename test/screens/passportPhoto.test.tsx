import { screen } from '@testing-library/react-native';

import { passportPhoto } from '@/features/passportPhoto';
import { AppError } from '@/utils/errors';

import { measuredPortrait } from '../fakes/portraits';
import { fakeServices, writingTask } from '../fakes/services';
import { pick, renderApp, tap, type } from './renderApp';

async function openWith(measurePortrait = async () => measuredPortrait()) {
  const services = await fakeServices();
  const { image } = services.engines;
  const size = { width: 600, height: 600 };
  Object.assign(image, {
    measurePortrait,
    previewPortrait: image.previewImage,
    drawPortrait: writingTask(services, size),
    resizeImage: writingTask(services, { ...size, sizeBytes: 500 }),
  });
  await renderApp(services, [passportPhoto]);
  await tap('Passport Photo');
  await pick(services, 'me.jpg');
  return async () => {
    await tap('Save');
    await screen.findByText('Your file is ready');
    return { drawn: image.drawPortrait.mock.lastCall[0], encoded: image.resizeImage.mock.lastCall[0] };
  };
}

test('a photo without exactly one face can’t be saved', async () => {
  await openWith(() => Promise.reject(new AppError('manyFaces', 'More than one face found.')));
  expect(await screen.findByText('More than one face found.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('advice to retake doesn’t block saving', async () => {
  const save = await openWith(async () => measuredPortrait({ beside: 220 }));
  expect(await screen.findByText(/too tight at the sides/)).toBeVisible();
  await tap('Keep original', 'radio');
  expect((await save()).drawn.cutOut).toBe(false);
});

test('buttons move the photo and the lines, and the saved crop is the one shown', async () => {
  const save = await openWith();
  await tap(/^India/, 'radio');
  await tap('Adjust crop');
  await tap('Chin', 'radio');
  await tap('Move up');
  expect(screen.getByText('Head 36.6 mm, within 36–38 mm')).toBeVisible();
  await tap('Reset');
  await tap('Photo', 'radio');
  await tap('Zoom in');
  await tap('Zoom in');
  await tap('Back');
  expect(await screen.findByText('Head 38.5 mm, over 36–38 mm')).toBeVisible();
  const { drawn } = await save();
  expect((400 / drawn.crop.h) * 45).toBeCloseTo(38.5, 1);
});

test('a custom size and a KB range reach the engine, and a sheet leaves the range out', async () => {
  const save = await openWith();
  await tap('Custom size', 'radio');
  await tap('Pixels', 'radio');
  expect(screen.getByLabelText('Width')).toHaveDisplayValue('413');
  await type('Width', '200');
  await type('Height', '23');
  await tap('Save');
  expect(await screen.findByText('Enter 60 to 2,400 px')).toBeVisible();
  await type('Height', '230');
  await type('Target size', '50');
  expect(await save()).toMatchObject({
    drawn: { size: { width: 200, height: 230 } },
    encoded: { maxBytes: 50_000, dpi: 300 },
  });

  await tap('Adjust');
  await tap(/^4×6 inch sheet/, 'radio');
  expect((await save()).encoded.maxBytes).toBeNull();
  expect(screen.getByText(/^Print it at 100%/)).toBeVisible();
});
