import { PDFHexString, PDFName, type PDFDocument } from 'pdf-lib';

import type { PdfEdits } from '@/engine/protocol/pdfEdit';
import { isTickBox } from '@/utils/marks/pdfField';

import { needsAppearances } from '../../structure/fieldTree';
import { dictAt } from '../../rewrite/entries';
import type { Appearances } from '../Appearances';
import { AS, drawField, drawFields, holdsValue } from './drawFields';
import { OFF, readWidgets, type Widget } from './readFields';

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

  dropXfa(document);

  for (const widget of widgets) {
    const values = holdsValue(widget.field) && valuesByName.get(widget.field.name);
    if (!values) continue;
    if (isTickBox(widget.field)) setState(widget, statesByValue.get(values[0]) ?? OFF);
    else setTexts(widget, values);
    await drawField(widget, appearances);
  }
  if (needsAppearances(document.catalog))
    await drawFields(document, appearances, ({ name }) => !valuesByName.has(name));
}
