import { toBase64 } from '@exodus/bytes/base64.js';
import { noop, uniq } from 'es-toolkit';

import { OCR_WORKERS } from '@/constants/workers';
import { throwIfCancelled } from '@/utils/abort';
import { AS_JSON, connect } from '@/utils/rpc';

import type { AppFunctions, PageFunctions } from '../protocol/bridge';
import { free } from '../worker/free';
import { createLoader } from './createLoader';
import type { Assignment } from './EngineWorker';
import { MemoryBudget } from './MemoryBudget';
import { WorkerPool, type PoolTraits } from './WorkerPool';

/** Filled in by the build, from each worker's exports. */
declare const SCRIPT_BY_TASK: Record<string, string>;
declare const ReactNativeWebView: { postMessage(message: string): void };

const TRAITS_BY_SCRIPT: Record<string, PoolTraits> = {
  [SCRIPT_BY_TASK.inspectImage]: { disposable: true },
  [SCRIPT_BY_TASK.mapText]: { size: OCR_WORKERS.paddle, slowToRestart: true },
  [SCRIPT_BY_TASK.readWords]: { size: OCR_WORKERS.tesseract },
  // A second one would load the models and find the face again.
  [SCRIPT_BY_TASK.measurePortrait]: { size: 1 },
};

const calls = new Map<number, AbortController>();

const app = connect<AppFunctions, PageFunctions>(
  {
    async run(callId, task, request) {
      const call = new AbortController();
      calls.set(callId, call);
      try {
        return await assign(callId, call.signal, task, request, true);
      } finally {
        // Stops whatever the task delegated and didn't wait for.
        call.abort();
        calls.delete(callId);
      }
    },
    cancel: (callId) => calls.get(callId)?.abort(),
    async warm(workersByTask) {
      await Promise.all(Object.entries(workersByTask).map(([task, count]) => poolFor(task).warm(count)));
    },
    release(pathPrefix, wipe) {
      loader.release(pathPrefix);
      pools.forEach((pool) => pool.release(pathPrefix, wipe));
    },
  },
  {
    ...AS_JSON,
    post: (message) => ReactNativeWebView.postMessage(message),
    // Android dispatches on `document` and iOS on `window`; capturing hears both.
    on: (receive) => window.addEventListener('message', (event) => receive(event.data), true),
  },
);

const loader = createLoader(app);
const pools = new Map(
  uniq(Object.values(SCRIPT_BY_TASK)).map((script) => [
    script,
    new WorkerPool(script, loader, TRAITS_BY_SCRIPT[script]),
  ]),
);
const memory = new MemoryBudget((wholly) => pools.forEach((pool) => pool.endIdle(wholly)));

function poolFor(task: string): WorkerPool {
  const pool = pools.get(SCRIPT_BY_TASK[task]);
  if (!pool) throw new Error(`No worker exports ${task}`);
  return pool;
}

async function assign(
  callId: number,
  signal: AbortSignal,
  task: string,
  request: unknown,
  reports: boolean,
): Promise<unknown> {
  throwIfCancelled(signal);
  const claim = memory.newClaim();
  const endings: Promise<void>[] = [];
  const assignment: Assignment = {
    task,
    request,
    signal,
    reserveMemory: claim.reserve,
    async append(path, parcel, last) {
      loader.release(path);
      const message = parcel.map((part) => ('path' in part ? part : { base64: toBase64(part) }));
      free(parcel);
      const written = app.append(callId, path, message, last);
      if (!last) return written;
      // The worker goes on to its next task while the app closes the file.
      written.catch(noop);
      endings.push(written);
    },
    progress: (fraction, step) => void (reports && app.progress.asEvent(callId, fraction, step)),
    delegate(subtask, subrequest) {
      // Otherwise the two would wait on each other.
      claim.release();
      return assign(callId, signal, subtask, subrequest, false);
    },
  };
  const result = await poolFor(task).run(assignment).finally(claim.release);
  await Promise.all(endings);
  return result;
}
