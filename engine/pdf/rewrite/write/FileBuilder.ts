import { sumBy } from 'es-toolkit';
import { PDFName, PDFNumber, type PDFContext, type PDFDict, type PDFObject } from 'pdf-lib';

import { deflated } from '@/engine/image/deflate';
import type { OutputPart } from '@/engine/worker/task';

import { ByteSink } from '../ByteSink';
import { partSize } from '../storedBytes';
import type { Seal } from './createSeal';
import { CrossReferenceList, STREAM_LAYOUT } from './CrossReferenceList';
import type { Serializer } from './Serializer';

// A reader unpacks a whole object stream to reach one object in it.
const OBJECTS_PER_STREAM = 400;
const SMALL_PART_BYTES = 16 * 1024;

interface Format {
  version: string;
  packsObjects: boolean;
  seal: Seal | undefined;
}

async function deflate(...chunks: Uint8Array<ArrayBuffer>[]): Promise<OutputPart[]> {
  const parts: OutputPart[] = [];
  for await (const part of deflated(chunks)) parts.push(part);
  return parts;
}

/** Lays numbered objects out as a PDF file, whose parts are taken away as they gather. */
export class FileBuilder {
  private readonly crossReferences = new CrossReferenceList();
  private readonly text = new ByteSink();
  private readonly parts: OutputPart[] = [];
  private bytesInParts = 0;
  private bytesTaken = 0;
  private readonly packedText = new ByteSink();
  private readonly packed: [objectNumber: number, offset: number][] = [];

  constructor(
    private readonly context: PDFContext,
    private readonly serializer: Serializer,
    private readonly format: Format,
  ) {
    this.text.addText(`%PDF-${format.version}\n%\xe2\xe3\xcf\xd3\n`);
  }

  get bytesWaiting(): number {
    return this.offset - this.bytesTaken;
  }

  get objectStreamIsFull(): boolean {
    return this.packed.length >= OBJECTS_PER_STREAM;
  }

  take(): OutputPart[] {
    this.closeText();
    this.bytesTaken = this.offset;
    return this.parts.splice(0);
  }

  addObject(objectNumber: number, object: PDFObject): void {
    if (this.format.packsObjects && object !== this.format.seal?.dictionary) {
      this.packed.push([objectNumber, this.packedText.length]);
      this.serializer.write(object, this.packedText);
      this.packedText.addText('\n');
    } else {
      this.startObject(objectNumber);
      this.serializer.write(object, this.text);
      this.text.addText('\nendobj\n');
    }
  }

  async addStream(objectNumber: number, dict: PDFDict, data: OutputPart[]): Promise<void> {
    const { seal } = this.format;
    const stored = seal ? await seal.encrypt(objectNumber, dict, data) : data;
    this.startObject(objectNumber);
    this.addStreamBody(dict, stored);
  }

  async closeObjectStream(): Promise<void> {
    const packed = this.packed.splice(0);
    if (packed.length === 0) return;
    const container = this.serializer.nextNumber();
    packed.forEach(([objectNumber], index) => this.crossReferences.addPacked(objectNumber, container, index));
    const index = new TextEncoder().encode(
      packed.map(([objectNumber, offset]) => `${objectNumber} ${offset} `).join(''),
    );
    const dict = this.context.obj({ Type: 'ObjStm', N: packed.length, First: index.length, Filter: 'FlateDecode' });
    await this.addStream(container, dict, await deflate(index, this.packedText.take()));
  }

  /** All that `trailer` refers to must have been added. */
  async finish(trailer: Record<string, PDFObject | undefined>): Promise<void> {
    await this.closeObjectStream();
    const { context, crossReferences, offset } = this;
    if (this.format.packsObjects) {
      this.startObject(this.serializer.nextNumber());
      const dict = context.obj({ ...STREAM_LAYOUT, ...trailer, Size: crossReferences.size, Filter: 'FlateDecode' });
      this.addStreamBody(dict, await deflate(crossReferences.asStream()));
    } else {
      this.text.addText(`${crossReferences.asTable()}trailer\n`);
      this.serializer.write(context.obj({ ...trailer, Size: crossReferences.size }), this.text);
      this.text.addText('\n');
    }
    this.text.addText(`startxref\n${offset}\n%%EOF\n`);
  }

  private get offset(): number {
    return this.bytesInParts + this.text.length;
  }

  private startObject(objectNumber: number): void {
    this.crossReferences.addPlain(objectNumber, this.offset);
    this.text.addText(`${objectNumber} 0 obj\n`);
  }

  private addStreamBody(dict: PDFDict, data: OutputPart[]): void {
    dict.set(PDFName.Length, PDFNumber.of(sumBy(data, partSize)));
    this.serializer.write(dict, this.text);
    this.text.addText('\nstream\n');
    for (const part of data) {
      if (part instanceof Uint8Array && part.length < SMALL_PART_BYTES) {
        this.text.addBytes(part);
      } else {
        this.closeText();
        this.addPart(part);
      }
    }
    this.text.addText('\nendstream\nendobj\n');
  }

  private closeText(): void {
    if (this.text.length > 0) this.addPart(this.text.take());
  }

  private addPart(part: OutputPart): void {
    this.parts.push(part);
    this.bytesInParts += partSize(part);
  }
}
