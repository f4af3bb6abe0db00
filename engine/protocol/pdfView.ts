import type { Rect, Rotation } from '@/utils/geometry';

import type { Preview, WrittenImage } from './image';

export interface PdfSource {
  path: string;
  password: string | null;
}

export interface PdfPageSource extends PdfSource {
  /** From 1. */
  page: number;
}

export interface WrittenPdf {
  path: string;
  pageCount: number;
}

export interface PdfFacts {
  pageCount: number;
  /** `ownerOnly` is encrypted, yet opens without a password. */
  protection: 'none' | 'ownerOnly' | 'password';
  signed: boolean;
  dynamicXfa: boolean;
}

export interface PageGeometry {
  /** The visible box, in the page's own unrotated coordinates (y runs up). */
  box: Rect;
  rotation: Rotation;
}

export interface PageText {
  /** In reading order, with line breaks. Empty on a scan. */
  text: string;
  /** In reading order, in the page's own unrotated coordinates. */
  words: { text: string; rect: Rect; line: number }[];
  /** Whether the page draws a picture, or a form that may hold one. */
  hasPicture: boolean;
}

export interface PdfViewTasks {
  /** Fails with `wrongPassword` if one is needed and missing, or is given and isn't one of the file's. */
  inspectPdf(request: PdfSource): PdfFacts;
  measurePdfPages(request: PdfSource & { pages: number[] }): PageGeometry[];
  /**
   * `region` is a part of the page as shown, in fractions from its top left. `maxSide` applies to that part.
   * `hiddenAnnotations` are indexes into the page's annotations, form fields among them.
   */
  previewPdfPage(request: PdfPageSource & { maxSide: number; region?: Rect; hiddenAnnotations?: number[] }): Preview;
  /** Writes a JPEG. The result's `dpi` is lower than asked where the page is too large. */
  renderPdfPage(
    request: PdfPageSource & { dpi: number; quality: number; output: string },
  ): WrittenImage & { dpi: number };
  readPdfPageText(request: PdfPageSource): PageText;
}
