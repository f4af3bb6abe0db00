import { clamp, minBy } from 'es-toolkit';

import type { PageGeometry } from '@/engine/protocol/pdfView';
import type { Point, Rect, Rotation, Size } from '@/utils/geometry';
import { areasOf, DEFAULT_LINE_WIDTH, inkOf, strokesOf, type Annotation } from '@/utils/marks/annotation';
import { distanceToRect, mapPoint, mapRect, rectToRect, shownSize, uprightToPage } from '@/utils/pageSpace';

const MIN_SIDE = 4;
const MIN_FONT_SIZE = 4;

/** Stretches everything in the mark from its own rectangle onto another. */
function reshaped(mark: Annotation, rect: Rect): Annotation {
  const matrix = rectToRect(mark.rect, rect);
  const points = mark.points && mark.points.map((point) => mapPoint(matrix, point));
  return { ...mark, rect, points, areas: mark.areas?.map((area) => mapRect(matrix, area)) };
}

/** Moves it as far as the page allows. Without a shift, that brings a mark back onto the page. */
export function shifted(mark: Annotation, box: Rect, by: Point = { x: 0, y: 0 }): Annotation {
  const { x, y, w, h } = mark.rect;
  return reshaped(mark, {
    x: Math.max(box.x, Math.min(x + by.x, box.x + box.w - w)),
    y: Math.max(box.y, Math.min(y + by.y, box.y + box.h - h)),
    w,
    h,
  });
}

/** Moves it by a step that is given as the page shows: x to the right and y down. */
export function nudged(mark: Annotation, { box, rotation }: PageGeometry, step: Point): Annotation {
  return shifted(mark, box, mapPoint(uprightToPage({ x: 0, y: 0, w: 0, h: 0 }, rotation), step));
}

/** Text is resized along its own lines, also on a page that was turned after it was typed. */
export function resizingRotation(mark: Annotation, page: PageGeometry): Rotation {
  return (mark.type === 'text' ? mark.rotation : undefined) ?? page.rotation;
}

/** Keeps its top left corner where it is, unless the page ends first. */
export function resized(mark: Annotation, page: PageGeometry, { width, height }: Size): Annotation {
  const rotation = resizingRotation(mark, page);
  const [room, before] = [shownSize(page.box, rotation), shownSize(mark.rect, rotation)];
  const w = clamp(width, Math.min(before.width, mark.fontSize ?? MIN_SIDE), room.width);
  const h = clamp(height, Math.min(before.height, MIN_SIDE), room.height);
  const stretched = reshaped(mark, mapRect(uprightToPage(mark.rect, rotation), { x: 0, y: 0, w, h }));
  const ink = mark.type === 'ink' && inkOf(strokesOf(stretched), mark.lineWidth ?? DEFAULT_LINE_WIDTH);
  return shifted({ ...stretched, ...ink }, page.box);
}

/** Keeps its proportions: letters and pen strokes grow with it. */
export function scaled(mark: Annotation, page: PageGeometry, wanted: number): Annotation {
  const { rect, fontSize, lineWidth = DEFAULT_LINE_WIDTH } = mark;
  const least = fontSize ? MIN_FONT_SIZE / fontSize : (2 * MIN_SIDE) / Math.max(rect.w, rect.h);
  const factor = Math.min(Math.max(wanted, Math.min(1, least)), page.box.w / rect.w, page.box.h / rect.h);
  const rotation = resizingRotation(mark, page);
  const { width, height } = shownSize(rect, rotation);
  const target = mapRect(uprightToPage(rect, rotation), { x: 0, y: 0, w: width * factor, h: height * factor });
  const pen = mark.type === 'ink' && { lineWidth: lineWidth * factor };
  return shifted({ ...reshaped(mark, target), ...pen, fontSize: fontSize && fontSize * factor }, page.box);
}

/** Where the resizing handle is: `gap` beyond the end of a text's lines, or beyond any other mark's last corner. */
export function handleOf(mark: Annotation, page: PageGeometry, gap: number): Point {
  const rotation = resizingRotation(mark, page);
  const { width, height } = shownSize(mark.rect, rotation);
  const y = mark.type === 'text' ? height / 2 : height + gap;
  return mapPoint(uprightToPage(mark.rect, rotation), { x: width + gap, y });
}

/** A rectangle is only its outline, so that what it frames can still be tapped. */
export function touchAreasOf(mark: Annotation): Rect[] {
  if (mark.type !== 'rect') return areasOf(mark);
  const { x, y, w, h } = mark.rect;
  return [0, 1].flatMap((side) => [
    { x: x + side * w, y, w: 0, h },
    { x, y: y + side * h, w, h: 0 },
  ]);
}

/** The nearest thing within reach of a point. Of several under it, the smallest. */
export function nearest<T>(things: T[], areas: (thing: T) => Rect[], point: Point, reach: number): T | undefined {
  const inReach = things
    .flatMap((thing) => areas(thing).map((area) => ({ thing, area, distance: distanceToRect(point, area) })))
    .filter(({ distance }) => distance <= reach);
  const under = inReach.filter(({ distance }) => distance === 0).reverse();
  return (minBy(under, ({ area }) => area.w * area.h) ?? minBy(inReach, ({ distance }) => distance))?.thing;
}
