import { failure } from '@/utils/errors';

import { allocateStruct } from './heap';
import type { PdfiumDocument } from './PdfiumDocument';

const WRITER_VERSION = 1;
const WHOLE_FILE = 2;

/** Writes the document anew, as PDFium understood it. A protected one keeps its encryption and its passwords. */
export function saveCopy({ lib, handle }: PdfiumDocument): Blob {
  const { pdfium } = lib;
  const blocks: Uint8Array<ArrayBuffer>[] = [];
  const writeBlock = pdfium.addFunction((_: number, data: number, size: number) => {
    blocks.push(pdfium.HEAPU8.slice(data, data + size));
    return 1;
  }, 'iiii');
  const writer = allocateStruct(lib, [WRITER_VERSION, writeBlock]);
  const saved = lib.FPDF_SaveAsCopy(handle, writer, WHOLE_FILE);
  pdfium.wasmExports.free(writer);
  pdfium.removeFunction(writeBlock);
  if (!saved) throw failure('unreadable', 'PDFium could not save a copy');
  return new Blob(blocks);
}
