import { round } from 'es-toolkit';
import { PDFDict, PDFHexString, PDFName, PDFString, type PDFContext, type PDFDocument, type PDFPage } from 'pdf-lib';

import type { PdfEdits } from '@/engine/protocol/pdfEdit';
import type { Point, Rect, Rotation } from '@/utils/geometry';
import { newId } from '@/utils/ids';
import {
  areasOf,
  DEFAULT_FONT_SIZE,
  DEFAULT_LINE_WIDTH,
  inkOf,
  strokesOf,
  type Annotation,
} from '@/utils/marks/annotation';
import { figureIn, numbersText } from '@/utils/marks/drawing';
import { markDrawing } from '@/utils/marks/markDrawing';

import { itemsAt, valuesAt } from '../../rewrite/entries';
import type { Appearances } from '../Appearances';
import { componentsOf, edgesOf, pageOf, rotationAt } from '../pdfValues';
import { storedNoteRect } from './noteRect';
import { encodeStyle, STYLE_KEY } from './savedStyle';

const FLAGS = { print: 4, noRotate: 16 };
// prettier-ignore
const QUAD_CORNERS = [[[0, 0], [1, 0], [0, 1], [1, 1]]];

function coordinates(points: Point[]): number[] {
  return points.flatMap(({ x, y }) => [round(x, 3), round(y, 3)]);
}

function quadOf(area: Rect, rotation: Rotation): number[] {
  return figureIn(area, rotation, QUAD_CORNERS).flatMap(coordinates);
}

/** What a reader needs to treat the mark as its own kind, and to draw it anew after an edit. */
function entriesOfKind(context: PDFContext, mark: Annotation): PDFDict {
  const { rotation = 0, lineWidth = DEFAULT_LINE_WIDTH } = mark;
  const C = componentsOf(mark.color);
  switch (mark.type) {
    case 'text': {
      // A FreeText's /C would be its background.
      const DA = PDFString.of(`/Helv ${numbersText([mark.fontSize ?? DEFAULT_FONT_SIZE])} Tf ${numbersText(C)} rg`);
      return context.obj({ Subtype: 'FreeText', DA, BS: { W: 0 }, Rotate: rotation });
    }
    case 'highlight':
      return context.obj({
        Subtype: 'Highlight',
        C,
        QuadPoints: areasOf(mark).flatMap((area) => quadOf(area, rotation)),
      });
    case 'ink':
      return context.obj({ Subtype: 'Ink', C, BS: { W: lineWidth }, InkList: strokesOf(mark).map(coordinates) });
    case 'rect':
      return context.obj({ Subtype: 'Square', C, BS: { W: lineWidth } });
    case 'note':
      return context.obj({ Subtype: 'Text', C, Name: 'Comment' });
  }
}

function asStored(mark: Annotation, pageRotation: Rotation): Annotation {
  if (mark.type === 'note') return { ...mark, rect: storedNoteRect(mark.rect, pageRotation), rotation: 0 };
  const strokes = strokesOf(mark);
  const ink = strokes.length > 0 && inkOf(strokes, mark.lineWidth ?? DEFAULT_LINE_WIDTH);
  return { ...mark, ...ink, rotation: mark.rotation ?? pageRotation };
}

export function savedMark(page: PDFPage, savedAt: number): PDFDict {
  const annotation = valuesAt(page.node, 'Annots')[savedAt];
  if (annotation instanceof PDFDict && annotation.has(PDFName.of(STYLE_KEY))) return annotation;
  throw new Error(`Annotation ${savedAt} is no saved mark`);
}

/** Adds the new marks. A changed one is rewritten where it stands, so replies to it still belong to it. */
export async function writeMarks(
  document: PDFDocument,
  marks: PdfEdits['annotations'],
  appearances: Appearances,
): Promise<void> {
  const { context } = document;
  for (const given of marks) {
    const page = pageOf(document, given.page);
    const mark = asStored(given, rotationAt(page.node, 'Rotate'));
    const common = context.obj({
      Type: 'Annot',
      Rect: edgesOf(mark.rect),
      F: FLAGS.print | (mark.type === 'note' ? FLAGS.noRotate : 0),
      P: page.ref,
      M: PDFString.fromDate(new Date()),
      Contents: mark.text ? PDFHexString.fromText(mark.text) : undefined,
      AP: { N: await appearances.add(markDrawing(mark)) },
      [STYLE_KEY]: PDFHexString.fromText(encodeStyle(mark)),
    });

    const annotation = mark.savedAt === undefined ? addAnnotation(page) : savedMark(page, mark.savedAt);
    // Rich text that another program added would go on saying the old words.
    annotation.delete(PDFName.of('RC'));
    for (const [key, value] of [...common.entries(), ...entriesOfKind(context, mark).entries()])
      annotation.set(key, value);
  }
}

function addAnnotation({ node }: PDFPage): PDFDict {
  const { context } = node;
  const annotation = context.obj({ NM: PDFString.of(newId()) });
  // A new list, since pages may share theirs.
  node.set(PDFName.Annots, context.obj([...itemsAt(node, 'Annots'), context.register(annotation)]));
  return annotation;
}
