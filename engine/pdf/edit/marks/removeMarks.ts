import type { PDFDocument } from 'pdf-lib';

import type { PdfEdits } from '@/engine/protocol/pdfEdit';

import { dictsAt, valueAt } from '../../rewrite/entries';
import { dropFromList, erase, type Gone } from '../erase';
import { pageOf } from '../pdfValues';
import { savedMark } from './writeMarks';

/** A mark takes with it the replies and pop-up windows that other programs gave it. */
export function removeMarks(document: PDFDocument, removed: PdfEdits['removedMarks']): void {
  const gone: Gone = new Set(removed.map(({ page, savedAt }) => savedMark(pageOf(document, page), savedAt)));
  for (const { node } of new Set(removed.map(({ page }) => pageOf(document, page)))) {
    for (const annotation of dictsAt(node, 'Annots')) {
      if (gone.has(valueAt(annotation, 'IRT')) || gone.has(valueAt(annotation, 'Parent'))) gone.add(annotation);
    }
    dropFromList(node, 'Annots', gone);
  }
  erase(document.context, gone);
}
