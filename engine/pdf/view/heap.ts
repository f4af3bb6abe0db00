import type { Pdfium } from './pdfium';

/** A C struct whose fields are all integers or pointers. The caller frees it. */
export function allocateStruct({ pdfium }: Pdfium, fields: number[]): number {
  const pointer = pdfium.wasmExports.malloc(fields.length * 4);
  pdfium.HEAPU32.set(fields, pointer / 4);
  return pointer;
}

/** Gives the numbers that `fill` writes through a pointer, or nothing if it reports failure. */
type NumbersReader = (lib: Pdfium, count: number, fill: (out: number) => boolean) => number[] | undefined;

function numbersIn(heap: 'HEAPF32' | 'HEAPU32'): NumbersReader {
  return ({ pdfium }, count, fill) => {
    const pointer = pdfium.wasmExports.malloc(count * 4);
    const numbers = fill(pointer) ? [...pdfium[heap].subarray(pointer / 4, pointer / 4 + count)] : undefined;
    pdfium.wasmExports.free(pointer);
    return numbers;
  };
}

export const readFloats = numbersIn('HEAPF32');
export const readIntegers = numbersIn('HEAPU32');

/** What `read` makes of the bytes that `fill` writes. Given no room, `fill` only returns their length. */
export function withBytes<T>(
  { pdfium }: Pdfium,
  fill: (out: number, room: number) => number,
  read: (bytes: Uint8Array) => T,
): T {
  const length = fill(0, 0);
  const pointer = pdfium.wasmExports.malloc(length);
  fill(pointer, length);
  const result = read(pdfium.HEAPU8.subarray(pointer, pointer + length));
  pdfium.wasmExports.free(pointer);
  return result;
}
