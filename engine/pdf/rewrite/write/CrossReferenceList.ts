const [IN_FILE, IN_OBJECT_STREAM] = [1, 2];
const ROW_BYTES = 7;

/** How `asStream` lays its rows out. */
export const STREAM_LAYOUT = { Type: 'XRef', W: [1, 4, 2], DecodeParms: { Predictor: 12, Columns: ROW_BYTES } };

/** Where each written object went. */
export class CrossReferenceList {
  private readonly rows: [type: number, place: number, index: number][] = [[0, 0, 0xffff]];

  get size(): number {
    return this.rows.length;
  }

  addPlain(objectNumber: number, offset: number): void {
    this.rows[objectNumber] = [IN_FILE, offset, 0];
  }

  addPacked(objectNumber: number, container: number, index: number): void {
    this.rows[objectNumber] = [IN_OBJECT_STREAM, container, index];
  }

  asTable(): string {
    const lines = this.rows.slice(1).map(([, offset]) => `${String(offset).padStart(10, '0')} 00000 n \n`);
    return `xref\n0 ${this.size}\n0000000000 65535 f \n${lines.join('')}`;
  }

  /** Each row is stored as its difference from the row above, which deflates to a fraction. */
  asStream(): Uint8Array<ArrayBuffer> {
    const stride = ROW_BYTES + 1;
    const data = new Uint8Array(this.size * stride);
    const view = new DataView(data.buffer);
    this.rows.forEach(([type, place, index], row) => {
      view.setUint8(row * stride + 1, type);
      view.setUint32(row * stride + 2, place);
      view.setUint16(row * stride + 6, index);
    });
    for (let at = data.length - 1; at >= stride; at--) data[at] -= data[at - stride];
    const pngUpFilter = 2;
    for (let at = 0; at < data.length; at += stride) data[at] = pngUpFilter;
    return data;
  }
}
