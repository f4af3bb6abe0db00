import { partition } from 'es-toolkit';
import type { PDFDocument } from 'pdf-lib';

import type { Assets } from '@/engine/worker/task';

import { dictAt, itemsAt } from '../rewrite/entries';
import { needsAppearances } from '../structure/fieldTree';
import type { MergeInput } from './MergeInput';

/**
 * A file that has readers draw its fields would have them redraw the other files' too, in fonts that may lack their
 * letters. So its fields are drawn here.
 */
export async function settleAppearances(document: PDFDocument, inputs: MergeInput[], assets: Assets): Promise<void> {
  const [undrawn, drawn] = partition(inputs, ({ catalog }) => needsAppearances(catalog));
  const othersHaveFields = drawn.some(({ catalog }) => itemsAt(dictAt(catalog, 'AcroForm'), 'Fields').length > 0);
  if (undrawn.length === 0 || !othersHaveFields) return;
  // Few merges get here, and the font library is slow to start.
  const { drawFields } = await import('../edit/form/drawFields');
  const { Appearances } = await import('../edit/Appearances');
  const inputByPage = inputs.flatMap((input) => input.pages.map(() => input));
  await drawFields(document, new Appearances(document, assets), ({ page }) => undrawn.includes(inputByPage[page - 1]));
}
