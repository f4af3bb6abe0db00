import { Zlib } from 'fflate';

import { joinBytes } from '@/utils/bytes';

type Bytes = Uint8Array<ArrayBuffer>;
export type Chunks = Iterable<Bytes> | AsyncIterable<Bytes>;

/** A zlib stream, made by the browser's own compressor as fast as it is read. */
export async function* deflated(chunks: Chunks): AsyncGenerator<Bytes> {
  const source = (async function* () {
    yield* chunks;
  })();
  const plain = new ReadableStream<BufferSource>({
    async pull(controller) {
      const { done, value } = await source.next();
      if (done) controller.close();
      else controller.enqueue(value);
    },
  });
  // WebKit's streams can't be iterated.
  const reader = plain.pipeThrough(new CompressionStream('deflate')).getReader();
  for (let next = await reader.read(); !next.done; next = await reader.read()) yield next.value;
}

/** A zlib stream that isn't compressed, for data that is decoded straight away. */
export async function* stored(chunks: Chunks): AsyncGenerator<Bytes> {
  const ready: Bytes[] = [];
  const stream = new Zlib({ level: 0 }, (data) => ready.push(data as Bytes));
  for await (const chunk of chunks) {
    stream.push(chunk);
    yield* ready.splice(0);
  }
  stream.push(new Uint8Array(), true);
  yield* ready;
}

export async function joinChunks(chunks: Chunks): Promise<Bytes> {
  const parts: Bytes[] = [];
  for await (const chunk of chunks) parts.push(chunk);
  return joinBytes(parts);
}

/** Each chunk becomes a Blob at once, so that the heap never holds them all. */
export async function blobOf(chunks: Iterable<BlobPart> | AsyncIterable<BlobPart>, type?: string): Promise<Blob> {
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk]));
  return new Blob(parts, { type });
}
