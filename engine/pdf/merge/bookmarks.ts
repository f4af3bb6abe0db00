import { PDFHexString, type PDFContext, type PDFDict, type PDFObject } from 'pdf-lib';

import { dictAt } from '../rewrite/entries';
import { bookmarksUnder, withChildren, type Bookmark } from '../structure/bookmarkTree';
import type { MergeInput } from './MergeInput';

const CLOSED = { Count: -1 };

export function mergeBookmarks(context: PDFContext, inputs: MergeInput[]): PDFObject | undefined {
  const added = (item: PDFDict): Bookmark => ({ item, ref: context.register(item) });
  const top = inputs.flatMap(({ catalog, pages, bookmark }) => {
    const own = bookmarksUnder(dictAt(catalog, 'Outlines'));
    if (bookmark === null) return own;
    const file = context.obj({ Title: PDFHexString.fromText(bookmark), Dest: [pages[0], 'Fit'], ...CLOSED });
    return withChildren(added(file), own);
  });
  return top.length > 0 ? withChildren(added(context.obj({ Type: 'Outlines' })), top).ref : undefined;
}
