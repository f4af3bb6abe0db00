import { free } from '@/engine/worker/free';
import type { TaskContext } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import { bytesToDecode, type Pace } from '../pace';
import { decode, type Decodable } from './decode';
import { encode, loadMozjpeg, type Coding } from './encode';

interface Request {
  source: Decodable;
  size: Size;
  coding: Coding;
  quality: number;
  pace: Pace;
}

export const warm = loadMozjpeg;

/** One of a PDF's pictures, scaled and encoded anew. Undefined if it doesn't decode. */
export async function recodeRaster(request: Request, task: TaskContext): Promise<Uint8Array | undefined> {
  const { source, size, coding, quality, pace } = request;
  await task.reserveMemory(bytesToDecode(source.pixels), source.kind === 'jpeg' ? pace.decodingBytes : undefined);
  const pixels = await decode(source, size, task);
  return pixels && encode(pixels, coding, quality, task).finally(() => free(pixels.data));
}
