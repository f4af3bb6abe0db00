import { range } from 'es-toolkit';

import type { Point, Rotation } from '@/utils/geometry';
import { DEFAULT_LINE_WIDTH, inkOf, type Annotation } from '@/utils/marks/annotation';
import { boundsOf, pairedPoints } from '@/utils/pageSpace';

import { readFloats } from '../../view/heap';
import type { Pdfium } from '../../view/pdfium';
import type { PdfiumPage } from '../../view/PdfiumDocument';
import { areaOfNote } from './noteRect';
import { decodeStyle, STYLE_KEY } from './savedStyle';

const WIDGET = 20;
const HIDDEN = 2;

function textAt(lib: Pdfium, annotation: number, key: string): string {
  const { pdfium } = lib;
  const bytes = lib.FPDFAnnot_GetStringValue(annotation, key, 0, 0);
  const buffer = pdfium.wasmExports.malloc(bytes);
  lib.FPDFAnnot_GetStringValue(annotation, key, buffer, bytes);
  const text = pdfium.UTF16ToString(buffer);
  pdfium.wasmExports.free(buffer);
  return text;
}

function readMark(lib: Pdfium, annotation: number, rotation: Rotation): Omit<Annotation, 'id' | 'page'> | undefined {
  const style = decodeStyle(textAt(lib, annotation, STYLE_KEY));
  if (!style || lib.FPDFAnnot_GetFlags(annotation) & HIDDEN) return undefined;
  const readPoints = (count: number, fill: (out: number) => boolean | number): Point[] =>
    pairedPoints(readFloats(lib, 2 * count, (out) => Boolean(fill(out))) ?? []);

  const rect = boundsOf(readPoints(2, (out) => lib.FPDFAnnot_GetRect(annotation, out)));
  const text = textAt(lib, annotation, 'Contents');
  const mark = { ...style, rect, points: null, text: null };
  switch (style.type) {
    case 'rect':
      return mark;
    case 'text':
      return { ...mark, text };
    case 'note':
      return { ...mark, text, rect: areaOfNote(rect, rotation) };
    case 'highlight': {
      const areas = range(lib.FPDFAnnot_CountAttachmentPoints(annotation)).map((index) =>
        boundsOf(readPoints(4, (out) => lib.FPDFAnnot_GetAttachmentPoints(annotation, index, out))),
      );
      return { ...mark, areas };
    }
    case 'ink': {
      const strokes = range(lib.FPDFAnnot_GetInkListCount(annotation)).map((index) => {
        const count = lib.FPDFAnnot_GetInkListPath(annotation, index, 0, 0);
        return readPoints(count, (out) => lib.FPDFAnnot_GetInkListPath(annotation, index, out, count));
      });
      return { ...mark, ...inkOf(strokes, style.lineWidth ?? DEFAULT_LINE_WIDTH) };
    }
  }
}

export function readMarks({ lib, handle }: PdfiumPage, page: number): { marks: Annotation[]; hasFields: boolean } {
  const marks: Annotation[] = [];
  const rotation = (lib.FPDFPage_GetRotation(handle) * 90) as Rotation;
  let hasFields = false;
  for (const savedAt of range(lib.FPDFPage_GetAnnotCount(handle))) {
    const annotation = lib.FPDFPage_GetAnnot(handle, savedAt);
    if (!annotation) continue;
    hasFields ||= lib.FPDFAnnot_GetSubtype(annotation) === WIDGET;
    const mark = readMark(lib, annotation, rotation);
    if (mark && mark.rect.w > 0 && mark.rect.h > 0)
      marks.push({ ...mark, id: `saved-${page}-${savedAt}`, page, savedAt });
    lib.FPDFPage_CloseAnnot(annotation);
  }
  return { marks, hasFields };
}
