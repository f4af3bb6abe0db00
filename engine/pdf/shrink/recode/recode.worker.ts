import type { TaskContext } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import { decode, type Decodable } from './decode';
import { encode, loadMozjpeg, type Coding } from './encode';

/** The stored pixels are let go before the encoder starts. */
const BYTES_PER_PIXEL = { stored: 4, scaled: 8, encoding: 14 };

interface Request {
  source: Decodable;
  size: Size;
  coding: Coding;
  quality: number;
}

export const warm = loadMozjpeg;

/** One of a PDF's pictures, scaled and encoded anew. Undefined if it doesn't decode. */
export async function recodeRaster(request: Request, task: TaskContext): Promise<Uint8Array | undefined> {
  const { source, size, coding, quality } = request;
  const { stored, scaled, encoding } = BYTES_PER_PIXEL;
  const area = size.width * size.height;
  await task.reserveMemory(Math.max(source.pixels * stored + area * scaled, area * encoding));
  const pixels = await decode(source, size, task);
  return pixels && encode(pixels, coding, quality, task);
}
