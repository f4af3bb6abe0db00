import { PDFRawStream, type PDFDict } from 'pdf-lib';

import { valueAt } from './entries';

/** The part of PDF/A that a file claims to follow, such as "1". The standard keeps that claim uncompressed. */
export function pdfAPart(catalog: PDFDict): string | undefined {
  const metadata = valueAt(catalog, 'Metadata');
  if (!(metadata instanceof PDFRawStream)) return undefined;
  return /pdfaid:part\s*(?:=\s*["']|>\s*)(\d)/.exec(new TextDecoder().decode(metadata.contents))?.[1];
}
