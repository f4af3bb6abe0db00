import { encodeJpeg, previewOf } from '@/engine/image/canvas';
import type { PdfPageSource, PdfSource } from '@/engine/protocol/pdfView';
import { free } from '@/engine/worker/free';
import type { Task, TaskContext } from '@/engine/worker/task';
import { bytesOf } from '@/utils/bytes';
import { scaledSize, WHOLE, type Size } from '@/utils/geometry';
import { withJpegDpi } from '@/utils/jpegSegments';

import { readMarks } from '../edit/marks/readMarks';
import { documentFacts } from './documentFacts';
import { pageLumas, pageOnCanvas } from './drawPage';
import { measurePage, shownSize } from './pageGeometry';
import { MAX_PAGE_PIXELS, pagePixels, type PagePixels } from './pagePixels';
import { readPageText } from './pageText';
import { loadPdfium } from './pdfium';
import { saveCopy } from './saveCopy';
import { withPdf, withPdfPage } from './withPdf';

const MAX_PREVIEW_SIDE = Math.sqrt(MAX_PAGE_PIXELS);

type PageAtDpi = PdfPageSource & { dpi: number };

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
  const { width, height } = await withPdf(request, context, (document) => shownSize(document, request.page));
  const part = { width: width * region.w, height: height * region.h };
  const scale = Math.min(maxSide, MAX_PREVIEW_SIDE) / Math.max(part.width, part.height);
  return previewOf(await pageOnCanvas(request, scaledSize(part, scale), context));
};

export const renderPdfPage: Task<'renderPdfPage'> = async ({ quality, output, ...source }, context) => {
  const pixels = await pixelsAtDpi(source, context);
  const surface = await pageOnCanvas(source, pixels, context);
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
  return { width, height, data: await pageLumas(source, { width, height }, context) };
}

/** For other workers: a copy with a sound cross-reference table, still encrypted if the file was. */
export function repairPdf(source: PdfSource, context: TaskContext): Promise<Blob> {
  return withPdf(source, context, saveCopy);
}
