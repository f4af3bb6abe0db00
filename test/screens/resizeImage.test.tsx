import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { resizeImage } from '@/features/resizeImage';
import { failure } from '@/utils/errors';

import { fakeServices, outsideFile, writingTask } from '../fakes/services';
import { pick, renderApp, tap, type } from './renderApp';

async function openWith(result = {}, names = ['a.jpg']) {
  const services = await fakeServices();
  const { image } = services.engines;
  image.resizeImage = writingTask(services, { width: 200, height: 150, quality: 80, sizeBytes: 500, ...result });
  image.copyWithoutLocation = writingTask(services, { sizeBytes: 990 });
  await renderApp(services, [resizeImage]);
  await tap('Resize Image');
  await pick(services, ...names);
  return { services, image, lastRequest: () => image.resizeImage.mock.lastCall[0] };
}

test('with the ratio locked, the side typed last decides', async () => {
  const { lastRequest } = await openWith();
  await type('Width', '100');
  await type('Height', '1 200');
  expect(screen.getByLabelText('Width')).toHaveDisplayValue('');
  expect(screen.getByText('1600×1200 px')).toBeVisible();
  await tap('Resize');
  await screen.findByText('Your file is ready');
  expect(lastRequest().size).toEqual({ width: 1600, height: 1200 });
});

test('a problem shows beside its field and holds the job back', async () => {
  const { image, lastRequest } = await openWith();
  await type('Width', 'wide');
  await type('Minimum size', '60');
  await type('Target size', '50');
  await tap('Resize');
  expect(await screen.findByText('Enter a number')).toBeVisible();
  expect(screen.getByText('With this target, the minimum can be up to 48 KB')).toBeVisible();
  expect(image.resizeImage).not.toHaveBeenCalled();

  await tap('Percentage', 'radio');
  await type('Target size', '80,5 kb');
  await tap('Resize');
  await screen.findByText('Your file is ready');
  expect(lastRequest()).toMatchObject({ minBytes: 61_440, maxBytes: 80_500, size: { width: 400, height: 300 } });
});

test('a field that is left shows its value in its own unit', async () => {
  const { lastRequest } = await openWith();
  await type('Target size', '1,5 MB');
  await act(async () => fireEvent(screen.getByLabelText('Target size'), 'blur'));
  expect(screen.getByLabelText('Target size')).toHaveDisplayValue('1500');
  await tap('Resize');
  await screen.findByText('Your file is ready');
  expect(lastRequest().maxBytes).toBe(1_500_000);
});

test('a target out of reach reports the smallest size', async () => {
  await openWith({ sizeBytes: 7300, quality: 10 });
  await type('Width', '3000');
  await type('Target size', '5');
  await tap('Resize');
  expect(await screen.findByText('Smallest size reached: 7.3 KB')).toBeVisible();
});

test('a larger result gives way to the original', async () => {
  const { image } = await openWith({ sizeBytes: 1500 });
  await tap('Resize');
  expect(await screen.findByText('Already optimized')).toBeVisible();
  expect(image.copyWithoutLocation).toHaveBeenCalledTimes(1);
});

test('a HEIC comes out as JPG, even where that is larger', async () => {
  const { services, image } = await openWith({ sizeBytes: 1500 }, []);
  const heic = outsideFile(services, 'a.heic', Buffer.from('\0\0\0\x18ftypheic'.padEnd(1000)));
  getDocumentAsync.mockResolvedValueOnce({ assets: [heic] });
  await tap('Device files');
  await tap('Resize');
  expect(await screen.findByText(/a\.heic grew/)).toBeVisible();
  expect(image.copyWithoutLocation).not.toHaveBeenCalled();
});

test('a picture that fails costs the batch only itself, and counts for no saving', async () => {
  const { services, image } = await openWith({}, ['a.jpg', 'b.jpg']);
  image.resizeImage.mockRejectedValueOnce(failure('unreadable'));
  await tap('Resize');
  expect(await screen.findByText("Left out a.jpg: Can't open this file")).toBeVisible();
  expect(screen.getByText(/^1 KB → /)).toBeVisible();
  expect(services.library.files).toHaveLength(1);
});

test('settings saved under a name are there on the next visit', async () => {
  const { services, lastRequest } = await openWith();
  await tap('Lock ratio', 'switch');
  await type('Width', '200');
  await type('Height', '230');
  await type('Target size', '50');
  await tap('Save these settings');
  await type('Name', 'Exam photo');
  await tap('Save');
  expect(await AsyncStorage.getItem('resizeImageSettings')).toBe(
    '{"format":1,"value":[{"name":"Exam photo","settings":{"widthPx":200,"heightPx":230,"percent":100,"fit":"crop","quality":80,"targetKb":50,"minKb":null,"format":"auto","signature":false}}]}',
  );

  await tap('Back');
  await tap('Resize Image');
  await pick(services, 'b.jpg');
  await tap('Exam photo');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('230');
  await tap('Delete Exam photo');
  expect(screen.queryByText('Saved settings')).toBeNull();
  await tap('Resize');
  await screen.findByText('Your file is ready');
  expect(lastRequest()).toMatchObject({ size: { width: 200, height: 230 }, maxBytes: 50_000 });
});
