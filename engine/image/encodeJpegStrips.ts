import encodeWithMozjpeg, { init } from '@jsquash/jpeg/encode';

import type { Assets } from '@/engine/worker/task';
import { bigEndian } from '@/utils/bytes';
import type { Size } from '@/utils/geometry';
import { FRAME_MARKERS, jpegSegments, MARKER, newSegment } from '@/utils/jpegSegments';

import { createSurface, discard, encodeJpeg, fitsCanvas, type Surface } from './canvas';
import { blobOf } from './deflate';
import { drawnStrips, type Strips } from './strips';

const BLOCK_SIDE = 16;
const SCAN_HEADER_BYTES = 14;
/** Every strip must be coded with the same, standard tables, which a canvas doesn't promise. */
const JOINABLE = {
  baseline: true,
  progressive: false,
  optimize_coding: false,
  quant_table: 0,
  auto_subsample: false,
  chroma_subsample: 2,
};

/** Encodes each strip as a JPEG of its own, and joins their scans with restart markers under the first one's header. */
async function* joinedJpeg(size: Size, strips: Strips, quality: number): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  let restarts = 0;
  for await (const { data, width, height, top } of strips) {
    const jpeg = new Uint8Array(await encodeWithMozjpeg(new ImageData(data, width), { ...JOINABLE, quality }));
    const segments = jpegSegments(jpeg);
    const scan = segments.find(({ marker }) => marker === MARKER.scan)!;
    if (top === 0) {
      const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker))!;
      jpeg.set(bigEndian(size.height, 2), frame.start + 5);
      yield jpeg.subarray(0, scan.start);
      const blocks = Math.ceil(width / BLOCK_SIDE) * Math.ceil(height / BLOCK_SIDE);
      yield newSegment(MARKER.restartInterval, bigEndian(blocks, 2));
      yield jpeg.subarray(scan.start, scan.end);
    } else {
      yield Uint8Array.of(0xff, MARKER.firstRestart + (restarts++ % 8));
      yield jpeg.subarray(scan.start + SCAN_HEADER_BYTES, scan.end);
    }
  }
  yield Uint8Array.of(0xff, MARKER.end);
}

/** A JPEG of any size, from opaque strips cut by `stripBounds`. `quality` runs from 1 to 100. */
export async function encodeJpegStrips(size: Size, strips: Strips, quality: number, assets: Assets): Promise<Blob> {
  if (!fitsCanvas(size)) {
    await init({ module: await assets.wasm('mozjpeg-encoder.wasm') });
    return blobOf(joinedJpeg(size, strips, quality), 'image/jpeg');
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
