import { mean, meanBy, sum, sumBy } from 'es-toolkit';

import { ramp } from '@/engine/pixels/numbers';

import type { Evidence, SideEvidence } from './evidence';

// The least share of the photo that a page fills, by how many of its sides show.
const LEAST_AREA = [Infinity, 0.7, 0.35, 0.1, 0];

function supportOf({ lighter, darker }: SideEvidence): number {
  return lighter + 0.85 * darker;
}

/** Four clear sides prove a page of any colour. With less, it must also look like paper that is written on. */
export function isCredible({ sides, area, offCentre, skew, plainness, light, writing }: Evidence): boolean {
  const supports = sides.map(supportOf);
  if (area < LEAST_AREA[sides.length] || skew > 0.25 || offCentre > 0.65) return false;
  if (sides.length === 4 && mean(supports) > 0.55 && Math.min(...supports) > 0.25) return true;
  const standsOut = meanBy(sides, ({ lighter }) => lighter) > (sides.length > 2 ? 0.4 : 0.55);
  return standsOut && plainness > 0.65 && light > 0.5 && writing > 0.02;
}

/** How likely an outline is to be the page. Its edges count most, and the rest settles close calls. */
export function rate({ sides, borders, area, offCentre, skew, plainness, light, writing }: Evidence): number {
  const supports = sides.map(supportOf);
  const perSide = (of: (side: SideEvidence) => number): number => sumBy(sides, of) / 4;
  // The photo's border is worth a weak side where paper runs up to it.
  const runsOut = sumBy(borders, ({ paperInside }) => 0.5 * paperInside - 0.25);
  const edges = (sum(supports) + runsOut) / 4 + 0.2 * Math.min(...supports);
  // An edge that runs on past a corner belongs to something larger, such as the table, or the rest of the page.
  const overrun = perSide((side) => side.overrun);
  // A rim of another colour around plain paper is a clipboard or a cover.
  const mount = ramp(plainness, 0.5, 0.9) * perSide((side) => 1 - side.paperInside);
  const paperLeftOut = perSide((side) => side.paperOutside);
  const looks = (plainness + ramp(writing, 0, 0.1)) / 2 + light;
  return (
    edges +
    0.12 * Math.log(area) +
    0.1 * (looks - paperLeftOut) -
    0.3 * (overrun + mount + offCentre ** 2) -
    Math.max(0, skew - 0.04)
  );
}
