import { chunk } from 'es-toolkit';
import { PDFContext, PDFRef, type PDFDict, type PDFNumber } from 'pdf-lib';

import { itemsAt, numberAt } from '../entries';
import { LIMITS, pastLimit } from '../limits';
import type { Unpack } from './createUnpacker';
import { Scanner } from './Scanner';

export type Location = { offset: number; generation: number } | { container: number; generation: 0 };

export interface CrossReferences {
  /** By object number. A deleted object's is null. */
  locations: Map<number, Location | null>;
  /** Newest first. Their references carry the file's own numbers. */
  trailers: PDFDict[];
}

type Row = [objectNumber: number, location: Location | null];
type Section = { rows: Row[]; trailer: PDFDict };

const [IN_FILE, IN_OBJECT_STREAM] = [1, 2];

function readTable(scanner: Scanner): Section {
  const rows: Row[] = [];
  while (!scanner.skip('trailer')) {
    const first = scanner.integer();
    const end = first + scanner.integer();
    for (let objectNumber = first; objectNumber < end; objectNumber++) {
      const location = { offset: scanner.integer(), generation: scanner.integer() };
      const inUse = scanner.skip('n');
      if (!inUse && !scanner.skip('f')) scanner.fail('n or f');
      rows.push([objectNumber, inUse && location.offset > 0 ? location : null]);
    }
  }
  return { rows, trailer: scanner.dict() };
}

function readStream(scanner: Scanner, unpack: Unpack): Section {
  scanner.objectHeader();
  const trailer = scanner.dict();
  if (!scanner.skip('stream')) scanner.fail('a cross-reference stream');
  const data = unpack(trailer, scanner.streamData(numberAt(trailer, 'Length')));
  const numbers = (key: string): number[] => itemsAt(trailer, key).map((item) => (item as PDFNumber).asNumber());
  const [typeWidth, placeWidth, generationWidth] = numbers('W');
  const runs = numbers('Index').length > 0 ? numbers('Index') : [0, numberAt(trailer, 'Size') ?? 0];

  let position = 0;
  function field(width: number): number {
    if (!(position + width <= data.length)) scanner.fail('more cross-references');
    let value = 0;
    for (const end = position + width; position < end; position++) value = value * 256 + data[position];
    return value;
  }

  const rows: Row[] = [];
  for (const [first, count] of chunk(runs, 2)) {
    if (rows.length + count > LIMITS.objects) throw pastLimit('objects');
    for (let objectNumber = first; objectNumber < first + count; objectNumber++) {
      const type = typeWidth === 0 ? IN_FILE : field(typeWidth);
      const place = field(placeWidth);
      const generation = field(generationWidth);
      if (type === IN_OBJECT_STREAM) rows.push([objectNumber, { container: place, generation: 0 }]);
      else rows.push([objectNumber, type === IN_FILE && place > 0 ? { offset: place, generation } : null]);
    }
  }
  return { rows, trailer };
}

function lastSectionOffset(bytes: Uint8Array): number {
  const ending = /startxref\s+(\d+)\s+%%EOF[\s\0]*$/.exec(String.fromCharCode(...bytes.subarray(-1024)));
  if (!ending) throw new Error('The file does not end as a PDF does');
  return Number(ending[1]);
}

/** Where the current version of each object is, after all of the file's incremental updates. */
export function readCrossReferences(bytes: Uint8Array, unpack: Unpack): CrossReferences {
  const home = { context: PDFContext.create(), refer: PDFRef.of };
  const visited = new Set<number>();
  function sectionAt(offset: number): Section {
    if (visited.has(offset)) throw new Error('The cross-references loop');
    visited.add(offset);
    const scanner = new Scanner(bytes, offset, home);
    return scanner.skip('xref') ? readTable(scanner) : readStream(scanner, unpack);
  }

  const locations = new Map<number, Location | null>();
  const trailers: PDFDict[] = [];
  for (let offset: number | undefined = lastSectionOffset(bytes); offset;) {
    const { rows, trailer } = sectionAt(offset);
    // A hybrid file's table calls free the objects that only its stream locates.
    const hybrid = numberAt(trailer, 'XRefStm');
    const ranked = hybrid ? [...rows.filter(([, location]) => location), ...sectionAt(hybrid).rows, ...rows] : rows;
    for (const [objectNumber, location] of ranked) {
      if (!locations.has(objectNumber)) locations.set(objectNumber, location);
    }
    if (locations.size > LIMITS.objects) throw pastLimit('objects');
    trailers.push(trailer);
    offset = numberAt(trailer, 'Prev');
  }
  return { locations, trailers };
}
