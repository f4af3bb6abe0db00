import { PDFDocument } from 'pdf-lib';

/** An empty document that pdf-lib hasn't stamped with its name. */
export function newDocument(): Promise<PDFDocument> {
  return PDFDocument.create({ updateMetadata: false });
}
