import { connect } from '@/utils/rpc';

import { buffersIn } from './buffersIn';
import type { PoolFunctions, WorkerFunctions } from './channel';
import { releaseKept } from './keepOpen';
import type { Assets, TaskContext } from './task';
import { writeOutput } from './writeOutput';

const PROGRESS_INTERVAL_MS = 80;

type WorkerModule = Record<string, (request: unknown, context: TaskContext) => Promise<unknown>> & {
  warm?: (assets: Assets) => Promise<unknown>;
};

/** Every `*.worker.ts` starts here. Its exports are its tasks, and an export named `warm` preloads what they need. */
export function serve(tasks: WorkerModule): void {
  const page = connect<PoolFunctions, WorkerFunctions>(
    {
      run: (task, request) => tasks[task](request, context),
      warm: async () => void (await tasks.warm?.(context)),
      release: releaseKept,
    },
    {
      // A task goes on using what it gave to another, but not its result or its output.
      post: (message) => self.postMessage(message, { transfer: message.m === 'delegate' ? [] : buffersIn(message) }),
      on: (receive) => self.addEventListener('message', (event) => receive(event.data)),
    },
  );

  let lastReport = { time: 0, step: undefined as string | undefined };

  const context: TaskContext = {
    read: page.read,
    asset: page.asset,
    wasm: page.wasm,
    reserveMemory: page.reserveMemory,
    endWorker: page.endWorker,
    write: (path, parts) => writeOutput(parts, (parcel, last) => page.append(path, parcel, last)),
    delegate: () =>
      new Proxy({}, { get: (_, task: string) => (request: unknown) => page.delegate(task, request) }) as never,
    progress(fraction, step) {
      const time = performance.now();
      const sameStage = step?.replace(/\d/g, '') === lastReport.step?.replace(/\d/g, '');
      if (sameStage && time - lastReport.time < PROGRESS_INTERVAL_MS) return;
      lastReport = { time, step };
      void page.progress.asEvent(fraction, step ?? null);
    },
  };
}
