import { range } from 'es-toolkit';

import type { PdfFacts } from '@/engine/protocol/pdfView';
import { toAppError } from '@/utils/errors';

import { textAtEnd } from './fileEnds';
import { shownSize } from './pageGeometry';
import { PdfiumDocument } from './PdfiumDocument';

const FORM_TYPE = { none: 0, dynamicXfa: 2 };

function opensWithoutPassword({ lib, file }: PdfiumDocument): boolean {
  try {
    new PdfiumDocument(lib, file, null).close();
    return true;
  } catch (error) {
    if (toAppError(error).code === 'wrongPassword') return false;
    throw error;
  }
}

function protectionOf(document: PdfiumDocument, password: string | null): PdfFacts['protection'] {
  if (!document.lib.EPDF_IsEncrypted(document.handle)) return 'none';
  return !password || opensWithoutPassword(document) ? 'ownerOnly' : 'password';
}

function isSigned({ lib, handle, file }: PdfiumDocument): boolean {
  const fields = range(lib.FPDF_GetSignatureCount(handle)).map((index) => lib.FPDF_GetSignatureObject(handle, index));
  if (fields.some((field) => lib.FPDFSignatureObj_GetContents(field, 0, 0) > 0)) return true;
  // PDFium lists only top-level fields. Signing a nested one appends its byte range, which is never compressed.
  const objects = textAtEnd(file, 'last').split('endobj');
  // Blank forms carry a signature of the same shape, which only grants usage rights in Adobe Reader.
  return objects.some((object) => object.includes('/ByteRange') && !/\/TransformMethod\s*\/UR/.test(object));
}

/** `password` is the one that the document was opened with. */
export function documentFacts(document: PdfiumDocument, password: string | null): PdfFacts {
  // The page count is only what the file claims; this fails if there is no page at all.
  shownSize(document, 1);
  const formType = document.lib.FPDF_GetFormType(document.handle);
  return {
    pageCount: document.pageCount,
    protection: protectionOf(document, password),
    signed: formType !== FORM_TYPE.none && isSigned(document),
    dynamicXfa: formType === FORM_TYPE.dynamicXfa,
  };
}
