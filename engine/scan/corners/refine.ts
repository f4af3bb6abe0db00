import { range } from 'es-toolkit';

import type { Pixels } from '@/engine/image/warp';
import type { Point } from '@/utils/geometry';
import { mapQuad, type Quad } from '@/utils/quad';

import { indexAt } from '../plane';
import { crossing, lineThrough, type Line } from './lines';

const STATIONS = range(40).map((step) => 0.06 + (0.88 * step) / 39);
const PATCH = range(-3, 4);
// The edge itself is a blend of page and desk, which would show as a dark hairline.
const TRIM = 1.5;

/** Slides each end of a side, by half pixels and up to `reach`, to where the colour steps most all along it. */
function snapped(photo: Pixels, from: Point, to: Point, reach: number): Line {
  const line = lineThrough(from, to);
  const at = (share: number, inward: number): Point => ({
    x: from.x + share * (to.x - from.x) + inward * line.normalX,
    y: from.y + share * (to.y - from.y) + inward * line.normalY,
  });
  const middle = at(0.5, 0);
  if (Math.min(middle.x, middle.y, photo.width - middle.x, photo.height - middle.y) < 0.5) return line;

  const colorAt = ({ x, y }: Point): number[] => {
    const color = [0, 0, 0];
    for (const along of PATCH) {
      const pixel = 4 * indexAt(photo, x + along * line.normalY, y - along * line.normalX);
      for (let channel = 0; channel < 3; channel++) color[channel] += photo.data[pixel + channel];
    }
    return color;
  };
  const shifts = range(-2 * reach, 2 * reach + 1).map((halves) => halves / 2);
  const steps = STATIONS.map((share) =>
    shifts.map((shift) => {
      const [outer, inner] = [colorAt(at(share, shift - 1)), colorAt(at(share, shift + 1))];
      // The root lets many faint steps outvote a few strong ones, such as a pen that lies beside the page.
      return Math.sqrt(Math.hypot(...inner.map((value, channel) => value - outer[channel])));
    }),
  );

  let best = { total: 0, line };
  for (let first = 0; first < shifts.length; first++) {
    for (let last = 0; last < shifts.length; last++) {
      const total = STATIONS.reduce(
        (sum, share, index) => sum + steps[index][Math.round(first + share * (last - first))],
        0,
      );
      if (total > best.total) best = { total, line: lineThrough(at(0, shifts[first]), at(1, shifts[last])) };
    }
  }
  return { ...best.line, offset: best.line.offset + TRIM };
}

/** Fits corners that were found in a small copy to the photo's own pixels. */
export function refineCorners(photo: Pixels, corners: Quad, reach: number): Quad {
  const sides = corners.map((corner, index) => snapped(photo, corner, corners[(index + 1) % 4], reach));
  return mapQuad(corners, (_, index) => crossing(sides[(index + 3) % 4], sides[index]));
}
