import { groupBy } from 'es-toolkit';
import type { PDFDocument } from 'pdf-lib';

import type { Rect } from '@/utils/geometry';
import type { Annotation } from '@/utils/marks/annotation';
import { fieldDrawing } from '@/utils/marks/pdfField';

import { dictAt, itemsAt, numberAt, setEntries } from '../../rewrite/entries';
import type { Appearances } from '../Appearances';
import { edgesOf, pageOf } from '../pdfValues';
import { readWidgets } from './readFields';
import { withoutGround } from './withoutGround';

const READ_ONLY_AND_LOCKED = 64 | 128;

function overlap(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
}

/**
 * Most readers draw fields last, so a tinted one would hide the signature or highlight that was put on it. Its tint
 * moves into a stamp under the marks, and the field looks as it did.
 */
export async function uncoverMarks(
  document: PDFDocument,
  marks: Annotation[],
  appearances: Appearances,
): Promise<void> {
  const { context } = document;
  const marksByPage = groupBy(marks, ({ page }) => page);
  for (const { field, annotation } of readWidgets(document)) {
    if (!field.background || !marksByPage[field.page]?.some(({ rect }) => overlap(rect, field.rect))) continue;
    const tint = context.obj({
      Type: 'Annot',
      Subtype: 'Stamp',
      Rect: edgesOf(field.rect),
      F: (numberAt(annotation, 'F') ?? 0) | READ_ONLY_AND_LOCKED,
      OC: annotation.get(context.obj('OC')),
      AP: { N: await appearances.add(fieldDrawing({ ...field, values: [], border: undefined })) },
    });
    const { node } = pageOf(document, field.page);
    setEntries(node, { Annots: context.obj([context.register(tint), ...itemsAt(node, 'Annots')]) });

    // A copy, since fields may share theirs.
    const look = dictAt(annotation, 'MK')!.clone();
    setEntries(look, { BG: undefined });
    setEntries(annotation, { MK: look, AP: withoutGround(dictAt(annotation, 'AP'), field) });
  }
}
