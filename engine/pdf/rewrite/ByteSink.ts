import type { PDFObject } from 'pdf-lib';

/** A buffer that grows as it is written to. */
export class ByteSink {
  length = 0;
  private buffer: Uint8Array<ArrayBuffer>;

  constructor(capacity = 64 * 1024) {
    this.buffer = new Uint8Array(Math.ceil(capacity));
  }

  addBytes(bytes: Uint8Array): void {
    this.reserve(bytes.length);
    this.buffer.set(bytes, this.length);
    this.length += bytes.length;
  }

  /** One byte a character. */
  addText(text: string): void {
    this.reserve(text.length);
    for (let index = 0; index < text.length; index++) this.buffer[this.length++] = text.charCodeAt(index);
  }

  addObject(object: PDFObject): void {
    this.reserve(object.sizeInBytes());
    this.length += object.copyBytesInto(this.buffer, this.length);
  }

  /** What was written, without a copy. */
  view(): Uint8Array<ArrayBuffer> {
    return this.buffer.subarray(0, this.length);
  }

  /** A copy of what was written, after which the sink is empty. */
  take(): Uint8Array<ArrayBuffer> {
    const bytes = this.buffer.slice(0, this.length);
    this.length = 0;
    return bytes;
  }

  private reserve(count: number): void {
    if (this.length + count <= this.buffer.length) return;
    const larger = new Uint8Array(Math.max(this.length + count, this.buffer.length * 2));
    larger.set(this.view());
    this.buffer = larger;
  }
}
