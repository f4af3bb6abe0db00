import { readFileSync } from 'node:fs';

import { numberedPdf } from '../fixtures/basics';
import { CIPHERS, protectedPdf } from '../fixtures/protectedPdf';
import { onePage, rawPdf, rawStream, shownText } from '../fixtures/rawPdf';
import { expect, test } from './support';
import { fileKeyOf } from './support/fileKey';
import { colorNameAt, openPdf, pageTexts, renderPage } from './support/readers';

test('a protected copy needs its password, and Unlock takes only that one', async ({ app, file }) => {
  await app.tap('Protect PDF');
  await app.pick([file('lease.pdf', await numberedPdf('Lease', 2))]);
  await app.type('New password', 'abcd1234');
  await app.type('Confirm password', 'abcd1234');
  await app.snap('protect');
  await app.run('Protect PDF');
  await app.snap('protect-result');
  const [locked] = await app.delivered();
  await expect(openPdf(locked.bytes)).rejects.toThrow(/password/i);
  expect(await pageTexts(await openPdf(locked.bytes, 'abcd1234'))).toEqual(['Lease 1', 'Lease 2']);

  await app.tap('Use in another tool');
  await app.tap('Unlock PDF');
  await app.enterPassword('wrong');
  await expect(app.text('Incorrect password')).toBeVisible();
  await app.snap('unlock-wrong');
  await app.enterPassword('abcd1234');
  await expect(app.text('Password accepted')).toBeVisible();
  await app.snap('unlock');
  await app.run('Unlock PDF');
  const [unlocked] = await app.delivered();
  expect(await pageTexts(await openPdf(unlocked.bytes))).toEqual(['Lease 1', 'Lease 2']);

  await app.tap('Done');
  await expect.poll(() => app.stored('jobs')).toEqual([]);
});

test('nothing of a protected copy can be read in the clear, and all of it with the password', async ({
  runJob,
  file,
}) => {
  const palettePicture = '/Subtype/Image/Width 1/Height 1/BitsPerComponent 8/ColorSpace[/Indexed/DeviceRGB 0<0000ff>]';
  const input = rawPdf(
    {
      ...onePage(''),
      1: '<</Type/Catalog/Pages 2 0 R/Metadata 7 0 R>>',
      3: '<</Type/Page/Parent 2 0 R/Contents 4 0 R/Resources<</Font<</F1 5 0 R>>/XObject<</Picture 6 0 R>>>>>>',
      4: rawStream(`${shownText('Private page')} 200 0 0 140 0 0 cm/Picture Do`, '/Filter/Crypt'),
      6: rawStream('\0', `${palettePicture}/Caption(Private picture)`),
      7: rawStream('<pdfaid:part>1</pdfaid:part> Private metadata', '/Type/Metadata/Subtype/XML'),
      8: '<</Title(Private title)>>',
    },
    { trailer: '/Info 8 0 R' },
  );
  const { outputs } = await runJob({
    tool: 'protectPdf',
    inputs: [file('a.pdf', input)],
    options: { newPassword: 'abcd1234' },
  });
  expect(readFileSync(outputs[0], 'latin1')).not.toMatch(/Private|0000ff/);
  const pdf = await openPdf(outputs[0], 'abcd1234');
  expect(await pageTexts(pdf)).toEqual(['Private page']);
  expect((await pdf.getMetadata()).info.Title).toBe('Private title');
  expect(await colorNameAt(await renderPage(pdf, 1))).toBe('blue');
});

test('any password is taken as text', async ({ runJob, file }) => {
  const inputs = [file('lease.pdf', await numberedPdf('Lease', 1))];
  for (const newPassword of ['--help', '@input', ' "a" \\ b ', 'cafe\u0301 m²', '🔑'.repeat(31)]) {
    const { outputs } = await runJob({ tool: 'protectPdf', inputs, options: { newPassword } });
    await expect(openPdf(outputs[0])).rejects.toThrow(/password/i);
    expect(await pageTexts(await openPdf(outputs[0], newPassword.normalize()))).toEqual(['Lease 1']);
  }
});

test('every file gets a fresh AES-256 key, even with the clock stopped', async ({ runJob, page, file }) => {
  const stopClock = 'Date.now = () => 1e12; performance.now = () => 0; Math.random = () => 0.5;';
  let stopped = false;
  await page.route('**/passwords.worker.js*', async (route) => {
    await route.fulfill({ body: stopClock + (await (await route.fetch()).text()) });
    stopped = true;
  });
  const inputs = [file('lease.pdf', await numberedPdf('Lease', 1))];
  async function newKey() {
    const { outputs } = await runJob({ tool: 'protectPdf', inputs, options: { newPassword: 'abcd1234' } });
    return fileKeyOf(readFileSync(outputs[0]), 'abcd1234');
  }
  expect(await newKey()).not.toEqual(await newKey());
  expect(stopped).toBe(true);
});

for (const cipher of Object.keys(CIPHERS)) {
  test(`${cipher} is removed with either password, and carried over by a rewrite`, async ({ runJob, file }) => {
    const [user, owner] = ['-clé 5€', 'owner'];
    const input = file('deed.pdf', await protectedPdf(await numberedPdf('Deed', 1), { user, owner, cipher }));
    for (const password of [user, owner]) {
      const { outputs } = await runJob({ tool: 'unlockPdf', inputs: [input], passwords: [password] });
      const pdf = await openPdf(outputs[0]);
      expect([await pageTexts(pdf), await pdf.getPermissions()]).toEqual([['Deed 1'], null]);
    }

    const { outputs } = await runJob({ tool: 'mergePdf', inputs: [input, input], passwords: [user, user] });
    await expect(openPdf(outputs[0])).rejects.toThrow(/password/i);
    const [before, after] = await Promise.all([openPdf(input, owner), openPdf(outputs[0], owner)]);
    expect(await pageTexts(after)).toEqual(['Deed 1', 'Deed 1']);
    expect(await after.getPermissions()).toEqual(await before.getPermissions());
  });
}

test('a key length that the input left unsaid is stated rightly', async ({ runJob, file }) => {
  const bytes = await protectedPdf(await numberedPdf('Deed', 1));
  bytes.write('/Unused 128', bytes.indexOf('/Length 128 /O'));
  const input = file('deed.pdf', bytes);
  const { outputs } = await runJob({ tool: 'mergePdf', inputs: [input, input], passwords: ['secret', 'secret'] });
  expect(readFileSync(outputs[0], 'latin1')).toContain('/Standard/Length 128');
});

test('a lock that can’t be read is not blamed on the password', async ({ runJob, file }) => {
  const bytes = await protectedPdf(await numberedPdf('Deed', 1));
  bytes.write('/None', bytes.indexOf('/StrF'));
  const { message } = await runJob({ tool: 'unlockPdf', inputs: [file('deed.pdf', bytes)], passwords: ['secret'] });
  expect(message).toBe("Can't open this file: its lock is of a rare kind that Pocketfold can’t read.");
});

test('restrictions are not lifted without a password that the file has', async ({ runJob, file }) => {
  const inputs = [file('deed.pdf', await protectedPdf(await numberedPdf('Deed', 1), { user: '' }))];
  for (const tool of ['unlockPdf', 'protectPdf']) {
    const job = { tool, inputs, options: { newPassword: 'abcd1234' } };
    expect(await runJob(job)).toMatchObject({ outputs: [], message: 'This PDF needs its password' });
    expect(await runJob({ ...job, passwords: ['guess'] })).toMatchObject({
      outputs: [],
      message: 'Incorrect password',
    });
  }
});
