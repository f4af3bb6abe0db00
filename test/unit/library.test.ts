import AsyncStorage from '@react-native-async-storage/async-storage';

import { addOutputs } from '../fakes/sampleTool';
import { fakeServices, restarted } from '../fakes/services';

const DAY = 86_400_000;

test('outputs of one second get " (n)" and keep their order after a restart', async () => {
  const services = await fakeServices();
  const added = await addOutputs(services, 'pdf', 'pdf', 'pdf');
  expect(added.map(({ name }) => name.replace(/\d{8}_\d{6}/, 'T'))).toEqual([
    'mergePdf_T.pdf',
    'mergePdf_T (1).pdf',
    'mergePdf_T (2).pdf',
  ]);
  expect((await restarted(services)).library.files).toEqual(added);
});

test('a damaged index is rebuilt from the folder, with the names that the user gave', async () => {
  const services = await fakeServices();
  const [renamed, plain, gone] = await addOutputs(services, 'pdf', 'txt', 'png');
  await services.library.rename(renamed, '50% #1 🙂');
  await services.device.storage.remove(gone.path);
  await AsyncStorage.setItem(`file:${renamed.id}`, '{"form');
  await AsyncStorage.removeItem(`file:${plain.id}`);
  expect((await restarted(services)).library.files.map(({ name }) => name)).toEqual(['50% #1 🙂.pdf', plain.name]);
  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});

test('outputs that can’t be indexed are not left behind', async () => {
  const services = await fakeServices();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk is full'));
  await expect(addOutputs(services, 'pdf', 'pdf')).rejects.toThrow('full');
  expect(services.device.storage.pathsUnder('files')).toEqual([]);
});

test.each([
  [0, 3],
  [30, 2],
  [7, 1],
])('a retention of %d days keeps %d of the files that are 6, 8 and 31 days old', async (historyRetentionDays, kept) => {
  const services = await fakeServices();
  const now = Date.now();
  for (const age of [6, 8, 31]) {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(now - age * DAY);
    await addOutputs(services, 'pdf');
    clock.mockRestore();
  }
  await services.settings.save({ ...services.settings.store.getState(), historyRetentionDays });
  expect((await restarted(services)).library.files).toHaveLength(kept);
  expect(services.device.storage.pathsUnder('files')).toHaveLength(kept);
});
