import { PASSPORT_DPI } from '@/constants/passportPresets';

import { turnedSize, type Point, type Size } from './geometry';
import { centredIn } from './imageLayout';

const FOUR_BY_SIX: Size = { width: 4 * PASSPORT_DPI, height: 6 * PASSPORT_DPI };

/** Photos stand edge to edge from `corner`, so that one cut parts two of them. */
export interface PhotoSheet {
  paper: Size;
  corner: Point;
  columns: number;
  rows: number;
}

function tiled(photo: Size, paper: Size): PhotoSheet {
  const columns = Math.floor(paper.width / photo.width);
  const rows = Math.floor(paper.height / photo.height);
  const { x, y } = centredIn(paper, { width: columns * photo.width, height: rows * photo.height });
  return { paper, corner: { x, y }, columns, rows };
}

export function photoCount({ columns, rows }: PhotoSheet): number {
  return columns * rows;
}

/** A 4×6 inch sheet, upright or on its side, whichever holds more photos. It may hold none. */
export function photoSheet(photo: Size): PhotoSheet {
  const upright = tiled(photo, FOUR_BY_SIX);
  const sideways = tiled(photo, turnedSize(FOUR_BY_SIX, 90));
  return photoCount(sideways) > photoCount(upright) ? sideways : upright;
}
