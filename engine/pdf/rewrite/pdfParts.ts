import { sumBy } from 'es-toolkit';
import { PDFArray, PDFRawStream, PDFStream, toHexString, type PDFDocument, type PDFObject } from 'pdf-lib';

import type { OutputPart } from '@/engine/worker/task';

import { LazyStream } from './LazyStream';
import { pdfAPart } from './pdfAPart';
import { FileBuilder } from './write/FileBuilder';
import { Serializer } from './write/Serializer';

const BATCH_BYTES = 256 * 1024;
const OBJECT_STREAMS_SINCE = '1.5';

/** Roughly the bytes that an object adds, which is all that progress needs. */
function weightOf(object: PDFObject): number {
  if (object instanceof LazyStream) return 1_000_000;
  return 200 + (object instanceof PDFRawStream ? object.contents.length : 0);
}

function trailerEntries({ context }: PDFDocument, serializer: Serializer): string {
  const { Root, Info, ID } = context.trailerInfo;
  const versionId = `<${Array.from(crypto.getRandomValues(new Uint8Array(16)), toHexString).join('')}>`;
  const permanentId = ID instanceof PDFArray ? ID.get(0) : versionId;
  return `/Root ${serializer.refer(Root)}${Info ? `/Info ${serializer.refer(Info)}` : ''}/ID[${permanentId}${versionId}]`;
}

/** The document as an unencrypted file, part by part. Only what its catalog leads to is written. */
export async function* pdfParts(
  document: PDFDocument,
  onProgress?: (fraction: number) => void,
): AsyncGenerator<OutputPart> {
  await document.flush();
  const { context } = document;
  // PDF/A-1 forbids object streams.
  const packsObjects = pdfAPart(document.catalog) !== '1';
  const [stated] = /\d\.\d/.exec(context.header.toString())!;
  const version = packsObjects && stated < OBJECT_STREAMS_SINCE ? OBJECT_STREAMS_SINCE : stated;
  const serializer = new Serializer(context);
  const file = new FileBuilder(serializer, version, packsObjects);
  const trailer = trailerEntries(document, serializer);

  const totalWeight = sumBy(context.enumerateIndirectObjects(), ([, object]) => weightOf(object));
  let weight = 0;
  for (const [object, objectNumber] of serializer.numbers) {
    if (object instanceof PDFStream) {
      const data = object instanceof LazyStream ? await object.load() : [object.getContents()];
      file.addStream(objectNumber, object.dict, data);
    } else {
      file.addObject(objectNumber, object);
    }
    weight += weightOf(object);
    if (file.bytesWaiting < BATCH_BYTES && !(object instanceof LazyStream)) continue;
    yield* file.take();
    onProgress?.(Math.min(1, weight / totalWeight));
  }
  file.finish(trailer);
  yield* file.take();
}
