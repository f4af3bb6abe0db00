import { islandsOf } from '@/engine/pixels/islands';

import type { Gray } from '../gray';
import { pointOn, type LineShape } from './lineShape';

// The detector's own thresholds: for a pixel, and for the mean of a patch.
const LIKELY = 0.3 * 255;
const CONVINCING = 0.5 * 255;
const MIN_PIXELS = 10;
// It marks a line's core, which lies this many times its area over its perimeter inside the line's edge.
const INSET = 1.6;
// In thicknesses of the core. A shorter one shows no direction, or no curve, of its own.
const DIRECTED_LENGTH = 3.5;
const CURVED_LENGTH = 20;

function shapeOf(patch: Int32Array, width: number): LineShape {
  const xs = Array.from(patch, (at) => (at % width) + 0.5);
  const ys = Array.from(patch, (at) => Math.floor(at / width) + 0.5);
  const mean = (value: (index: number) => number): number => xs.reduce((sum, _, i) => sum + value(i), 0) / xs.length;
  const centre = { x: mean((i) => xs[i]), y: mean((i) => ys[i]) };
  const xx = mean((i) => (xs[i] - centre.x) ** 2);
  const yy = mean((i) => (ys[i] - centre.y) ** 2);
  const xy = mean((i) => (xs[i] - centre.x) * (ys[i] - centre.y));
  const stretch = Math.hypot(xx - yy, 2 * xy);
  const directed = xx + yy + stretch > DIRECTED_LENGTH ** 2 * (xx + yy - stretch);
  const angle = directed ? Math.atan2(2 * xy, xx - yy) / 2 : 0;

  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const alongs = xs.map((x, i) => (x - centre.x) * cos + (ys[i] - centre.y) * sin);
  const belows = xs.map((x, i) => (ys[i] - centre.y) * cos - (x - centre.x) * sin);
  const first = alongs.reduce((a, b) => Math.min(a, b));
  const last = alongs.reduce((a, b) => Math.max(a, b));
  const middle = (first + last) / 2;
  const coreLength = last - first + 1;
  const thickness = xs.length / coreLength;
  const margins = (INSET * xs.length) / (coreLength + thickness);
  const length = coreLength + margins;

  // A least-squares parabola through the core.
  const bows = alongs.map((along) => ((2 * (along - middle)) / length) ** 2);
  const meanBow = mean((i) => bows[i]);
  const curved = coreLength > CURVED_LENGTH * thickness;
  const sag = curved ? mean((i) => (bows[i] - meanBow) * belows[i]) / mean((i) => (bows[i] - meanBow) ** 2) : 0;

  const straight = { centre, angle, length, height: thickness + margins, sag: 0 };
  return { ...straight, centre: pointOn(straight, middle, -sag * meanBow), sag };
}

/** The lines in the detector's map, in the map's own pixels. */
export function traceLines(map: Gray): LineShape[] {
  const { data, width } = map;
  const convinces = (patch: Int32Array): boolean =>
    patch.length >= MIN_PIXELS && patch.reduce((total, at) => total + data[at], 0) >= CONVINCING * patch.length;
  return islandsOf(map, (at) => data[at] >= LIKELY)
    .filter(convinces)
    .map((patch) => shapeOf(patch, width));
}
