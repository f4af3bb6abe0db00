import { PDFDict, type PDFObject } from 'pdf-lib';

import type { KeptPage } from '@/engine/protocol/pdfEdit';

import { numberTree, readNumberTree } from '../../structure/trees';
import { dictAt, numberAt, setEntries } from '../../rewrite/entries';

/** A page labelled "iv" or "A-2" has that printed on it, so it keeps the label wherever it goes. */
export function carryPageLabels(catalog: PDFDict, order: KeptPage[]): void {
  const { context } = catalog;
  const lastFirst = readNumberTree(dictAt(catalog, 'PageLabels')).sort(([a], [b]) => b - a);
  if (lastFirst.length === 0) return;

  const ranges = order.flatMap(({ page }, index): [number, PDFObject][] => {
    const [start, range] = lastFirst.find(([first]) => first < page) ?? [0];
    const offset = page - 1 - start;
    if (offset > 0 && order[index - 1]?.page === page - 1) return [];
    const source = context.lookup(range);
    const label = source instanceof PDFDict ? source.clone() : context.obj({ S: 'D' });
    setEntries(label, { St: context.obj((numberAt(label, 'St') ?? 1) + offset) });
    return [[index, label]];
  });
  setEntries(catalog, { PageLabels: numberTree(context, ranges) });
}
