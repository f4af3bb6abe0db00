import { Job } from '@/services/job/Job';
import { failure } from '@/utils/errors';

import { sampleTool } from '../fakes/sampleTool';
import { fakeServices, outsideFile, PDF_FACTS, restarted } from '../fakes/services';

const settled = () => new Promise(setImmediate);

async function draftOf(names, changes = {}) {
  const services = await fakeServices();
  const tool = sampleTool({
    hasUnsavedWork: (inputs) => inputs.some(({ status }) => status !== 'refused'),
    ...changes,
  });
  const job = new Job(services, tool);
  await job.inputs.add(names.map((name) => outsideFile(services, name)));
  await settled();

  const reopen = async () => {
    const resumed = await Job.resume(await restarted(services), tool);
    await settled();
    return resumed;
  };
  const { storage } = services.device;
  const copies = () => storage.pathsUnder('drafts').filter((path) => path.includes('/inputs/'));
  return { services, storage, job, reopen, copies };
}

const listed = (job) => job.inputs.all.map(({ name, status }) => `${name} ${status}`);

test.each([[[]], [['a.pdf']]])('a kill while a file joins %j leaves no copy of it', async (names) => {
  const { services, storage, job, reopen, copies } = await draftOf(names);
  jest.spyOn(storage, 'read').mockReturnValueOnce(new Promise(() => {}));
  void job.inputs.add([outsideFile(services, 'late.pdf')]);
  await settled();

  const resumed = await reopen();

  expect(resumed?.inputs.all.length).toBe(names.length || undefined);
  expect(copies()).toHaveLength(names.length);
});

test('a kill just after a file was deleted leaves a draft of the others', async () => {
  const { storage, job, reopen } = await draftOf(['a.pdf', 'b.pdf']);
  await storage.remove(job.inputs.all[0].path);

  expect(listed(await reopen())).toEqual(['b.pdf ready']);
});

test('a picker that answers after the user has left replaces nothing, and leaves no copy', async () => {
  const { services, storage, job, reopen, copies } = await draftOf(['a.pdf'], { maxInputs: 1 });
  await job.close();

  await expect(job.inputs.add([outsideFile(services, 'late.pdf')])).rejects.toMatchObject({ code: 'cancelled' });

  expect([storage.outside.size, copies().length]).toEqual([0, 1]);
  expect(listed(await reopen())).toEqual(['a.pdf ready']);
});

test('a file is opened again when the engine dies under it', async () => {
  const { services, job } = await draftOf([]);
  services.engines.pdf.inspectPdf.mockRejectedValueOnce(failure('engineStopped'));

  await job.inputs.add([outsideFile(services, 'a.pdf')]);

  expect(listed(job)).toEqual(['a.pdf ready']);
});

test.each(['engineStopped', 'lowStorage'])('a draft outlasts a visit on which nothing opens: %s', async (code) => {
  const { services, reopen } = await draftOf(['a.pdf']);
  services.engines.pdf.inspectPdf.mockRejectedValue(failure(code));
  const unlucky = await reopen();
  expect(listed(unlucky)).toEqual(['a.pdf refused']);
  await unlucky.close();

  services.engines.pdf.inspectPdf.mockResolvedValue(PDF_FACTS);

  expect(listed(await reopen())).toEqual(['a.pdf ready']);
});

test('what was read out of a protected PDF is never stored, even after that PDF has left the list', async () => {
  const quoting = { hasUnsavedWork: () => true, quotesInputs: ({ note }) => note !== '' };
  const { storage, job } = await draftOf(['a.pdf', 'b.pdf'], quoting);
  const [input] = job.inputs.all;
  await job.inputs.unlock(input, 'open sesame');
  const write = jest.spyOn(storage, 'write');

  job.setOptions({ note: 'salary' });
  job.inputs.remove(input.id);
  await settled();
  expect([job.hasUnsavedWork, job.canKeepDraft]).toEqual([true, false]);
  await job.close();

  expect(write.mock.calls.join()).not.toContain('salary');
  expect(storage.pathsUnder('drafts')).toEqual([]);
});
