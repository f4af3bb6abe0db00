import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNamer, nameProblem, outputStem } from '@/utils/names';

import type { Storage } from '../Device';
import { FOLDERS } from '../folders';
import { decodeStored, encodeStored } from '../storedFormat';
import { givenNamePath, identityOf, outputFileSchema, type FileIdentity, type OutputFile } from './outputFile';

// One key a file, because Android limits a stored row to about 2 MB.
const KEY_PREFIX = 'file:';

export async function writeEntries(files: OutputFile[]): Promise<void> {
  if (files.length > 0) await AsyncStorage.multiSet(files.map((file) => [KEY_PREFIX + file.id, encodeStored(file)]));
}

export async function removeEntries(ids: string[]): Promise<void> {
  if (ids.length > 0) await AsyncStorage.multiRemove(ids.map((id) => KEY_PREFIX + id));
}

async function readEntries(): Promise<Map<string, OutputFile | undefined>> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return new Map(rows.map(([key, text]) => [key.slice(KEY_PREFIX.length), decodeStored(text, outputFileSchema)]));
}

async function rebuildEntries(storage: Storage, lost: FileIdentity[], listed: OutputFile[]): Promise<OutputFile[]> {
  const uniqueName = createNamer(listed.map((file) => file.name));
  const rebuilt: OutputFile[] = [];
  for (const file of lost) {
    const given = await storage.readText(givenNamePath(file.id)).catch(() => '');
    rebuilt.push({
      ...file,
      name: uniqueName(nameProblem(given) ? outputStem(file.sourceTool, file.createdAt) : given, file.mimeType),
      sizeBytes: await storage.size(file.path),
      pageCount: null,
      widthPx: null,
      heightPx: null,
      updatedAt: file.createdAt,
    });
  }
  return rebuilt;
}

/** Reads the index and makes it agree with the folder, which is the truth. */
export async function loadIndex(storage: Storage): Promise<OutputFile[]> {
  const entries = await readEntries().catch(() => new Map<string, undefined>());
  const listed: OutputFile[] = [];
  const lost: FileIdentity[] = [];
  for (const identity of (await storage.list(FOLDERS.files)).sort().flatMap((name) => identityOf(name) ?? [])) {
    const entry = entries.get(identity.id);
    if (entry) listed.push({ ...entry, ...identity });
    else lost.push(identity);
    entries.delete(identity.id);
  }
  const rebuilt = await rebuildEntries(storage, lost, listed);
  // On a full disk the repair waits for the next start; the files are listed all the same.
  await Promise.allSettled([writeEntries(rebuilt), removeEntries([...entries.keys()])]);
  return [...listed, ...rebuilt];
}
