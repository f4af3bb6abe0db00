import { PDFDict, PDFName, PDFNull, PDFNumber, PDFRawStream, PDFRef, type PDFContext, type PDFObject } from 'pdf-lib';

import { numberAt } from '../entries';
import { LIMITS, pastLimit } from '../limits';
import type { Unpack } from './createUnpacker';
import type { CrossReferences } from './readCrossReferences';
import { Scanner, type ObjectHome } from './Scanner';

/** Brings the objects that a file really uses into a context, under numbers that are free there. */
export class ObjectLoader implements ObjectHome {
  readonly dicts: PDFDict[] = [];
  private readonly refs = new Map<number, PDFRef>();
  private readonly waiting = new Map<PDFRef, number>();
  private readonly containers = new Map<number, { data: Uint8Array; offsets: Map<number, number> }>();

  constructor(
    readonly context: PDFContext,
    private readonly bytes: Uint8Array,
    private readonly locations: CrossReferences['locations'],
    private readonly unpack: Unpack,
  ) {}

  refer(objectNumber: number, generation: number): PDFObject {
    if (this.locations.get(objectNumber)?.generation !== generation) return PDFNull;
    let ref = this.refs.get(objectNumber);
    if (!ref) {
      ref = this.context.nextRef();
      if (ref.objectNumber > LIMITS.objects) throw pastLimit('objects');
      this.refs.set(objectNumber, ref);
      this.waiting.set(ref, objectNumber);
    }
    return ref;
  }

  /** Loads all that was referred to, and all that this refers to in turn. On failure the context keeps none of it. */
  loadAll(): void {
    try {
      for (const ref of this.waiting.keys()) this.load(ref);
    } catch (error) {
      this.refs.forEach((ref) => this.context.delete(ref));
      throw error;
    }
  }

  private load(ref: PDFRef): PDFObject | undefined {
    const objectNumber = this.waiting.get(ref);
    if (objectNumber === undefined) return this.context.lookup(ref);
    this.waiting.delete(ref);
    const location = this.locations.get(objectNumber)!;
    const object =
      'container' in location ? this.readPacked(objectNumber, location.container) : this.readPlain(objectNumber);
    this.context.assign(ref, object);
    return object;
  }

  private readPlain(objectNumber: number): PDFObject {
    const location = this.locations.get(objectNumber);
    if (!location || 'container' in location) throw new Error(`Object ${objectNumber} is missing`);
    const scanner = new Scanner(this.bytes, location.offset, this);
    if (scanner.objectHeader() !== objectNumber) scanner.fail(`object ${objectNumber}`);
    const object = scanner.value();
    if (!(object instanceof PDFDict && scanner.skip('stream'))) {
      return scanner.skip('endobj') ? object : scanner.fail('endobj');
    }
    const stated = object.get(PDFName.Length);
    const length = stated instanceof PDFRef ? this.load(stated) : stated;
    return PDFRawStream.of(object, scanner.streamData(length instanceof PDFNumber ? length.asNumber() : undefined));
  }

  private readPacked(objectNumber: number, container: number): PDFObject {
    if (!this.containers.has(container)) this.openContainer(container);
    const { data, offsets } = this.containers.get(container)!;
    return new Scanner(data, offsets.get(objectNumber) ?? data.length, this).value();
  }

  private openContainer(container: number): void {
    const stream = this.readPlain(container);
    const first = stream instanceof PDFRawStream && numberAt(stream.dict, 'First');
    if (!first) throw new Error(`Object ${container} is not an object stream`);
    const data = this.unpack(stream.dict, stream.contents);
    const index = new Scanner(data, 0, this);
    const offsets = new Map<number, number>();
    for (let left = numberAt(stream.dict, 'N') ?? 0; left > 0; left--) {
      offsets.set(index.integer(), first + index.integer());
    }
    this.containers.set(container, { data, offsets });
  }
}
