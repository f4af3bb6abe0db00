import { range } from 'es-toolkit';

import { lumasOf } from '@/engine/pixels/luma';
import type { Size } from '@/utils/geometry';

import type { PdfiumPage } from './PdfiumDocument';
import { renderPage } from './renderPage';

const BAND_PIXELS = 2e6;

/** One byte a pixel. It is drawn in bands, which keeps PDFium's heap small enough to stand beside the text models. */
export function renderLumas(page: PdfiumPage, { width, height }: Size): Size & { data: Uint8Array } {
  const lumas = new Uint8Array(width * height);
  const rows = Math.ceil(BAND_PIXELS / width);
  for (const top of range(0, height, rows)) {
    const band = { width, height: Math.min(rows, height - top) };
    const region = { x: 0, y: top / height, w: 1, h: band.height / height };
    renderPage(page, band, ({ data }) => lumas.set(lumasOf([{ data, top: 0 }], band), top * width), { region });
  }
  return { width, height, data: lumas };
}
