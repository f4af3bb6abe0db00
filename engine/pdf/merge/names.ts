import { uniq } from 'es-toolkit';
import { PDFArray, PDFName, PDFNumber, type PDFContext, type PDFObject } from 'pdf-lib';

import { dictAt } from '../rewrite/entries';
import { createRename, type Rename } from './createRename';
import type { MergeInput } from './MergeInput';
import { byteString, byteText, namedDestinations, nameTree, readNameTree } from '../structure/trees';

const [DESTS, DEST, ACTION_TYPE, GO_TO, ACTION_DEST] = ['Dests', 'Dest', 'S', 'GoTo', 'D'].map(PDFName.of);

/** A file's named destinations under their new names. Its links, bookmarks and actions are changed to match. */
function renameDestinations({ catalog, dicts, pages }: MergeInput, rename: Rename): [string, PDFObject][] {
  // Some writers give the page's index, which would point into the first file.
  function pinToPage(destination: PDFObject | undefined): void {
    if (!(destination instanceof PDFArray)) return;
    const page = destination.get(0);
    if (page instanceof PDFNumber && pages[page.asNumber()]) destination.set(0, pages[page.asNumber()]);
  }

  for (const dict of dicts) {
    const key = dict.get(ACTION_TYPE) === GO_TO ? ACTION_DEST : DEST;
    if (!dict.has(key)) continue;
    const destination = dict.lookup(key);
    const name = byteText(destination);
    if (name === undefined) pinToPage(destination);
    else dict.set(key, byteString(rename(name)));
  }

  return namedDestinations(catalog).map(([name, destination]) => {
    pinToPage(catalog.context.lookup(destination));
    return [rename(name), destination];
  });
}

/** Everything that the files keep by name: destinations, attachments, scripts and the rest. */
export function mergeNames(context: PDFContext, inputs: MergeInput[]): PDFObject | undefined {
  const names = context.obj({});
  for (const kind of uniq([DESTS, ...inputs.flatMap(({ catalog }) => dictAt(catalog, 'Names')?.keys() ?? [])])) {
    const taken = new Set<string>();
    const pairs = inputs.flatMap((input, index) => {
      const rename = createRename(taken, index + 1);
      if (kind === DESTS) return renameDestinations(input, rename);
      const tree = dictAt(dictAt(input.catalog, 'Names'), kind.decodeText());
      return readNameTree(tree).map(([name, value]): [string, PDFObject] => [rename(name), value]);
    });
    if (pairs.length > 0) names.set(kind, nameTree(context, pairs));
  }
  return names.keys().length > 0 ? names : undefined;
}
