import { discard, pixelsOf, resized } from '@/engine/image/canvas';
import type { Assets, TaskContext } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import { explainTrap, loadPdfium } from '../../view/pdfium';
import { PdfiumDocument } from '../../view/PdfiumDocument';
import { renderPage } from '../../view/renderPage';

/** A plain JPEG, or a PDF whose only page is the picture. */
export interface Decodable {
  kind: 'jpeg' | 'pdf';
  file: Blob;
  /** As stored. */
  pixels: number;
}

async function decodeJpeg(file: Blob, size: Size, task: TaskContext): Promise<ImageData | undefined> {
  const picture = await createImageBitmap(file).catch(() => undefined);
  if (!picture) return undefined;
  const surface = resized(picture, size);
  picture.close();
  // The next worker's turn at decoding can start here.
  await task.reserveMemory(0);
  const pixels = pixelsOf(surface);
  discard(surface);
  return pixels;
}

function copyOfPixels({ data, width }: ImageData): ImageData {
  return new ImageData(data.slice(), width);
}

async function decodePdf(file: Blob, size: Size, assets: Assets): Promise<ImageData> {
  const lib = await loadPdfium(assets);
  try {
    const document = new PdfiumDocument(lib, file, null);
    const pixels = document.withPage(1, (page) => renderPage(page, size, copyOfPixels, { transparent: true }));
    document.close();
    return pixels;
  } catch (error) {
    throw explainTrap(error);
  }
}

function isOpaque({ data }: ImageData): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha] < 255) return false;
  return true;
}

/** The picture stretched to `size`, or undefined if it doesn't decode. */
export async function decode({ kind, file }: Decodable, size: Size, task: TaskContext): Promise<ImageData | undefined> {
  const pixels = await (kind === 'jpeg' ? decodeJpeg(file, size, task) : decodePdf(file, size, task));
  // Neither PDFium nor a canvas that is short of memory reports a failure: they leave the picture undrawn.
  return pixels && isOpaque(pixels) ? pixels : undefined;
}
