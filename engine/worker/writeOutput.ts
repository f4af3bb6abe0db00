import type { Parcel } from './channel';
import type { OutputPart } from './task';

const MESSAGE_BYTES = 768 * 1024;
// Copied ranges cost the bridge nothing, but Cancel and progress wait for each message.
const MESSAGE_RANGE_BYTES = 16 * 1024 * 1024;

/** Packs parts into bridge-sized messages. One is in flight while the next is made. */
export async function writeOutput(
  parts: Iterable<OutputPart> | AsyncIterable<OutputPart>,
  send: (parcel: Parcel, last: boolean) => Promise<void>,
): Promise<number> {
  let buffer = new Uint8Array(MESSAGE_BYTES);
  let message: Parcel = [];
  let listed = 0;
  let filled = 0;
  let rangeBytes = 0;
  let total = 0;
  let inFlight: Promise<void> = Promise.resolve();

  function listBuffered(): void {
    if (filled > listed) message.push(buffer.subarray(listed, filled));
    listed = filled;
  }

  async function flush(last: boolean): Promise<void> {
    listBuffered();
    await inFlight;
    inFlight = send(message, last);
    // Its failure surfaces at the next await.
    inFlight.catch(() => {});
    total += filled + rangeBytes;
    message = [];
    buffer = new Uint8Array(last ? 0 : MESSAGE_BYTES);
    listed = filled = rangeBytes = 0;
  }

  async function add(bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length;) {
      const piece = bytes.subarray(offset, offset + MESSAGE_BYTES - filled);
      buffer.set(piece, filled);
      filled += piece.length;
      offset += piece.length;
      if (filled === MESSAGE_BYTES) await flush(false);
    }
  }

  for await (const part of parts) {
    if (part instanceof Uint8Array) {
      await add(part);
    } else if (part instanceof Blob) {
      for (let offset = 0; offset < part.size; offset += MESSAGE_BYTES) {
        await add(new Uint8Array(await part.slice(offset, offset + MESSAGE_BYTES).arrayBuffer()));
      }
    } else {
      listBuffered();
      message.push(part);
      rangeBytes += part.end - part.start;
      if (rangeBytes >= MESSAGE_RANGE_BYTES) await flush(false);
    }
  }
  await flush(true);
  await inFlight;
  return total;
}
