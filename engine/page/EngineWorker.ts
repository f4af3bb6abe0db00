import { failure, toAppError, type AppError } from '@/utils/errors';
import { connect, type Peer } from '@/utils/rpc';

import { buffersIn } from '../worker/buffersIn';
import type { Ending, PoolFunctions, WorkerFunctions } from '../worker/channel';
import type { Loader } from './createLoader';

// A thumbnail that scrolled away usually finishes in this time, which saves restarting its worker.
const CANCEL_GRACE_MS = 250;
// An idle worker keeps its garbage and its grown heaps, so one that has handled this much ends with its job.
const SPENT_BYTES = { read: 16e6, reserved: 200e6 };

/** One task, with the ways in which it reaches the app and other workers. */
export interface Assignment extends Pick<PoolFunctions, 'append' | 'progress' | 'delegate' | 'reserveMemory'> {
  task: string;
  request: unknown;
  signal: AbortSignal;
}

/** A Web Worker that runs one task at a time. */
export class EngineWorker {
  ended = false;
  private readonly handled = { read: 0, reserved: 0 };
  private ending: Ending | undefined;
  private readonly worker: Worker;
  private readonly peer: Peer<WorkerFunctions>;
  private assignment: Assignment | undefined;
  private afterTask: (() => void)[] = [];

  constructor(scriptUrl: string, { read, asset, wasm }: Loader) {
    this.worker = new Worker(scriptUrl);
    this.worker.onerror = (event) => this.end(failure('engineStopped', event.message));
    this.peer = connect<WorkerFunctions, PoolFunctions>(
      {
        read: async (path) => {
          const file = await read(path);
          this.handled.read += file.size;
          return file;
        },
        asset,
        wasm,
        append: (...args) => this.current().append(...args),
        delegate: (...args) => this.current().delegate(...args),
        reserveMemory: (bytes, ceiling) => {
          this.handled.reserved += bytes;
          return this.current().reserveMemory(bytes, ceiling);
        },
        endWorker: async (when) => void (this.ending = when),
        progress: (...args) => this.assignment?.progress(...args),
      },
      {
        post: (message) => this.worker.postMessage(message, buffersIn(message)),
        on: (receive) => this.worker.addEventListener('message', (event) => receive(event.data)),
      },
    );
  }

  async run(assignment: Assignment): Promise<unknown> {
    let grace: ReturnType<typeof setTimeout> | undefined;
    const cancel = (): void => {
      grace = setTimeout(() => this.end(), CANCEL_GRACE_MS);
    };
    this.assignment = assignment;
    assignment.signal.addEventListener('abort', cancel);
    try {
      return await this.peer.run(assignment.task, assignment.request);
    } catch (error) {
      // After a failure that no task foresaw, the worker's WebAssembly heap can't be trusted.
      if (toAppError(error).code === 'unexpected') this.end();
      throw error;
    } finally {
      clearTimeout(grace);
      assignment.signal.removeEventListener('abort', cancel);
      this.assignment = undefined;
      if (this.ending === 'afterTask') this.end();
      this.afterTask.splice(0).forEach((action) => action());
    }
  }

  warm(): Promise<void> {
    return this.peer.warm();
  }

  release(pathPrefix: string, wipe: boolean): void {
    if (this.assignment) this.afterTask.push(() => this.release(pathPrefix, wipe));
    else if (wipe || this.ending || this.isSpent) this.end();
    else if (!this.ended) void this.peer.release.asEvent(pathPrefix);
  }

  end(reason: AppError = failure('cancelled')): void {
    this.ended = true;
    this.worker.terminate();
    this.peer.$close(reason);
  }

  private get isSpent(): boolean {
    return this.handled.read > SPENT_BYTES.read || this.handled.reserved > SPENT_BYTES.reserved;
  }

  private current(): Assignment {
    if (!this.assignment) throw failure('cancelled');
    return this.assignment;
  }
}
