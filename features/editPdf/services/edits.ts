import { groupBy, isEqual } from 'es-toolkit';

import type { KeptPage, PdfEdits } from '@/engine/protocol/pdfEdit';
import type { Annotation } from '@/utils/marks/annotation';
import type { PdfField } from '@/utils/marks/pdfField';

export const NO_EDITS: PdfEdits = { annotations: [], removedMarks: [], fieldValues: [], pages: null };

export function hasEdits({ annotations, removedMarks, fieldValues, pages }: PdfEdits): boolean {
  return annotations.length + removedMarks.length + fieldValues.length > 0 || pages !== null;
}

/** A page's marks as the new file will hold them, the lowest first. */
export function marksOn(edits: PdfEdits, page: number, saved: Annotation[]): Annotation[] {
  const own = edits.annotations.filter((mark) => mark.page === page);
  const kept = saved
    .filter(({ savedAt }) => !edits.removedMarks.some((gone) => gone.page === page && gone.savedAt === savedAt))
    .map((mark) => own.find(({ id }) => id === mark.id) ?? mark);
  return [...kept, ...own.filter(({ savedAt }) => savedAt === undefined)];
}

/** In the place of the mark with its id, or else on top. */
export function listedWith(marks: Annotation[], mark: Annotation): Annotation[] {
  return marks.some(({ id }) => id === mark.id)
    ? marks.map((other) => (other.id === mark.id ? mark : other))
    : [...marks, mark];
}

export function withMark(edits: PdfEdits, mark: Annotation): PdfEdits {
  return { ...edits, annotations: listedWith(edits.annotations, mark) };
}

export function withoutMark(edits: PdfEdits, { id, page, savedAt }: Annotation): PdfEdits {
  return {
    ...edits,
    annotations: edits.annotations.filter((mark) => mark.id !== id),
    removedMarks: savedAt === undefined ? edits.removedMarks : [...edits.removedMarks, { page, savedAt }],
  };
}

/** The source file's field, with what the user has put in it. */
export function filledField({ fieldValues }: PdfEdits, field: PdfField): PdfField {
  const entry = fieldValues.find(({ name }) => name === field.name);
  return entry ? { ...field, values: entry.values } : field;
}

/** Giving a field back the values that it has in the source file is no edit. */
export function withFieldValues(edits: PdfEdits, source: PdfField, values: string[]): PdfEdits {
  const others = edits.fieldValues.filter(({ name }) => name !== source.name);
  return {
    ...edits,
    fieldValues: isEqual(values, source.values) ? others : [...others, { name: source.name, values }],
  };
}

/** The next field to type in, through the pages in their new order. */
export function fieldAfter(field: PdfField, fields: PdfField[], pages: KeptPage[]): PdfField | undefined {
  const byPage = groupBy(fields, ({ page }) => page);
  const inOrder = pages.flatMap(({ page }) => byPage[page] ?? []);
  return inOrder
    .slice(inOrder.indexOf(field) + 1)
    .find(({ kind, fillable, name }) => kind === 'text' && fillable && name !== field.name);
}
