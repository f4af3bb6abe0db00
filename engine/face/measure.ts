import { clamp, mean, range, sumBy } from 'es-toolkit';

import type { EdgePoint, Portrait } from '@/engine/protocol/face';
import { distance, type Point, type Rect } from '@/utils/geometry';
import { contains } from '@/utils/imageLayout';

import type { Cover } from './outlinePerson';

// Lengths here are in faces: one is the distance from the eyes down to the chin, about half a head.
const REACH = { side: 2.8, above: 2.4, below: 3.3 };
/** A crown outside this range is a fault of the mask, or a hat. */
const CROWN = { lowest: 0.6, highest: 1.45 };
const CROWN_BAND = 0.5;
/** Less of the band than this is stray hair. */
const CROWN_COVER = 0.1;
/** How far hair on one side may pull the centre from the face. */
const MOST_PULL = 0.12;
const EDGE_STEP = 0.04;

function steps(from: number, to: number, count: number): number[] {
  return range(count + 1).map((step) => from + ((to - from) * step) / count);
}

export function reachOf(chinY: number): Rect {
  const { side, above, below } = REACH;
  return { x: -side * chinY, y: -above * chinY, w: 2 * side * chinY, h: (above + below) * chinY };
}

/** The part of `reach` within the box around `outline`. */
export function coveredArea(reach: Rect, outline: Point[]): Rect {
  const xs = outline.map(({ x }) => clamp(x, reach.x, reach.x + reach.w));
  const ys = outline.map(({ y }) => clamp(y, reach.y, reach.y + reach.h));
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, w: Math.max(...xs) - x, h: Math.max(...ys) - y };
}

export function measureHead(cover: Cover, faceX: number, chinY: number): Pick<Portrait, 'centreX' | 'crownY'> {
  const band = steps(faceX - CROWN_BAND * chinY, faceX + CROWN_BAND * chinY, 60);
  const rows = steps(-CROWN.lowest * chinY, -CROWN.highest * chinY, 200);
  const crownY = rows.find((y) => mean(band.map((x) => cover({ x, y }))) < CROWN_COVER) ?? rows[rows.length - 1];

  const brow = steps(crownY / 2, 0, 10).flatMap((y) => steps(faceX - chinY, faceX + chinY, 100).map((x) => ({ x, y })));
  const pull = sumBy(brow, (point) => cover(point) * (point.x - faceX)) / Math.max(1, sumBy(brow, cover));
  return { crownY, centreX: faceX + clamp(pull / 2, -MOST_PULL * chinY, MOST_PULL * chinY) };
}

/** `outline` is the photo's corners, clockwise. */
export function traceEdge(cover: Cover, outline: Point[], chinY: number): EdgePoint[] {
  const reach = reachOf(chinY);
  return outline.flatMap((from, index) => {
    const to = outline[(index + 1) % outline.length];
    const length = distance(from, to);
    const rightwards = (to.x - from.x) / length;
    const side = rightwards > 0.5 ? 'top' : rightwards < -0.5 ? 'bottom' : 'side';
    return steps(0, 1, Math.ceil(length / (EDGE_STEP * chinY)))
      .map((share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }))
      .filter((point) => contains(reach, point))
      .map((point): EdgePoint => ({ ...point, side, onPerson: cover(point) > 0.5 }));
  });
}
