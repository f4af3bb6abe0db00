import type { TaskContext } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import { decode, type Decodable } from './decode';
import { encode, loadMozjpeg, type Coding } from './encode';

/** A scaled pixel is held by the canvas, by its copy, and three times over by the encoder. */
const BYTES_PER_PIXEL = { stored: 5, scaled: 18 };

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
  await task.reserveMemory(source.pixels * BYTES_PER_PIXEL.stored + size.width * size.height * BYTES_PER_PIXEL.scaled);
  const pixels = await decode(source, size, task);
  return pixels && encode(pixels, coding, quality, task);
}
