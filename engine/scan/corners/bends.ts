import { maxBy, range } from 'es-toolkit';

import { between, distance, type Point } from '@/utils/geometry';
import { mapQuad, type Quad } from '@/utils/quad';

import type { Edges } from './edges';
import { supportAlong } from './support';

const SLIDES = range(3, 22);
const CLEAR_GAIN = 0.25;

/** Slides a corner outwards along the side from `straight`, if the near half of the side from `bent` leads there. */
function slid(edges: Edges, corner: Point, straight: Point, bent: Point): Point {
  const fold = between(bent, corner, 0.5);
  const fit = (to: Point): number => supportAlong(edges, between(fold, to, 0.3), to);
  const places = SLIDES.map((by) => between(straight, corner, 1 + by / distance(straight, corner)));
  const best = maxBy(places, fit)!;
  return fit(best) > fit(corner) + CLEAR_GAIN && supportAlong(edges, corner, best) > 2 * CLEAR_GAIN ? best : corner;
}

/** A folded sheet has bent sides, and a line along one half of a side cuts into the other half's writing. */
export function followBends(corners: Quad, edges: Edges): Quad {
  return mapQuad(corners, (corner, index) => {
    const [before, after] = [corners[(index + 3) % 4], corners[(index + 1) % 4]];
    return slid(edges, slid(edges, corner, before, after), after, before);
  });
}
