import { asciiAt } from './bytes';
import { turnedSize, type Rotation, type Size } from './geometry';
import { tiffDirectories, type TiffDirectory } from './tiffDirectories';

/** How stored pixels must be turned or mirrored to stand upright, as EXIF numbers it. */
export type Orientation = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8;

/** An affine map in the order that canvas and PDF share: x' = ax + cy + e, y' = bx + dy + f. */
export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

export const ORIENTATION_TAG = 0x0112;
export const ORIENTATION_OF_TURN: Record<Rotation, Orientation> = { 0: 1, 90: 6, 180: 3, 270: 8 };

/** Each maps the stored picture's unit square to the upright one's, with y running down. */
export const UPRIGHTING: Record<Orientation, Matrix> = {
  1: [1, 0, 0, 1, 0, 0],
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, 1, -1, 0, 1, 0],
  7: [0, -1, -1, 0, 1, 1],
  8: [0, -1, 1, 0, 0, 1],
};

/** The one map that does these in turn. */
export function chained(...steps: Matrix[]): Matrix {
  return steps.reduce(([a, b, c, d, e, f], [A, B, C, D, E, F]) => [
    a * A + b * C,
    a * B + b * D,
    c * A + d * C,
    c * B + d * D,
    e * A + f * C + E,
    e * B + f * D + F,
  ]);
}

export function uprightSize(stored: Size, orientation: Orientation): Size {
  return turnedSize(stored, orientation > 4 ? 90 : 0);
}

export function orientationIn(directory: TiffDirectory): Orientation {
  const [value] = directory(ORIENTATION_TAG);
  return value in UPRIGHTING ? (value as Orientation) : 1;
}

/** Damaged EXIF data counts as none, as it does in every viewer. */
export function exifOrientation(exif: Uint8Array): Orientation {
  const start = asciiAt(exif, 0, 4) === 'Exif' ? 'Exif\0\0'.length : 0;
  try {
    const [first] = tiffDirectories({ length: exif.length - start, at: (offset) => exif[start + offset] });
    return orientationIn(first);
  } catch {
    return 1;
  }
}
