import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import { MESSAGES } from '@/constants/messages';
import type { Assets } from '@/engine/worker/task';
import { AppError } from '@/utils/errors';

import { installFallbackFonts } from './fallbackFonts';

/** PDFium's C interface. This build has no script engine, so a document's JavaScript can't run. */
export type Pdfium = WrappedPdfiumModule;

const MAX_HEAP_MB = 512;
/** The error code after which a worker is replaced, as it must be once PDFium is left in the middle of a call. */
const ENDS_WORKER = 'unexpected';

let loaded: Promise<Pdfium> | undefined;

/** Stops a stream that inflates without end, long before the phone would stop the app. */
function limitHeap({ env }: WebAssembly.Imports): void {
  const resize = env.emscripten_resize_heap as (bytes: number) => boolean;
  env.emscripten_resize_heap = (bytes: number): boolean => {
    if (bytes >>> 0 <= MAX_HEAP_MB * 2 ** 20) return resize(bytes);
    throw new AppError(ENDS_WORKER, `A page of this PDF needs more memory than the limit of ${MAX_HEAP_MB} MB`);
  };
}

async function start(assets: Assets): Promise<Pdfium> {
  const module = await assets.wasm('pdfium.wasm');
  const lib = await init({
    instantiateWasm(imports, receive) {
      limitHeap(imports);
      const instance = new WebAssembly.Instance(module, imports);
      receive(instance);
      return instance.exports;
    },
  });
  lib.PDFiumExt_Init();
  installFallbackFonts(lib);
  return lib;
}

/** Loads once for the worker's life. */
export function loadPdfium(assets: Assets): Promise<Pdfium> {
  return (loaded ??= start(assets));
}

/** PDFium traps on some damaged files. */
export function explainTrap(error: unknown): unknown {
  return error instanceof WebAssembly.RuntimeError
    ? new AppError(ENDS_WORKER, MESSAGES.unreadable, error.stack)
    : error;
}
