import type { PageGeometry } from '@/engine/protocol/pdfView';
import type { PdfEngine } from '@/services/engines';
import type { Point } from '@/utils/geometry';
import type { Annotation } from '@/utils/marks/annotation';
import { LINE_HEIGHT, textBlockOf } from '@/utils/marks/markDrawing';
import { mapRect, pageToUpright, shownSize } from '@/utils/pageSpace';

import { resized, resizingRotation } from './markGeometry';

// As shares of the page's width.
const PAGE_MARGIN = 0.04;
const NARROWEST_START = 0.35;

/** A text box as tall as its lines are. With `room`, also only as wide as they need to be within that. */
async function fittedText(engine: PdfEngine, mark: Annotation, page: PageGeometry, room?: number): Promise<Annotation> {
  const block = textBlockOf(mark);
  const pageHeight = shownSize(page.box, resizingRotation(mark, page)).height;
  const { fontSize, width, height } = await engine.measureTextBlock({
    ...block,
    width: room ?? block.width,
    height: pageHeight,
  });
  return resized({ ...mark, fontSize }, page, { width: room ? width : block.width, height });
}

/** A box whose lines already wrap keeps its width. Any other grows with its text, up to the page's edge. */
export function withText(engine: PdfEngine, mark: Annotation, page: PageGeometry, text: string): Promise<Annotation> {
  const before = textBlockOf(mark);
  const wraps = Math.round(before.height / (before.fontSize * LINE_HEIGHT)) > before.text.split('\n').length;
  const rotation = resizingRotation(mark, page);
  const pageWidth = shownSize(page.box, rotation).width;
  const left = mapRect(pageToUpright(page.box, rotation), mark.rect).x;
  const room = Math.max(pageWidth * (1 - PAGE_MARGIN) - left, pageWidth * NARROWEST_START, before.width);
  return fittedText(engine, { ...mark, text }, page, wraps ? undefined : room);
}

/** Changes each side by its own amount. Text wraps anew, and takes the height of its lines. */
export async function stretched(
  engine: PdfEngine,
  mark: Annotation,
  page: PageGeometry,
  by: Point,
): Promise<Annotation> {
  const { width, height } = shownSize(mark.rect, resizingRotation(mark, page));
  if (mark.type !== 'text') return resized(mark, page, { width: width + by.x, height: height + by.y });
  return fittedText(engine, resized(mark, page, { width: width + by.x, height }), page);
}
