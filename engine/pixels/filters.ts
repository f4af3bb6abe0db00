import { createGrid, type Grid } from './grid';

type Filter = 'max' | 'min';

/** (a + b ± |a - b|) / 2 is the larger or the smaller without a branch, which noise would make unpredictable. */
function extreme(sign: number, first: number, second: number, third: number): number {
  const ofTwo = (first + second + sign * Math.abs(first - second)) / 2;
  return (ofTwo + third + sign * Math.abs(ofTwo - third)) / 2;
}

/** Compares each cell with the two that lie `across` and `down` from it, either way. */
function sweep({ width, height, data }: Grid, to: Float32Array, sign: number, across: number, down: number): void {
  for (let y = 0, at = 0; y < height; y++) {
    const above = Math.max(0, y - down) * width;
    const below = Math.min(height - 1, y + down) * width;
    for (let x = 0; x < width; x++, at++) {
      const before = data[above + Math.max(0, x - across)];
      to[at] = extreme(sign, data[at], before, data[below + Math.min(width - 1, x + across)]);
    }
  }
}

/** Each pixel becomes the largest or the smallest of the square around it. Each pass triples the square's side. */
export function filtered(plane: Grid, kind: Filter, radius: number): Grid {
  const sign = kind === 'max' ? 1 : -1;
  const [result, half] = [createGrid(plane), createGrid(plane)];
  result.data.set(plane.data);
  for (let reached = 0; reached < radius;) {
    const step = Math.min(2 * reached + 1, radius - reached);
    sweep(result, half.data, sign, step, 0);
    sweep(half, result.data, sign, 0, step);
    reached += step;
  }
  return result;
}

/** Erases dark marks up to twice `radius` wide, and leaves the edges of anything larger where they are. */
export function withoutMarks(plane: Grid, radius: number): Grid {
  return filtered(filtered(plane, 'max', radius), 'min', radius);
}

function blurredRowsTransposed({ width, height, data }: Grid, radius: number): Grid {
  const result = createGrid({ width: height, height: width });
  const sums = new Float64Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) sums[x + 1] = sums[x] + data[y * width + x];
    for (let x = 0; x < width; x++) {
      const from = Math.max(0, x - radius);
      const to = Math.min(width, x + radius + 1);
      result.data[x * height + y] = (sums[to] - sums[from]) / (to - from);
    }
  }
  return result;
}

/** The mean of the square around each cell. */
export function blurred(mask: Grid, radius: number): Grid {
  return blurredRowsTransposed(blurredRowsTransposed(mask, radius), radius);
}
