import type { FileRange } from '../protocol/bridge';

/** One message's worth of an output. */
export type Parcel = (Uint8Array<ArrayBuffer> | FileRange)[];

export type Ending = 'afterTask' | 'afterJob';

/** What the page calls on a worker. */
export interface WorkerFunctions {
  run(task: string, request: unknown): Promise<unknown>;
  warm(): Promise<void>;
  release(pathPrefix: string): void;
}

/** What a worker calls on the page, on behalf of the task that it is running. */
export interface PoolFunctions {
  read(path: string): Promise<Blob>;
  asset(name: string): Promise<Blob>;
  wasm(name: string): Promise<WebAssembly.Module>;
  append(path: string, parcel: Parcel, last: boolean): Promise<void>;
  reserveMemory(bytes: number, ceiling?: number): Promise<void>;
  endWorker(when: Ending): Promise<void>;
  progress(fraction: number, step: string | null): void;
  delegate(task: string, request: unknown): Promise<unknown>;
}
