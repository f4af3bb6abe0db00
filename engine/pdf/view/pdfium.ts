import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';

import type { Assets } from '@/engine/worker/task';
import { AppError } from '@/utils/errors';

import { installFallbackFonts } from './fallbackFonts';

/** PDFium's C interface. This build has no script engine, so a document's JavaScript can't run. */
export type Pdfium = WrappedPdfiumModule;

const MAX_HEAP_MB = 512;

let loaded: Promise<Pdfium> | undefined;

/** Stops a stream that inflates without end, long before the phone would stop the app. */
function limitHeap({ env }: WebAssembly.Imports): void {
  const resize = env.emscripten_resize_heap as (bytes: number) => boolean;
  env.emscripten_resize_heap = (bytes: number): boolean => {
    if (bytes >>> 0 <= MAX_HEAP_MB * 2 ** 20) return resize(bytes);
    // This code ends the worker, as it must when PDFium is left in the middle of a call.
    throw new AppError('unexpected', `A page of this PDF needs more memory than the limit of ${MAX_HEAP_MB} MB`);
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
