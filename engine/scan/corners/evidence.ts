import { mean, meanBy, range } from 'es-toolkit';

import { indexAt } from '@/engine/pixels/grid';
import { quantileBy, ramp } from '@/engine/pixels/numbers';
import { between, distance, type Point } from '@/utils/geometry';
import { perspectiveOf, project, quadArea } from '@/utils/quad';

import { trueShape } from '../proportions';
import type { Edges } from './edges';
import { lineThrough } from './lines';
import type { Outline } from './outlines';
import type { Scene } from './scene';
import { supportAt } from './support';

const ALONG = range(48).map((step) => (step + 0.5) / 48);
const INSIDE = range(100).map((step) => ({ x: 0.14 + 0.08 * (step % 10), y: 0.14 + 0.08 * Math.floor(step / 10) }));
const PAST_CORNER = [5, 7, 9, 11, 13, 15];
const RIM = 4;

/** Each runs from 0 to 1. */
export interface SideEvidence {
  /** How much of it follows an edge that is lighter inside, and how much one that is darker inside. */
  lighter: number;
  darker: number;
  /** How much of the same edge goes on past the two corners. */
  overrun: number;
  paperInside: number;
  paperOutside: number;
}

export interface Evidence {
  /** Those that are not the photo's border. */
  sides: SideEvidence[];
  /** Where the outline follows the photo's border. */
  borders: SideEvidence[];
  /** A share of the photo. */
  area: number;
  /** How far its middle is from the photo's, where 1 is the border. */
  offCentre: number;
  skew: number;
  /** The share of the inside that has one colour, as paper does. */
  plainness: number;
  /** That colour's light, from 0 to 1. */
  light: number;
  /** The share of the inside that has writing on it. */
  writing: number;
}

/** Tells how like the ground of these pixels another one is, in sun or in shade. */
function likenessTo({ light, redness, blueness }: Scene, pixels: number[]): (at: number) => number {
  const shade = (at: number): number => light.data[at] + 20;
  const red = (at: number): number => redness.data[at] / shade(at);
  const blue = (at: number): number => blueness.data[at] / shade(at);
  const [usualShade, usualRed, usualBlue] = [shade, red, blue].map((of) => quantileBy(pixels, 0.5, of));
  return (at) =>
    ramp(shade(at) / usualShade, 0.45, 0.8) *
    ramp(Math.abs(red(at) - usualRed) + Math.abs(blue(at) - usualBlue), 0.25, 0.08);
}

export function evidenceFor({ corners, onBorder }: Outline, scene: Scene, edges: Edges): Evidence {
  const perspective = perspectiveOf(corners);
  const inside = INSIDE.map((place) => project(perspective, place)).map(({ x, y }) => indexAt(scene, x, y));
  const middle = project(perspective, { x: 0.5, y: 0.5 });
  const likePaper = likenessTo(scene, inside);

  const sideFrom = (from: Point, to: Point): SideEvidence => {
    const line = lineThrough(from, to);
    const length = distance(from, to);
    const at = (share: number): Point => between(from, to, share);
    const support = ({ x, y }: Point): number => supportAt(edges, line, x, y);
    const stations = ALONG.map(at);
    const supports = stations.map(support);
    const paperAt = (inward: number): number =>
      meanBy(stations, ({ x, y }) => likePaper(indexAt(scene, x + inward * line.normalX, y + inward * line.normalY)));
    const beyond = PAST_CORNER.flatMap((by) => [at(-by / length), at(1 + by / length)]);
    return {
      lighter: meanBy(supports, (value) => Math.max(0, value)),
      darker: meanBy(supports, (value) => Math.max(0, -value)),
      overrun: mean(beyond.map(support).map(Math.abs)),
      paperInside: paperAt(RIM),
      paperOutside: paperAt(-RIM),
    };
  };

  const all = corners.map((corner, index) => sideFrom(corner, corners[(index + 1) % 4]));
  return {
    sides: all.filter((_, index) => !onBorder[index]),
    borders: all.filter((_, index) => onBorder[index]),
    area: quadArea(corners) / (scene.width * scene.height),
    offCentre: Math.hypot((2 * middle.x) / scene.width - 1, (2 * middle.y) / scene.height - 1),
    skew: trueShape(corners, scene).skew,
    plainness: meanBy(inside, likePaper),
    light: quantileBy(inside, 0.5, (at) => scene.light.data[at]) / 255,
    writing: meanBy(inside, (at) => likePaper(at) * ramp(scene.ink.data[at], 0.04, 0.12)),
  };
}
