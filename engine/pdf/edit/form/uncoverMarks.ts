import { groupBy, sum } from 'es-toolkit';
import { PDFDict, PDFRawStream, type PDFDocument, type PDFObject } from 'pdf-lib';

import type { Rect } from '@/utils/geometry';
import type { Annotation } from '@/utils/marks/annotation';
import { fieldDrawing, type PdfField } from '@/utils/marks/pdfField';

import { dictAt, itemsAt, numberAt, setEntries, valueAt } from '../../rewrite/entries';
import { restated } from '../../structure/streams';
import type { Appearances } from '../Appearances';
import { componentsOf, edgesOf, pageOf } from '../pdfValues';
import { readWidgets } from './readFields';

const READ_ONLY_AND_LOCKED = 64 | 128;
// Appearances are listed by face, then by state.
const MAX_SET_DEPTH = 2;

function overlap(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.w && b.x < a.x + a.w && a.y < b.y + b.h && b.y < a.y + a.h;
}

/** Light text on a dark ground would not survive darkening. */
function isTinted({ background, color }: PdfField): boolean {
  return background !== undefined && sum(componentsOf(background)) > sum(componentsOf(color));
}

/** The same appearance, or set of them, made to leave whatever is darker under it showing. */
function darkening(appearance: PDFObject | undefined, depth = 0): PDFObject | undefined {
  if (appearance instanceof PDFDict && depth < MAX_SET_DEPTH) {
    const faces = appearance.clone();
    for (const [key, face] of faces.entries()) faces.set(key, darkening(faces.lookup(key), depth + 1) ?? face);
    return faces;
  }
  if (!(appearance instanceof PDFRawStream)) return undefined;
  const { dict, contents } = appearance;
  const { context } = dict;
  const Own = context.register(restated(appearance, contents, { Subtype: context.obj('Form'), Matrix: undefined }));
  return context.register(
    context.stream('/Tx BMC /Darken gs /Own Do EMC', {
      Subtype: 'Form',
      BBox: valueAt(dict, 'BBox'),
      Matrix: valueAt(dict, 'Matrix'),
      Resources: { XObject: { Own }, ExtGState: { Darken: { BM: 'Darken' } } },
    }),
  );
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
    if (!isTinted(field) || !marksByPage[field.page]?.some(({ rect }) => overlap(rect, field.rect))) continue;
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
    setEntries(annotation, { MK: look, AP: darkening(dictAt(annotation, 'AP')) });
  }
}
