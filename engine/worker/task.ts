import type { RequestOf, ResultOf, TaskName } from '../protocol';
import type { FileRange } from '../protocol/bridge';
import type { Ending } from './channel';

export type OutputPart = Uint8Array | Blob | FileRange;

export interface Assets {
  /** A file listed in one of the engine's `assets.json`. */
  asset(name: string): Promise<Blob>;
  /** Such a file, compiled once for all workers. */
  wasm(name: string): Promise<WebAssembly.Module>;
}

type Delegate<Worker> = {
  [Name in keyof Worker]: Worker[Name] extends (request: infer Request, context: TaskContext) => infer Result
    ? (request: Request) => Promise<Awaited<Result>>
    : never;
};

export interface TaskContext extends Assets {
  read(path: string): Promise<Blob>;
  /** Streams a new file into the app's storage, and resolves to its size. It can be read once the task has ended. */
  write(path: string, parts: Iterable<OutputPart> | AsyncIterable<OutputPart>): Promise<number>;
  /**
   * Waits until other tasks leave room for this much, under `ceiling` or else under the usual budget. It
   * replaces the task's earlier claim, and ends with the task.
   */
  reserveMemory(bytes: number, ceiling?: number): Promise<void>;
  /** Nothing else gives back a WebAssembly heap that has grown. */
  endWorker(when: Ending): Promise<void>;
  progress(fraction: number, step?: string): void;
  /**
   * Another worker's tasks, as `delegate<typeof import('./x.worker')>()`. They run in parallel, take anything that
   * can be cloned, give up the arrays that they return, and end when this task does.
   * Workers that delegate in a circle would wait on each other.
   */
  delegate<Worker>(): Delegate<Worker>;
}

export type Task<Name extends TaskName> = (request: RequestOf<Name>, context: TaskContext) => Promise<ResultOf<Name>>;
