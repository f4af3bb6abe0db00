import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { scan } from '@/features/scan';
import { frameQuad } from '@/utils/quad';

import { lens } from '../fakes/camera';
import { fakeServices, outsideFile, writingTask } from '../fakes/services';
import { renderApp, tap } from './renderApp';

jest.mock('expo-camera', () => jest.requireActual('../fakes/camera'));
jest.mock('expo-image-manipulator', () => jest.requireActual('../fakes/camera'));

const CORNERS = frameQuad({ width: 0.8, height: 0.9 });

/** The camera starts once its space is laid out. */
async function layOutCamera() {
  fireEvent(await screen.findByLabelText('Camera preview'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 600 } },
  });
}

async function openScan({ granted = true } = {}) {
  const services = await fakeServices();
  const { image } = services.engines;
  Object.assign(image, {
    outlinePage: async () => CORNERS,
    findPageCorners: jest.fn(async () => CORNERS),
    previewScanPage: image.previewImage,
    writeScanPage: writingTask(services, { width: 2100, height: 2970 }),
  });
  AppState.currentState = 'active';
  Object.assign(lens, { granted, requests: [], photo: jest.fn(() => outsideFile(services, 'photo.jpg')) });
  await renderApp(services, [scan]);
  await tap('Scan');
  if (granted) await layOutCamera();
  return services;
}

async function savedPages({ engines }) {
  await tap('Finish');
  await tap('Save as images');
  await screen.findByText('Save to device');
  return engines.image.writeScanPage.mock.calls.map(([request]) => request);
}

test('with the camera refused, Scan explains why it needs it and opens Settings', async () => {
  const { device } = await openScan({ granted: false });
  expect(await screen.findByText(/needs the camera to scan pages/)).toBeVisible();
  await tap('Open Settings');
  expect(device.openSettings).toHaveBeenCalled();
});

test('the camera looks at a small size, shoots at full size, and releases every frame', async () => {
  await openScan();
  await tap('Capture');
  await screen.findByText('Captured. Next page?');
  await tap('Flashlight', 'switch');
  await tap('Capture');
  await tap('Review 2 pages');

  expect(lens.requests[0]).toBe('look at 640x480');
  expect(lens.requests.filter((request) => request.startsWith('shot'))).toEqual([
    'shot at Photo',
    'shot at Photo, lit',
  ]);
  await waitFor(() => expect(lens.unreleased).toBe(0));
});

test('a retaken page keeps its place and filter, and a failed retake loses nothing', async () => {
  const services = await openScan();
  await tap('Capture');
  await tap('Capture');
  await tap('Review 2 pages');
  await tap('B/W', 'radio');
  await tap('Retake');
  await layOutCamera();
  lens.photo.mockRejectedValueOnce(new Error('Image could not be captured'));
  await tap('Capture');
  expect(await screen.findByText("The camera didn't take the photo. Try again.")).toBeVisible();
  await tap('Capture');

  const pages = await savedPages(services);
  const [, second, retaken] = services.engines.image.findPageCorners.mock.calls.map(([{ path }]) => path);
  expect(pages).toMatchObject([
    { path: retaken, filter: 'bw' },
    { path: second, filter: 'original' },
  ]);
});

test('a filter goes to all pages, a corner moves by button, and a deleted page is not saved', async () => {
  const services = await openScan();
  await tap('Capture');
  await tap('Capture');
  await tap('Review 2 pages');
  await tap('Grayscale', 'radio');
  await tap('Apply filter to all');
  await tap('Delete');
  await tap('Delete page');
  await tap('Rotate');
  await tap('Corners');
  await tap('Move right');
  await tap('Done');

  expect(await savedPages(services)).toMatchObject([
    { filter: 'gray', rotation: 90, corners: [{ x: 0.005, y: 0 }, ...CORNERS.slice(1)] },
  ]);
});
