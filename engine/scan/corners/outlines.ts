import { clamp, sumBy } from 'es-toolkit';

import type { Point } from '@/utils/geometry';
import { frameQuad, quadArea, type Quad } from '@/utils/quad';

import type { Edges } from './edges';
import { crossing, lineThrough, type Line } from './lines';
import { supportAt } from './support';

const SHORTLIST = 100;
const LEAST_AREA = 0.03;
const SHORTEST_SIDE = 24;
// A corner may lie this far outside the photo.
const OVERHANG = 24;
const LEAST_TURN = Math.sin((45 * Math.PI) / 180);
const GAP_COST = 0.4;
const DARK_INSIDE = 0.75;

/** A clockwise outline. Side `i` runs from corner `i` to the next. */
export interface Outline {
  corners: Quad;
  /** Which sides are the photo's own border, where the page runs out of the picture. */
  onBorder: boolean[];
}

/** A line, walked with the inside on its normal's side. */
interface Side extends Line {
  onBorder: boolean;
  /** The running total of its support, less a cost for each pixel, so any stretch is scored by one subtraction. */
  totals: Float32Array;
  turns: Turn[];
}

interface Turn {
  onto: number;
  corner: Point;
  /** The corner's place along the side that is left, and along the one that is entered. */
  leftAt: number;
  enteredAt: number;
}

function sidesOf(edges: Edges, lines: Line[]): Side[] {
  const { width, height } = edges;
  const reach = Math.ceil(Math.hypot(width + OVERHANG, height + OVERHANG));
  const placeOn = (line: Line, { x, y }: Point): number => Math.round(x * line.normalY - y * line.normalX) + reach;

  const sideOn = (line: Line, onBorder: boolean): Side => {
    const totals = new Float32Array(2 * reach + 1);
    for (let place = 1; place < totals.length && !onBorder; place++) {
      const x = line.offset * line.normalX + (place - reach) * line.normalY;
      const y = line.offset * line.normalY - (place - reach) * line.normalX;
      totals[place] = totals[place - 1];
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const support = supportAt(edges, line, x, y);
      totals[place] += Math.max(support, -DARK_INSIDE * support) - GAP_COST;
    }
    return { ...line, onBorder, totals, turns: [] };
  };
  const reversed = lines.map((line) => ({ normalX: -line.normalX, normalY: -line.normalY, offset: -line.offset }));
  const borders = frameQuad(edges).map((corner, index, frame) => lineThrough(corner, frame[(index + 1) % 4]));
  const sides = [
    ...[...lines, ...reversed].map((line) => sideOn(line, false)),
    ...borders.map((line) => sideOn(line, true)),
  ];

  for (const side of sides) {
    sides.forEach((next, onto) => {
      if (side.normalX * next.normalY - side.normalY * next.normalX < LEAST_TURN) return;
      const corner = crossing(side, next);
      if (Math.hypot(corner.x - clamp(corner.x, 0, width), corner.y - clamp(corner.y, 0, height)) > OVERHANG) return;
      side.turns.push({ onto, corner, leftAt: placeOn(side, corner), enteredAt: placeOn(next, corner) });
    });
  }
  return sides;
}

/** The ways round four of the lines, or the photo's border, that follow edges best. */
export function findOutlines(edges: Edges, lines: Line[]): Outline[] {
  const sides = sidesOf(edges, lines);
  const leastArea = LEAST_AREA * edges.width * edges.height;
  const stretch = ({ onto, enteredAt }: Turn, { leftAt }: Turn): number => {
    const length = leftAt - enteredAt;
    const score = sides[onto].totals[leftAt] - sides[onto].totals[enteredAt];
    return length < SHORTEST_SIDE || score < -0.7 * GAP_COST * length ? -Infinity : score;
  };

  let found: (Outline & { score: number })[] = [];
  let bar = 0;
  const shorten = (): void => {
    found = found.sort((a, b) => b.score - a.score).slice(0, SHORTLIST);
    bar = found[SHORTLIST - 1]?.score ?? 0;
  };
  // Each outline is met once, starting from the earliest of its sides.
  sides.forEach((side, first) => {
    const closing = sides.map(({ turns }) => turns.find(({ onto }) => onto === first));
    for (const a of side.turns) {
      if (a.onto < first) continue;
      for (const b of sides[a.onto].turns) {
        if (b.onto < first || stretch(a, b) === -Infinity) continue;
        for (const c of sides[b.onto].turns) {
          const d = closing[c.onto];
          if (c.onto < first || !d) continue;
          const support = stretch(a, b) + stretch(b, c) + stretch(c, d) + stretch(d, a);
          if (support <= 0) continue;
          // By the total, floorboards would crowd out a card; by the mean, any small box would win.
          const score = support / Math.sqrt(sumBy([a, b, c, d], (turn) => turn.leftAt - turn.enteredAt));
          if (score <= bar) continue;
          const corners: Quad = [a.corner, b.corner, c.corner, d.corner];
          if (quadArea(corners) < leastArea) continue;
          found.push({ score, corners, onBorder: [a, b, c, d].map(({ onto }) => sides[onto].onBorder) });
          if (found.length > 2 * SHORTLIST) shorten();
        }
      }
    }
  });
  shorten();
  return found;
}
