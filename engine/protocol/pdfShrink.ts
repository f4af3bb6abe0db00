import type { PdfSource, WrittenPdf } from './pdfView';

export interface PdfShrinkTasks {
  shrinkPdf(request: PdfSource & { quality: number; dpi: number; output: string }): WrittenPdf;
}
