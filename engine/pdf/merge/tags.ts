import { PDFDict, PDFName, PDFNumber, type PDFContext, type PDFObject, type PDFRef } from 'pdf-lib';

import { dictAt, itemsAt, setEntries, valueAt } from '../rewrite/entries';
import { createRename, type Rename } from './createRename';
import type { MergeInput } from './MergeInput';
import {
  byteString,
  byteText,
  kidsOfTag,
  nameTree,
  numberTree,
  readNameTree,
  readNumberTree,
} from '../structure/trees';

const PARENT_KEYS = ['StructParent', 'StructParents'].map(PDFName.of);
const HEADERS = PDFName.of('Headers');

const tagsOf = ({ catalog }: MergeInput): PDFDict | undefined => dictAt(catalog, 'StructTreeRoot');

/** Pages and annotations find their tags by a number, which must now be unique among all the files. */
function renumberParents(input: MergeInput, firstKey: number): [number, PDFObject][] {
  const parents = readNumberTree(dictAt(tagsOf(input), 'ParentTree'));
  const newKeys = new Map(parents.map(([key], index) => [key, PDFNumber.of(firstKey + index)]));
  const pages = input.pages.map((page) => input.catalog.context.lookup(page, PDFDict));
  for (const dict of input.dicts.concat(pages)) {
    for (const key of PARENT_KEYS) {
      if (!dict.has(key)) continue;
      const oldKey = dict.lookup(key);
      const newKey = oldKey instanceof PDFNumber && newKeys.get(oldKey.asNumber());
      if (newKey) dict.set(key, newKey);
      else dict.delete(key);
    }
  }
  return parents.map(([, parent], index) => [firstKey + index, parent]);
}

/** Table cells name their headers by these IDs. */
function renameIds(input: MergeInput, rename: Rename): [string, PDFObject][] {
  const { context } = input.catalog;
  for (const cell of input.dicts.filter((dict) => dict.has(HEADERS))) {
    const ids = itemsAt(cell, 'Headers').flatMap((id) => byteText(context.lookup(id)) ?? []);
    if (ids.length > 0) cell.set(HEADERS, context.obj(ids.map((id) => byteString(rename(id)))));
  }
  return readNameTree(dictAt(tagsOf(input), 'IDTree')).map(([id, ref]) => {
    const element = context.lookup(ref);
    if (element instanceof PDFDict) setEntries(element, { ID: byteString(rename(id)) });
    return [rename(id), ref];
  });
}

function moveTopElements(input: MergeInput, root: PDFRef): PDFObject[] {
  const items = kidsOfTag(tagsOf(input));
  for (const element of items.map((item) => input.catalog.context.lookup(item))) {
    if (!(element instanceof PDFDict)) continue;
    setEntries(element, { P: root, Lang: valueAt(element, 'Lang') ?? valueAt(input.catalog, 'Lang') });
  }
  return items;
}

/** The structure that screen readers follow: headings, tables, reading order and the descriptions of pictures. */
export function mergeTags(context: PDFContext, inputs: MergeInput[]): PDFObject | undefined {
  if (!inputs.some(tagsOf)) return undefined;
  const root = context.nextRef();
  const parents = inputs.reduce<[number, PDFObject][]>(
    (all, input) => all.concat(renumberParents(input, all.length)),
    [],
  );
  const takenIds = new Set<string>();
  const ids = inputs.flatMap((input, index) => renameIds(input, createRename(takenIds, index + 1)));
  const firstMeanings = (key: string): PDFDict => {
    const entries = inputs.flatMap((input) => dictAt(tagsOf(input), key)?.entries() ?? []);
    return PDFDict.fromMapWithContext(new Map(entries.reverse()), context);
  };
  context.assign(
    root,
    context.obj({
      Type: 'StructTreeRoot',
      K: inputs.flatMap((input) => moveTopElements(input, root)),
      ParentTree: numberTree(context, parents),
      ParentTreeNextKey: parents.length,
      IDTree: ids.length > 0 ? nameTree(context, ids) : undefined,
      RoleMap: firstMeanings('RoleMap'),
      ClassMap: firstMeanings('ClassMap'),
    }),
  );
  return root;
}
