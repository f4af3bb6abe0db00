import { discard, encodeJpeg, pixelsOf, previewOf, type Surface } from '@/engine/image/canvas';
import type { PdfPageSource, PdfSource } from '@/engine/protocol/pdfView';
import type { Task, TaskContext } from '@/engine/worker/task';
import { scaledSize } from '@/utils/geometry';
import { withJpegDpi } from '@/utils/jpegSegments';

import { documentFacts } from './documentFacts';
import { measurePage, shownSize } from './pageGeometry';
import { MAX_PAGE_PIXELS, pagePixels, type PagePixels } from './pagePixels';
import { readPageText } from './pageText';
import { loadPdfium } from './pdfium';
import { renderPage, WHOLE_PAGE } from './renderPage';
import { saveCopy } from './saveCopy';
import { withPdf, withPdfPage } from './withPdf';

const MAX_PREVIEW_SIDE = Math.sqrt(MAX_PAGE_PIXELS);
/** Once in PDFium's heap, and once on the canvas. */
const BYTES_PER_PIXEL = 8;

type PageAtDpi = PdfPageSource & { dpi: number };

async function renderAtDpi(source: PageAtDpi, context: TaskContext): Promise<[Surface, PagePixels]> {
  const pixels = await withPdf(source, context, (document) => pagePixels(shownSize(document, source.page), source.dpi));
  await context.reserveMemory(pixels.width * pixels.height * BYTES_PER_PIXEL);
  return [await withPdfPage(source, context, (page) => renderPage(page, pixels)), pixels];
}

export const warm = loadPdfium;

export const inspectPdf: Task<'inspectPdf'> = (source, context) =>
  withPdf(source, context, (document) => documentFacts(document, source.password));

export const measurePdfPages: Task<'measurePdfPages'> = ({ pages, ...source }, context) =>
  withPdf(source, context, (document) => pages.map((page) => measurePage(document, page)));

export const previewPdfPage: Task<'previewPdfPage'> = async (request, context) => {
  const { maxSide, region = WHOLE_PAGE } = request;
  const surface = await withPdfPage(request, context, (page) => {
    const { width, height } = shownSize(page.document, request.page);
    const part = { width: width * region.w, height: height * region.h };
    const scale = Math.min(maxSide, MAX_PREVIEW_SIDE) / Math.max(part.width, part.height);
    return renderPage(page, scaledSize(part, scale), request);
  });
  return previewOf(surface).finally(() => discard(surface));
};

export const renderPdfPage: Task<'renderPdfPage'> = async ({ quality, output, ...source }, context) => {
  const [surface, pixels] = await renderAtDpi(source, context);
  const jpeg = await encodeJpeg(surface, quality).finally(() => discard(surface));
  await context.write(output, [withJpegDpi(new Uint8Array(await jpeg.arrayBuffer()), pixels.dpi)]);
  return { path: output, ...pixels };
};

export const readPdfPageText: Task<'readPdfPageText'> = (source, context) => withPdfPage(source, context, readPageText);

/** For other workers: a page's pixels, so that a protected one never reaches the disk. */
export async function drawPdfPage(source: PageAtDpi, context: TaskContext): Promise<ImageData> {
  const [surface] = await renderAtDpi(source, context);
  const pixels = pixelsOf(surface);
  discard(surface);
  return pixels;
}

/** For other workers: a copy with a sound cross-reference table, still encrypted if the file was. */
export function repairPdf(source: PdfSource, context: TaskContext): Promise<Blob> {
  return withPdf(source, context, saveCopy);
}
