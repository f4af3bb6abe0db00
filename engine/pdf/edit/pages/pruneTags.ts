import { PDFDict, type PDFObject } from 'pdf-lib';

import { kidsOfTag, nameTree, numberTree, readNameTree, readNumberTree } from '../../structure/trees';
import { dictAt, numberAt, setEntries, valueAt } from '../../rewrite/entries';
import type { Gone } from '../erase';

const WITHOUT_WORDING = { ActualText: undefined, Alt: undefined, E: undefined, T: undefined };

/** Tags repeat a page's words for screen readers, so those of a page that is gone go too. */
export function pruneTags(root: PDFDict | undefined, gone: Gone): void {
  if (!root) return;
  const { context } = root;
  const seen = new Set<PDFDict>();

  /** Says how much of a tag, or of a piece of content under one, is left. */
  function prune(node: PDFObject | undefined, pageAbove: PDFObject | undefined): 'all' | 'part' | 'none' {
    if (!(node instanceof PDFDict)) return gone.has(pageAbove) ? 'none' : 'all';
    if (seen.has(node)) return gone.has(node) ? 'none' : 'all';
    seen.add(node);

    const page = valueAt(node, 'Pg') ?? pageAbove;
    const kids = kidsOfTag(node);
    const left = kids.map((kid) => prune(context.lookup(kid), page));
    const kept = kids.filter((_, index) => left[index] !== 'none');
    const isEmptied = kids.length > 0 ? kept.length === 0 : gone.has(page) || gone.has(valueAt(node, 'Obj'));
    if (isEmptied && node !== root) {
      gone.add(node);
      return 'none';
    }
    if (gone.has(valueAt(node, 'Pg'))) setEntries(node, { Pg: undefined });
    if (left.every((share) => share === 'all')) return 'all';
    setEntries(node, { ...WITHOUT_WORDING, K: context.obj(kept) });
    return 'part';
  }
  prune(root, undefined);

  const goneDicts = [...gone].filter((object) => object instanceof PDFDict);
  const goneKeys = new Set(goneDicts.map((dict) => numberAt(dict, 'StructParents') ?? numberAt(dict, 'StructParent')));
  const parents = readNumberTree(dictAt(root, 'ParentTree')).filter(([key]) => !goneKeys.has(key));
  const ids = readNameTree(dictAt(root, 'IDTree')).filter(([, element]) => !gone.has(context.lookup(element)));
  setEntries(root, {
    ParentTree: numberTree(context, parents),
    IDTree: ids.length > 0 ? nameTree(context, ids) : undefined,
  });
}
