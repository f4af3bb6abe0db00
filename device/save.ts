import { partition, sum } from 'es-toolkit';
import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { FILE_TYPES } from '@/constants/fileTypes';
import type { NamedFile } from '@/services/Device';
import { requireFreeSpace } from '@/services/job/freeSpace';
import { PermissionDenied } from '@/services/permissions';
import { createNamer, stemOf } from '@/utils/names';

import { namedCopies } from './namedCopies';
import { storage } from './storage';

const ANDROID_10 = 29;

async function forEachNamed(files: NamedFile[], deliver: (uri: string) => Promise<unknown>): Promise<void> {
  const { folder, uris } = await namedCopies(files);
  try {
    for (const uri of uris) await deliver(uri);
  } finally {
    await storage.remove(folder);
  }
}

async function toPhotoLibrary(pictures: NamedFile[]): Promise<string> {
  const writeOnly = true;
  if (!(await requestPermissionsAsync(writeOnly, [])).granted) throw new PermissionDenied('gallery');
  await forEachNamed(pictures, (uri) => Asset.create(uri));
  return 'your photo library';
}

/** Needs no permission and no question. Android numbers a name that is taken. */
async function toDownloads(files: NamedFile[], parentFolder: string): Promise<string> {
  for (const { name, path, mimeType } of files) {
    await BlobUtil.MediaCollection.copyToMediaStore(
      { name, parentFolder, mimeType: FILE_TYPES[mimeType].mime },
      'Download',
      storage.uri(path),
    );
  }
  return `Download/${parentFolder}`;
}

/** iOS and Android 9 let an app write outside its own folder only where the user points. */
async function toPickedPlace(files: NamedFile[], folderName: string): Promise<string | null> {
  const picked = await Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    /CANCELLED/.test(error.code ?? '') ? null : Promise.reject(error),
  );
  if (!picked) return null;
  const isOurs = (entry: File | Directory): entry is Directory =>
    entry instanceof Directory && entry.name.toLowerCase() === folderName.toLowerCase();
  const folder = [picked, ...picked.list()].find(isOurs) ?? picked.createDirectory(folderName.replaceAll('\\', '_'));

  const uniqueName = createNamer(folder.list().map((entry) => entry.name.normalize('NFC')));
  const renamed = files.map((file) => ({ ...file, name: uniqueName(stemOf(file.name, file.mimeType), file.mimeType) }));
  await forEachNamed(renamed, (uri) => new File(uri).copy(folder));
  return `the ${folderName} folder in the place you chose`;
}

export async function save(files: NamedFile[], folderName: string): Promise<string | null> {
  // Android would keep the part that fitted, and let no library here delete it.
  await requireFreeSpace(storage, sum(await Promise.all(files.map(({ path }) => storage.size(path)))));
  const [pictures, documents] = partition(files, (file) => FILE_TYPES[file.mimeType].kind === 'image');
  const toFolder = Platform.OS === 'android' && Platform.Version >= ANDROID_10 ? toDownloads : toPickedPlace;
  const places = documents.length > 0 ? [await toFolder(documents, folderName)] : [];
  if (places.includes(null)) return null;
  if (pictures.length > 0) places.push(await toPhotoLibrary(pictures));
  return places.join(' and ');
}
