/** A code has a leading 1, which marks its length and isn't written. */
export function lengthOf(code: number): number {
  return 31 - Math.clz32(code);
}

/** Packs codes into bytes, highest bit first. */
export class BitWriter {
  private bytes = new Uint8Array(1 << 12);
  private length = 0;
  private pending = 0;
  private pendingBits = 0;

  /** In a JPEG, 0xFF starts a marker unless a zero follows it. */
  constructor(private readonly options = { escapesMarkers: false }) {}

  put(code: number): void {
    const length = lengthOf(code);
    this.pending = (this.pending << length) | (code ^ (1 << length));
    for (this.pendingBits += length; this.pendingBits >= 8; this.pendingBits -= 8) {
      const byte = (this.pending >> (this.pendingBits - 8)) & 0xff;
      if (this.length + 2 > this.bytes.length) this.grow();
      this.bytes[this.length++] = byte;
      if (byte === 0xff && this.options.escapesMarkers) this.length++;
    }
  }

  finish(padding: 0 | 1): Uint8Array<ArrayBuffer> {
    while (this.pendingBits > 0) this.put(0b1_0 | padding);
    return this.bytes.slice(0, this.length);
  }

  private grow(): void {
    const larger = new Uint8Array(2 * this.bytes.length);
    larger.set(this.bytes);
    this.bytes = larger;
  }
}
