import { difference } from 'es-toolkit';
import type { PDFDict } from 'pdf-lib';

import { dictAt, dictsAt } from '../../rewrite/entries';
import { listedFields } from '../../structure/fieldTree';
import { dropFromList, erase, type Gone } from '../erase';
import { pruneNavigation } from './pruneNavigation';
import { pruneResources } from './pruneResources';
import { pruneTags } from './pruneTags';

/** A field goes, and its value with it, when the last of its boxes has. */
function pruneFields(form: PDFDict | undefined, gone: Gone): void {
  for (const field of listedFields(form).reverse()) {
    const kids = dictsAt(field, 'Kids');
    if (kids.length > 0 && kids.every((kid) => gone.has(kid))) gone.add(field);
    else dropFromList(field, 'Kids', gone);
  }
  dropFromList(form, 'Fields', gone);
  dropFromList(form, 'CO', gone);
}

/** Removes all that the file holds of pages that have left its page tree. */
export function erasePages(catalog: PDFDict, deleted: PDFDict[], kept: PDFDict[]): void {
  const annotationsOf = (pages: PDFDict[]): PDFDict[] => pages.flatMap((page) => dictsAt(page, 'Annots'));
  const gone: Gone = new Set([...deleted, ...difference(annotationsOf(deleted), annotationsOf(kept))]);
  const form = dictAt(catalog, 'AcroForm');
  pruneFields(form, gone);
  pruneNavigation(catalog, kept, gone);
  pruneTags(dictAt(catalog, 'StructTreeRoot'), gone);
  pruneResources(kept, deleted, dictAt(form, 'DR'));
  erase(catalog.context, gone);
}
