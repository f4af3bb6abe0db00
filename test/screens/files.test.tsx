import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addOutputs } from '../fakes/sampleTool';
import { fakeServices, restarted } from '../fakes/services';
import { renderApp, tap, type } from './renderApp';

const listed = () => screen.queryAllByText(/\.(pdf|jpg|png|txt)$/).map((name) => name.props.children);

test('Home starts empty', async () => {
  await renderApp(await fakeServices());
  expect(screen.getByText('No files yet — pick a tool to start')).toBeVisible();
});

test('Home lists five recent files, and one opens File detail', async () => {
  const services = await fakeServices();
  const [text] = await addOutputs(services, 'txt', 'pdf', 'pdf', 'pdf', 'pdf', 'pdf');
  await renderApp(services);
  expect(listed()).toHaveLength(5);
  await tap(text.name);
  expect(await screen.findByText('content')).toBeVisible();
  await tap('Open with');
  expect(services.device.openWith).toHaveBeenCalledWith(text);
});

test('Files filters by type, and searches names whatever their case, accents and digits', async () => {
  const services = await fakeServices();
  const [pdf, jpeg, png] = await addOutputs(services, 'pdf', 'jpeg', 'png', 'txt');
  await services.library.rename(pdf, 'Résumé 2027');
  await renderApp(services);
  await tap('Files', 'tab');
  await tap('Image', 'radio');
  expect(listed().sort()).toEqual([jpeg.name, png.name]);
  await type('Search by name', ' RESUME ٢٠٢٧');
  expect(screen.getByText('No files match')).toBeVisible();
  await tap('All', 'radio');
  expect(listed()).toEqual(['Résumé 2027.pdf']);
});

test('a long press offers Rename, which rejects an empty name', async () => {
  const services = await fakeServices();
  const [file] = await addOutputs(services, 'jpeg');
  await renderApp(services);
  await tap('Files', 'tab');
  fireEvent(await screen.findByText(file.name), 'longPress');
  await tap('Rename');
  await type('Name', ' ');
  await tap('Rename');
  expect(await screen.findByText('Enter a name')).toBeVisible();
  await type('Name', 'me.jpeg');
  await tap('Rename');
  expect(await screen.findByText('me.jpg')).toBeVisible();
});

test('several files are shared and deleted in one action', async () => {
  const services = await fakeServices();
  const [a, b, c] = await addOutputs(services, 'pdf', 'pdf', 'txt');
  await renderApp(services);
  await tap('Files', 'tab');
  await tap('Select');
  for (const { name } of [a, c]) await tap(name, 'checkbox');
  await tap('Share');
  expect(services.device.share).toHaveBeenCalledWith([a, c]);
  await tap('Delete');
  await tap('Delete');
  expect([...services.device.storage.files.keys()]).toEqual([b.path]);
});

test('Delete waits for a Save to device that is still reading the files', async () => {
  const services = await fakeServices();
  const { storage, save } = services.device;
  await addOutputs(services, 'jpeg', 'jpeg');
  let finishSaving;
  save.mockReturnValue(new Promise((resolve) => (finishSaving = resolve)));
  await renderApp(services);
  await tap('Files', 'tab');
  for (const button of ['Select', 'Select all', 'Save to device', 'Delete', 'Delete']) await tap(button);
  expect(storage.files.size).toBe(2);

  await act(async () => finishSaving('your photo library'));
  await waitFor(() => expect(storage.files.size).toBe(0));
});

test('a delete that ends late doesn’t close the next screen', async () => {
  const services = await fakeServices();
  const [first, second] = await addOutputs(services, 'jpeg', 'txt');
  let finishSaving;
  services.device.save.mockReturnValue(new Promise((resolve) => (finishSaving = resolve)));
  await renderApp(services);
  for (const button of [first.name, 'Save to device', 'Delete']) await tap(button);
  const [inDialog] = screen.getAllByRole('button', { name: 'Delete' });
  await act(async () => void fireEvent.press(inDialog));
  for (const button of ['Back', second.name]) await tap(button);

  await act(async () => finishSaving('your photo library'));
  await waitFor(() => expect(services.library.files).toEqual([second]));
  expect(screen.getByText('content')).toBeVisible();
});

test('selecting can be ended after the last file was deleted elsewhere', async () => {
  const services = await fakeServices();
  const files = await addOutputs(services, 'pdf');
  await renderApp(services);
  await tap('Files', 'tab');
  await tap('Select');
  await act(() => services.library.remove(files));
  await tap('Done');
  expect(screen.queryByText('0 selected')).toBeNull();
});

test('Settings tells the storage used', async () => {
  const services = await fakeServices();
  await addOutputs(services, 'txt', 'pdf');
  await renderApp(services);
  await tap('Settings', 'tab');
  expect(await screen.findByHintText('14 B in 2 files')).toBeVisible();
});

test('settings survive a restart, and an erased folder name comes back whole', async () => {
  const services = await fakeServices();
  await renderApp(services);
  await tap('Settings', 'tab');
  expect(screen.getByText('All processing stays on this device')).toBeVisible();
  await type('Output folder name', 'Forms ');
  fireEvent(screen.getByLabelText('Output folder name'), 'blur');
  for (const erased of ['Fo', 'F', '', '..']) await type('Output folder name', erased);
  await tap('Raise default jpg quality');
  await tap('30 days', 'radio');
  expect((await restarted(services)).settings.store.getState()).toEqual({
    exportFolderName: 'Forms',
    defaultJpgQuality: 85,
    historyRetentionDays: 30,
  });
});
