import { loadMozjpeg } from '@/engine/image/jpeg/mozjpeg';
import { lumasOf } from '@/engine/pixels/luma';
import type { TaskContext } from '@/engine/worker/task';

import type { Pace } from '../pace';
import { isBarcode } from './barcode';
import { decode, type Decodable } from './decode';
import { encode, type Coding } from './encode';

interface Request {
  source: Decodable;
  coding: Coding;
  quality: number;
  pace: Pace;
}

export const warm = loadMozjpeg;

/** One of a PDF's pictures, scaled and encoded anew. Undefined if it doesn't decode. */
export async function recodeRaster(request: Request, task: TaskContext): Promise<Uint8Array | undefined> {
  const { source, pace } = request;
  if (source.borrowedBytes) await task.reserveMemory(source.borrowedBytes, pace.decodingBytes);
  else await task.reserveMemory(source.keptBytes, pace.allowance);
  return decode(source, task, (strips) => encode(strips, source.size, request, task));
}

export function looksLikeBarcode(source: Decodable, task: TaskContext): Promise<boolean | undefined> {
  return decode(source, task, (strips) => isBarcode(lumasOf(strips, source.size), source.size));
}
