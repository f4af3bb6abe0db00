import { WHOLE, type Rect, type Size } from '@/utils/geometry';

import type { PdfiumPage } from './PdfiumDocument';

const WITH_ANNOTATIONS = 0x01;
const RGBA_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;
const HIDDEN_FLAG = 0x02;

export interface RenderOptions {
  /** In fractions of the page. */
  region?: Rect;
  hiddenAnnotations?: number[];
  /** Leaves out the white paper. */
  transparent?: boolean;
}

export interface Rendering {
  /** They lie in PDFium's heap, so they last only until PDFium is next called. */
  pixels: ImageData;
  close(): void;
}

/** Returns the way to show it again. */
function hideAnnotation({ lib, handle }: PdfiumPage, index: number): () => void {
  const annotation = lib.FPDFPage_GetAnnot(handle, index);
  const flags = lib.FPDFAnnot_GetFlags(annotation);
  lib.FPDFAnnot_SetFlags(annotation, flags | HIDDEN_FLAG);
  return () => {
    lib.FPDFAnnot_SetFlags(annotation, flags);
    lib.FPDFPage_CloseAnnot(annotation);
  };
}

/** Draws the page, or a region of it, at that many pixels, with annotations and form values. */
export function renderPage(page: PdfiumPage, size: Size, options: RenderOptions = {}): Rendering {
  const { lib, document, handle } = page;
  const { region = WHOLE, hiddenAnnotations = [], transparent } = options;
  const { width, height } = size;
  const pageWidth = Math.round(width / region.w);
  const pageHeight = Math.round(height / region.h);
  const left = -Math.round(region.x * pageWidth);
  const top = -Math.round(region.y * pageHeight);

  const bitmap = lib.FPDFBitmap_Create(width, height, 1);
  const drawing = [bitmap, handle, left, top, pageWidth, pageHeight, 0, WITH_ANNOTATIONS | RGBA_ORDER] as const;
  const unhiders = hiddenAnnotations.map((index) => hideAnnotation(page, index));
  lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, transparent ? 0 : OPAQUE_WHITE);
  lib.FPDF_RenderPageBitmap(...drawing);
  lib.FPDF_FFLDraw(document.form, ...drawing);
  unhiders.reverse().forEach((unhide) => unhide());

  const heap = lib.pdfium.HEAPU8.buffer as ArrayBuffer;
  const pixels = new Uint8ClampedArray(heap, lib.FPDFBitmap_GetBuffer(bitmap), width * height * 4);
  return { pixels: new ImageData(pixels, width, height), close: () => lib.FPDFBitmap_Destroy(bitmap) };
}
