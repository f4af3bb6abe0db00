import type { PdfSource, WrittenPdf } from './pdfView';

export interface MergeRequest {
  sources: (PdfSource & { name: string })[];
  /** Adds a bookmark at each file's first page, with the file's own bookmarks under it. */
  bookmarkEachFile: boolean;
  /** The result takes the protection of the source at this index, or else of the first that has any. */
  protectedLike: number;
  output: string;
}

export interface PdfRewriteTasks {
  mergePdfs(request: MergeRequest): WrittenPdf;
  protectPdf(request: PdfSource & { newPassword: string; output: string }): WrittenPdf;
  unlockPdf(request: PdfSource & { output: string }): WrittenPdf;
}
