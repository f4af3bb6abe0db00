import type { Rotation, Size } from '@/utils/geometry';
import type { Annotation } from '@/utils/marks/annotation';
import type { TextBlock } from '@/utils/marks/drawing';
import type { PdfField } from '@/utils/marks/pdfField';

import type { PdfPageSource, PdfSource, WrittenPdf } from './pdfView';

export interface KeptPage {
  /** From 1, in the source file. */
  page: number;
  /** Added to the page's own rotation. */
  turn: Rotation;
}

/** Everything that the user changed. Pages are always counted as in the source file. */
export interface PdfEdits {
  /** New marks, and saved ones in their changed form. */
  annotations: Annotation[];
  removedMarks: { page: number; savedAt: number }[];
  fieldValues: Pick<PdfField, 'name' | 'values'>[];
  /** The new file's pages in order, or null to leave them as they are. */
  pages: KeptPage[] | null;
}

export interface PdfEditTasks {
  /** The marks that this app saved on a page earlier. */
  readPdfPageMarks(request: PdfPageSource): { marks: Annotation[]; hasFields: boolean };
  readPdfFields(request: PdfSource): PdfField[];
  /** The size at which the text fits its block, and how much of the block it takes. */
  measureTextBlock(request: TextBlock): Size & { fontSize: number };
  /** The letters as an SVG path, or else a picture of the whole block. */
  previewTextBlock(request: TextBlock): { outline: string } | { uri: string };
  editPdf(request: PdfSource & PdfEdits & { output: string }): WrittenPdf;
}
