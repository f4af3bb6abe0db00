import { PDFArray, PDFDict, PDFName, PDFNumber, PDFRef, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib';

import type { ByteSink } from '../ByteSink';

/** Writes objects as PDF syntax. An object gets its number when first referred to, so an unused one never does. */
export class Serializer {
  /** In the order met. It grows while it is walked. */
  readonly numbers = new Map<PDFObject, number>();
  private lastNumber = 0;

  constructor(private readonly context: PDFContext) {}

  nextNumber(): number {
    return ++this.lastNumber;
  }

  /** Queues the object, or the one that a reference stands for, and returns the text that refers to it. */
  refer(target: PDFObject | undefined): string {
    const object = this.context.lookup(target);
    if (!object) return 'null';
    let objectNumber = this.numbers.get(object);
    if (!objectNumber) this.numbers.set(object, (objectNumber = this.nextNumber()));
    return `${objectNumber} 0 R`;
  }

  write(object: PDFObject, sink: ByteSink): void {
    if (object instanceof PDFNumber || object instanceof PDFName) {
      sink.addText(object.toString());
    } else if (object instanceof PDFRef || object instanceof PDFStream) {
      sink.addText(this.refer(object));
    } else if (object instanceof PDFDict) {
      sink.addText('<<');
      const values = object.values();
      object.keys().forEach((key, index) => {
        sink.addText(key.asString());
        if (!(values[index] instanceof PDFName)) sink.addText(' ');
        this.write(values[index], sink);
      });
      sink.addText('>>');
    } else if (object instanceof PDFArray) {
      sink.addText('[');
      for (let index = 0; index < object.size(); index++) {
        if (index > 0) sink.addText(' ');
        this.write(object.get(index), sink);
      }
      sink.addText(']');
    } else {
      sink.addObject(object);
    }
  }
}
