import type { PDFContext, PDFObject } from 'pdf-lib';

import { dictAt } from '../rewrite/entries';
import type { MergeInput } from './MergeInput';
import { numberTree, readNumberTree } from '../structure/trees';

/** A page labelled "iv" or "A-2" keeps its label. One without a label shows its place in the merged file. */
export function mergePageLabels(context: PDFContext, inputs: MergeInput[]): PDFObject | undefined {
  if (!inputs.some(({ catalog }) => dictAt(catalog, 'PageLabels'))) return undefined;
  const ranges: [number, PDFObject][] = [];
  let firstPage = 0;
  for (const { catalog, pages } of inputs) {
    ranges.push([firstPage, context.obj({ S: 'D', St: firstPage + 1 })]);
    for (const [page, label] of readNumberTree(dictAt(catalog, 'PageLabels'))) {
      if (pages[page]) ranges.push([firstPage + page, label]);
    }
    firstPage += pages.length;
  }
  return numberTree(context, ranges);
}
