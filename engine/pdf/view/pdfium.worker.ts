import { encodeJpeg, previewOf } from '@/engine/image/canvas';
import type { PdfSource } from '@/engine/protocol/pdfView';
import type { Task, TaskContext } from '@/engine/worker/task';
import { scaledSize } from '@/utils/geometry';

import { documentFacts } from './documentFacts';
import { measurePage } from './pageGeometry';
import { MAX_PAGE_PIXELS, pagePixels } from './pagePixels';
import { readPageText } from './pageText';
import { loadPdfium } from './pdfium';
import { renderPage, shownSize, WHOLE_PAGE } from './renderPage';
import { saveCopy } from './saveCopy';
import { withPdf, withPdfPage } from './withPdf';

const MAX_PREVIEW_SIDE = Math.sqrt(MAX_PAGE_PIXELS);

export const warm = loadPdfium;

export const inspectPdf: Task<'inspectPdf'> = (source, context) =>
  withPdf(source, context, (document) => documentFacts(document, source.password));

export const measurePdfPages: Task<'measurePdfPages'> = ({ pages, ...source }, context) =>
  withPdf(source, context, (document) => pages.map((page) => measurePage(document, page)));

export const previewPdfPage: Task<'previewPdfPage'> = async ({ maxSide, region = WHOLE_PAGE, ...source }, context) => {
  const surface = await withPdfPage(source, context, (page) => {
    const { width, height } = shownSize(page);
    const part = { width: width * region.w, height: height * region.h };
    const scale = Math.min(maxSide, MAX_PREVIEW_SIDE) / Math.max(part.width, part.height);
    return renderPage(page, scaledSize(part, scale), region);
  });
  return previewOf(surface);
};

export const renderPdfPage: Task<'renderPdfPage'> = async ({ dpi, quality, output, ...source }, context) => {
  const { surface, pixels } = await withPdfPage(source, context, (page) => {
    const pixels = pagePixels(shownSize(page), dpi);
    return { surface: renderPage(page, pixels), pixels };
  });
  const jpeg = new Uint8Array(await (await encodeJpeg(surface, quality)).arrayBuffer());
  await context.write(output, [jpeg]);
  return { path: output, ...pixels };
};

export const readPdfPageText: Task<'readPdfPageText'> = (source, context) => withPdfPage(source, context, readPageText);

/** For other workers: a copy with a sound cross-reference table, still encrypted if the file was. */
export function repairPdf(source: PdfSource, context: TaskContext): Promise<Blob> {
  return withPdf(source, context, saveCopy);
}
