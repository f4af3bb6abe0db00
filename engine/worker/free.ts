import { buffersIn } from './buffersIn';

/**
 * Gives back the memory of these typed arrays at once, by handing it to a closed port. Left to the collector, some 64 MB
 * gather in each worker. `transfer(0)` won't do: Chromium still holds a buffer that came from one of its own APIs.
 */
export function free(...arrays: unknown[]): void {
  const { port1, port2 } = new MessageChannel();
  port2.close();
  port1.postMessage(null, buffersIn(arrays));
  port1.close();
}
