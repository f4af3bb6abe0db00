import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { FOLDERS } from '@/services/folders';

/** The engine and the users' files share this parent, because iOS lets a WebView read one folder. */
export const APP_FOLDER = new Directory(Paths.document, 'pocketfold/');
export const INCOMING_FOLDER = new Directory(Paths.cache, 'Incoming');

/** Where the pickers, the camera, the manipulator and iOS itself leave copies of users' files. */
const DROP_FOLDERS = [
  INCOMING_FOLDER,
  ...['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'].map((name) => new Directory(Paths.cache, name)),
];
const IOS_INBOX = new Directory(Paths.document, 'Inbox');
const IOS_TEMPORARY = new Directory(Paths.document.parentDirectory, 'tmp');

// expo-file-system leaves [ ] | and ^ as they are, which Android's java.net.URI rejects, and Android finds no file
// type in a URI that holds ! ' * or ~.
function encodeSegment(segment: string): string {
  return encodeURIComponent(segment).replace(/[!'*~]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);
}

export function uriOf(path: string): string {
  // react-native-share can offer other apps only what is in the cache.
  const root = path.split('/')[0] === FOLDERS.outbox ? Paths.cache : APP_FOLDER;
  return root.uri + path.split('/').map(encodeSegment).join('/');
}

/** Whether a file is a copy made for this app, as opposed to the user's own. */
export function isDisposable(uri: string): boolean {
  // iOS spells the same folder with and without /private.
  const plain = (spelled: string): string => spelled.replace(/^file:\/+(private\/)?/, '/');
  const folders = [Paths.cache, IOS_INBOX, IOS_TEMPORARY];
  return !uri.includes('/../') && folders.some((folder) => plain(uri).startsWith(plain(folder.uri)));
}

export async function clearDropFolders(): Promise<void> {
  // iOS's document picker makes its copies in tmp/<bundle id>-Inbox.
  const temporary = Platform.OS === 'ios' ? IOS_TEMPORARY.list() : [];
  for (const folder of [...DROP_FOLDERS, ...temporary.filter(({ name }) => name.endsWith('-Inbox'))]) {
    if (folder.exists) folder.delete();
  }
}

/** iOS backs this folder up. The file that the app was started with lies in it until it is taken. */
export function clearInbox(): void {
  if (IOS_INBOX.exists) IOS_INBOX.list().forEach((entry) => entry.delete());
}

/** Android's backups are switched off in the manifest. */
export async function keepOutOfBackups(): Promise<void> {
  APP_FOLDER.create({ idempotent: true });
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(APP_FOLDER.uri.replace('file://', ''));
}
