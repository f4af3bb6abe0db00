import { range } from 'es-toolkit';

import { indexAt } from '@/engine/pixels/grid';
import { quantileBy } from '@/engine/pixels/numbers';
import { distance, type Point } from '@/utils/geometry';
import { perspectiveOf, project, turnedQuad, type Quad } from '@/utils/quad';

import type { Edges } from './edges';
import type { Outline } from './outlines';
import type { Scene } from './scene';
import { supportAlong } from './support';

// In pixels, and as a share of the rest of the page.
const NARROWEST = 7;
const WIDEST = 0.6;
const LEAST_SUPPORT = { end: 0.35, length: 0.5 };
// Of the paper's light. Anything paler is another sheet.
const PALEST = 0.8;
// An edge still supports a line this far beyond it.
const OVERSHOOT = 2;

/** Moves the top out past a darker band, if both sides run on as far as an edge that closes it. */
function withBandAbove(corners: Quad, scene: Scene, edges: Edges): Quad {
  const perspective = perspectiveOf(corners);
  const height = distance(corners[0], corners[3]);
  const above = (x: number, by: number): Point => project(perspective, { x, y: -by / height });
  const lightAbove = (by: number): number =>
    quantileBy(range(1, 20), 0.5, (step) => {
      const { x, y } = above(step / 20, by);
      return scene.marked.data[indexAt(scene, x, y)];
    });

  const depth = range(NARROWEST, WIDEST * height).findLast(
    (by) =>
      supportAlong(edges, above(0, by), above(1, by)) > LEAST_SUPPORT.length &&
      [0, 1].every((x) => supportAlong(edges, corners[x], above(x, by - OVERSHOOT)) > LEAST_SUPPORT.end),
  );
  if (!depth || lightAbove(depth / 4) > PALEST * lightAbove(-4)) return corners;
  return [above(0, depth - OVERSHOOT), above(1, depth - OVERSHOOT), corners[2], corners[3]];
}

/** The best outline is that of the white paper, which leaves out a band printed along its edge. This takes it in. */
export function withLetterheads(corners: Quad, scene: Scene, edges: Edges): Quad {
  return corners.reduce((outline) => turnedQuad(withBandAbove(outline, scene, edges), 90), corners);
}

/** In a screenshot or a finished scan, a band's edge runs dead level or upright from border to border. */
export function isBandedPage({ corners, onBorder }: Outline): boolean {
  const isSquare = corners.every(({ x, y }, index) => {
    const next = corners[(index + 1) % 4];
    return Math.min(Math.abs(next.x - x), Math.abs(next.y - y)) < 1;
  });
  return isSquare && [0, 1].some((side) => onBorder[side] && onBorder[side + 2]);
}
