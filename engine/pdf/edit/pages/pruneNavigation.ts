import { PDFArray, PDFDict, PDFName, type PDFObject } from 'pdf-lib';

import { byteText, namedDestinations, nameTree, readNameTree } from '../../structure/trees';
import { dictAt, dictsAt, nameAt, setEntries, valueAt } from '../../rewrite/entries';
import { bookmarksUnder, withChildren, type Bookmark } from '../../structure/bookmarkTree';
import { dropFromList, type Gone } from '../erase';

/** A bookmark's title quotes its page. Those under it that lead elsewhere move up into its place. */
function pruneBookmarks(root: Bookmark, isDead: (item: PDFDict) => boolean, gone: Gone): void {
  const seen = new Set([root.item]);
  const survivorsUnder = (parent: Bookmark): Bookmark[] =>
    bookmarksUnder(parent.item, seen).flatMap((child) => {
      if (!isDead(child.item)) return withChildren(child, survivorsUnder(child));
      gone.add(child.item);
      return survivorsUnder(child);
    });
  withChildren(root, survivorsUnder(root));
}

/** Removes the bookmarks, links and named destinations that lead to a page that is gone. */
export function pruneNavigation(catalog: PDFDict, keptPages: PDFDict[], gone: Gone): void {
  const { context } = catalog;
  const names = dictAt(catalog, 'Names');
  const inTree = readNameTree(dictAt(names, 'Dests'));
  const inDictionary = dictAt(catalog, 'Dests')?.entries() ?? [];
  const named = new Map<string | undefined, PDFObject>(namedDestinations(catalog));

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
