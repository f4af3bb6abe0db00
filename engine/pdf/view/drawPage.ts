import { sumBy } from 'es-toolkit';

import { ENCODING_BYTES_PER_PIXEL, type Surface } from '@/engine/image/canvas';
import type { Strip } from '@/engine/image/strips';
import { lumasOf } from '@/engine/pixels/luma';
import type { PdfPageSource } from '@/engine/protocol/pdfView';
import type { TaskContext } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import { drawingPlan } from './drawingPlan';
import { picturesOf } from './pagePictures';
import { pageStrips, type RenderOptions } from './pageStrips';
import { loadPdfium } from './pdfium';
import { MAX_GROWTH_BYTES } from './PdfiumDocument';
import { withPdf, withPdfPage } from './withPdf';

interface Room {
  /** Of the result. */
  bytesPerPixel: number;
  /** A page that takes more is drawn in tiles. */
  wholeBytes: number;
  /** For all the pages that are drawn at once. */
  ceiling: number;
  /** PDFium's heap never shrinks, so a worker that has taken more than this ends after the page. */
  keptBytes: number;
}

const ON_CANVAS: Room = { bytesPerPixel: ENCODING_BYTES_PER_PIXEL, wholeBytes: 18e6, ceiling: 360e6, keptBytes: 110e6 };
const BESIDE_TEXT_MODELS: Room = { bytesPerPixel: 1, wholeBytes: 0, ceiling: 100e6, keptBytes: 40e6 };
const PHOTO_PAGE = { storedBytes: 700_000, drawingBytes: 100e6 };

// Without alpha, the JPEG encoder has nothing to blend.
const easel = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true, alpha: false })!;

async function draw<T>(
  source: PdfPageSource & RenderOptions,
  size: Size,
  room: Room,
  context: TaskContext,
  copy: (strips: Iterable<Strip>) => T,
): Promise<T> {
  const resultBytes = size.width * size.height * room.bytesPerPixel;
  // Loading a page reads its pictures, so until then its share of the file is all there is to go by.
  const share = await withPdf(source, context, ({ file, pageCount }) => file.size / pageCount);
  const guess = PHOTO_PAGE.drawingBytes + 2 * share + resultBytes;
  if (share > PHOTO_PAGE.storedBytes) await context.reserveMemory(Math.min(guess, room.ceiling), room.ceiling);

  const pictures = await withPdfPage(source, context, picturesOf);
  const { tile, heapBytes } = drawingPlan(pictures, size, room.wholeBytes);
  const hidesPhoto = share > PHOTO_PAGE.storedBytes + 4 * sumBy(pictures, ({ storedBytes }) => storedBytes);
  await context.reserveMemory(
    Math.max(MAX_GROWTH_BYTES + heapBytes + resultBytes, hidesPhoto ? guess : 0),
    room.ceiling,
  );

  const result = await withPdfPage(source, context, (page) => copy(pageStrips(page, size, tile, source)));
  const { pdfium } = await loadPdfium(context);
  if (pdfium.HEAPU8.length + resultBytes > room.keptBytes) await context.endWorker('afterTask');
  return result;
}

/** One canvas serves every page, because making a new one takes longer than drawing a page of text. */
export function pageOnCanvas(
  source: PdfPageSource & RenderOptions,
  size: Size,
  context: TaskContext,
): Promise<Surface> {
  const { width, height } = size;
  return draw(source, size, ON_CANVAS, context, (strips) => {
    if (easel.canvas.width !== width || easel.canvas.height !== height) Object.assign(easel.canvas, { width, height });
    for (const { data, top } of strips) easel.putImageData(new ImageData(data, width), 0, top);
    return easel;
  });
}

export function pageLumas(source: PdfPageSource, size: Size, context: TaskContext): Promise<Uint8Array> {
  return draw(source, size, BESIDE_TEXT_MODELS, context, (strips) => lumasOf(strips, size));
}
