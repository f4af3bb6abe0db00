import { range, sum } from 'es-toolkit';

import { indexAt, type Pixels } from '@/engine/pixels/grid';
import { between, type Point } from '@/utils/geometry';
import { mapQuad, type Quad } from '@/utils/quad';

import { crossing, lineThrough, type Line } from './lines';

const STATIONS = range(40).map((step) => 0.06 + (0.88 * step) / 39);
const PATCH = range(-3, 4);
const CLEAR_DIFFERENCE = 25;
// A sliver of desk does less harm than a clipped heading.
const INWARD_DOUBT = 0.3;
// The edge itself is a blend of page and desk, which would show as a dark hairline.
const TRIM = 0.0015;

/** Slides each end of a side, by half pixels and up to `reach`, to where the colour steps most all along it. */
function snapped(photo: Pixels, from: Point, to: Point, reach: number): Line {
  const line = lineThrough(from, to);
  const at = (share: number, inward: number): Point => {
    const { x, y } = between(from, to, share);
    return { x: x + inward * line.normalX, y: y + inward * line.normalY };
  };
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
  const stepAt = (share: number, shift: number, span: number): number[] => {
    const outer = colorAt(at(share, shift - span));
    return colorAt(at(share, shift + span)).map((inner, channel) => (inner - outer[channel]) / PATCH.length);
  };
  const steps = STATIONS.map((share) => {
    const deskToPage = stepAt(share, 0, reach + 2);
    const differs = Math.hypot(...deskToPage) > CLEAR_DIFFERENCE;
    return shifts.map((shift) => {
      const step = stepAt(share, shift, 1);
      // Print near the edge steps the other way.
      if (differs && sum(step.map((value, channel) => value * deskToPage[channel])) < 0) return 0;
      // The root lets many faint steps outvote a few strong ones, such as a pen that lies beside the page.
      return Math.sqrt(Math.hypot(...step)) * (1 - (INWARD_DOUBT * Math.max(0, shift)) / reach);
    });
  });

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
  return { ...best.line, offset: best.line.offset + Math.max(1, TRIM * photo.width, TRIM * photo.height) };
}

/** Fits corners that were found in a small copy to the photo's own pixels. */
export function refineCorners(photo: Pixels, corners: Quad, reach: number): Quad {
  const sides = corners.map((corner, index) => snapped(photo, corner, corners[(index + 1) % 4], reach));
  return mapQuad(corners, (_, index) => crossing(sides[(index + 3) % 4], sides[index]));
}
