import { clamp, Semaphore } from 'es-toolkit';

import { MAX_WORKERS } from '@/constants/workers';
import { throwIfCancelled } from '@/utils/abort';

import type { Loader } from './createLoader';
import { EngineWorker, type Assignment } from './EngineWorker';

const POOL_SIZE = clamp(navigator.hardwareConcurrency, 2, MAX_WORKERS);
// WebAssembly memory never shrinks, so ending the worker is the only way to free it.
const IDLE_MS = 60_000;
const SPARE_IDLE_MS = 100;

export interface PoolTraits {
  size?: number;
  /** Its workers read whole files, keep nothing and start at once, so all but one end with a batch. */
  disposable?: boolean;
  /** Its runtime is compiled anew for each start, which costs a second and can take hundreds of megabytes. */
  slowToRestart?: boolean;
}

/** The workers of one script. They start on demand and end when idle. */
export class WorkerPool {
  private readonly size: number;
  private readonly slots: Semaphore;
  private readonly busy = new Set<EngineWorker>();
  private readonly idleTimers = new Map<EngineWorker, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly script: string,
    private readonly loader: Loader,
    private readonly traits: PoolTraits = {},
  ) {
    this.size = Math.min(traits.size ?? Infinity, POOL_SIZE);
    this.slots = new Semaphore(this.size);
  }

  async run(assignment: Assignment): Promise<unknown> {
    const url = await this.loader.scriptUrl(this.script);
    await this.slots.acquire();
    try {
      throwIfCancelled(assignment.signal);
      // The worker that finished last is the likeliest to have this file open.
      return await this.employ(this.idle().pop() ?? new EngineWorker(url, this.loader), assignment);
    } finally {
      this.slots.release();
    }
  }

  async warm(count: number): Promise<void> {
    const url = await this.loader.scriptUrl(this.script);
    const idle = this.idle();
    const wanted = Math.max(0, Math.min(count, this.size) - this.busy.size);
    const workers = Array.from({ length: wanted }, () => idle.pop() ?? new EngineWorker(url, this.loader)).reverse();
    workers.forEach((worker) => this.rest(worker, IDLE_MS));
    // The others reuse what the first has compiled. Compiling it in each at once can take hundreds of megabytes.
    await workers.pop()?.warm();
    await Promise.all(workers.map((worker) => worker.warm()));
  }

  release(pathPrefix: string, wipe: boolean): void {
    [...this.idle(), ...this.busy].forEach((worker) => worker.release(pathPrefix, wipe));
  }

  endIdle(wholly: boolean): void {
    if (wholly || !this.traits.slowToRestart) this.idle().forEach((worker) => this.retire(worker));
  }

  private idle(): EngineWorker[] {
    return [...this.idleTimers.keys()].filter((worker) => !worker.ended);
  }

  private async employ(worker: EngineWorker, assignment: Assignment): Promise<unknown> {
    this.wake(worker);
    this.busy.add(worker);
    try {
      return await worker.run(assignment);
    } finally {
      this.busy.delete(worker);
      const isSpare = this.traits.disposable && this.busy.size > 0;
      if (!worker.ended) this.rest(worker, isSpare ? SPARE_IDLE_MS : IDLE_MS);
    }
  }

  private wake(worker: EngineWorker): void {
    clearTimeout(this.idleTimers.get(worker));
    this.idleTimers.delete(worker);
  }

  private rest(worker: EngineWorker, idleMs: number): void {
    this.wake(worker);
    const timer = setTimeout(() => this.retire(worker), idleMs);
    this.idleTimers.set(worker, timer);
  }

  private retire(worker: EngineWorker): void {
    this.wake(worker);
    worker.end();
  }
}
