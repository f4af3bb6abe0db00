import { PDFDict, PDFHexString, PDFName, PDFRef, PDFString, type PDFContext, type PDFObject } from 'pdf-lib';

import { itemsAt } from '../entries';
import { createUnpacker } from './createUnpacker';
import { listPages } from './listPages';
import { ObjectLoader } from './ObjectLoader';
import { readCrossReferences } from './readCrossReferences';

/** One file's share of a context. */
export interface PdfContents {
  version: number;
  catalog: PDFDict;
  info: PDFObject | undefined;
  /** The first half of the file's ID, which stays the same through all its versions. */
  permanentId: PDFObject | undefined;
  pages: PDFRef[];
  /** Every dictionary as it was read, nested ones too. To change a page itself, go through `pages`. */
  dicts: PDFDict[];
}

/**
 * Reads a sound, unencrypted file into a context, and throws on any other. Streams are views of `bytes`.
 * pdf-lib's own parser won't do: it ignores the cross-references, so it revives deleted and outdated objects.
 */
export function readPdf(bytes: Uint8Array, context: PDFContext): PdfContents {
  const header = /^%PDF-(\d\.\d)/.exec(String.fromCharCode(...bytes.subarray(0, 8)));
  if (!header) throw new Error('The file does not start as a PDF does');
  const unpack = createUnpacker();
  const { locations, trailers } = readCrossReferences(bytes, unpack);
  if (trailers.some((trailer) => trailer.has(PDFName.of('Encrypt')))) throw new Error('The file is encrypted');

  const loader = new ObjectLoader(context, bytes, locations, unpack);
  const [root, info] = ['Root', 'Info'].map((key) => {
    const value = trailers[0].get(PDFName.of(key));
    return value instanceof PDFRef ? loader.refer(value.objectNumber, value.generationNumber) : undefined;
  });
  loader.loadAll();

  const catalog = context.lookup(root, PDFDict);
  const [id] = itemsAt(trailers[0], 'ID');
  return {
    version: Number(header[1]),
    catalog,
    info: context.lookup(info) instanceof PDFDict ? info : undefined,
    permanentId: id instanceof PDFHexString || id instanceof PDFString ? id : undefined,
    pages: listPages(catalog),
    dicts: loader.dicts,
  };
}
