import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { TOOLS } from '@/app/tools';

import { fakeServices, outsideFile } from '../fakes/services';
import { renderApp, tap } from './renderApp';

const FOR_IMAGES = ['Scan', 'Image to PDF', 'Image to Text', 'Resize Image', 'Background remove'];
const REWRITERS = ['Merge PDF', 'Edit PDF', 'Resize PDF', 'Protect PDF', 'Unlock PDF'];

test.each([
  [['a.pdf'], [...REWRITERS, 'PDF to JPG', 'Image to Text']],
  [
    ['a.pdf', 'b.pdf'],
    ['Merge PDF', 'Image to Text'],
  ],
  [['a.jpg'], [...FOR_IMAGES, 'Passport Photo']],
  [['a.jpg', 'b.jpg'], FOR_IMAGES],
  [['a.pdf', 'b.jpg'], ['Image to Text']],
])('sharing %j offers the tools that take them, and no others', async (names, titles) => {
  const services = await fakeServices();
  await renderApp(services, TOOLS);
  const [receive] = services.device.onIncomingFiles.mock.lastCall;
  await act(async () => receive(names.map((name) => outsideFile(services, name))));
  await screen.findByText(/^Open .* in$/);
  // Each also has its tile on Home.
  const offered = TOOLS.filter(({ title }) => screen.getAllByRole('button', { name: title }).length > 1).map(
    ({ title }) => title,
  );
  expect(offered.sort()).toEqual([...titles].sort());
});

test.each(REWRITERS)('%s refuses a PDF over 500 MB without copying it', async (title) => {
  const services = await fakeServices();
  const adopt = jest.spyOn(services.device.storage, 'adopt');
  await renderApp(services, TOOLS);
  await tap(title);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ ...outsideFile(services, 'huge.pdf'), size: 500_000_001 }] });
  await tap('Device files');
  expect(await screen.findByText(/the limit is 500 MB/)).toBeVisible();
  expect(adopt).not.toHaveBeenCalled();
});
