import { Unzlib } from 'fflate';

import { ByteSink } from './ByteSink';

// Deflate expands at most about a thousandfold, so one step yields 16 MB or less.
const STEP_BYTES = 16 * 1024;

/** Unpacks zlib data, or gives up with `undefined` as soon as it passes `maxBytes`. Throws on damaged data. */
export function inflate(packed: Uint8Array, maxBytes: number): Uint8Array<ArrayBuffer> | undefined {
  const unpacked = new ByteSink(Math.min(packed.length * 4, maxBytes));
  const inflater = new Unzlib((chunk) => unpacked.addBytes(chunk));
  for (let start = 0; start < packed.length; start += STEP_BYTES) {
    inflater.push(packed.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= packed.length);
    if (unpacked.length > maxBytes) return undefined;
  }
  return unpacked.view();
}
