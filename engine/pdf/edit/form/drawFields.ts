import { PDFName, PDFStream, type PDFDocument } from 'pdf-lib';

import { fieldDrawing, isTickBox, type PdfField } from '@/utils/marks/pdfField';

import { dictAt } from '../../rewrite/entries';
import type { Appearances } from '../Appearances';
import { OFF, readWidgets, type Widget } from './readFields';

const AP = PDFName.of('AP');
export const AS = PDFName.of('AS');

export const holdsValue = ({ kind }: PdfField): boolean => kind !== 'button' && kind !== 'signature';

export async function drawField({ field, annotation, onState }: Widget, appearances: Appearances): Promise<void> {
  const { context } = annotation;
  if (!isTickBox(field)) return annotation.set(AP, context.obj({ N: await appearances.add(fieldDrawing(field)) }));

  if (!annotation.has(AS)) annotation.set(AS, field.values.length > 0 ? onState : OFF);
  // A box keeps the tick that its form gave it.
  if (dictAt(dictAt(annotation, 'AP'), 'N')?.lookup(onState) instanceof PDFStream) return;
  const states = context.obj({ Off: await appearances.add(fieldDrawing({ ...field, values: [] })) });
  states.set(onState, await appearances.add(fieldDrawing({ ...field, values: [field.onValue] })));
  annotation.set(AP, context.obj({ N: states }));
}

/** Does what a NeedAppearances form asks of each reader, whose fonts may lack the user's letters. */
export async function drawFields(
  document: PDFDocument,
  appearances: Appearances,
  isWanted: (field: PdfField) => boolean,
): Promise<void> {
  dictAt(document.catalog, 'AcroForm')?.delete(PDFName.of('NeedAppearances'));
  for (const widget of readWidgets(document)) {
    const { field, annotation } = widget;
    if (isWanted(field) && (holdsValue(field) || !annotation.has(AP))) await drawField(widget, appearances);
  }
}
