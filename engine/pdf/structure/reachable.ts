import { PDFArray, PDFDict, type PDFDocument, type PDFObject, type PDFRawStream, type PDFRef } from 'pdf-lib';

import { isStream } from '../structure/streams';

type Container = PDFDict | PDFArray | PDFRawStream;

function childrenOf(object: Container): PDFObject[] {
  if (object instanceof PDFArray) return object.asArray();
  return (isStream(object) ? object.dict : object).values();
}

/** Every dictionary, array and stream that the catalog leads to. */
export function reachableObjects({ catalog, context }: PDFDocument): Container[] {
  const found = new Set<Container>([catalog]);
  for (const object of found) {
    for (const entry of childrenOf(object)) {
      const child = context.lookup(entry);
      if (isStream(child) || child instanceof PDFDict || child instanceof PDFArray) found.add(child);
    }
  }
  return [...found];
}

/** Puts a stream in the place of one of the document's own. Giving the original again undoes that. */
export type Substitute = (original: PDFRawStream, substitute: PDFRawStream) => void;

export function createSubstitute({ context }: PDFDocument): Substitute {
  const refs = new Map<PDFObject, PDFRef[]>();
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    if (refs.has(object)) refs.get(object)!.push(ref);
    else if (isStream(object)) refs.set(object, [ref]);
  }
  return (original, substitute) => refs.get(original)?.forEach((ref) => context.assign(ref, substitute));
}
