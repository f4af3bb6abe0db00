import { Unzlib } from 'fflate';

import { joinBytes } from '@/utils/bytes';

// Deflate expands at most about a thousandfold, so one step yields 16 MB or less.
const STEP_BYTES = 16 * 1024;

/** Unpacks zlib data, or gives up with `undefined` as soon as it passes `maxBytes`. Throws on damaged data. */
export function inflate(packed: Uint8Array, maxBytes: number): Uint8Array<ArrayBuffer> | undefined {
  const chunks: Uint8Array[] = [];
  let length = 0;
  const inflater = new Unzlib((chunk) => {
    chunks.push(chunk);
    length += chunk.length;
  });
  for (let start = 0; start < packed.length; start += STEP_BYTES) {
    inflater.push(packed.subarray(start, start + STEP_BYTES), start + STEP_BYTES >= packed.length);
    if (length > maxBytes) return undefined;
  }
  return joinBytes(chunks);
}
