import { round } from 'es-toolkit';

import type { PlacedPicture } from '@/engine/protocol/pdfBuild';
import { chained, ORIENTATION_OF_TURN, UPRIGHTING, type Matrix, type Orientation } from '@/utils/orientation';

/** An image's own space has y running up. */
const FROM_IMAGE_SPACE: Matrix = [1, 0, 0, -1, 0, 1];

export function rounded(matrix: Matrix): Matrix {
  return matrix.map((value) => round(value, 4)) as Matrix;
}

/** From fractions of the upright picture to the page's own coordinates. */
export function pictureToPage({ rotation, rect }: PlacedPicture, pageHeight: number): Matrix {
  return chained(UPRIGHTING[ORIENTATION_OF_TURN[rotation]], [rect.w, 0, 0, -rect.h, rect.x, pageHeight - rect.y]);
}

/** The page does the turning and mirroring, so the pixels stay as they are stored. */
export function imageToPage(orientation: Orientation, toPage: Matrix): Matrix {
  return rounded(chained(FROM_IMAGE_SPACE, UPRIGHTING[orientation], toPage));
}
