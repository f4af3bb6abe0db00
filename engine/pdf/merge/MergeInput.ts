import type { PdfContents } from '../rewrite/read/readPdf';

/** One of the files being merged. All are read into one context, so their objects are adopted and never copied. */
export interface MergeInput extends PdfContents {
  /** The title of a bookmark to add at its first page. */
  bookmark: string | null;
}
