import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { TOOLS } from '@/app/tools';
import { createSavedSignature } from '@/features/editPdf/services/savedSignature';
import { createSavedSettings } from '@/features/resizeImage/services/savedSettings';
import { Job } from '@/services/job/Job';

import { fakeServices, restarted } from '../fakes/services';
// What the first release stored. It never changes: a later format gets a migration and a fixture of its own.
import stored from '../fixtures/storedFormat1.json';

async function startOnFormat1() {
  const services = await fakeServices();
  await AsyncStorage.multiSet(Object.entries(stored.asyncStorage));
  for (const [path, content] of Object.entries(stored.files)) await services.device.storage.write(path, content);
  return restarted(services);
}

async function loaded(value) {
  await value.load();
  return value.store.getState();
}

test('format 1’s files and settings open whole', async () => {
  const { library, settings } = await startOnFormat1();
  expect(library.files).toMatchObject([
    { name: 'Lease 50% 🙂.pdf', sourceTool: 'mergePdf', pageCount: 5, updatedAt: 1_799_400_009_000 },
    { name: 'passportPhoto_20270107_053320.jpg', widthPx: 600, heightPx: 600 },
  ]);
  expect(settings.store.getState()).toEqual({
    defaultJpgQuality: 65,
    historyRetentionDays: 0,
    exportFolderName: 'Forms',
  });
  expect(await loaded(createSavedSignature())).toEqual([
    [
      { x: 1, y: 2 },
      { x: 30, y: 12 },
    ],
  ]);
  expect(await loaded(createSavedSettings())).toMatchObject([{ name: 'Exam', settings: { widthPx: 200, minKb: 20 } }]);
});

test('a file from each of format 1’s tools is listed, under a tool that still exists', async () => {
  const ids =
    'imageToPdf pdfToJpg bgRemove scan resizePdf resizeImage mergePdf ocr unlockPdf protectPdf editPdf passportPhoto';
  const services = await fakeServices();
  for (const id of ids.split(' '))
    await services.device.storage.write(`files/${id}-1799400000000-00000-a1.pdf`, '%PDF');
  const makers = (await restarted(services)).library.files.map(({ sourceTool }) => sourceTool);
  expect(TOOLS.filter(({ id }) => makers.includes(id))).toHaveLength(12);
});

test.each([
  ['scan', { filter: 'bw', edits: { in1: { rotation: 90 } } }],
  ['editPdf', { annotations: [{ text: 'Seen' }], fieldValues: [{ name: 'total', values: ['12'] }] }],
  ['ocr', { text: 'Déjà vu' }],
  ['bgRemove', { squarePx: 1600, strokes: { in1: [{ mode: 'erase' }] } }],
])('format 1’s %s draft resumes', async (toolId, options) => {
  const job = await Job.resume(
    await startOnFormat1(),
    TOOLS.find(({ id }) => id === toolId),
  );
  await waitFor(() => expect(job.inputs.all).toMatchObject([{ id: 'in1', status: 'ready' }]));
  expect(job.record.options).toMatchObject(options);
  expect(job.hasUnsavedWork).toBe(true);
});
