import { LRUCache } from 'lru-cache';

import { free } from '@/engine/worker/free';

const BLOCK_BYTES = 256 * 1024;
const KEPT_BLOCKS = 48;
const DIRECT_READ_BYTES = 16 * BLOCK_BYTES;

/** Fills `target` with the bytes from `position` on, as far as there are any. */
export type BlobReader = (target: Uint8Array, position: number) => void;

/** Reads synchronously, for WebAssembly. Each read of a Blob is a trip to another process, so small ones share blocks. */
export function blobReader(blob: Blob): BlobReader {
  const read = (start: number, length: number): Uint8Array =>
    new Uint8Array(new FileReaderSync().readAsArrayBuffer(blob.slice(start, start + length)));
  const blocks = new LRUCache<number, Uint8Array>({
    max: KEPT_BLOCKS,
    memoMethod: (index) => read(index * BLOCK_BYTES, BLOCK_BYTES),
  });

  return (target, position) => {
    const end = Math.min(position + target.length, blob.size);
    for (let at = position; at < end;) {
      const isDirect = end - at > BLOCK_BYTES;
      const piece = isDirect
        ? read(at, Math.min(end - at, DIRECT_READ_BYTES))
        : blocks.memo(Math.floor(at / BLOCK_BYTES)).subarray(at % BLOCK_BYTES, (at % BLOCK_BYTES) + end - at);
      target.set(piece, at - position);
      at += piece.length;
      if (isDirect) free(piece);
    }
  };
}
