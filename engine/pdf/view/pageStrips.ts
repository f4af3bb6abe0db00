import { chunk, range, sumBy } from 'es-toolkit';

import { stripBounds, type Strip } from '@/engine/image/strips';
import { WHOLE, type Rect, type Size } from '@/utils/geometry';

import type { Tile } from './drawingPlan';
import type { PdfiumPage } from './PdfiumDocument';

const WITH_ANNOTATIONS = 0x01;
const RGBA_ORDER = 0x10;
/** Otherwise every picture on the page stays decoded, as those inside forms still do. */
const LIMITED_CACHE = 0x200;
const RENDER_FLAGS = WITH_ANNOTATIONS | RGBA_ORDER | LIMITED_CACHE;
const WITH_ALPHA = 4;
const OPAQUE_WHITE = 0xffffffff;
const HIDDEN_FLAG = 0x02;

export interface RenderOptions {
  /** In fractions of the page. */
  region?: Rect;
  hiddenAnnotations?: number[];
  /** Leaves out the white paper. */
  transparent?: boolean;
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

/**
 * The page, or a region of it, at that many pixels, with annotations and form values. It is drawn a `tile` at a time,
 * which keeps PDFium's heap small. The strips lie in that heap.
 */
export function* pageStrips(page: PdfiumPage, size: Size, tile: Tile, options: RenderOptions): Generator<Strip> {
  const { lib, document, handle } = page;
  const { region = WHOLE, hiddenAnnotations = [], transparent } = options;
  const pageWidth = Math.round(size.width / region.w);
  const pageHeight = Math.round(size.height / region.h);
  const left = -Math.round(region.x * pageWidth);
  const top = -Math.round(region.y * pageHeight);
  const rowBytes = size.width * 4;

  function drawTile({ x, y, w, h }: Rect, bandPixels: number): void {
    const bitmap = lib.FPDFBitmap_CreateEx(w, h, WITH_ALPHA, bandPixels + 4 * x, rowBytes);
    const place = [left - x, top - y, pageWidth, pageHeight, 0, RENDER_FLAGS] as const;
    lib.FPDFBitmap_FillRect(bitmap, 0, 0, w, h, transparent ? 0 : OPAQUE_WHITE);
    const copy = tile.reloadsPage ? lib.FPDF_LoadPage(document.handle, page.number - 1) : 0;
    lib.FPDF_RenderPageBitmap(bitmap, copy || handle, ...place);
    lib.FPDF_ClosePage(copy);
    lib.FPDF_FFLDraw(document.form, bitmap, handle, ...place);
    lib.FPDFBitmap_Destroy(bitmap);
  }

  const strips = stripBounds(size);
  const unhiders = hiddenAnnotations.map((index) => hideAnnotation(page, index));
  for (const band of chunk(strips, Math.ceil(tile.height / strips[0].height))) {
    const [y, h] = [band[0].top, sumBy(band, ({ height }) => height)];
    const pixels = lib.pdfium.wasmExports.malloc(h * rowBytes);
    for (const x of range(0, size.width, tile.width))
      drawTile({ x, y, w: Math.min(tile.width, size.width - x), h }, pixels);
    try {
      const heap = lib.pdfium.HEAPU8.buffer as ArrayBuffer;
      for (const strip of band) {
        yield {
          ...strip,
          data: new Uint8ClampedArray(heap, pixels + (strip.top - y) * rowBytes, strip.height * rowBytes),
        };
      }
    } finally {
      lib.pdfium.wasmExports.free(pixels);
    }
  }
  unhiders.reverse().forEach((unhide) => unhide());
}
