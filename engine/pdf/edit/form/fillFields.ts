import { PDFBool, PDFHexString, PDFName, PDFStream, type PDFDocument } from 'pdf-lib';

import type { PdfEdits } from '@/engine/protocol/pdfEdit';
import { fieldDrawing, isTickBox } from '@/utils/marks/pdfField';

import { dictAt, valueAt } from '../../rewrite/entries';
import type { Appearances } from '../Appearances';
import { OFF, readWidgets, type Widget } from './readFields';

const AP = PDFName.of('AP');
const AS = PDFName.of('AS');
const V = PDFName.of('V');

function setState({ annotation, owner, onState }: Widget, state: PDFName): void {
  owner.set(V, state);
  if (annotation !== owner) annotation.delete(V);
  annotation.set(AS, onState === state ? state : OFF);
}

function setTexts({ field, annotation, owner }: Widget, values: string[]): void {
  // The old value may also stand as rich text, and as the places of the chosen options.
  for (const key of ['V', 'RV', 'I']) [annotation, owner].forEach((dict) => dict.delete(PDFName.of(key)));
  const texts = values.map((value) => PDFHexString.fromText(value));
  owner.set(V, texts.length > 1 ? owner.context.obj(texts) : (texts[0] ?? PDFHexString.of('')));
  field.values = values;
}

async function draw({ field, annotation, onState }: Widget, appearances: Appearances): Promise<void> {
  const { context } = annotation;
  if (!isTickBox(field)) return annotation.set(AP, context.obj({ N: await appearances.add(fieldDrawing(field)) }));

  // A box keeps the tick that its form gave it.
  if (dictAt(dictAt(annotation, 'AP'), 'N')?.lookup(onState) instanceof PDFStream) return;
  const states = context.obj({ Off: await appearances.add(fieldDrawing({ ...field, values: [] })) });
  states.set(onState, await appearances.add(fieldDrawing({ ...field, values: [field.onValue] })));
  annotation.set(AP, context.obj({ N: states }));
  if (!annotation.has(AS)) annotation.set(AS, field.values.length > 0 ? onState : OFF);
}

/** Adobe Reader shows a form's XFA copy in place of its pages and fields, and that copy knows of no edit. */
export function dropXfa({ catalog }: PDFDocument): void {
  dictAt(catalog, 'AcroForm')?.delete(PDFName.of('XFA'));
}

export async function fillFields(
  document: PDFDocument,
  fieldValues: PdfEdits['fieldValues'],
  appearances: Appearances,
): Promise<void> {
  if (fieldValues.length === 0) return;
  const widgets = readWidgets(document);
  const valuesByName = new Map(fieldValues.map(({ name, values }) => [name, values]));
  const statesByValue = new Map(widgets.map(({ field, onState }) => [field.onValue, onState]));

  // Such a form has each reader draw every field itself, in fonts that may lack the user's letters. It is done here.
  const form = dictAt(document.catalog, 'AcroForm');
  const drawsAll = valueAt(form, 'NeedAppearances') === PDFBool.True;
  form?.delete(PDFName.of('NeedAppearances'));
  dropXfa(document);

  for (const widget of widgets) {
    const { field, annotation } = widget;
    const holdsValue = field.kind !== 'button' && field.kind !== 'signature';
    const values = holdsValue ? valuesByName.get(field.name) : undefined;
    if (values && isTickBox(field)) setState(widget, statesByValue.get(values[0]) ?? OFF);
    else if (values) setTexts(widget, values);
    if (values || (drawsAll && (holdsValue || !annotation.has(AP)))) await draw(widget, appearances);
  }
}
