import { blurredMask, mappedMask, resizedMask, unit, type Mask, type Pixels } from './grid';
import { solveOpacity } from './solveOpacity';

/** How far a model's outline may be off, as a share of the picture's longer side. */
const OUTLINE_DOUBT = 0.008;
const PULL_TO_MODEL = 0.004;

function stretched(mask: Mask, clipped: number): Mask {
  return mappedMask(mask, (value) => unit((value - clipped) / (1 - 2 * clipped)));
}

/** Moves a model's coarse outline onto the picture's own edges and hairs. The result has the picture's size. */
export function refineMask(pixels: Pixels, coarse: Mask): Mask {
  const guess = stretched(resizedMask(coarse, pixels), 0.3);
  const radius = Math.ceil(OUTLINE_DOUBT * Math.max(pixels.width, pixels.height));
  const unknown = mappedMask(blurredMask(guess, radius), (share) => Number(share > 0.001 && share < 0.999));
  return stretched(solveOpacity(pixels, guess, unknown, PULL_TO_MODEL), 0.08);
}
