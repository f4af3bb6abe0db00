import type { OutputPart, TaskContext } from '@/engine/worker/task';
import { bytesOf } from '@/utils/bytes';
import { requireRewritableSize } from '@/utils/pdfSizeLimit';

// Below this, asking the device to copy a range costs more than sending the bytes.
const MIN_RANGE_BYTES = 32 * 1024;

const pathsByBuffer = new WeakMap<ArrayBufferLike, string>();

/** The whole of a stored PDF. Views of these bytes can be written as ranges of the file. */
export async function readStored(path: string, task: Pick<TaskContext, 'read'>): Promise<Uint8Array> {
  const file = await task.read(path);
  requireRewritableSize(file.size);
  const bytes = await bytesOf(file);
  pathsByBuffer.set(bytes.buffer, path);
  return bytes;
}

/** A large view of a stored file becomes a range of that file, which never crosses the bridge. */
export function cheapestPart(bytes: Uint8Array): OutputPart {
  const path = bytes.length >= MIN_RANGE_BYTES && pathsByBuffer.get(bytes.buffer);
  return path ? { path, start: bytes.byteOffset, end: bytes.byteOffset + bytes.length } : bytes;
}

export function partSize(part: OutputPart): number {
  if (part instanceof Uint8Array) return part.length;
  return 'path' in part ? part.end - part.start : part.size;
}

export async function partBytes(part: OutputPart, task: Pick<TaskContext, 'read'>): Promise<Uint8Array<ArrayBuffer>> {
  if (part instanceof Uint8Array) return part as Uint8Array<ArrayBuffer>;
  return bytesOf('path' in part ? (await task.read(part.path)).slice(part.start, part.end) : part);
}
