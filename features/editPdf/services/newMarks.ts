import { clamp, round } from 'es-toolkit';

import type { PageGeometry } from '@/engine/protocol/pdfView';
import { fitInside, PAPER, turnedSize, type Point, type Rect, type Size } from '@/utils/geometry';
import { newId } from '@/utils/ids';
import { inkOf, type Annotation } from '@/utils/marks/annotation';
import { figureIn } from '@/utils/marks/drawing';
import { LINE_HEIGHT } from '@/utils/marks/markDrawing';
import {
  boundsOf,
  centreOf,
  grown,
  mapPoint,
  mapRect,
  rectAround,
  rectToRect,
  shownSize,
  uprightToPage,
} from '@/utils/pageSpace';

/** A page of the source file, at the rotation at which it now shows. */
export interface ShownPage extends PageGeometry {
  page: number;
}

// In points, on a page of ordinary size.
export const START_SIZES = {
  area: { width: 120, height: 60 },
  band: { width: 120, height: 16 },
  note: { width: 26, height: 26 },
  figure: { width: 16, height: 16 },
  signature: { width: 160, height: 36 },
} satisfies Record<string, Size>;
const THINNEST_AREA = 8;

/** How many times larger than usual a new mark must be to look usual on this page, such as a poster or a photo. */
export function pageUnit({ box }: PageGeometry): number {
  return Math.max(1, Math.min(box.w, box.h) / PAPER.letter.width);
}

export function newMark(
  type: Annotation['type'],
  { page, rotation }: ShownPage,
  rect: Rect,
  color: string,
): Annotation {
  return { id: newId(), page, type, rect, color, rotation, points: null, text: null, fontSize: null };
}

export function onPage({ x, y }: Point, { box }: PageGeometry): Point {
  return { x: round(clamp(x, box.x, box.x + box.w), 2), y: round(clamp(y, box.y, box.y + box.h), 2) };
}

/** A rectangle of one of the `START_SIZES`, as it shows, around a point. */
export function startRect(page: PageGeometry, centre: Point, { width, height }: Size): Rect {
  const unit = pageUnit(page);
  return rectAround(centre, turnedSize({ width: width * unit, height: height * unit }, page.rotation));
}

/** A drag along a straight line still gives an area that can be seen. */
export function draggedRect(page: PageGeometry, from: Point, to: Point): Rect {
  const rect = boundsOf([onPage(from, page), onPage(to, page)]);
  const least = THINNEST_AREA * pageUnit(page);
  return rectAround(centreOf(rect), { width: Math.max(rect.w, least), height: Math.max(rect.h, least) });
}

/** An empty box whose first line runs through the point. */
export function newTextBox(page: ShownPage, point: Point, color: string, fontSize: number): Annotation {
  const h = fontSize * LINE_HEIGHT;
  const rect = mapRect(uprightToPage({ ...point, w: 0, h: 0 }, page.rotation), { x: 0, y: -h / 2, w: fontSize, h });
  return { ...newMark('text', page, rect, color), text: '', fontSize };
}

export function newInk(page: ShownPage, strokes: Point[][], color: string, lineWidth: number): Annotation {
  const ink = inkOf(strokes, lineWidth);
  return { ...newMark('ink', page, ink.rect, color), ...ink };
}

export function newFigure(page: ShownPage, centre: Point, figure: number[][][], color: string): Annotation {
  const rect = startRect(page, centre, START_SIZES.figure);
  return newInk(page, figureIn(rect, page.rotation, figure), color, rect.w / 9);
}

/** Strokes from the signature pad, as large as they fit in `rect`. */
export function newSignature(page: ShownPage, rect: Rect, strokes: Point[][], color: string): Annotation {
  const drawn = grown(boundsOf(strokes.flat()), 1);
  const place = fitInside({ width: drawn.w, height: drawn.h }, shownSize(rect, page.rotation));
  const [toPlace, toPage] = [rectToRect(drawn, place), uprightToPage(rect, page.rotation)];
  const placed = strokes.map((stroke) => stroke.map((point) => mapPoint(toPage, mapPoint(toPlace, point))));
  return newInk(page, placed, color, Math.max(0.8, Math.hypot(place.w, place.h) / 110));
}

/** In the order and with the signs that the phone's region uses. */
export function todayText(): string {
  return new Date().toLocaleDateString(undefined, { day: '2-digit', month: '2-digit', year: 'numeric' });
}
