import { encodeJpeg, previewOf, type Surface } from '@/engine/image/canvas';
import { lumasOf } from '@/engine/pixels/luma';
import type { PdfPageSource, PdfSource } from '@/engine/protocol/pdfView';
import { free } from '@/engine/worker/free';
import type { Task, TaskContext } from '@/engine/worker/task';
import { bytesOf } from '@/utils/bytes';
import { scaledSize, WHOLE, type Size } from '@/utils/geometry';
import { withJpegDpi } from '@/utils/jpegSegments';

import { readMarks } from '../edit/marks/readMarks';
import { documentFacts } from './documentFacts';
import { measurePage, shownSize } from './pageGeometry';
import { MAX_PAGE_PIXELS, pagePixels, type PagePixels } from './pagePixels';
import { pageStrips } from './pageStrips';
import { readPageText } from './pageText';
import { loadPdfium } from './pdfium';
import { renderPage, type Rendering } from './renderPage';
import { saveCopy } from './saveCopy';
import { withPdf, withPdfPage } from './withPdf';

const MAX_PREVIEW_SIDE = Math.sqrt(MAX_PAGE_PIXELS);
/** Once in PDFium's heap, and once on the canvas. */
const BYTES_PER_PIXEL = 8;
/** Few enough for PDFium's heap to stand beside the text models. */
const BAND_PIXELS = 2e6;

type PageAtDpi = PdfPageSource & { dpi: number };

// Without alpha, the JPEG encoder has nothing to blend.
const easel = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true, alpha: false })!;

/** One canvas serves every page, because making a new one takes longer than drawing a page of text. */
function ontoEasel({ pixels, close }: Rendering): Surface {
  const { width, height } = pixels;
  if (easel.canvas.width !== width || easel.canvas.height !== height) Object.assign(easel.canvas, { width, height });
  easel.putImageData(pixels, 0, 0);
  close();
  return easel;
}

function pixelsAtDpi(source: PageAtDpi, context: TaskContext): Promise<PagePixels> {
  return withPdf(source, context, (document) => pagePixels(shownSize(document, source.page), source.dpi));
}

export const warm = loadPdfium;

export const inspectPdf: Task<'inspectPdf'> = (source, context) =>
  withPdf(source, context, (document) => documentFacts(document, source.password));

export const measurePdfPages: Task<'measurePdfPages'> = ({ pages, ...source }, context) =>
  withPdf(source, context, (document) => pages.map((page) => measurePage(document, page)));

export const previewPdfPage: Task<'previewPdfPage'> = async (request, context) => {
  const { maxSide, region = WHOLE } = request;
  const surface = await withPdfPage(request, context, (page) => {
    const { width, height } = shownSize(page.document, request.page);
    const part = { width: width * region.w, height: height * region.h };
    const scale = Math.min(maxSide, MAX_PREVIEW_SIDE) / Math.max(part.width, part.height);
    return ontoEasel(renderPage(page, scaledSize(part, scale), request));
  });
  return previewOf(surface);
};

export const renderPdfPage: Task<'renderPdfPage'> = async ({ quality, output, ...source }, context) => {
  const pixels = await pixelsAtDpi(source, context);
  await context.reserveMemory(pixels.width * pixels.height * BYTES_PER_PIXEL);
  const surface = await withPdfPage(source, context, (page) => ontoEasel(renderPage(page, pixels)));
  const jpeg = await bytesOf(await encodeJpeg(surface, quality));
  await context.write(output, [withJpegDpi(jpeg, pixels.dpi)]);
  free(jpeg);
  return { path: output, ...pixels };
};

export const readPdfPageMarks: Task<'readPdfPageMarks'> = (source, context) =>
  withPdfPage(source, context, (page) => readMarks(page, source.page));

export const readPdfPageText: Task<'readPdfPageText'> = (source, context) => withPdfPage(source, context, readPageText);

/** For other workers: a page's lumas, so that a protected one never reaches the disk. */
export async function drawPdfPage(source: PageAtDpi, context: TaskContext): Promise<Size & { data: Uint8Array }> {
  const { width, height } = await pixelsAtDpi(source, context);
  const size = { width, height };
  const data = await withPdfPage(source, context, (page) => lumasOf(pageStrips(page, size, BAND_PIXELS / width), size));
  return { ...size, data };
}

/** For other workers: a copy with a sound cross-reference table, still encrypted if the file was. */
export function repairPdf(source: PdfSource, context: TaskContext): Promise<Blob> {
  return withPdf(source, context, saveCopy);
}
