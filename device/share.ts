import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import MultipleShare from 'react-native-share';

import { FILE_TYPES } from '@/constants/fileTypes';
import type { NamedFile } from '@/services/Device';
import { AppError } from '@/utils/errors';

import { namedCopies } from './namedCopies';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

// The copies outlive these calls, because the receiving app may read them later.

export async function share(files: NamedFile[]): Promise<void> {
  const { uris } = await namedCopies(files);
  const { mime, uti } = FILE_TYPES[files[0].mimeType];
  if (uris.length === 1) await shareAsync(uris[0], { mimeType: mime, UTI: uti });
  else await MultipleShare.open({ urls: uris, failOnCancel: false });
}

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export async function openWith(file: NamedFile): Promise<void> {
  // iOS lists the apps that open a file in its share sheet.
  if (Platform.OS === 'ios') return share([file]);
  const { uris } = await namedCopies([file]);
  const { mime, extension } = FILE_TYPES[file.mimeType];
  await startActivityAsync('android.intent.action.VIEW', {
    data: new File(uris[0]).contentUri,
    type: mime,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch((error: Error) => {
    throw /No Activity found/i.test(error.message)
      ? new AppError('noApp', `No app on this device opens .${extension} files`)
      : error;
  });
}
