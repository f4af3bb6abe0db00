import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { MESSAGES } from '@/constants/messages';

import { onePage, rawPdf } from '../fixtures/rawPdf';
import { NEW_PASSWORD, onDisk, PASSWORD, sample, SAMPLE_JOBS } from '../fixtures/sampleJobs';
import { expect, test } from './support';
import { openPdf } from './support/readers';
import { fraction, pickAt, seededCases } from './support/seeded';

// Not a measure of speed: a job that hangs must fail its test. The slowest case is printed.
const HANG_MS = 60_000;

/** Damage can also change a file's lock, its stated size or what it shows. */
const FITTING = new RegExp(
  [
    ...['unreadable', 'wrongPassword', 'notProtected', 'noText', 'noSubject'].map((code) => `^${MESSAGES[code]}`),
    '^No face found',
    'limit',
  ].join('|'),
);

const LOOPS = [
  { 2: '<</Type/Pages/Count 2/Kids[3 0 R 2 0 R]/MediaBox[0 0 200 200]>>' },
  { 2: '<</Type/Pages/Count 1/Kids[6 0 R]>>', 6: '<</Type/Pages/Parent 2 0 R/Count 1/Kids[2 0 R]>>' },
  { 2: '<</Type/Pages/Parent 2 0 R/Count 1/Kids[3 0 R]>>' },
  { 3: '<</Type/Page/Parent 3 0 R/Contents 4 0 R/Annots[3 0 R]>>' },
];

const HARMS = {
  'cut short': (bytes, [place]) => bytes.subarray(0, Math.floor(place * bytes.length)),
  'bytes flipped': (bytes, places) => flipped(bytes, places, bytes.length),
  'header flipped': (bytes, places) => flipped(bytes, places.slice(0, 2), Math.min(200, bytes.length)),
  misnamed: (bytes) => bytes,
  'looping page tree': (_, [place]) => rawPdf({ ...onePage('Loop'), ...pickAt(LOOPS, place) }),
};

function flipped(bytes, places, span) {
  const copy = Buffer.from(bytes);
  for (const place of places) copy[Math.floor(place * span)] ^= 1 << (Math.round(place * 1e6) % 8);
  return copy;
}

async function original(name, place) {
  if (name.endsWith('.pdf')) return sample(pickAt(['rich.pdf', 'rich.pdf', 'album.pdf', 'locked rich.pdf'], place));
  return sharp(await sample(name))
    .toFormat(pickAt(['jpeg', 'jpeg', 'png', 'webp', 'tiff', 'gif'], place))
    .toBuffer();
}

async function open(output, tool) {
  if (output.endsWith('.txt')) return readFileSync(output, 'utf8');
  if (!output.endsWith('.pdf')) return sharp(output).raw().toBuffer();
  return (await openPdf(output, tool === 'protectPdf' ? NEW_PASSWORD : PASSWORD)).getPage(1);
}

for (const [seed, sampleJob] of SAMPLE_JOBS.entries()) {
  test(`${sampleJob.tool} gives a result or a clear message for damaged inputs, and then works`, async ({
    runJob,
    file,
  }) => {
    test.setTimeout(900_000);
    const job = await onDisk(sampleJob, file);
    const [name] = sampleJob.samples;
    const harms = Object.keys(HARMS).filter((harm) => name.endsWith('.pdf') || harm !== 'looping page tree');
    const arbitrary = fc.record({
      harm: fc.constantFrom(...harms, 'cut short', 'bytes flipped', 'header flipped'),
      kind: fraction,
      places: fc.array(fraction, { minLength: 1, maxLength: 12 }),
    });

    let slowest = 0;
    for (const [number, { harm, kind, places }] of seededCases(arbitrary, seed, { quick: 2, all: 42 }).entries()) {
      const attempt = async () => {
        const damaged = file(
          `${number} "it's" <script> 50% #.. 🙂.docx`,
          HARMS[harm](await original(name, kind), places),
        );
        const { state, message, detail, outputs, ms } = await runJob({ ...job, inputs: job.inputs.with(0, damaged) });
        if (state !== 'succeeded') expect.soft(message, `${damaged}\n${detail}`).toMatch(FITTING);
        for (const output of outputs) await expect.soft(open(output, job.tool), damaged).resolves.toBeTruthy();
        expect.soft(outputs.length > 0).toBe(state === 'succeeded');
        if (harm === 'misnamed' && state === 'failed') expect.soft(message).toBe(MESSAGES.notProtected);
        slowest = Math.max(slowest, ms);
      };
      await test.step(`${number}: ${harm}`, attempt, { timeout: HANG_MS });
    }
    console.log(`${sampleJob.tool}: the slowest damaged input took ${Math.round(slowest)} ms`);
    expect(await runJob(job)).toMatchObject({ state: 'succeeded', detail: undefined });
  });
}
