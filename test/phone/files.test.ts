import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { onIncomingFiles } from '@/device/incomingFiles';
import { storage } from '@/device/storage';

import { fileIn } from './fileIn';

const ATTACHMENT = 'content://mail/attachments/17';

function streamFromSender(copy) {
  BlobUtil.fs = { cp: async (_, target) => copy(new File(target)) };
}

async function startedWith(url) {
  Linking.getInitialURL.mockResolvedValue(url);
  const files = await new Promise(onIncomingFiles);
  await new Promise(setImmediate);
  return files.map(({ name, uri }) => [name, new File(uri).exists && new File(uri).textSync()]);
}

test('another app’s content is read as a stream, and its number is not taken for a name', async () => {
  streamFromSender((target) => target.write('%PDF-1.7'));

  expect(await startedWith(ATTACHMENT)).toEqual([['Shared file', '%PDF-1.7']]);
});

test('a file that breaks off on its way in is missing, not short', async () => {
  streamFromSender((target) => {
    target.write('%PDF-1.7 half');
    throw new Error('EPIPE');
  });

  expect(await startedWith(ATTACHMENT)).toEqual([['Shared file', false]]);
});

test('a share that the sender won’t let the app read is reported', async () => {
  Sharing.getSharedPayloads.mockReturnValue([{ value: ATTACHMENT }]);
  Sharing.getResolvedSharedPayloadsAsync.mockRejectedValue(new Error('Permission Denial'));

  expect(await startedWith('pocketfold://expo-sharing')).toEqual([['Shared file', false]]);
});

test('nothing stays in the inbox that iOS backs up', async () => {
  fileIn(Paths.document, 'Inbox/from a killed run.pdf', 'old');
  const opened = fileIn(Paths.document, 'Inbox/contract.pdf', 'new');

  expect(await startedWith(opened.uri)).toEqual([['contract.pdf', 'new']]);
  expect(new Directory(Paths.document, 'Inbox').list()).toEqual([]);
});

test('the copy that iOS’s document picker makes is moved, not copied again', async () => {
  const picked = fileIn(Paths.document.parentDirectory, 'tmp/app.pocketfold-Inbox/contract.pdf', 'input');

  await storage.adopt(picked.uri, 'jobs/1/input');

  expect([picked.exists, await storage.readText('jobs/1/input')]).toEqual([false, 'input']);
});

test('an output is written in pieces, and on iOS never by the call that a full disk crashes', async () => {
  const write = jest.spyOn(File.prototype, 'write');
  const writer = await storage.openWriter('jobs/2/output');

  await writer.append([{ base64: btoa('one ') }, { base64: btoa('two') }]);
  await writer.close();

  expect([await storage.list('jobs/2'), await storage.readText('jobs/2/output')]).toEqual([['output'], 'one two']);
  expect(write.mock.calls.some(([, options]) => options?.append)).toBe(Platform.OS !== 'ios');
});
