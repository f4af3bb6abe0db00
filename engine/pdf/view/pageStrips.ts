import { chunk, sumBy } from 'es-toolkit';

import { stripBounds, type Strip } from '@/engine/image/strips';
import type { Size } from '@/utils/geometry';

import type { PdfiumPage } from './PdfiumDocument';
import { renderPage } from './renderPage';

/** The page, drawn in bands of about that many rows, which keeps PDFium's heap small. */
export function* pageStrips(page: PdfiumPage, size: Size, rowsPerBand: number, transparent = false): Generator<Strip> {
  const strips = stripBounds(size);
  const rowBytes = size.width * 4;
  for (const band of chunk(strips, Math.ceil(rowsPerBand / strips[0].height))) {
    const [top, height] = [band[0].top, sumBy(band, (strip) => strip.height)];
    const region = { x: 0, y: top / size.height, w: 1, h: height / size.height };
    const { pixels, close } = renderPage(page, { width: size.width, height }, { region, transparent });
    try {
      for (const strip of band) {
        const start = (strip.top - top) * rowBytes;
        yield { ...strip, data: pixels.data.subarray(start, start + strip.height * rowBytes) };
      }
    } finally {
      close();
    }
  }
}
