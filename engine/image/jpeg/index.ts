import type { Assets } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import { createSurface, discard, encodeJpeg, fitsCanvas, type Surface } from '../canvas';
import { blobOf } from '../deflate';
import { drawnStrips, type Strips } from '../strips';
import { joinedJpeg, type CodedStrip, type JpegColors } from './codedStrip';
import { codedStrips } from './mozjpeg';
import { withSharedTables } from './sharedTables';

/** A canvas's quantization, and the standard Huffman tables, under which strips join as they are. */
const AS_CANVAS = { colors: 'rgb', optimize_coding: false, quant_table: 0 } as const;

/** A JPEG of any size, from opaque strips cut by `stripBounds`. `quality` runs from 1 to 100. */
export async function encodeJpegStrips(size: Size, strips: Strips, quality: number, assets: Assets): Promise<Blob> {
  if (!fitsCanvas(size)) {
    return blobOf(joinedJpeg(codedStrips(strips, { ...AS_CANVAS, quality }, assets), size.height), 'image/jpeg');
  }
  const surface = createSurface(size);
  for await (const { data, width, top } of strips) surface.putImageData(new ImageData(data, width), 0, top);
  return encodeJpeg(surface, quality).finally(() => discard(surface));
}

/** A JPEG of what `draw` paints on white, at any size. */
export function drawnJpeg(
  size: Size,
  draw: (surface: Surface) => void,
  quality: number,
  assets: Assets,
): Promise<Blob> {
  if (!fitsCanvas(size)) return encodeJpegStrips(size, drawnStrips(size, draw, 'white'), quality, assets);
  const surface = createSurface(size, 'white');
  draw(surface);
  return encodeJpeg(surface, quality).finally(() => discard(surface));
}

/** Smaller and slower. MozJPEG's trellis saves a tenth to a fifth, but only with tables of each strip's own. */
export async function* compactJpeg(
  { height, colors }: Size & { colors: JpegColors },
  strips: Strips,
  quality: number,
  assets: Assets,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  const coded: CodedStrip[] = [];
  for await (const strip of codedStrips(strips, { colors, quality }, assets)) coded.push(strip);
  yield* joinedJpeg(withSharedTables(coded), height);
}
