import type { PDFRawStream } from 'pdf-lib';

import type { TaskContext } from '@/engine/worker/task';
import { POINTS_PER_INCH, type Size } from '@/utils/geometry';

import { decodable } from './decodable';
import { neededPixels, rasterOf, type Raster } from './rasters';

/** The squares of a visa's or a ticket's QR code may be 0.25 mm wide, and each needs about three pixels. */
const BARCODE_DPI = 300;
const LARGEST_BARCODE = { side: 5 * POINTS_PER_INCH, area: (3 * POINTS_PER_INCH) ** 2, pixels: 2_500_000 };

function isAtRisk(raster: Raster, drawn: Size, dpi: number): boolean {
  const [plain, scannable] = [dpi, BARCODE_DPI].map((density) => neededPixels(raster, drawn, density));
  return (
    (plain.width < scannable.width || plain.height < scannable.height) &&
    Math.max(drawn.width, drawn.height) <= LARGEST_BARCODE.side &&
    drawn.width * drawn.height <= LARGEST_BARCODE.area &&
    raster.width * raster.height <= LARGEST_BARCODE.pixels
  );
}

/** `dpi`, or more if any of a picture's `layers`, its colours and its mask, is a barcode that might no longer scan. */
export async function scannableDpi(
  layers: PDFRawStream[],
  drawn: Size,
  dpi: number,
  task: TaskContext,
): Promise<number> {
  const { looksLikeBarcode } = task.delegate<typeof import('./recode/recode.worker')>();
  for (const raster of layers.map(rasterOf)) {
    if (!raster || !isAtRisk(raster, drawn, dpi)) continue;
    const size = { width: raster.width, height: raster.height };
    if (await looksLikeBarcode(await decodable(raster, size))) return BARCODE_DPI;
  }
  return dpi;
}
