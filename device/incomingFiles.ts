import { File } from 'expo-file-system';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';

import type { OutsideFile } from '@/services/Device';
import { newId } from '@/utils/ids';

import { INCOMING_FOLDER } from './places';
import { takeIn } from './storage';

const LOCAL_FILE = /^(file|content):/;

/** The sender's grant can end at any moment, so the file is taken at once. One that can't be is refused by name later. */
async function secure({ name, uri }: OutsideFile): Promise<OutsideFile> {
  INCOMING_FOLDER.create({ idempotent: true });
  const copy = new File(INCOMING_FOLDER, newId());
  await Promise.allSettled([takeIn(uri, copy)]);
  return { name, uri: copy.uri };
}

async function sharedFiles(): Promise<OutsideFile[]> {
  try {
    // Resolving a shared link would download it.
    if (!getSharedPayloads().every(({ value }) => LOCAL_FILE.test(value))) return [];
    const payloads = await getResolvedSharedPayloadsAsync();
    return await Promise.all(
      payloads.map(({ originalName, contentUri, value }) =>
        secure({ name: originalName ?? 'Shared file', uri: contentUri ?? value }),
      ),
    );
  } finally {
    clearSharedPayloads();
  }
}

/** "Open with" arrives as the file's own URL, and Share as a link in the app's scheme. */
async function filesAt(url: string | null): Promise<OutsideFile[]> {
  if (url?.endsWith('://expo-sharing')) return sharedFiles();
  return url && LOCAL_FILE.test(url) ? [await secure({ name: new File(url).name, uri: url })] : [];
}

export function onIncomingFiles(listener: (files: OutsideFile[]) => void): () => void {
  const receive = async (url: string | null): Promise<void> => {
    const files = await filesAt(url);
    if (files.length > 0) listener(files);
  };
  void Linking.getInitialURL().then(receive);
  const subscription = Linking.addEventListener('url', ({ url }) => void receive(url));
  return () => subscription.remove();
}
