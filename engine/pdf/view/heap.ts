import type { Pdfium } from './pdfium';

/** A C struct whose fields are all integers or pointers. The caller frees it. */
export function allocateStruct({ pdfium }: Pdfium, fields: number[]): number {
  const pointer = pdfium.wasmExports.malloc(fields.length * 4);
  pdfium.HEAPU32.set(fields, pointer / 4);
  return pointer;
}

/** The floats that `fill` writes through a pointer, or nothing if it reports failure. */
export function readFloats({ pdfium }: Pdfium, count: number, fill: (out: number) => boolean): number[] | undefined {
  const pointer = pdfium.wasmExports.malloc(count * 4);
  const floats = fill(pointer) ? [...pdfium.HEAPF32.subarray(pointer / 4, pointer / 4 + count)] : undefined;
  pdfium.wasmExports.free(pointer);
  return floats;
}
