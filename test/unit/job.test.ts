import { Job } from '@/services/job/Job';
import { receiveFiles } from '@/services/job/receiveFiles';
import { failure } from '@/utils/errors';

import { sampleTool } from '../fakes/sampleTool';
import { fakeServices, JPEG_BYTES, outsideFile, PDF_BYTES, PDF_FACTS, restarted } from '../fakes/services';

async function jobWith(changes = {}) {
  const services = await fakeServices();
  const job = new Job(services, sampleTool(changes));
  await job.inputs.add([outsideFile(services, 'a.pdf')]);
  return { services, job, storage: services.device.storage };
}

test('a job ends in a final state, which only a new job leaves', async () => {
  const { job } = await jobWith();
  const { id } = job.record;
  const states = [job.record.state];
  job.store.subscribe(({ state }) => state !== states.at(-1) && states.push(state));
  await job.start();
  await job.start();
  job.adjust();
  expect(states).toEqual(['configuring', 'running', 'succeeded', 'idle', 'configuring']);
  expect(job.record.id).not.toBe(id);
});

test('a closed job leaves only its output', async () => {
  const { services, job, storage } = await jobWith();
  expect(storage.outside.size).toBe(0);
  await job.start();
  await job.close();
  expect([...storage.files.keys()]).toEqual([services.library.files[0].path]);
});

test('files are told by their bytes, and a bad one blocks only itself', async () => {
  const { services, job } = await jobWith({ maxInputs: 4 });
  await job.inputs.add([
    outsideFile(services, 'page.pdf', '<html>'),
    outsideFile(services, 'photo.pdf', JPEG_BYTES),
    outsideFile(services, 'scan.jpg', PDF_BYTES),
    outsideFile(services, 'extra.pdf'),
  ]);
  await job.start();
  expect(job.record.result.warnings).toEqual([
    "Left out page.pdf: Can't open this file",
    'Left out photo.pdf: This is an image, and this tool takes PDFs',
    'Left out extra.pdf: This tool takes up to 4 files at a time',
  ]);
});

test('a bad file from another app doesn’t take a good one’s place', async () => {
  const { services, job, storage } = await jobWith({ maxInputs: 1 });
  const shared = [outsideFile(services, 'bad.pdf', '<html>'), outsideFile(services, 'good.pdf')];
  await job.inputs.add((await receiveFiles(storage, shared)).sources);
  expect(job.inputs.all.map(({ name, status }) => `${name} ${status}`)).toEqual(['good.pdf ready', 'bad.pdf refused']);
});

test.each([
  [1999, 'failed'],
  [2000, 'succeeded'],
])('with %d bytes free, a job on 1,000 has %s', async (free, state) => {
  const { job, storage } = await jobWith();
  storage.free = free;
  await job.start();
  expect(job.record.state).toBe(state);
});

test('Cancel ends a tool that never answers, and deletes what it wrote', async () => {
  const { job, storage } = await jobWith({
    async run({ storage, scratchPath }) {
      await storage.write(scratchPath('pdf'), 'half');
      job.cancel();
      await new Promise(() => {});
    },
  });
  await job.start();
  expect(job.record.state).toBe('cancelled');
  expect([...storage.files.keys()]).toEqual([job.inputs.all[0].path]);
});

test('a disk that fills during the job is named as the cause', async () => {
  const { job } = await jobWith({ run: () => Promise.reject(new Error('write failed: ENOSPC')) });
  await job.start();
  expect(job.record.error.code).toBe('lowStorage');
});

test('a draft survives a kill without its password, and goes once the job succeeds', async () => {
  const services = await fakeServices();
  services.engines.pdf.inspectPdf = async ({ password }) =>
    password ? { ...PDF_FACTS, protection: 'password' } : Promise.reject(failure('wrongPassword'));
  const tool = sampleTool({ hasUnsavedWork: (_, { note }) => note !== '' });
  const job = new Job(services, tool);
  const [input] = await job.inputs.add([outsideFile(services, 'a.pdf')]);
  await job.inputs.unlock(input, 'open sesame');
  job.setOptions({ note: 'keep me' });
  await new Promise(setImmediate);
  expect([...services.device.storage.files.values()].join()).not.toContain('sesame');

  const resumed = await Job.resume(await restarted(services), tool);
  await new Promise(setImmediate);
  expect([resumed.record.options.note, resumed.inputs.all[0].status]).toEqual(['keep me', 'locked']);
  await resumed.inputs.unlock(input, 'open sesame');
  await resumed.start();
  await resumed.close();
  expect(services.device.storage.pathsUnder('drafts')).toEqual([]);
  expect(services.engines.release).toHaveBeenCalledWith(expect.stringMatching(/^drafts/), true);
});

test('a PDF whose size shows only once it is copied is still refused before the engine reads it', async () => {
  const { services, job, storage } = await jobWith({ protection: 'kept' });
  jest.spyOn(storage, 'size').mockResolvedValueOnce(500_000_001);
  const [input] = await job.inputs.add([outsideFile(services, 'huge.pdf')]);
  expect(input.error.message).toBe('Too large: the limit is 500 MB of PDF at a time');
  expect(services.engines.pdf.inspectPdf).toHaveBeenCalledTimes(1);
});
