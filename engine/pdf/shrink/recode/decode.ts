import { discard, pixelsOf, resized, type Surface } from '@/engine/image/canvas';
import type { Assets } from '@/engine/worker/task';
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

async function drawJpeg(file: Blob, size: Size): Promise<Surface | undefined> {
  const picture = await createImageBitmap(file).catch(() => undefined);
  const surface = picture && resized(picture, size);
  picture?.close();
  return surface;
}

async function drawPdf(file: Blob, size: Size, assets: Assets): Promise<Surface> {
  const lib = await loadPdfium(assets);
  try {
    const document = new PdfiumDocument(lib, file, null);
    const surface = document.withPage(1, (page) => renderPage(page, size, { transparent: true }));
    document.close();
    return surface;
  } catch (error) {
    throw explainTrap(error);
  }
}

function isOpaque({ data }: ImageData): boolean {
  for (let alpha = 3; alpha < data.length; alpha += 4) if (data[alpha] < 255) return false;
  return true;
}

/** The picture stretched to `size`, or undefined if it doesn't decode. */
export async function decode({ kind, file }: Decodable, size: Size, assets: Assets): Promise<ImageData | undefined> {
  const surface = await (kind === 'jpeg' ? drawJpeg(file, size) : drawPdf(file, size, assets));
  if (!surface) return undefined;
  const pixels = pixelsOf(surface);
  discard(surface);
  // PDFium reports no failure: it leaves undrawn what it can't decode.
  return kind === 'jpeg' || isOpaque(pixels) ? pixels : undefined;
}
