import { blankGray } from '@/engine/ocr/gray';
import { covers, turnBetween } from '@/engine/ocr/lines/lineShape';
import { GRID, mapInTiles } from '@/engine/ocr/lines/mapInTiles';
import { withBreaksMended } from '@/engine/ocr/lines/mendBreaks';
import { traceLines } from '@/engine/ocr/lines/traceLines';
import { MIN_SIDE, slid, withEdgesMoved } from '@/features/ocr/services/crop';
import { WHOLE } from '@/utils/geometry';

import { fc } from './property';

test('a line is traced at its own place and angle', () => {
  fc.assert(
    fc.property(fc.integer({ min: -90, max: 90 }), (degrees) => {
      const core = { centre: { x: 40, y: 44 }, angle: (degrees * Math.PI) / 180, length: 64, height: 8, sag: 0 };
      const map = blankGray({ width: 84, height: 84 });
      map.data = map.data.map((_, at) =>
        covers(core, { x: (at % 84) + 0.5, y: Math.floor(at / 84) + 0.5 }) ? 255 : 0,
      );
      const [line, ...others] = traceLines(map);
      expect(others).toEqual([]);
      expect(Math.hypot(line.centre.x - 40, line.centre.y - 44)).toBeLessThan(1);
      expect(Math.abs(turnBetween(core.angle, line.angle))).toBeLessThan(0.02);
    }),
    { numRuns: 20 },
  );
});

test('tiles stay small, and fit together without a seam', async () => {
  const side = fc.integer({ min: 1, max: 50 }).map((cells) => cells * GRID);
  await fc.assert(
    fc.asyncProperty(side, side, async (width, height) => {
      const picture = { width, height, data: Buffer.alloc(width * height, 'a pattern of 23 letters') };
      const mapText = async (tile) => {
        expect([tile.width % GRID, tile.height % GRID]).toEqual([0, 0]);
        expect(tile.data.length).toBeLessThan(320_000);
        return tile;
      };
      expect(picture.data.equals((await mapInTiles(picture, { mapText })).data)).toBe(true);
    }),
    { numRuns: 30 },
  );
});

test('overlapping pieces become one line, while the next line and the next column stay apart', () => {
  const piece = (x: number, y: number, length = 100) => ({ centre: { x, y }, angle: 0, length, height: 20, sag: 0 });
  expect(withBreaksMended([piece(50, 10), piece(145, 10), piece(270, 10), piece(60, 32)])).toEqual([
    piece(97.5, 10, 195),
    piece(60, 32),
    piece(270, 10),
  ]);
});

test('a crop stays inside the picture and never collapses', () => {
  const shift = fc.double({ min: -2, max: 2, noNaN: true });
  const move = fc.tuple(
    fc.constantFrom([], ['top'], ['right'], ['top', 'left'], ['bottom', 'right']),
    fc.record({ x: shift, y: shift }),
  );
  fc.assert(
    fc.property(fc.array(move), (moves) => {
      const { x, y, w, h } = moves.reduce(
        (crop, [edges, by]) => (edges.length > 0 ? withEdgesMoved(crop, edges, by) : slid(crop, by)),
        WHOLE,
      );
      expect(Math.min(x, y, 1 - x - w, 1 - y - h, w - MIN_SIDE, h - MIN_SIDE)).toBeGreaterThan(-1e-9);
    }),
  );
});
