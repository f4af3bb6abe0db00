import { PDFName, type PDFContext, type PDFObject } from 'pdf-lib';

import { itemsAt, setEntries } from '../rewrite/entries';
import { pdfAPart } from '../rewrite/pdfAPart';
import type { PdfContents } from '../rewrite/read/readPdf';
import { mergeBookmarks } from './bookmarks';
import { mergeForms } from './forms';
import { mergeLayers } from './layers';
import type { MergeInput } from './MergeInput';
import { mergeNames } from './names';
import { mergePageLabels } from './pageLabels';
import { mergeTags } from './tags';

/** The files as one. What a file has only one of, such as its title and how it opens, comes from the first. */
export function mergeContents(context: PDFContext, inputs: MergeInput[]): Omit<PdfContents, 'dicts'> {
  const [first] = inputs;
  const firstGiven = (key: string): PDFObject | undefined =>
    inputs.map((input) => input.catalog.get(PDFName.of(key))).find(Boolean);
  const joined = (key: string): PDFObject | undefined =>
    firstGiven(key) && context.obj(inputs.flatMap((input) => itemsAt(input.catalog, key)));

  const catalog = first.catalog.clone();
  setEntries(catalog, {
    Names: mergeNames(context, inputs),
    Dests: undefined,
    Outlines: mergeBookmarks(context, inputs),
    AcroForm: mergeForms(context, inputs),
    OCProperties: mergeLayers(context, inputs),
    PageLabels: mergePageLabels(context, inputs),
    StructTreeRoot: mergeTags(context, inputs),
    MarkInfo: firstGiven('MarkInfo'),
    OutputIntents: firstGiven('OutputIntents'),
    URI: firstGiven('URI'),
    Threads: joined('Threads'),
    AF: joined('AF'),
    // A portfolio opens on its attachments, which would hide the other files' pages.
    Collection: undefined,
  });
  // The first file's metadata must not claim PDF/A for pages that aren't.
  const claim = pdfAPart(first.catalog);
  if (claim && inputs.some((input) => pdfAPart(input.catalog) !== claim)) setEntries(catalog, { Metadata: undefined });

  return {
    catalog,
    version: Math.max(...inputs.map(({ version }) => version)),
    info: first.info,
    permanentId: undefined,
    pages: inputs.flatMap(({ pages }) => pages),
  };
}
