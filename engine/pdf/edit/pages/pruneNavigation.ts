import { sumBy } from 'es-toolkit';
import { PDFArray, PDFDict, PDFName, type PDFObject } from 'pdf-lib';

import { byteText, nameTree, readNameTree } from '../../merge/trees';
import { dictAt, dictsAt, nameAt, numberAt, setEntries, valueAt } from '../../rewrite/entries';
import { dropFromList, type Gone } from '../erase';

type Bookmark = { ref: PDFObject | undefined; item: PDFDict };

/** A bookmark's title quotes its page. Those under it that lead elsewhere move up into its place. */
function pruneBookmarks(root: Bookmark, isDead: (item: PDFDict) => boolean, gone: Gone): void {
  const { context } = root.item;
  const seen = new Set([root.item]);

  function survivorsUnder(parent: PDFDict): Bookmark[] {
    const survivors: Bookmark[] = [];
    for (let ref = parent.get(PDFName.of('First')); ;) {
      const item = context.lookup(ref);
      if (!(item instanceof PDFDict) || seen.has(item)) return survivors;
      seen.add(item);
      if (isDead(item)) gone.add(item);
      survivors.push(...(gone.has(item) ? survivorsUnder(item) : [relinked({ ref, item })]));
      ref = item.get(PDFName.of('Next'));
    }
  }

  function relinked(parent: Bookmark): Bookmark {
    const kids = survivorsUnder(parent.item);
    kids.forEach(({ item }, at) =>
      setEntries(item, { Parent: parent.ref, Prev: kids[at - 1]?.ref, Next: kids[at + 1]?.ref }),
    );
    const rows = sumBy(kids, ({ item }) => 1 + Math.max(0, numberAt(item, 'Count') ?? 0));
    const closed = (numberAt(parent.item, 'Count') ?? 0) < 0;
    const Count = rows > 0 ? context.obj(closed ? -rows : rows) : undefined;
    setEntries(parent.item, { First: kids[0]?.ref, Last: kids[kids.length - 1]?.ref, Count });
    return parent;
  }

  relinked(root);
}

/** Removes the bookmarks, links and named destinations that lead to a page that is gone. */
export function pruneNavigation(catalog: PDFDict, keptPages: PDFDict[], gone: Gone): void {
  const { context } = catalog;
  const names = dictAt(catalog, 'Names');
  const inTree = readNameTree(dictAt(names, 'Dests'));
  const inDictionary = dictAt(catalog, 'Dests')?.entries() ?? [];
  const named = new Map([...inDictionary.map(([name, to]) => [byteText(name), to] as const), ...inTree]);

  function leadsNowhere(destination: PDFObject | undefined): boolean {
    const found = context.lookup(named.get(byteText(destination)) ?? destination);
    const explicit = found instanceof PDFDict ? valueAt(found, 'D') : found;
    return explicit instanceof PDFArray && gone.has(explicit.lookup(0));
  }

  function isDead(item: PDFDict): boolean {
    const action = dictAt(item, 'A');
    return leadsNowhere(nameAt(action, 'S') === 'GoTo' ? valueAt(action, 'D') : valueAt(item, 'Dest'));
  }

  const outlines = dictAt(catalog, 'Outlines');
  if (outlines) pruneBookmarks({ ref: catalog.get(PDFName.of('Outlines')), item: outlines }, isDead, gone);
  for (const page of keptPages) {
    const links = dictsAt(page, 'Annots').filter((annotation) => nameAt(annotation, 'Subtype') === 'Link');
    links.filter(isDead).forEach((link) => gone.add(link));
    dropFromList(page, 'Annots', gone);
  }

  if (leadsNowhere(valueAt(catalog, 'OpenAction'))) setEntries(catalog, { OpenAction: undefined });
  for (const [name, to] of inDictionary) if (leadsNowhere(to)) dictAt(catalog, 'Dests')?.delete(name);
  const living = inTree.filter(([, to]) => !leadsNowhere(to));
  if (names && living.length < inTree.length) setEntries(names, { Dests: nameTree(context, living) });
}
