import pMap from 'p-map';

import type { NamedFile } from '@/services/Device';
import { FOLDERS } from '@/services/folders';
import { newId } from '@/utils/ids';

import { storage } from './storage';

/** Other apps take a file's name from its path, so what leaves is a copy under the name that the user sees. */
export async function namedCopies(files: NamedFile[]): Promise<{ folder: string; uris: string[] }> {
  const folder = `${FOLDERS.outbox}/${newId()}`;
  await pMap(files, ({ name, path }) => storage.copy(path, `${folder}/${name}`), { concurrency: 4 });
  return { folder, uris: files.map(({ name }) => storage.uri(`${folder}/${name}`)) };
}
