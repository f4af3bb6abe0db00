import pMap from 'p-map';
import { createStore } from 'zustand';

import { AppError, failure } from '@/utils/errors';
import { newId } from '@/utils/ids';
import { rewriteSizeError } from '@/utils/pdfSizeLimit';
import { counted } from '@/utils/words';

import type { Services } from '..';
import { inputsIn } from '../folders';
import { isBlocked, isCopied, type InputFile, type InputSource, type JobInput } from './inputs';
import { copyIn, openInput } from './openInput';
import type { ToolLogic } from './tool';

const AT_ONCE = { concurrency: 6 };

/** A job's inputs, in the user's order. Each is copied in and opened by itself, so a bad one blocks no other. */
export class InputList {
  readonly store = createStore<JobInput[]>(() => []);
  /** Whether a password was ever typed for one of them. */
  sawPassword = false;
  private closed = false;

  constructor(
    private readonly services: Services,
    private readonly tool: ToolLogic,
    private readonly folder: string,
  ) {}

  get all(): JobInput[] {
    return this.store.getState();
  }

  /** How many more files fit. A tool that takes one always has room for its replacement. */
  get room(): number {
    const { maxInputs } = this.tool;
    return maxInputs === 1 ? 1 : maxInputs - this.all.filter(({ status }) => status !== 'refused').length;
  }

  /** Adds to the list; a tool that takes one file has it replaced. Resolves once each new input is ready or blocked. */
  async add(sources: InputSource[]): Promise<JobInput[]> {
    return this.open(await this.copyIn(sources));
  }

  async copyIn(sources: InputSource[]): Promise<JobInput[]> {
    // A picker answers once its photos have come from the cloud, and the user may have left by then.
    if (this.closed) {
      await Promise.allSettled(sources.map((source) => this.turnAway(source)));
      throw failure('cancelled');
    }
    const { storage } = this.services.device;
    const { maxInputs } = this.tool;
    if (maxInputs === 1 && sources.length > 0) this.all.forEach(({ id }) => this.remove(id));
    const { room } = this;

    const added = sources.map(({ name }): JobInput => {
      const id = newId();
      return { id, name, path: `${this.folderOf(id)}/input`, sizeBytes: 0, status: 'opening' };
    });
    this.show([...this.all, ...added]);

    const take = async (source: InputSource, index: number): Promise<JobInput> => {
      const error = this.refusalOf(source, index < room);
      if (!error) return copyIn(storage, source, added[index]);
      await this.turnAway(source);
      return { ...added[index], status: 'refused', error };
    };
    return pMap(sources, async (source, index) => this.update(await take(source, index)), AT_ONCE);
  }

  open(copied: JobInput[], passwords: (string | null)[] = []): Promise<JobInput[]> {
    const openOne = async (input: JobInput, index: number): Promise<JobInput> =>
      input.status === 'opening' && this.has(input.id) ? this.unlock(input, passwords[index] ?? null) : input;
    return pMap(copied, openOne, AT_ONCE);
  }

  /** Lists a draft's files, which are already in the folder. */
  restore(files: InputFile[]): Promise<JobInput[]> {
    this.show(files.map((file) => ({ ...file, status: 'opening' })));
    return this.open(this.all);
  }

  async unlock(input: InputFile, password: string | null): Promise<JobInput> {
    this.sawPassword ||= Boolean(password);
    const open = (): Promise<JobInput> => openInput(this.services, this.tool, input, password);
    const opened = await open();
    // A phone ends the engine to make room for its camera or a picker, which is no fault of the file.
    const interrupted = isBlocked(opened) && opened.error.code === 'engineStopped' && !this.closed;
    return this.update(interrupted ? await open() : opened);
  }

  move(id: string, toIndex: number): void {
    const others = this.all.filter((input) => input.id !== id);
    others.splice(toIndex, 0, ...this.all.filter((input) => input.id === id));
    this.show(others);
  }

  remove(id: string): void {
    this.show(this.all.filter((input) => input.id !== id));
    // What can't be deleted now goes with the job's folder.
    this.services.device.storage.remove(this.folderOf(id)).catch(() => {});
  }

  /** Takes no more files, and drops those that are still being copied. */
  close(): void {
    this.closed = true;
    this.all.filter((input) => !isCopied(input)).forEach(({ id }) => this.remove(id));
  }

  clear(): void {
    this.show([]);
  }

  /** What can be told without copying the file. */
  private refusalOf(source: InputSource, hasRoom: boolean): AppError | undefined {
    const { maxInputs, protection } = this.tool;
    if (!hasRoom) return new AppError('tooManyInputs', `This tool takes up to ${counted(maxInputs, 'file')} at a time`);
    return protection && 'uri' in source ? rewriteSizeError(source.sizeBytes ?? 0) : undefined;
  }

  private async turnAway(source: InputSource): Promise<void> {
    if ('uri' in source) await this.services.device.storage.discard(source.uri);
  }

  private has(id: string): boolean {
    return this.all.some((input) => input.id === id);
  }

  private folderOf(id: string): string {
    return `${inputsIn(this.folder)}/${id}`;
  }

  private update(input: JobInput): JobInput {
    // An input that was removed while it opened has left a copy behind.
    if (this.has(input.id)) this.show(this.all.map((listed) => (listed.id === input.id ? input : listed)));
    else this.remove(input.id);
    return input;
  }

  private show(inputs: JobInput[]): void {
    this.store.setState(inputs, true);
  }
}
