/** From `start` up to `end`. */
export interface ByteRange {
  start: number;
  end: number;
}

export function joinBytes(parts: ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const joined = new Uint8Array(parts.reduce((total, part) => total + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    joined.set(part, offset);
    offset += part.length;
  }
  return joined;
}

export function viewsIn(bytes: Uint8Array, ranges: ByteRange[]): Uint8Array[] {
  return ranges.map(({ start, end }) => bytes.subarray(start, end));
}

export function bytesIn(bytes: Uint8Array, ranges: ByteRange[]): Uint8Array<ArrayBuffer> {
  return joinBytes(viewsIn(bytes, ranges));
}

export async function bytesOf(blob: Blob): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function asciiAt(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

export function asciiBytes(text: string): number[] {
  return Array.from(text, (letter) => letter.charCodeAt(0));
}

export function bigEndian(value: number, size: 2 | 4): number[] {
  return [value >>> 24, (value >>> 16) & 0xff, (value >>> 8) & 0xff, value & 0xff].slice(-size);
}
