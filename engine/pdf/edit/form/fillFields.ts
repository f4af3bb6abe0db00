import { PDFHexString, PDFName, type PDFDict, type PDFDocument } from 'pdf-lib';

import type { PdfEdits } from '@/engine/protocol/pdfEdit';
import { isTickBox, type PdfField } from '@/utils/marks/pdfField';

import { ancestorsOf, fullNameOf, listedFields, needsAppearances } from '../../structure/fieldTree';
import { dictAt, setEntries, textOf, valueAt } from '../../rewrite/entries';
import type { Appearances } from '../Appearances';
import { AS, drawField, drawFields, holdsValue } from './drawFields';
import { OFF, readWidgets, type Widget } from './readFields';

const V = PDFName.of('V');

function setState({ annotation, owner, onState }: Widget, state: PDFName): void {
  owner.set(V, state);
  if (annotation !== owner) annotation.delete(V);
  annotation.set(AS, onState === state ? state : OFF);
}

/** A value may also stand as rich text, as the places of the chosen options, and as the default. */
function forgetValue(dict: PDFDict): void {
  const [value, byDefault] = ['V', 'DV'].map((key) => textOf(valueAt(dict, key)));
  if (value && value === byDefault) setEntries(dict, { DV: undefined });
  setEntries(dict, { V: undefined, RV: undefined, I: undefined });
}

function setTexts({ field, annotation, owner }: Widget, values: string[]): void {
  [annotation, owner].forEach(forgetValue);
  const texts = values.map((value) => PDFHexString.fromText(value));
  owner.set(V, texts.length > 1 ? owner.context.obj(texts) : (texts[0] ?? PDFHexString.of('')));
  field.values = values;
}

/** Some programs list a second copy of a field, which no page shows but readers take the value from. */
function updateCopies({ catalog }: PDFDocument, filled: Widget[]): void {
  const shown = new Set(filled.flatMap(({ annotation }) => ancestorsOf(annotation)));
  const valuesByName = new Map(filled.map(({ field, owner }) => [field.name, owner.get(V)]));
  for (const copy of listedFields(dictAt(catalog, 'AcroForm'))) {
    const value = valuesByName.get(fullNameOf(copy));
    if (!value || shown.has(copy)) continue;
    forgetValue(copy);
    setEntries(copy, { V: value, AP: undefined, AS: undefined });
  }
}

/** Adobe Reader shows a form's XFA copy in place of its pages and fields, and that copy knows of no edit. */
export function dropXfa({ catalog }: PDFDocument): void {
  dictAt(catalog, 'AcroForm')?.delete(PDFName.of('XFA'));
}

export async function fillFields(
  document: PDFDocument,
  fieldValues: PdfEdits['fieldValues'],
  appearances: Appearances,
  isOnKeptPage: (field: PdfField) => boolean,
): Promise<void> {
  if (fieldValues.length === 0) return;
  const valuesByName = new Map(fieldValues.map(({ name, values }) => [name, values]));
  const filled = readWidgets(document).filter(
    ({ field }) => isOnKeptPage(field) && holdsValue(field) && valuesByName.has(field.name),
  );
  const statesByValue = new Map(filled.map(({ field, onState }) => [field.onValue, onState]));

  for (const widget of filled) {
    const values = valuesByName.get(widget.field.name)!;
    if (isTickBox(widget.field)) setState(widget, statesByValue.get(values[0]) ?? OFF);
    else setTexts(widget, values);
    await drawField(widget, appearances);
  }
  updateCopies(document, filled);
  dropXfa(document);
  if (needsAppearances(document.catalog))
    await drawFields(document, appearances, (field) => isOnKeptPage(field) && !valuesByName.has(field.name));
}
