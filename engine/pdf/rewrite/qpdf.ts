import createQpdf from '@neslinesli93/qpdf-wasm';
import { sumBy } from 'es-toolkit';

import type { Assets } from '@/engine/worker/task';

import { ByteSink } from './ByteSink';

/** The part of Emscripten's file system that the package's types leave out. */
interface FileSystem {
  open(path: string, mode: string): { path: string };
  write(file: { path: string }, from: Uint8Array, start: number, length: number, at?: number, own?: boolean): number;
}

export interface QpdfJob {
  options: string[];
  /** By the name that the options call them. */
  files: Record<string, Uint8Array>;
}

const OUTPUT = '/output';

let wasmUrl: string | undefined;

export async function loadQpdf(assets: Assets): ReturnType<typeof createQpdf> {
  wasmUrl ??= URL.createObjectURL(new Blob([await assets.asset('qpdf.wasm')], { type: 'application/wasm' }));
  return createQpdf({ locateFile: () => wasmUrl! });
}

/** The file that qpdf writes, or `undefined` if it fails. Each run has its own memory, so none keeps a password. */
export async function runQpdf(
  { options, files }: QpdfJob,
  assets: Assets,
  onProgress?: (fraction: number) => void,
): Promise<Uint8Array | undefined> {
  const qpdf = await loadQpdf(assets);
  const fileSystem = qpdf.FS as unknown as FileSystem;
  const { write } = fileSystem;
  for (const [name, bytes] of Object.entries(files)) write(fileSystem.open(name, 'w'), bytes, 0, bytes.length, 0, true);

  const inputBytes = sumBy(Object.values(files), (bytes) => bytes.length);
  const output = new ByteSink(inputBytes * 1.25);
  // An in-memory file is copied each time it grows by an eighth, and once more to be read.
  fileSystem.write = (file, heap, start, length, at) => {
    if (file.path !== OUTPUT) return write(file, heap, start, length, at);
    output.addBytes(new Uint8Array(heap.buffer, start, length));
    onProgress?.(Math.min(1, output.length / inputBytes));
    return length;
  };
  try {
    return qpdf.callMain(['--no-warn', '--warning-exit-0', ...options, OUTPUT]) === 0 ? output.view() : undefined;
  } catch {
    // This build can't catch its own exceptions, which is how it meets most damage.
    return undefined;
  }
}
