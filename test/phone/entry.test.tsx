import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import * as MediaLibrary from 'expo-media-library';
import * as Sharing from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import MultipleShare from 'react-native-share';

import { save } from '@/device/save';
import { share } from '@/device/share';
import { storage } from '@/device/storage';

import { tap, type } from '../screens/renderApp';
import { fileIn } from './fileIn';

const onIos = Platform.OS === 'ios';
const ANDROID_14 = 34;
const MERGED = '%PDF-merged first other';
const AWKWARD = "50% [it's] #1 🙂";

const leftBehind = [
  fileIn(Paths.cache, 'ImagePicker/passport.jpg', 'photo'),
  fileIn(Paths.cache, 'outbox/1/passport.jpg', 'photo'),
  fileIn(Paths.document, 'pocketfold/jobs/1/inputs/1/input.pdf', 'input'),
  fileIn(Paths.document, 'pocketfold/engine/older-build/page.html', 'page'),
  ...(onIos ? [fileIn(Paths.document.parentDirectory, 'tmp/app.pocketfold-Inbox/contract.pdf', 'input')] : []),
];

if (!onIos) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_14);
jest.requireActual('@/index');
const Root = registerRootComponent.mock.calls[0][0];

beforeEach(async () => {
  await AsyncStorage.clear();
  await storage.remove('files');
  Linking.getInitialURL.mockResolvedValue(null);
  Linking.addEventListener.mockClear().mockReturnValue({ remove() {} });
});

const engine = () => screen.findByTestId('engine', { includeHiddenElements: true });

async function merge() {
  const picked = ['first', 'other'].map((word) =>
    fileIn(Paths.cache, `DocumentPicker/${word}.pdf`, `%PDF-1.7 ${word} file`),
  );
  await tap('Merge PDF');
  getDocumentAsync.mockResolvedValueOnce({ assets: picked.map(({ name, uri }) => ({ name, uri })) });
  await tap('Device files');
  await tap(/^Merge/);
  await screen.findByText('Your file is ready');
  return picked;
}

test('start-up clears what the last run left behind, and keeps the app’s folder out of iCloud', async () => {
  render(<Root />);
  await screen.findByText('Pocketfold');
  expect(leftBehind.filter((file) => file.exists).map((file) => file.uri)).toEqual([]);
  expect(BlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(onIos ? [['/mock/document/pocketfold/']] : []);
});

test('a job runs through the WebView, and its output is shared, saved and opened under its own name', async () => {
  render(<Root />);
  const picked = await merge();
  expect(picked.some((file) => file.exists)).toBe(false);

  await tap(/^Rename/);
  await type('Name', AWKWARD);
  await tap('Rename');
  await tap('Share');
  const [uri, options] = Sharing.shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:\/\/\/mock\/cache\/[\w/.%-]+$/);
  expect([new File(uri).name, new File(uri).textSync(), options.mimeType]).toEqual([
    `${AWKWARD}.pdf`,
    MERGED,
    'application/pdf',
  ]);

  const place = new Directory(Paths.bundle, 'On My iPhone');
  const earlier = fileIn(place, `Pocketfold/${AWKWARD}.pdf`, 'earlier');
  Directory.pickDirectoryAsync = async () => place;
  await tap('Save to device');
  expect(
    await screen.findByText(onIos ? /Saved to the Pocketfold folder/ : 'Saved to Download/Pocketfold'),
  ).toBeVisible();
  const saved = onIos
    ? earlier.parentDirectory.list().map((file) => [file.name, file.textSync()])
    : BlobUtil.MediaCollection.copyToMediaStore.mock.calls.map(([{ name }, , from]) => [
        name,
        new File(from).textSync(),
      ]);
  expect(saved).toEqual(
    onIos
      ? [
          [`${AWKWARD}.pdf`, 'earlier'],
          [`${AWKWARD} (1).pdf`, MERGED],
        ]
      : [[`${AWKWARD}.pdf`, MERGED]],
  );

  await tap('Open');
  const { source, onPressLink } = (await screen.findByTestId('native pdf')).props;
  expect(new File(source.uri).textSync()).toBe(MERGED);
  expect(onPressLink).toBeUndefined();
  await tap('Open with');
  expect([Sharing.shareAsync.mock.calls.length, startActivityAsync.mock.calls.length]).toEqual(onIos ? [2, 0] : [1, 1]);
});

test('a WebView that dies is replaced, and the next job works', async () => {
  render(<Root />);
  const first = await engine();
  fireEvent(first, onIos ? 'contentProcessDidTerminate' : 'renderProcessGone');
  expect((await engine()) === first).toBe(false);
  await merge();
  expect(await storage.list('files')).toHaveLength(1);
});

test('"Open with" leads to the tools that take the file, and leaves the original', async () => {
  const original = fileIn(Paths.bundle, 'other app/misnamed.jpg', '%PDF-1.7');
  Linking.getInitialURL.mockResolvedValue(original.uri);
  render(<Root />);
  await screen.findByText('Open misnamed.jpg in');
  await tap('Merge PDF');
  expect(await screen.findByText('8 B · 5 pages')).toBeVisible();
  expect(original.exists).toBe(true);
});

test('shared files lead to the tools, and a shared link is never fetched', async () => {
  Sharing.getSharedPayloads.mockReturnValue([{ value: 'https://localhost/a.pdf' }]);
  Linking.getInitialURL.mockResolvedValue('pocketfold://expo-sharing');
  render(<Root />);
  await screen.findByText('Pocketfold');
  expect(Sharing.getResolvedSharedPayloadsAsync).not.toHaveBeenCalled();

  const payloads = ['a', 'b'].map((name) => ({
    value: fileIn(Paths.cache, `expo-sharing/${name}`, '%PDF-1.7').uri,
    originalName: name,
  }));
  Sharing.getSharedPayloads.mockReturnValue(payloads);
  Sharing.getResolvedSharedPayloadsAsync.mockResolvedValue(payloads);
  for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url: 'pocketfold://expo-sharing' });
  expect(await screen.findByText('Open 2 files in')).toBeVisible();
  expect(Sharing.clearSharedPayloads).toHaveBeenCalledTimes(2);
});

test('several pictures are shared in one action, and saved to the photo library only with permission', async () => {
  const pictures = ['a', 'b'].map((name) => ({ name: `${name}.jpg`, path: `files/${name}`, mimeType: 'jpeg' }));
  for (const { path } of pictures) await storage.write(path, new Uint8Array([1, 2]));
  await share(pictures);
  expect(MultipleShare.open.mock.lastCall[0].urls.map((uri) => new File(uri).name)).toEqual(['a.jpg', 'b.jpg']);

  MediaLibrary.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(save(pictures, 'Pocketfold')).rejects.toMatchObject({ permission: 'gallery' });
  expect(await save(pictures, 'Pocketfold')).toBe('your photo library');
  expect(MediaLibrary.Asset.create.mock.calls.map(([uri]) => [new File(uri).name, new File(uri).exists])).toEqual([
    ['a.jpg', false],
    ['b.jpg', false],
  ]);
});

test('a save that would fill the disk is refused before any of it is written', async () => {
  await storage.write('files/a', new Uint8Array(1000));
  jest.spyOn(storage, 'freeBytes').mockResolvedValueOnce(1500);
  Directory.pickDirectoryAsync = jest.fn();
  BlobUtil.MediaCollection.copyToMediaStore.mockClear();
  const saving = save([{ name: 'a.pdf', path: 'files/a', mimeType: 'pdf' }], 'Pocketfold');
  await expect(saving).rejects.toMatchObject({ code: 'lowStorage' });
  expect(Directory.pickDirectoryAsync).not.toHaveBeenCalled();
  expect(BlobUtil.MediaCollection.copyToMediaStore).not.toHaveBeenCalled();
});
