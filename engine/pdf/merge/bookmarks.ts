import { sumBy } from 'es-toolkit';
import { PDFDict, PDFHexString, PDFName, PDFRef, type PDFContext } from 'pdf-lib';

import { dictAt, numberAt, setEntries } from '../rewrite/entries';
import type { MergeInput } from './MergeInput';

type Bookmark = [ref: PDFRef, item: PDFDict];

function topBookmarks({ catalog }: MergeInput): Bookmark[] {
  const items = new Map<PDFRef, PDFDict>();
  let ref = dictAt(catalog, 'Outlines')?.get(PDFName.of('First'));
  while (ref instanceof PDFRef && !items.has(ref)) {
    const item = catalog.context.lookup(ref);
    if (!(item instanceof PDFDict)) break;
    items.set(ref, item);
    ref = item.get(PDFName.of('Next'));
  }
  return [...items];
}

function withChildren(parent: PDFDict, children: Bookmark[], shown: 'open' | 'closed'): Bookmark {
  const ref = parent.context.register(parent);
  children.forEach(([, item], index) =>
    setEntries(item, { Parent: ref, Prev: children[index - 1]?.[0], Next: children[index + 1]?.[0] }),
  );
  if (children.length > 0) {
    const rows = sumBy(children, ([, item]) => 1 + Math.max(0, numberAt(item, 'Count') ?? 0));
    const Count = parent.context.obj(shown === 'open' ? rows : -rows);
    setEntries(parent, { First: children[0][0], Last: children[children.length - 1][0], Count });
  }
  return [ref, parent];
}

export function mergeBookmarks(context: PDFContext, inputs: MergeInput[]): PDFRef | undefined {
  const items = inputs.flatMap((input) => {
    if (input.bookmark === null) return topBookmarks(input);
    const item = context.obj({ Title: PDFHexString.fromText(input.bookmark), Dest: [input.pages[0], 'Fit'] });
    return [withChildren(item, topBookmarks(input), 'closed')];
  });
  return items.length > 0 ? withChildren(context.obj({ Type: 'Outlines' }), items, 'open')[0] : undefined;
}
