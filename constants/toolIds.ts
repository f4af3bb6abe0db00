/** Stored files and drafts are named by these, so none may change or go. */
export const TOOL_IDS = [
  'imageToPdf',
  'pdfToJpg',
  'bgRemove',
  'scan',
  'resizePdf',
  'resizeImage',
  'mergePdf',
  'ocr',
  'unlockPdf',
  'protectPdf',
  'editPdf',
  'passportPhoto',
] as const;

export type ToolId = (typeof TOOL_IDS)[number];
