import { File } from 'expo-file-system';
import { clearSharedPayloads, getResolvedSharedPayloadsAsync, getSharedPayloads } from 'expo-sharing';
import { Linking } from 'react-native';

import type { OutsideFile } from '@/services/Device';
import { newId } from '@/utils/ids';

import { clearInbox, INCOMING_FOLDER } from './places';
import { storage, takeIn } from './storage';

const LOCAL_FILE = /^(file|content):/;
const UNNAMED = 'Shared file';

/** The sender's grant can end at any moment, so the file is taken at once. One that can't be is refused by name later. */
async function secure({ name, uri }: OutsideFile): Promise<OutsideFile> {
  INCOMING_FOLDER.create({ idempotent: true });
  const copy = new File(INCOMING_FOLDER, newId());
  // Half a PDF would be repaired, and pass for the whole.
  await takeIn(uri, copy).catch(() => storage.discard(copy.uri));
  return { name, uri: copy.uri };
}

async function sharedFiles(): Promise<OutsideFile[]> {
  try {
    // Resolving a shared link would download it.
    if (!getSharedPayloads().every(({ value }) => LOCAL_FILE.test(value))) return [];
    const payloads = await getResolvedSharedPayloadsAsync();
    return await Promise.all(
      payloads.map(({ originalName, contentUri, value }) =>
        secure({ name: originalName ?? UNNAMED, uri: contentUri ?? value }),
      ),
    );
  } finally {
    clearSharedPayloads();
  }
}

/** Many Android apps end a file's URL with a number of their own. */
function nameIn(url: string): string {
  const { name, extension } = new File(url);
  return extension ? name : UNNAMED;
}

/** "Open with" arrives as the file's own URL, and Share as a link in the app's scheme. */
async function filesAt(url: string | null): Promise<OutsideFile[]> {
  if (url?.endsWith('://expo-sharing')) return sharedFiles();
  return url && LOCAL_FILE.test(url) ? [await secure({ name: nameIn(url), uri: url })] : [];
}

export function onIncomingFiles(listener: (files: OutsideFile[]) => void): () => void {
  const receive = async (url: string | null): Promise<void> => {
    // What can't even be listed goes on as a missing file, so that the user is told.
    const files = await filesAt(url).catch(() => [{ name: UNNAMED, uri: new File(INCOMING_FOLDER, newId()).uri }]);
    if (files.length > 0) listener(files);
  };
  void Linking.getInitialURL().then(receive).then(clearInbox);
  const subscription = Linking.addEventListener('url', ({ url }) => void receive(url));
  return () => subscription.remove();
}
