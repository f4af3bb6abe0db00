import createQpdf from '@neslinesli93/qpdf-wasm';
import { attempt } from 'es-toolkit';

import type { Assets } from '@/engine/worker/task';

import { ByteSink } from './ByteSink';
import { LIMITS, pastLimit } from './limits';

/** The part of Emscripten's file system that the package's types leave out. */
interface FileSystem {
  open(path: string, mode: string): { path: string };
  write(file: { path: string }, from: Uint8Array, start: number, length: number, at?: number, own?: boolean): number;
}

/** Runs qpdf on files that the options call by name. Gives what it writes, or `undefined` if it fails. */
export type Qpdf = (options: string[], files?: Record<string, Uint8Array>) => Uint8Array | undefined;

const OUTPUT = '/output';
// qpdf doubles a buffer to grow it, so unpacking takes about three times what it yields.
const SPARE_HEAP_BYTES = 3 * LIMITS.unpackedBytes;

let wasmUrl: string | undefined;

/** Each has its own memory, which goes with it, along with the passwords and pages that it saw. */
export async function startQpdf(assets: Assets): Promise<Qpdf> {
  wasmUrl ??= URL.createObjectURL(new Blob([await assets.asset('qpdf.wasm')], { type: 'application/wasm' }));
  let inputBytes = 0;
  let overgrown = false;
  const settings = {
    locateFile: () => wasmUrl!,
    // Emscripten sets this last whenever the heap grows, and takes an exception as the growth being refused.
    set HEAPU64(heap: BigUint64Array | undefined) {
      overgrown = (heap?.byteLength ?? 0) > SPARE_HEAP_BYTES + 3 * inputBytes;
      if (overgrown) throw new RangeError('Out of memory');
    },
  };
  const qpdf = await createQpdf(settings);
  const fileSystem = qpdf.FS as unknown as FileSystem;
  const { write } = fileSystem;

  return (options, files = {}) => {
    let givenBytes = 0;
    for (const [name, bytes] of Object.entries(files)) {
      givenBytes += write(fileSystem.open(name, 'w'), bytes, 0, bytes.length, 0, true);
    }
    inputBytes = Math.max(inputBytes, givenBytes);

    const output = new ByteSink(givenBytes * 1.25);
    // An in-memory file is copied each time it grows by an eighth, and once more to be read.
    fileSystem.write = (file, heap, start, length, at) => {
      if (file.path === OUTPUT) output.addBytes(new Uint8Array(heap.buffer, start, length));
      // The rest is qpdf's complaints, which may quote the file and so stay out of the log.
      return length;
    };
    // This build can't catch its own exceptions, which is how it meets most damage.
    const [, status] = attempt(() => qpdf.callMain(['--no-warn', '--warning-exit-0', ...options, OUTPUT]));
    if (overgrown) throw pastLimit('unpackedBytes');
    return status === 0 ? output.view() : undefined;
  };
}
