import { clamp } from 'es-toolkit';

import { distance, turnedSize, type Point, type Rotation, type Size } from '@/utils/geometry';
import { isConvex, mapQuad, type Quad } from '@/utils/quad';

const SHORTEST_SIDE = 0.04;
const SHARPEST_ANGLE = 12;

/** A picture from the camera, and how the preview differs from it. */
export interface FrameGeometry extends Size {
  rotation: Rotation;
  mirrored: boolean;
}

const TURNS: Record<Rotation, (point: Point) => Point> = {
  0: (point) => point,
  90: ({ x, y }) => ({ x: 1 - y, y: x }),
  180: ({ x, y }) => ({ x: 1 - x, y: 1 - y }),
  270: ({ x, y }) => ({ x: y, y: 1 - x }),
};

/** Where corners, in fractions of a frame, show in a preview that the frame covers. */
export function inPreview(corners: Quad, frame: FrameGeometry, preview: Size): Quad {
  const { width, height } = turnedSize(frame, frame.rotation);
  const scale = Math.max(preview.width / width, preview.height / height);
  return mapQuad(mapQuad(corners, TURNS[frame.rotation]), ({ x, y }) => ({
    x: preview.width / 2 + (frame.mirrored ? 0.5 - x : x - 0.5) * width * scale,
    y: preview.height / 2 + (y - 0.5) * height * scale,
  }));
}

/** Moves one corner within the photo, unless that would fold or collapse the outline. */
export function withCorner(corners: Quad, index: number, { x, y }: Point): Quad {
  const to = { x: clamp(x, 0, 1), y: clamp(y, 0, 1) };
  const moved = mapQuad(corners, (corner, at) => (at === index ? to : corner));
  const isClear = corners.every((other, at) => at === index || distance(other, to) > SHORTEST_SIDE);
  return isClear && isConvex(moved, SHARPEST_ANGLE) ? moved : corners;
}

/** An SVG path. */
export function pathOf(corners: Point[]): string {
  'worklet';
  return `M${corners.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}

export const CORNER_NAMES = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];
