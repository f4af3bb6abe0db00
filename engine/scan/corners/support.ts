import { meanBy, range } from 'es-toolkit';

import { between, type Point } from '@/utils/geometry';

import type { Edges } from './edges';
import { lineThrough, type Line } from './lines';

// Paper bends, so an edge may stray this far from its line, and this far from its direction.
const STRAY = 2;
const LEAST_ALIGNMENT = Math.cos((16 * Math.PI) / 180);
const SHARES = range(20).map((step) => (step + 0.5) / 20);

/** The strength of the edge that runs along a line at a point: positive if it is lighter on the normal's side. */
export function supportAt(edges: Edges, { normalX, normalY }: Line, x: number, y: number): number {
  let best = 0;
  for (let aside = -STRAY; aside <= STRAY; aside++) {
    const [nearX, nearY] = [x + aside * normalX, y + aside * normalY];
    if (nearX < 0 || nearY < 0 || nearX >= edges.width || nearY >= edges.height) continue;
    const at = (nearY | 0) * edges.width + (nearX | 0);
    const alignment = edges.acrossX[at] * normalX + edges.acrossY[at] * normalY;
    if (Math.abs(alignment) < LEAST_ALIGNMENT) continue;
    const strength = edges.strength[at] * (1 - 0.04 * aside * aside);
    if (strength > Math.abs(best)) best = Math.sign(alignment) * strength;
  }
  return best;
}

/** How much of the way follows an edge of either kind. */
export function supportAlong(edges: Edges, from: Point, to: Point): number {
  const line = lineThrough(from, to);
  return meanBy(SHARES, (share) => {
    const { x, y } = between(from, to, share);
    return Math.abs(supportAt(edges, line, x, y));
  });
}
