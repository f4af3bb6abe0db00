import { subDays } from 'date-fns/subDays';
import pMap from 'p-map';
import { createStore } from 'zustand';

import type { OutputType } from '@/constants/fileTypes';
import type { ToolId } from '@/constants/toolIds';
import { AppError } from '@/utils/errors';
import { createNamer, nameProblem, outputStem, stemOf } from '@/utils/names';

import type { Storage } from '../Device';
import { FOLDERS } from '../folders';
import { loadIndex, removeEntries, writeEntries } from './fileIndex';
import { givenNamePath, newestFirst, newIdentity, type OutputFile } from './outputFile';

const FILE_OPERATIONS = { concurrency: 16, stopOnError: false };

/** A finished file in a job's scratch folder. */
export interface NewOutput extends Partial<Pick<OutputFile, 'pageCount' | 'widthPx' | 'heightPx'>> {
  path: string;
  mimeType: OutputType;
  /** Follows the tool and the time in the name, such as a page number. */
  nameSuffix?: string;
}

/** The user's outputs: the files, and the index that lists them. */
export class Library {
  readonly store = createStore<{ files: OutputFile[] }>(() => ({ files: [] }));
  private reading: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: Storage) {}

  get files(): OutputFile[] {
    return this.store.getState().files;
  }

  async load(): Promise<void> {
    this.show(await loadIndex(this.storage));
  }

  /** Moves a job's outputs into place: all of them, or none. */
  async add(tool: ToolId, outputs: NewOutput[]): Promise<OutputFile[]> {
    const now = Date.now();
    const stem = outputStem(tool, now);
    const uniqueName = createNamer(this.files.map((file) => file.name));
    const sizes = await pMap(outputs, ({ path }) => this.storage.size(path), FILE_OPERATIONS);
    const added = outputs.map(
      ({ mimeType, nameSuffix = '', pageCount = null, widthPx = null, heightPx = null }, i) => ({
        ...newIdentity(tool, now, i, mimeType),
        name: uniqueName(stem + nameSuffix, mimeType),
        sizeBytes: sizes[i],
        pageCount,
        widthPx,
        heightPx,
        updatedAt: now,
      }),
    );
    try {
      await pMap(added, (file, i) => this.storage.move(outputs[i].path, file.path), FILE_OPERATIONS);
      await writeEntries(added);
    } catch (error) {
      await this.remove(added);
      throw error;
    }
    this.show([...added, ...this.files]);
    return added;
  }

  async rename(file: OutputFile, typedName: string): Promise<void> {
    const stem = stemOf(typedName, file.mimeType);
    const problem = nameProblem(stem);
    if (problem) throw new AppError('badName', problem);
    const uniqueName = createNamer(this.files.filter(({ id }) => id !== file.id).map(({ name }) => name));
    const renamed = { ...file, name: uniqueName(stem, file.mimeType), updatedAt: Date.now() };
    await this.storage.remove(givenNamePath(file.id));
    await this.storage.write(givenNamePath(file.id), stem);
    await writeEntries([renamed]);
    this.show(this.files.map((listed) => (listed.id === file.id ? renamed : listed)));
  }

  /** Holds every delete back until `work` has ended. */
  keepFilesDuring<T>(work: Promise<T>): Promise<T> {
    this.reading = Promise.allSettled([this.reading, work]);
    return work;
  }

  async remove(files: OutputFile[]): Promise<void> {
    await this.reading;
    const gone = new Set<string>();
    const removeOne = async ({ id, path }: OutputFile): Promise<void> => {
      await this.storage.remove(givenNamePath(id));
      await this.storage.remove(path);
      gone.add(id);
    };
    try {
      await pMap(files, removeOne, FILE_OPERATIONS);
      await this.storage.remove(FOLDERS.outbox);
    } finally {
      this.show(this.files.filter(({ id }) => !gone.has(id)));
      await removeEntries([...gone]);
    }
  }

  async removeOlderThan(days: number): Promise<void> {
    const cutoff = subDays(Date.now(), days).getTime();
    await this.remove(this.files.filter((file) => file.createdAt < cutoff));
  }

  private show(files: OutputFile[]): void {
    this.store.setState({ files: newestFirst(files) });
  }
}
