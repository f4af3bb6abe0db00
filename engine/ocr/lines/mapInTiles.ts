import { blankGray, copyRect, partOf, type Gray } from '../gray';
import type { TextModels } from '../models';

/** The detector takes sides that are multiples of this. */
export const GRID = 32;
// Its memory grows by about 200 bytes a pixel, and is never given back.
const TILE_PIXELS = 200_000;
const TILE_WIDTH = 832;

/** A tile's own stretch of one side, and the wider one that the detector sees. */
interface Span {
  start: number;
  end: number;
  seenStart: number;
  seenEnd: number;
}

function spansOf(length: number, limit: number): Span[] {
  const count = Math.ceil(length / limit);
  const edge = (index: number): number => GRID * Math.round((index * length) / count / GRID);
  return Array.from({ length: count }, (_, index) => ({
    start: edge(index),
    end: edge(index + 1),
    seenStart: Math.max(0, edge(index) - GRID),
    seenEnd: Math.min(length, edge(index + 1) + GRID),
  }));
}

/** Maps text in overlapping tiles, which bounds the detector's memory and lets its workers share the picture. */
export async function mapInTiles(picture: Gray, models: Pick<TextModels, 'mapText'>): Promise<Gray> {
  const columns = spansOf(picture.width, TILE_WIDTH);
  const rows = spansOf(picture.height, TILE_PIXELS / columns[0].end);
  const map = blankGray(picture);

  const mapTile = async (column: Span, row: Span): Promise<void> => {
    const [x, y] = [column.seenStart, row.seenStart];
    const tile = await models.mapText(partOf(picture, { x, y, w: column.seenEnd - x, h: row.seenEnd - y }));
    const own = { x: column.start - x, y: row.start - y, w: column.end - column.start, h: row.end - row.start };
    copyRect(tile, own, map, { x: column.start, y: row.start });
  };
  await Promise.all(rows.flatMap((row) => columns.map((column) => mapTile(column, row))));
  return map;
}
