import { createSurface, type Surface } from '@/engine/image/canvas';
import type { Rect, Size } from '@/utils/geometry';

import type { PdfiumPage } from './PdfiumDocument';

export const WHOLE_PAGE: Rect = { x: 0, y: 0, w: 1, h: 1 };

const WITH_ANNOTATIONS = 0x01;
const RGBA_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;

/** In points, cropped and rotated as the page is shown. */
export function shownSize({ lib, handle }: PdfiumPage): Size {
  return { width: lib.FPDF_GetPageWidthF(handle), height: lib.FPDF_GetPageHeightF(handle) };
}

/** Draws `region`, in fractions of the page, at that many pixels, with annotations and form values. */
export function renderPage({ lib, document, handle }: PdfiumPage, size: Size, region: Rect = WHOLE_PAGE): Surface {
  const { width, height } = size;
  const pageWidth = Math.round(width / region.w);
  const pageHeight = Math.round(height / region.h);
  const left = -Math.round(region.x * pageWidth);
  const top = -Math.round(region.y * pageHeight);

  const bitmap = lib.FPDFBitmap_Create(width, height, 1);
  const drawing = [bitmap, handle, left, top, pageWidth, pageHeight, 0, WITH_ANNOTATIONS | RGBA_ORDER] as const;
  lib.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
  lib.FPDF_RenderPageBitmap(...drawing);
  lib.FPDF_FFLDraw(document.form, ...drawing);

  const pixels = new Uint8ClampedArray(
    lib.pdfium.HEAPU8.buffer as ArrayBuffer,
    lib.FPDFBitmap_GetBuffer(bitmap),
    width * height * 4,
  );
  const surface = createSurface(size);
  surface.putImageData(new ImageData(pixels, width, height), 0, 0);
  lib.FPDFBitmap_Destroy(bitmap);
  return surface;
}
