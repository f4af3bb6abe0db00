import { difference } from 'es-toolkit';
import type { PDFDict, PDFDocument } from 'pdf-lib';

import type { KeptPage } from '@/engine/protocol/pdfEdit';
import { AppError } from '@/utils/errors';
import { turn, type Rotation } from '@/utils/geometry';

import { dictsAt, nameAt, setEntries, valueAt } from '../../rewrite/entries';
import { dropXfa } from '../form/fillFields';
import { areaOfNote, storedNoteRect } from '../marks/noteRect';
import { STYLE_KEY } from '../marks/savedStyle';
import { edgesOf, pageOf, rectOf, rotationAt } from '../pdfValues';
import { carryPageLabels } from './carryPageLabels';
import { erasePages } from './erasePages';

/** The app's own notes stay on the spot where they were put. */
function turnPage(page: PDFDict, by: Rotation): void {
  const before = rotationAt(page, 'Rotate');
  const after = turn(before, by);
  setEntries(page, { Rotate: page.context.obj(after) });
  for (const note of dictsAt(page, 'Annots')) {
    if (nameAt(note, 'Subtype') !== 'Text' || !valueAt(note, STYLE_KEY)) continue;
    setEntries(note, { Rect: page.context.obj(edgesOf(storedNoteRect(areaOfNote(rectOf(note), before), after))) });
  }
}

export function arrangePages(document: PDFDocument, order: KeptPage[]): void {
  const { context, catalog } = document;
  const source = document.getPages();
  const kept = order.map(({ page }) => pageOf(document, page));
  if (kept.length === 0 || new Set(kept).size < kept.length) {
    throw new AppError('badPage', 'Keep at least one page, and each page only once');
  }

  kept.forEach(({ node }, index) => order[index].turn && turnPage(node, order[index].turn));
  setEntries(catalog.Pages(), { Kids: context.obj(kept.map(({ ref }) => ref)), Count: context.obj(kept.length) });
  carryPageLabels(catalog, order);
  dropXfa(document);

  const [keptNodes, deletedNodes] = [kept, difference(source, kept)].map((pages) => pages.map(({ node }) => node));
  if (deletedNodes.length > 0) erasePages(catalog, deletedNodes, keptNodes);
}
