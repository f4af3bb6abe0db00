import { range } from 'es-toolkit';

import { filtered } from '@/engine/pixels/filters';
import { gridOf } from '@/engine/pixels/grid';
import { islandsOf } from '@/engine/pixels/islands';

import { fc } from './property';

const side = fc.integer({ min: 1, max: 16 });
const grids = fc
  .tuple(side, side, fc.uint8Array({ minLength: 256, maxLength: 256 }))
  .map(([width, height, values]) => gridOf({ width, height }, (cell) => values[cell]));

test('a filter takes the extreme of the square around each cell, up to the border', () => {
  fc.assert(
    fc.property(grids, fc.constantFrom('max', 'min'), fc.nat(14), (grid, kind, radius) => {
      const { width, data } = grid;
      const apart = (a, b) =>
        Math.max(Math.abs((a % width) - (b % width)), Math.abs(Math.floor(a / width) - Math.floor(b / width)));
      const wanted = range(data.length).map((cell) => Math[kind](...data.filter((_, at) => apart(at, cell) <= radius)));
      expect([...filtered(grid, kind, radius).data]).toEqual(wanted);
    }),
  );
});

test("islands don't join at a corner or around the end of a row", () => {
  const cells = ['#..#', '#.#.', '##..'].join('');
  const islands = islandsOf({ width: 4, height: 3 }, (cell) => cells[cell] === '#');
  expect(islands.map((island) => [...island])).toEqual([[0, 4, 8, 9], [3], [6]]);
});
