/**
 * Gives a buffer's memory back at once, by handing it to a port that is closed. Left to the collector, some 64 MB of
 * them gather in each worker. `transfer(0)` won't do: Chromium still holds a buffer that came from one of its own APIs.
 */
export function free({ buffer }: ArrayBufferView<ArrayBuffer>): void {
  const { port1, port2 } = new MessageChannel();
  port2.close();
  port1.postMessage(null, [buffer]);
  port1.close();
}
