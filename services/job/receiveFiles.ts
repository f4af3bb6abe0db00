import { partition } from 'es-toolkit';
import pMap from 'p-map';

import type { InputKind } from '@/constants/fileTypes';
import { newId } from '@/utils/ids';

import type { OutsideFile, Storage } from '../Device';
import { FOLDERS } from '../folders';
import { isBlocked, type InputSource } from './inputs';
import { copyIn, kindOf } from './openInput';

export interface ReceivedFiles {
  folder: string;
  /** All of them, so that the tool can name those that don't open. These come last, and take no other's place. */
  sources: InputSource[];
  /** Of those that do. */
  kinds: InputKind[];
}

/** Takes in files from another app and finds out what they are, before the user has chosen a tool. */
export async function receiveFiles(storage: Storage, files: OutsideFile[]): Promise<ReceivedFiles> {
  const folder = `${FOLDERS.jobs}/${newId()}`;
  const copies = await pMap(
    files,
    (file, index) => copyIn(storage, file, { id: newId(), name: file.name, path: `${folder}/${index}`, sizeBytes: 0 }),
    { concurrency: 4 },
  );
  const [blocked, usable] = partition(copies, isBlocked);
  if (usable.length === 0) {
    await storage.remove(folder);
    throw blocked[0].error;
  }
  return {
    folder,
    sources: [...usable, ...blocked].map(({ name, path }) => ({ name, path, handedOver: true })),
    kinds: usable.map(kindOf),
  };
}
