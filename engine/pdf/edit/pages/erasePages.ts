import { difference } from 'es-toolkit';
import type { PDFDict } from 'pdf-lib';

import { dictAt, dictsAt, nameAt } from '../../rewrite/entries';
import { fullNameOf, listedFields } from '../../structure/fieldTree';
import { dropFromList, erase, type Gone } from '../erase';
import { dropPageCopies } from './dropPageCopies';
import { pruneNavigation } from './pruneNavigation';
import { pruneResources } from './pruneResources';
import { pruneTags } from './pruneTags';

function fieldNames(annotations: PDFDict[]): string[] {
  return annotations.flatMap((box) => (nameAt(box, 'Subtype') === 'Widget' && fullNameOf(box)) || []);
}

/** A field goes, and its value with it, when the last of its boxes has. So does a copy of it that no page shows. */
function pruneFields(form: PDFDict | undefined, goneNames: Set<string>, gone: Gone): void {
  for (const field of listedFields(form).reverse()) {
    const kids = dictsAt(field, 'Kids');
    if (kids.length > 0 ? kids.every((kid) => gone.has(kid)) : goneNames.has(fullNameOf(field))) gone.add(field);
    else dropFromList(field, 'Kids', gone);
  }
  dropFromList(form, 'Fields', gone);
  dropFromList(form, 'CO', gone);
}

/** Removes all that the file holds of pages that have left its page tree. */
export function erasePages(catalog: PDFDict, deleted: PDFDict[], kept: PDFDict[]): void {
  const [onDeleted, onKept] = [deleted, kept].map((pages) => pages.flatMap((page) => dictsAt(page, 'Annots')));
  const gone: Gone = new Set([...deleted, ...difference(onDeleted, onKept)]);
  const goneNames = difference(fieldNames(onDeleted), fieldNames(onKept));
  const form = dictAt(catalog, 'AcroForm');
  pruneFields(form, new Set(goneNames), gone);
  pruneNavigation(catalog, kept, gone);
  pruneTags(dictAt(catalog, 'StructTreeRoot'), gone);
  pruneResources(kept, deleted, dictAt(form, 'DR'));
  dropPageCopies(catalog, kept);
  erase(catalog.context, gone);
}
