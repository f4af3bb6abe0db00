import { blobOf, deflated } from '@/engine/image/deflate';
import type { Size } from '@/utils/geometry';

import { inflatedRows } from './inflatedRows';

const BATCH_ROWS = 64;

/** What each PNG filter makes of opaque alpha, in a row's first pixel and in its others. */
const FILTERED_OPAQUE = {
  topRow: { first: [255, 255, 255, 255, 255], others: [255, 0, 255, 128, 0] },
  lowerRow: { first: [255, 255, 0, 128, 0], others: [255, 0, 0, 0, 0] },
};

interface PixelBytes {
  color: number;
  alpha: number;
}

function isOpaque(alpha: Uint8Array, rowBytes: number, pixelBytes: number): boolean {
  for (let start = 0; start < alpha.length; start += rowBytes) {
    const { first, others } = start === 0 ? FILTERED_OPAQUE.topRow : FILTERED_OPAQUE.lowerRow;
    const filter = alpha[start];
    for (let at = 1; at < rowBytes; at++) {
      if (alpha[start + at] !== (at > pixelBytes ? others : first)[filter]) return false;
    }
  }
  return true;
}

/**
 * Parts a PNG's rows into colour and alpha, which a PDF keeps apart. PNG filters each channel by itself, so the rows
 * are parted as they are, and not one value changes. Alpha that hides nothing, as in a screenshot, is left out.
 */
export async function splitAlpha(
  compressed: Uint8Array[],
  { width, height }: Size,
  pixel: PixelBytes,
): Promise<{ data: Blob[]; alpha?: Blob[] }> {
  const alphaRowBytes = 1 + width * pixel.alpha;
  const alpha = new Uint8Array(alphaRowBytes * height);

  function* colorRows(): Generator<Uint8Array<ArrayBuffer>> {
    const color = new Uint8Array((1 + width * pixel.color) * BATCH_ROWS);
    let colorEnd = 0;
    let alphaEnd = 0;
    for (const row of inflatedRows(compressed, 1 + width * (pixel.color + pixel.alpha), height)) {
      color[colorEnd++] = alpha[alphaEnd++] = row[0];
      for (let at = 1; at < row.length;) {
        for (let byte = 0; byte < pixel.color; byte++) color[colorEnd++] = row[at++];
        for (let byte = 0; byte < pixel.alpha; byte++) alpha[alphaEnd++] = row[at++];
      }
      if (colorEnd < color.length && alphaEnd < alpha.length) continue;
      yield color.slice(0, colorEnd);
      colorEnd = 0;
    }
  }

  const data = [await blobOf(deflated(colorRows()))];
  return isOpaque(alpha, alphaRowBytes, pixel.alpha) ? { data } : { data, alpha: [await blobOf(deflated([alpha]))] };
}
