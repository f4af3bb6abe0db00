import { sumBy } from 'es-toolkit';
import { PDFDict, PDFName, type PDFObject } from 'pdf-lib';

import { numberAt, setEntries } from '../rewrite/entries';

export interface Bookmark {
  ref: PDFObject | undefined;
  item: PDFDict;
}

/** The list ends at one that was `seen` before, because some files' bookmarks loop. */
export function bookmarksUnder(parent: PDFDict | undefined, seen = new Set<PDFDict>()): Bookmark[] {
  const children: Bookmark[] = [];
  for (let ref = parent?.get(PDFName.of('First')); ;) {
    const item = parent?.context.lookup(ref);
    if (!(item instanceof PDFDict) || seen.has(item)) return children;
    seen.add(item);
    children.push({ ref, item });
    ref = item.get(PDFName.of('Next'));
  }
}

/** Makes these the parent's only children. A closed parent, whose count is negative, stays closed. */
export function withChildren(parent: Bookmark, children: Bookmark[]): Bookmark {
  children.forEach(({ item }, at) =>
    setEntries(item, { Parent: parent.ref, Prev: children[at - 1]?.ref, Next: children[at + 1]?.ref }),
  );
  const rows = sumBy(children, ({ item }) => 1 + Math.max(0, numberAt(item, 'Count') ?? 0));
  const closed = (numberAt(parent.item, 'Count') ?? 0) < 0;
  const Count = rows > 0 ? parent.item.context.obj(closed ? -rows : rows) : undefined;
  setEntries(parent.item, { First: children.at(0)?.ref, Last: children.at(-1)?.ref, Count });
  return parent;
}
