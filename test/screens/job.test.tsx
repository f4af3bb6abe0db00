import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import Combine from 'lucide-react-native/icons/combine';

import { InputPicker, ToolLayout } from '@/features/job';
import { failure } from '@/utils/errors';

import { addOutputs, sampleTool } from '../fakes/sampleTool';
import { fakeServices, PDF_BYTES, PDF_FACTS } from '../fakes/services';
import { pick, renderApp, tap, type } from './renderApp';

function Screen() {
  return (
    <ToolLayout action="Run">
      <InputPicker />
    </ToolLayout>
  );
}

async function openTool(changes = {}, services?) {
  services ??= await fakeServices();
  await renderApp(services, [
    sampleTool({ title: 'Sample', line: 'A line', icon: Combine, hue: 'create', Screen, ...changes }),
  ]);
  await tap('Sample');
  return services;
}

test('Result shows the saving, and shares under the name that the user gave', async () => {
  const services = await openTool();
  await pick(services, 'a.pdf');
  await tap('Run');
  expect(await screen.findByText('1 KB → 250 B · 75% smaller')).toBeVisible();

  await tap(/^Rename mergePdf_/);
  await type('Name', 'a/b');
  await tap('Rename');
  expect(await screen.findByText('A name can’t contain "/"')).toBeVisible();
  await type('Name', 'Lease.PDF');
  await tap('Rename');
  await tap('Share');
  expect(services.device.share).toHaveBeenCalledWith([expect.objectContaining({ name: 'Lease.pdf' })]);
  await tap('Save to device');
  expect(await screen.findByText('Saved to Pocketfold')).toBeVisible();
});

test('a protected, signed input asks for its password and says what will happen to both', async () => {
  const services = await openTool();
  services.engines.pdf.inspectPdf = async ({ password }) => {
    if (password !== 'secret') throw failure('wrongPassword');
    return { ...PDF_FACTS, protection: 'password', signed: true };
  };
  await pick(services, 'deed.pdf');
  await type('Password', 'wrong');
  await tap('Continue');
  expect(await screen.findByText('Incorrect password')).toBeVisible();
  await type('Password', 'secret');
  await tap('Continue');
  expect(await screen.findByText(/stays protected.*deed\.pdf/)).toBeVisible();
  expect(screen.getByText(/digital signature of deed\.pdf will be lost/)).toBeVisible();
});

test('Progress shows the step and percentage, and Adjust after Cancel keeps the inputs', async () => {
  const services = await openTool({ run: ({ control }) => new Promise(() => control.onProgress(0.4, 'Joining')) });
  await pick(services, 'a.pdf');
  await tap('Run');
  expect(await screen.findByText('40%')).toBeVisible();
  expect(screen.getByText('Joining')).toBeVisible();
  await tap('Cancel');
  expect(await screen.findByText('Canceled')).toBeVisible();
  await tap('Adjust');
  expect(screen.getByText('a.pdf')).toBeVisible();
});

test('a job that lacked room can be tried again in one tap', async () => {
  const services = await openTool();
  await pick(services, 'a.pdf');
  services.device.storage.free = 0;
  await tap('Run');
  await screen.findByText(/^Not enough free storage/);
  services.device.storage.free = 1e6;
  await tap('Try again');
  expect(await screen.findByText('Your file is ready')).toBeVisible();
});

test('Use in another tool opens it with the output picked', async () => {
  const services = await openTool();
  await pick(services, 'a.pdf');
  await tap('Run');
  await screen.findByText('Your file is ready');
  await services.device.storage.write(services.library.files[0].path, PDF_BYTES);
  await tap('Use in another tool');
  await tap('Sample');
  await tap('Run');
  await waitFor(() => expect(services.library.files).toHaveLength(2));
  const [second, first] = services.library.files;
  expect((await services.device.storage.readText(second.path)).trim()).toBe(first.name);
});

test('the app’s own files are picked in the order tapped, and buttons reorder them', async () => {
  const services = await fakeServices();
  const [a, b, c] = await addOutputs(services, 'pdf', 'pdf', 'pdf');
  await openTool({}, services);
  await tap('Pocketfold files');
  for (const { name } of [c, a, b]) await tap(name, 'checkbox');
  await tap('Add 3 files');
  await tap(b.name);
  await tap('Move up');
  await tap('Run');
  await screen.findByText('Your file is ready');
  expect((await services.device.storage.readText(services.library.files[0].path)).trim()).toBe(
    [c.name, b.name, a.name].join(),
  );
});

test('refused file access is explained, with Open Settings', async () => {
  const services = await openTool();
  getDocumentAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await tap('Device files');
  expect(await screen.findByText('File access is off')).toBeVisible();
  await tap('Open Settings');
  expect(services.device.openSettings).toHaveBeenCalled();
});

test('leaving unsaved work asks first, and a kept draft comes back', async () => {
  const services = await openTool({ hasUnsavedWork: (inputs) => inputs.length > 0 });
  await pick(services, 'a.pdf');
  await tap('Back');
  await tap('Keep draft');
  await tap('Sample');
  expect(await screen.findByText('a.pdf')).toBeVisible();
  await tap('Back');
  await tap('Discard');
  await waitFor(() => expect([...services.device.storage.files.keys()]).toEqual([]));
});

test('leaving doesn’t promise a draft that couldn’t be stored', async () => {
  const services = await openTool({ hasUnsavedWork: (inputs) => inputs.length > 0 });
  await pick(services, 'a.pdf', 'b.pdf');
  jest.spyOn(services.device.storage, 'write').mockRejectedValue(new Error('ENOSPC'));
  await tap('Remove b.pdf');
  expect(await screen.findByText('Your draft isn’t being kept: storage is full')).toBeVisible();
  await tap('Back');
  expect(await screen.findByText(/^A draft would lack your latest changes/)).toBeVisible();
});

test('while the system fetches picked files the picker shows a wait, and then its sources again', async () => {
  await openTool();
  let finish;
  getDocumentAsync.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await tap('Device files');
  expect(await screen.findByLabelText('Getting your files')).toBeVisible();
  finish({ assets: null });
  expect(await screen.findByText('Device files')).toBeVisible();
});
