import { once } from 'es-toolkit';

import { buffersIn } from './buffersIn';

const endedWorker = once((): Worker => {
  const worker = new Worker(URL.createObjectURL(new Blob([], { type: 'text/javascript' })));
  worker.terminate();
  return worker;
});

/**
 * Gives back the memory of these typed arrays at once. Left to Chromium's collector, some 64 MB gather in each worker.
 * `transfer(0)` doesn't free what Chromium's own APIs made, and WebKit copies what a closed port is sent.
 */
export function free(...arrays: unknown[]): void {
  endedWorker().postMessage(null, buffersIn(arrays));
}
