import { isPlainObject } from 'es-toolkit';

function collect(value: unknown, buffers: Set<ArrayBufferLike>): void {
  if (ArrayBuffer.isView(value)) buffers.add(value.buffer);
  else if (Array.isArray(value) || isPlainObject(value)) Object.values(value).forEach((item) => collect(item, buffers));
}

/** For moving a message's bytes to another thread. A copy would leave garbage on both sides. */
export function buffersIn(message: unknown): ArrayBuffer[] {
  const buffers = new Set<ArrayBuffer>();
  collect(message, buffers);
  return [...buffers];
}
