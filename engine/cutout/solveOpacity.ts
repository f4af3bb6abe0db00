import { blurred } from '@/engine/pixels/filters';
import { mappedMask, type Mask, type Pixels } from '@/engine/pixels/grid';
import { unit } from '@/engine/pixels/numbers';

import { ColorWindow, WINDOW_PIXELS } from './ColorWindow';

const NOISE = 1;
const STEPS = 36;
// A pixel shares a window with the 5×5 pixels around it.
const NEIGHBOURS = 25;
const SELF = 12;

/** A row of the matting Laplacian for each unknown pixel. */
function laplacian(pixels: Pixels, unknown: Mask, rowOf: Int32Array, rows: number): Float32Array {
  const { width, height } = pixels;
  const weights = new Float32Array(rows * NEIGHBOURS);
  const nearUnknown = blurred(unknown, 1).data;
  const window = new ColorWindow(pixels, NOISE);
  const { offsets, deviations, leverage } = window;
  const places = Int32Array.of(0, 1, 2, 5, 6, 7, 10, 11, 12);
  for (let y = 1; y < height - 1; y++) {
    for (let centre = y * width + 1; centre < (y + 1) * width - 1; centre++) {
      if (nearUnknown[centre] === 0) continue;
      window.moveTo(centre);
      for (let i = 0; i < WINDOW_PIXELS; i++) {
        const row = rowOf[centre + offsets[i]];
        if (row < 0) continue;
        const self = row * NEIGHBOURS + SELF;
        weights[self] += 1;
        for (let j = 0; j < WINDOW_PIXELS; j++) {
          weights[self + places[j] - places[i]] -=
            1 / WINDOW_PIXELS +
            leverage[i * 3] * deviations[j * 3] +
            leverage[i * 3 + 1] * deviations[j * 3 + 1] +
            leverage[i * 3 + 2] * deviations[j * 3 + 2];
        }
      }
    }
  }
  return weights;
}

/** Where nearly all the time goes. `values` is shifted, so that a cell's index is that of its first neighbour. */
function multiply(
  weights: Float32Array,
  cells: Int32Array,
  width: number,
  values: Float32Array,
  products: Float32Array,
): void {
  for (let row = 0, n = 0; row < cells.length; row++) {
    let sum = 0;
    for (let line = 0, at = cells[row]; line < 5; line++, at += width, n += 5) {
      sum +=
        weights[n] * values[at] +
        weights[n + 1] * values[at + 1] +
        weights[n + 2] * values[at + 2] +
        weights[n + 3] * values[at + 3] +
        weights[n + 4] * values[at + 4];
    }
    products[row] = sum;
  }
}

/**
 * Closed-form matting: gives the `unknown` pixels the opacities that best follow the picture's colours, while `pull`
 * holds them to the guess where colours say nothing. All three are of one size.
 */
export function solveOpacity(pixels: Pixels, guess: Mask, unknown: Mask, pull: number): Mask {
  const rowOf = new Int32Array(guess.data.length).fill(-1);
  const listed: number[] = [];
  for (let cell = 0; cell < rowOf.length; cell++) if (unknown.data[cell]) rowOf[cell] = listed.push(cell) - 1;
  const cells = Int32Array.from(listed);
  const rows = cells.length;
  const weights = laplacian(pixels, unknown, rowOf, rows);

  // The margin lets border pixels read neighbours that don't exist, whose weight is zero.
  const margin = 2 * pixels.width + 2;
  const direction = new Float32Array(rowOf.length + 2 * margin);
  const residual = new Float32Array(rows);
  direction.set(mappedMask(guess, (value) => -value).data, margin);
  multiply(weights, cells, pixels.width, direction, residual);
  direction.fill(0);

  // Conjugate gradients, preconditioned by the diagonal.
  const scale = residual.map((_, row) => 1 / (weights[row * NEIGHBOURS + SELF] + pull));
  const correction = new Float32Array(rows);
  const response = new Float32Array(rows);
  for (let step = 0, lastError = Infinity; step < STEPS; step++) {
    let error = 0;
    for (let row = 0; row < rows; row++) error += residual[row] * residual[row] * scale[row];
    if (error <= 1e-9 * rows) break;
    for (let row = 0; row < rows; row++) {
      const at = margin + cells[row];
      direction[at] = residual[row] * scale[row] + (error / lastError) * direction[at];
    }
    multiply(weights, cells, pixels.width, direction, response);
    let curvature = 0;
    for (let row = 0; row < rows; row++) {
      const along = direction[margin + cells[row]];
      response[row] += pull * along;
      curvature += along * response[row];
    }
    for (let row = 0; row < rows; row++) {
      correction[row] += (error / curvature) * direction[margin + cells[row]];
      residual[row] -= (error / curvature) * response[row];
    }
    lastError = error;
  }
  return mappedMask(guess, (value, cell) => (rowOf[cell] < 0 ? value : unit(value + correction[rowOf[cell]])));
}
