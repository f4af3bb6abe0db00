import type { PdfSource, WrittenPdf } from './pdfView';

export interface MergeSource extends PdfSource {
  /** The title of a bookmark to add at the file's first page. The file's own bookmarks go under it. */
  bookmark: string | null;
}

export interface PdfRewriteTasks {
  /** The result takes the protection of the source at `protectedLike`, or else of the first that has any. */
  mergePdfs(request: { sources: MergeSource[]; protectedLike: number; output: string }): WrittenPdf;
  protectPdf(request: PdfSource & { newPassword: string; output: string }): WrittenPdf;
  unlockPdf(request: PdfSource & { output: string }): WrittenPdf;
}
