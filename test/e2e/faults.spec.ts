import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import sharp from 'sharp';

import { MESSAGES } from '@/constants/messages';

import { NEW_PASSWORD, onDisk, PASSWORD, SAMPLE_JOBS, SENTENCE } from '../fixtures/sampleJobs';
import { expect, test } from './support';
import { openPdf } from './support/readers';
import { runWithFault, storedState } from './support/runWithFault';
import { fraction, pickAt, seededCases } from './support/seeded';

/** How each fault may end a job, besides success where it comes too late to matter. */
const ENDINGS = {
  'kill the app': 'killed',
  'kill the engine': MESSAGES.engineStopped,
  'fill the disk': MESSAGES.lowStorage,
  cancel: 'cancelled',
};
const FAULTS = Object.keys(ENDINGS);

/** The steps at which a fault can still end the job. */
function stepsFor(fault, steps) {
  const lastWrite = steps.findLastIndex(({ needsSpace }) => needsSpace);
  const matters = (at) => ({ 'kill the app': true, 'fill the disk': at <= lastWrite })[fault] ?? steps[at].atWork;
  return [...steps.keys()].filter(matters);
}

async function expectWhole({ mimeType, sizeBytes, sourceTool }, bytes) {
  expect(bytes.length).toBe(sizeBytes);
  if (mimeType === 'txt') expect(bytes.toString().trim()).toBe(SENTENCE);
  else if (mimeType !== 'pdf') await sharp(bytes, { failOn: 'truncated' }).raw().toBuffer();
  else {
    expect(bytes.subarray(-8).toString()).toContain('%%EOF');
    await openPdf(bytes, sourceTool === 'protectPdf' ? NEW_PASSWORD : PASSWORD);
    if (sourceTool !== 'unlockPdf' && !['imageToPdf', 'scan'].includes(sourceTool))
      await expect(openPdf(bytes)).rejects.toThrow(/password/i);
  }
}

async function expectSound({ files, listed, index }, earlier, inputs) {
  const bytesAt = (path) => Buffer.from(files[path], 'base64');
  const under = (folder) =>
    Object.keys(files)
      .filter((path) => path.startsWith(folder))
      .sort();

  expect(earlier.listed.filter(({ path }) => files[path] !== earlier.files[path])).toEqual([]);
  expect(listed.map(({ path }) => path).sort()).toEqual(under('files/'));
  expect(Object.keys(index).sort()).toEqual(listed.map(({ id }) => `file:${id}`).sort());
  for (const file of listed.filter(({ path }) => !earlier.files[path])) await expectWhole(file, bytesAt(file.path));

  expect(under('jobs/')).toEqual([]);
  // A draft holds its own state, and the untouched inputs that the state names.
  const states = under('drafts/').filter((path) => path.includes('/state/'));
  const isDraftInput = (path) =>
    states.map(bytesAt).join().includes(path) && inputs.some((input) => input.equals(bytesAt(path)));
  expect(under('drafts/').filter((path) => !states.includes(path) && !isDraftInput(path))).toEqual([]);
  expect([JSON.stringify(index), ...Object.keys(files).map(bytesAt)].some((stored) => stored.includes('sesame'))).toBe(
    false,
  );
}

for (const [seed, sampleJob] of SAMPLE_JOBS.entries()) {
  test(`${sampleJob.tool} loses and leaks nothing when it is killed, cancelled or out of space`, async ({
    page,
    server,
    file,
    runJob,
  }) => {
    test.setTimeout(900_000);
    const { inputs, ...asked } = await onDisk(sampleJob, file);
    const job = { ...asked, sources: inputs.map((path) => ({ name: basename(path), uri: server.expose(path) })) };
    const clean = await page.evaluate(runWithFault, { job });
    expect(clean.state).toBe('succeeded');
    let earlier = await page.evaluate(storedState);

    const cases = seededCases(fc.record({ place: fraction, delayMs: fc.constantFrom(0, 0, 0, 5, 60) }), seed, {
      quick: 2,
      all: 17,
    });
    let interrupted = 0;
    for (const [number, { place, delayMs }] of cases.entries()) {
      const fault = FAULTS[(seed + number) % FAULTS.length];
      const at = pickAt(stepsFor(fault, clean.steps), place);
      await test.step(`${fault} ${delayMs} ms after step ${at}`, async () => {
        const { state, message, struckAtWork } = await page.evaluate(runWithFault, { job, fault, at, delayMs });
        expect([ENDINGS[fault], 'succeeded']).toContain(state === 'failed' ? message : state);
        if (fault === 'cancel' && struckAtWork) expect(state).toBe('cancelled');
        if (state !== 'succeeded') interrupted++;

        await page.reload();
        await page.waitForFunction('window.jobs');
        const now = await page.evaluate(storedState);
        await expectSound(
          now,
          earlier,
          inputs.map((path) => readFileSync(path)),
        );
        earlier = now;
      });
    }
    console.log(`${sampleJob.tool}: ${interrupted} of ${cases.length} faults ended the job`);
    expect(interrupted).toBeGreaterThanOrEqual(Math.floor(cases.length / 3));
    expect((await runJob({ inputs, ...asked })).state).toBe('succeeded');
  });
}
