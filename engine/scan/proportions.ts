import { minBy, range } from 'es-toolkit';

import type { Size } from '@/utils/geometry';
import { mapQuad, perspectiveOf, type Quad } from '@/utils/quad';

// A phone's main camera, about 27 mm, in diagonals of the photo.
const USUAL_FOCAL_LENGTH = 0.63;
// Natural logarithms of the focal length over the usual one: from a wide lens to a 3× zoom.
const ZOOMS = range(-14, 24).map((step) => step / 20);
// What a unit of zoom weighs against a corner that is out of square.
const ZOOM_COST = 0.02;

export interface TrueShape {
  /** Width over height. */
  aspect: number;
  /** The cosine of the corners' angle, which is 0 for a rectangle. */
  skew: number;
}

/**
 * The shape of the flat thing that a quadrilateral in a photo shows. The focal length is the one that makes its corners
 * square. A page that is tilted about one axis only is square under any, so the usual one breaks the tie.
 */
export function trueShape(quad: Quad, photo: Size): TrueShape {
  const diagonal = Math.hypot(photo.width, photo.height);
  const { a, b, d, e, g, h } = perspectiveOf(
    mapQuad(quad, ({ x, y }) => ({ x: (x - photo.width / 2) / diagonal, y: (y - photo.height / 2) / diagonal })),
  );
  const shapes = ZOOMS.map((zoom) => {
    const squaredFocal = (USUAL_FOCAL_LENGTH * Math.exp(zoom)) ** 2;
    const width = Math.sqrt(a * a + d * d + squaredFocal * g * g);
    const height = Math.sqrt(b * b + e * e + squaredFocal * h * h);
    return { zoom, aspect: width / height, skew: Math.abs(a * b + d * e + squaredFocal * g * h) / (width * height) };
  });
  return minBy(shapes, ({ zoom, skew }) => skew ** 2 + (ZOOM_COST * zoom) ** 2)!;
}
