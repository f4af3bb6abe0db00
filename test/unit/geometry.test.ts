import { fitInside, limitedSize } from '@/utils/geometry';
import { UNZOOMED, zoomed } from '@/utils/zoom';

import { fc } from './property';

const side = fc.integer({ min: 1, max: 10_000 });
const size = fc.record({ width: side, height: side });
const point = fc.record({ x: fc.integer({ min: -500, max: 500 }), y: fc.integer({ min: -500, max: 500 }) });

test('fitted content keeps its shape, is centred, and touches two sides', () => {
  fc.assert(
    fc.property(size, size, (content, box) => {
      const { x, y, w, h } = fitInside(content, box);
      expect(w / h).toBeCloseTo(content.width / content.height);
      expect([2 * x + w, 2 * y + h, Math.min(x, y)]).toEqual([box.width, box.height, 0].map((n) => expect.closeTo(n)));
    }),
  );
});

test('a limited size never grows and never vanishes', () => {
  fc.assert(
    fc.property(size, side, (before, limit) => {
      const { width, height } = limitedSize(before, limit);
      expect(Math.max(width, height)).toBe(Math.min(limit, Math.max(before.width, before.height)));
      expect(Math.min(width, height)).toBeGreaterThan(0);
    }),
  );
});

test('zoomed content always covers its view', () => {
  fc.assert(
    fc.property(size, fc.array(fc.tuple(fc.double({ min: 0.1, max: 5, noNaN: true }), point, point)), (view, moves) => {
      const { x, y, scale } = moves.reduce((zoom, move) => zoomed(zoom, view, ...move), UNZOOMED);
      expect(Math.max(x, y, view.width * (1 - scale) - x, view.height * (1 - scale) - y)).toBeLessThanOrEqual(1e-6);
    }),
  );
});
