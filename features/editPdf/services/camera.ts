import type { Point, Rect, Size } from '@/utils/geometry';
import { zoomed } from '@/utils/zoom';

const MARGIN = 8;
/** Lets the foot of the last page rise above the page pill and the zoom buttons. */
const FOOT_ROOM = 56;

/** The pages one below another, each as wide as the view when it isn't zoomed. */
export interface Strip {
  view: Size;
  /** Where each page's slot begins, and last where the strip ends. */
  tops: number[];
}

export interface Camera {
  /** How many slots lie above the view. Counted so, the view stays put when pages above it change shape. */
  slot: number;
  x: number;
  scale: number;
}

export const AT_START: Camera = { slot: 0, x: 0, scale: 1 };
export const STILL: Point = { x: 0, y: 0 };

export function stripOf(pages: Size[], view: Size): Strip {
  const tops = [0];
  pages.forEach(({ width, height }, index) =>
    tops.push(tops[index] + MARGIN + ((view.width - 2 * MARGIN) * height) / width),
  );
  return { view, tops };
}

export function sheetRect({ view, tops }: Strip, index: number): Rect {
  return { x: MARGIN, y: tops[index] + MARGIN, w: view.width - 2 * MARGIN, h: tops[index + 1] - tops[index] - MARGIN };
}

export function indexAt({ tops }: Strip, y: number): number {
  'worklet';
  let [low, high] = [0, tops.length - 2];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (tops[middle] <= y) low = middle;
    else high = middle - 1;
  }
  return low;
}

function lowestTop({ tops, view }: Strip, scale: number): number {
  'worklet';
  return Math.max(0, tops[tops.length - 1] + (FOOT_ROOM - view.height) / scale);
}

/** The place on the strip that is at the top of the view. */
export function viewTop(strip: Strip, { slot, scale }: Camera): number {
  'worklet';
  const { tops } = strip;
  const index = Math.min(Math.floor(slot), tops.length - 2);
  return Math.min(lowestTop(strip, scale), tops[index] + (slot - index) * (tops[index + 1] - tops[index]));
}

export function viewToStrip(strip: Strip, camera: Camera, { x, y }: Point): Point {
  'worklet';
  return { x: (x - camera.x) / camera.scale, y: viewTop(strip, camera) + y / camera.scale };
}

/** Zooms about `focus`, then shifts, both in the view's coordinates, and stays on the strip. */
export function movedCamera(strip: Strip, camera: Camera, factor: number, focus: Point, shift: Point): Camera {
  'worklet';
  const { x, scale } = zoomed({ x: camera.x, y: 0, scale: camera.scale }, strip.view, factor, focus, shift);
  const wanted = viewToStrip(strip, camera, focus).y - (focus.y + shift.y) / scale;
  const top = Math.max(0, Math.min(lowestTop(strip, scale), wanted));
  const index = indexAt(strip, top);
  return { x, scale, slot: index + (top - strip.tops[index]) / (strip.tops[index + 1] - strip.tops[index]) };
}

export function rectInView(strip: Strip, camera: Camera): Rect {
  const { width, height } = strip.view;
  return { ...viewToStrip(strip, camera, STILL), w: width / camera.scale, h: height / camera.scale };
}

/** The first and last page in view, and the one that the user would say they are on. */
export function pagesInView(strip: Strip, camera: Camera): { first: number; last: number; current: number } {
  const { y, h } = rectInView(strip, camera);
  const [first, last] = [indexAt(strip, y), indexAt(strip, y + h)];
  const atEnd = y > 0 && y > lowestTop(strip, camera.scale) - 1;
  // A jump to one of the last pages leaves the camera beyond where the view can go.
  const jumpedTo = Number.isInteger(camera.slot) && camera.slot <= last ? camera.slot : undefined;
  const current = jumpedTo ?? (atEnd ? last : indexAt(strip, y + Math.min(h, sheetRect(strip, first).h) / 2));
  return { first, last, current };
}
