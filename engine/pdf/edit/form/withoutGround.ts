import { sum } from 'es-toolkit';
import { PDFDict, PDFRawStream, typedArrayFor, type PDFObject } from 'pdf-lib';

import type { PdfField } from '@/utils/marks/pdfField';

import { valueAt } from '../../rewrite/entries';
import { restated } from '../../structure/streams';
import { componentsOf } from '../pdfValues';
import { contentOf, fillColorIn } from './operators';

// Appearances are listed by face, then by state.
const MAX_SET_DEPTH = 2;
const FIRST_FILL_BEFORE_TEXT = /^([^(<]*?\s)([fFBb])\*?(?!\S)/;
const WITHOUT_FILLING: Record<string, string> = { f: 'n', F: 'n', B: 'S', b: 's' };

/** Nearly every appearance starts by filling its ground, and can do without that step. */
function unfilled(appearance: PDFRawStream, { background }: PdfField): PDFRawStream | undefined {
  const content = contentOf(appearance);
  const [start, before, operator] = FIRST_FILL_BEFORE_TEXT.exec(content) ?? [];
  if (!start || fillColorIn(before) !== background) return undefined;
  const rest = before + WITHOUT_FILLING[operator] + content.slice(start.length);
  return restated(appearance, typedArrayFor(rest), { Filter: undefined });
}

/** Leaves showing whatever under it differs from the ground in the way that the text does. */
function blended(appearance: PDFRawStream, { background, color }: PdfField): PDFRawStream {
  const { dict, contents } = appearance;
  const { context } = dict;
  const Own = context.register(restated(appearance, contents, { Subtype: context.obj('Form'), Matrix: undefined }));
  const BM = sum(componentsOf(background!)) > sum(componentsOf(color)) ? 'Darken' : 'Lighten';
  return context.stream('/Tx BMC /Blend gs /Own Do EMC', {
    Subtype: 'Form',
    BBox: valueAt(dict, 'BBox'),
    Matrix: valueAt(dict, 'Matrix'),
    Resources: { XObject: { Own }, ExtGState: { Blend: { BM } } },
  });
}

/** The same appearance, or set of them, with a ground that no longer hides what is under it. */
export function withoutGround(appearance: PDFObject | undefined, field: PdfField, depth = 0): PDFObject | undefined {
  if (appearance instanceof PDFDict && depth < MAX_SET_DEPTH) {
    const faces = appearance.clone();
    for (const [key, face] of faces.entries())
      faces.set(key, withoutGround(faces.lookup(key), field, depth + 1) ?? face);
    return faces;
  }
  if (!(appearance instanceof PDFRawStream)) return undefined;
  return appearance.dict.context.register(unfilled(appearance, field) ?? blended(appearance, field));
}
