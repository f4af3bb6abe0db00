import { ColorWindow, WINDOW_PIXELS } from './ColorWindow';
import { blurredMask, mappedMask, unit, type Mask, type Pixels } from './grid';

const NOISE = 1;
const STEPS = 50;
// A pixel shares a window with the 5×5 pixels around it.
const NEIGHBOURS = 25;
const SELF = 12;

/** A row of the matting Laplacian for each unknown pixel. */
function laplacian(pixels: Pixels, unknown: Mask, rowOf: Int32Array, rows: number): Float32Array {
  const { width, height } = pixels;
  const weights = new Float32Array(rows * NEIGHBOURS);
  const nearUnknown = blurredMask(unknown, 1).data;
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

/**
 * Closed-form matting: gives the `unknown` pixels the opacities that best follow the picture's colours, while `pull`
 * holds them to the guess where colours say nothing. All three are of one size.
 */
export function solveOpacity(pixels: Pixels, guess: Mask, unknown: Mask, pull: number): Mask {
  const rowOf = new Int32Array(guess.data.length).fill(-1);
  const cells: number[] = [];
  for (let cell = 0; cell < rowOf.length; cell++) if (unknown.data[cell]) rowOf[cell] = cells.push(cell) - 1;
  const rows = cells.length;
  const weights = laplacian(pixels, unknown, rowOf, rows);

  // The margin lets border pixels read neighbours that don't exist, whose weight is zero.
  const margin = 2 * pixels.width + 2;
  const reach = Int32Array.from({ length: NEIGHBOURS }, (_, n) => Math.floor(n / 5) * pixels.width + (n % 5));
  const direction = new Float32Array(rowOf.length + 2 * margin);
  function weighted(row: number): number {
    const first = row * NEIGHBOURS;
    const cell = cells[row];
    let sum = 0;
    for (let n = 0; n < NEIGHBOURS; n++) sum += weights[first + n] * direction[cell + reach[n]];
    return sum;
  }

  direction.set(guess.data, margin);
  const residual = Float32Array.from(cells, (_, row) => -weighted(row));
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
    let curvature = 0;
    for (let row = 0; row < rows; row++) {
      const along = direction[margin + cells[row]];
      response[row] = weighted(row) + pull * along;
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
