import type { Point, Rect, Rotation } from '../geometry';
import { boundsOf, grown } from '../pageSpace';

export const DEFAULT_FONT_SIZE = 12;
export const DEFAULT_LINE_WIDTH = 2;

/** A mark on a page. Positions are in the page's own unrotated coordinates. */
export interface Annotation {
  id: string;
  /** From 1, in the source file. */
  page: number;
  type: 'text' | 'highlight' | 'ink' | 'rect' | 'note';
  rect: Rect;
  points: Point[] | null;
  text: string | null;
  color: string;
  fontSize: number | null;
  /** Where in `points` each stroke after the first begins. */
  strokeStarts?: number[];
  /** A highlight's lines of text. Without them it fills `rect`. */
  areas?: Rect[];
  lineWidth?: number;
  /** The turn of the page at which the mark reads upright. Left out, it is the page's own. */
  rotation?: Rotation;
  /** For a mark that the source file already holds: its place among the page's annotations. */
  savedAt?: number;
}

export function strokesOf({ points, strokeStarts = [] }: Annotation): Point[][] {
  return [0, ...strokeStarts]
    .map((start, index) => (points ?? []).slice(start, strokeStarts[index]))
    .filter((stroke) => stroke.length > 0);
}

/** The parts of an ink mark that follow from its strokes. */
export function inkOf(
  strokes: Point[][],
  lineWidth: number,
): Pick<Annotation, 'rect' | 'points' | 'strokeStarts' | 'lineWidth'> {
  const points = strokes.flat();
  let count = 0;
  const strokeStarts = strokes.slice(0, -1).map((stroke) => (count += stroke.length));
  return { rect: grown(boundsOf(points), lineWidth), points, strokeStarts, lineWidth };
}

export function areasOf({ areas, rect }: Annotation): Rect[] {
  return areas?.length ? areas : [rect];
}
