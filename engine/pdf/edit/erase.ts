import { PDFDict, type PDFContext, type PDFObject } from 'pdf-lib';

import { itemsAt, setEntries } from '../rewrite/entries';

/** Objects that must not be in the new file. */
export type Gone = Set<PDFObject | undefined>;

export function dropFromList(dict: PDFDict | undefined, key: string, gone: Gone): void {
  const items = itemsAt(dict, key);
  const kept = items.filter((item) => !gone.has(dict?.context.lookup(item)));
  if (dict && kept.length < items.length) setEntries(dict, { [key]: dict.context.obj(kept) });
}

/** Whatever still refers to these then leads nowhere, so the writer can't reach them by a way that was overlooked. */
export function erase(context: PDFContext, gone: Gone): void {
  if (gone.size === 0) return;
  for (const [ref, object] of context.enumerateIndirectObjects()) if (gone.has(object)) context.delete(ref);
  for (const object of gone) if (object instanceof PDFDict) object.keys().forEach((key) => object.delete(key));
}
