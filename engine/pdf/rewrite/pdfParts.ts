import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { sumBy } from 'es-toolkit';
import {
  PDFArray,
  PDFHexString,
  PDFRawStream,
  PDFStream,
  type PDFContext,
  type PDFDocument,
  type PDFObject,
} from 'pdf-lib';

import type { OutputPart } from '@/engine/worker/task';

import { LazyStream } from './LazyStream';
import { pdfAPart } from './pdfAPart';
import type { Seal } from './write/createSeal';
import { FileBuilder } from './write/FileBuilder';
import { Serializer } from './write/Serializer';

const BATCH_BYTES = 256 * 1024;
const VERSION_FOR = { objectStreams: 1.5, encryption: 1.7 };

/** Roughly the bytes that an object adds, which is all that progress needs. */
function weightOf(object: PDFObject): number {
  if (object instanceof LazyStream) return 1_000_000;
  return 200 + (object instanceof PDFRawStream ? object.contents.length : 0);
}

function fileId(context: PDFContext, seal: Seal | undefined): PDFArray {
  const { ID } = context.trailerInfo;
  const versionId = PDFHexString.of(bytesToHex(randomBytes(16)));
  return context.obj([seal?.permanentId ?? (ID instanceof PDFArray ? ID.get(0) : versionId), versionId]);
}

/** The document as a file, part by part. Only what its catalog leads to is written. */
export async function* pdfParts(
  document: PDFDocument,
  onProgress?: (fraction: number) => void,
  seal?: Seal,
): AsyncGenerator<OutputPart> {
  await document.flush();
  const { context } = document;
  // PDF/A-1 forbids object streams. It forbids encryption too, and the seal relies on them.
  const packsObjects = seal !== undefined || pdfAPart(document.catalog) !== '1';
  const stated = Number(/\d\.\d/.exec(context.header.toString()));
  const version = Math.max(stated, packsObjects ? VERSION_FOR.objectStreams : 0, seal ? VERSION_FOR.encryption : 0);
  const serializer = new Serializer(context);
  const file = new FileBuilder(context, serializer, { version: version.toFixed(1), packsObjects, seal });
  const { Root, Info } = context.trailerInfo;
  const roots = { Root, Info, Encrypt: seal && context.register(seal.dictionary) };
  for (const root of Object.values(roots)) serializer.refer(root);

  const totalWeight = sumBy(context.enumerateIndirectObjects(), ([, object]) => weightOf(object));
  let weight = 0;
  for (const [object, objectNumber] of serializer.numbers) {
    if (object instanceof PDFStream) {
      const data = object instanceof LazyStream ? await object.load() : [object.getContents()];
      await file.addStream(objectNumber, object.dict, data);
    } else {
      file.addObject(objectNumber, object);
      if (file.objectStreamIsFull) await file.closeObjectStream();
    }
    weight += weightOf(object);
    if (file.bytesWaiting < BATCH_BYTES && !(object instanceof LazyStream)) continue;
    yield* file.take();
    onProgress?.(Math.min(1, weight / totalWeight));
  }
  await file.finish({ ...roots, ID: fileId(context, seal) });
  yield* file.take();
}
