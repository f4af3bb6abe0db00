import type { PdfSource, WrittenPdf } from './pdfView';

export interface PdfRewriteTasks {
  mergePdfs(request: { sources: PdfSource[]; output: string }): WrittenPdf;
  protectPdf(request: PdfSource & { newPassword: string; output: string }): { path: string };
  unlockPdf(request: PdfSource & { output: string }): { path: string };
}
