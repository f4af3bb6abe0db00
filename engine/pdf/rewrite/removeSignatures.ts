import { PDFDict, PDFName, PDFNumber } from 'pdf-lib';

import { dictAt, dictsAt, numberAt, setEntries } from './entries';
import type { PdfContents } from './read/readPdf';

const [VALUE, BYTE_RANGE] = ['V', 'ByteRange'].map(PDFName.of);
const READ_ONLY_AND_LOCKED = 64 | 128;

/** Some readers draw a "sign here" tag over an unsigned field, so its look stays as a stamp. */
function unsign(field: PDFDict): void {
  field.delete(VALUE);
  for (const widget of [field, ...dictsAt(field, 'Kids')].filter((dict) => dictAt(dict, 'AP'))) {
    const flags = (numberAt(widget, 'F') ?? 0) | READ_ONLY_AND_LOCKED;
    setEntries(widget, { Subtype: PDFName.of('Stamp'), F: PDFNumber.of(flags) });
  }
}

/** A signature covers the file's exact bytes, so after a rewrite readers would report it as tampered with. */
export function removeSignatures({ catalog, dicts }: PdfContents): void {
  for (const dict of dicts) {
    const value = dict.has(VALUE) && dict.lookup(VALUE);
    if (value instanceof PDFDict && value.has(BYTE_RANGE)) unsign(dict);
  }
  setEntries(catalog, { Perms: undefined, DSS: undefined });
  dictAt(catalog, 'AcroForm')?.delete(PDFName.of('SigFlags'));
}
