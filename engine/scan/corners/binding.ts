import { mean, range } from 'es-toolkit';

import { distance, type Rotation } from '@/utils/geometry';
import { perspectiveOf, project, turnedQuad, type Quad } from '@/utils/quad';

import { indexAt, quantile } from '../plane';
import { trueShape } from '../proportions';
import type { Scene } from './scene';

const BANDS = 12;
// Half the width of a book's crease, and of a spiral.
const HALF_WIDTHS = [1, 4];
// The share of the light that a crease takes, at least, along nearly all of its length.
const LEAST_DEPTH = 0.025;
// A bound page's width over its height. Half of a folded letter is as tall as it is wide, or runs out of the photo.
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

/**
 * An open book's outline takes in what shows of the facing page. This moves `side` in to the binding: a dark seam that,
 * unlike anything printed, runs right from one edge to the other.
 */
export function cutAtBinding(outline: Quad, side: number, scene: Scene): Quad {
  const corners = turnedQuad(outline, ((3 - side) * 90) as Rotation);
  const perspective = perspectiveOf(corners);
  const width = Math.round(Math.max(distance(corners[0], corners[1]), distance(corners[3], corners[2])));
  const rows = Math.ceil(distance(corners[0], corners[3]) / BANDS);
  const bands = range(BANDS).map((band) =>
    range(width).map((column) => {
      const places = range(rows).map((row) => project(perspective, { x: column / width, y: (band + row / rows) / BANDS }));
      return mean(places.map(({ x, y }) => scene.marked.values[indexAt(scene, x, y)]));
    }),
  );

  let best = { depth: LEAST_DEPTH, corners: outline };
  for (const halfWidth of HALF_WIDTHS) {
    const valleys = bands.map((band) => valleysIn(band, halfWidth));
    for (let top = 0; top < width / 2; top++) {
      for (let bottom = 0; bottom < width / 2; bottom++) {
        const depthIn = (band: number): number => valleys[band][Math.round(top + ((bottom - top) * (band + 0.5)) / BANDS)];
        if (Math.min(depthIn(0), depthIn(BANDS - 1)) < LEAST_DEPTH / 2) continue;
        const depth = quantile(range(BANDS).map(depthIn), 0.2);
        if (depth <= best.depth) continue;
        const [head, foot] = [top, bottom].map((column, y) => project(perspective, { x: column / width, y }));
        const leaf: Quad = [head, corners[1], corners[2], foot];
        const { aspect, skew } = trueShape(leaf, scene);
        if (aspect > LEAF.narrowest && aspect < LEAF.widest && skew < 0.1) best = { depth, corners: leaf };
      }
    }
  }
  return best.corners;
}
