import type { PdfSource, WrittenPdf } from './pdfView';

/** What the pictures in a PDF are encoded at. */
export interface PictureSetting {
  /** From 1 to 100. */
  quality: number;
  /** Reckoned from the size at which each picture is drawn. */
  dpi: number;
}

export interface ShrunkPdf extends WrittenPdf {
  sizeBytes: number;
  /** The page whose pictures lost most bytes, and their setting. Null if every picture was kept. */
  recoded: (PictureSetting & { page: number }) | null;
}

export interface PdfShrinkTasks {
  shrinkPdf(request: PdfSource & PictureSetting & { output: string }): ShrunkPdf;
  /** The best setting that fits, or the smallest file if none does. */
  fitPdfUnder(request: PdfSource & { maxBytes: number; output: string }): ShrunkPdf;
}
