import { mean, range } from 'es-toolkit';

import { indexAt } from '@/engine/pixels/grid';
import { quantile } from '@/engine/pixels/numbers';
import { distance, type Rotation } from '@/utils/geometry';
import { perspectiveOf, project, turnedQuad, type Quad } from '@/utils/quad';

import { trueShape } from '../proportions';
import type { Scene } from './scene';

const BANDS = 12;
// Half the width of a book's crease, and of a spiral.
const HALF_WIDTHS = [1, 4];
const APART = 14;
// The share of the light that a crease takes, at least, along nearly all of its length.
const LEAST_DEPTH = 0.025;
// A bound page's width over its height. Where a cut would leave another shape, the seam is only a fold.
const LEAF = { narrowest: 0.6, widest: 0.86 };

/** How much darker each place in a row is than the ground on both sides of it. */
function valleysIn(row: number[], halfWidth: number): number[] {
  const around = row.map((_, at) => mean(row.slice(Math.max(0, at - halfWidth), at + halfWidth + 1)));
  const flank = 2 * halfWidth + 1;
  return around.map((value, at) => {
    const ground = Math.min(around[at - flank] ?? Infinity, around[at + flank] ?? Infinity);
    return (ground - value) / (ground + 1);
  });
}

/** Where a line crosses the top and the bottom of the outline, in columns. */
interface Seam {
  top: number;
  bottom: number;
}

/** How deep the valley along a line is. It is 0 for one that stops short of either edge, as print does. */
function depthOf({ top, bottom }: Seam, valleys: number[][]): number {
  const depthIn = (band: number): number =>
    valleys[band][Math.round(top + ((bottom - top) * (band + 0.5)) / BANDS)] ?? 0;
  const reachesEdges = Math.min(depthIn(0), depthIn(BANDS - 1)) > LEAST_DEPTH / 2;
  return reachesEdges ? quantile(range(BANDS).map(depthIn), 0.2) : 0;
}

/** Ruled lines and rows of handwriting may reach the edges too, but they come in numbers. */
function standsAlone(seam: Seam, valleys: number[][]): boolean {
  const others = range(APART, valleys[0].length).map((by) => ({ top: seam.top + by, bottom: seam.bottom + by }));
  const limit = 0.6 * depthOf(seam, valleys);
  return others.every((other) => depthOf(other, valleys) < limit);
}

/** An open book's outline takes in what shows of the facing page. This moves `side` in to any binding. */
export function cutAtBinding(outline: Quad, side: number, scene: Scene): Quad {
  const corners = turnedQuad(outline, ((3 - side) * 90) as Rotation);
  const perspective = perspectiveOf(corners);
  const width = Math.round(Math.max(distance(corners[0], corners[1]), distance(corners[3], corners[2])));
  const rows = Math.ceil(distance(corners[0], corners[3]) / BANDS);
  const bands = range(BANDS).map((band) =>
    range(width).map((column) => {
      const places = range(rows).map((row) =>
        project(perspective, { x: column / width, y: (band + row / rows) / BANDS }),
      );
      return mean(places.map(({ x, y }) => scene.marked.data[indexAt(scene, x, y)]));
    }),
  );
  const seams = range(0, width / 2).flatMap((top, _, columns) => columns.map((bottom) => ({ top, bottom })));

  let best = { depth: LEAST_DEPTH, corners: outline };
  for (const halfWidth of HALF_WIDTHS) {
    const valleys = bands.map((band) => valleysIn(band, halfWidth));
    for (const seam of seams) {
      const depth = depthOf(seam, valleys);
      if (depth <= best.depth) continue;
      const [head, foot] = [seam.top, seam.bottom].map((column, y) => project(perspective, { x: column / width, y }));
      const leaf: Quad = [head, corners[1], corners[2], foot];
      const { aspect, skew } = trueShape(leaf, scene);
      const isLeaf = aspect > LEAF.narrowest && aspect < LEAF.widest && skew < 0.1;
      if (isLeaf && standsAlone(seam, valleys)) best = { depth, corners: leaf };
    }
  }
  return best.corners;
}
