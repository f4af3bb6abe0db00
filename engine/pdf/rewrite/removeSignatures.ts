import { PDFDict, PDFName } from 'pdf-lib';

import { dictAt } from './entries';
import type { PdfContents } from './read/readPdf';

const [VALUE, BYTE_RANGE] = ['V', 'ByteRange'].map(PDFName.of);

/**
 * A signature covers the file's exact bytes, so after a rewrite readers would report it as tampered with.
 * Its field and its look on the page stay.
 */
export function removeSignatures({ catalog, dicts }: PdfContents): void {
  for (const dict of dicts) {
    const value = dict.has(VALUE) && dict.lookup(VALUE);
    if (value instanceof PDFDict && value.has(BYTE_RANGE)) dict.delete(VALUE);
  }
  catalog.delete(PDFName.of('Perms'));
  catalog.delete(PDFName.of('DSS'));
  dictAt(catalog, 'AcroForm')?.delete(PDFName.of('SigFlags'));
}
