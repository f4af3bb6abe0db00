import { sumBy } from 'es-toolkit';
import { zlibSync } from 'fflate';
import { PDFName, PDFNumber, type PDFDict, type PDFObject } from 'pdf-lib';

import type { OutputPart } from '@/engine/worker/task';

import { ByteSink } from '../ByteSink';
import { partSize } from '../storedBytes';
import { CrossReferenceList } from './CrossReferenceList';
import type { Serializer } from './Serializer';

// A reader unpacks a whole object stream to reach one object in it.
const OBJECTS_PER_STREAM = 400;
const SMALL_PART_BYTES = 16 * 1024;

/** Lays numbered objects out as a PDF file, whose parts are taken away as they gather. */
export class FileBuilder {
  private readonly crossReferences = new CrossReferenceList();
  private readonly text = new ByteSink();
  private parts: OutputPart[] = [];
  private bytesInParts = 0;
  private bytesTaken = 0;
  private readonly packedText = new ByteSink();
  private packed: [objectNumber: number, offset: number][] = [];

  constructor(
    private readonly serializer: Serializer,
    version: string,
    private readonly packsObjects: boolean,
  ) {
    this.text.addText(`%PDF-${version}\n%\xe2\xe3\xcf\xd3\n`);
  }

  get bytesWaiting(): number {
    return this.offset - this.bytesTaken;
  }

  take(): OutputPart[] {
    this.closeText();
    this.bytesTaken = this.offset;
    return this.parts.splice(0);
  }

  addObject(objectNumber: number, object: PDFObject): void {
    if (this.packsObjects) {
      this.packed.push([objectNumber, this.packedText.length]);
      this.serializer.write(object, this.packedText);
      this.packedText.addText('\n');
      if (this.packed.length === OBJECTS_PER_STREAM) this.closeObjectStream();
    } else {
      this.startObject(objectNumber);
      this.serializer.write(object, this.text);
      this.text.addText('\nendobj\n');
    }
  }

  addStream(objectNumber: number, dict: PDFDict, data: OutputPart[]): void {
    dict.set(PDFName.Length, PDFNumber.of(sumBy(data, partSize)));
    this.startObject(objectNumber);
    this.serializer.write(dict, this.text);
    this.addStreamData(data);
  }

  finish(trailerEntries: string): void {
    this.closeObjectStream();
    const { crossReferences, offset } = this;
    if (this.packsObjects) {
      this.startObject(this.serializer.nextNumber());
      const { entries, data } = crossReferences.asStream();
      this.addDeflated(`${entries}/Size ${crossReferences.size}${trailerEntries}`, data);
    } else {
      this.text.addText(`${crossReferences.asTable()}trailer\n<</Size ${crossReferences.size}${trailerEntries}>>\n`);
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

  private addStreamData(data: OutputPart[]): void {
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

  private addDeflated(entries: string, data: Uint8Array): void {
    const deflated = zlibSync(data);
    this.text.addText(`<<${entries}/Filter/FlateDecode/Length ${deflated.length}>>`);
    this.addStreamData([deflated]);
  }

  private closeObjectStream(): void {
    const packed = this.packed.splice(0);
    if (packed.length === 0) return;
    const container = this.serializer.nextNumber();
    packed.forEach(([objectNumber], index) => this.crossReferences.addPacked(objectNumber, container, index));
    const index = `${packed.flat().join(' ')}\n`;
    const data = new ByteSink(index.length + this.packedText.length);
    data.addText(index);
    data.addBytes(this.packedText.take());
    this.startObject(container);
    this.addDeflated(`/Type/ObjStm/N ${packed.length}/First ${index.length}`, data.view());
  }

  private closeText(): void {
    if (this.text.length > 0) this.addPart(this.text.take());
  }

  private addPart(part: OutputPart): void {
    this.parts.push(part);
    this.bytesInParts += partSize(part);
  }
}
