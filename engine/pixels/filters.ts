import { createGrid, type Grid } from './grid';

type Filter = 'max' | 'min';

/** Filters each column and writes it as a row, so two passes cover a square and end the right way round. */
function sweep({ width, height, data }: Grid, kind: Filter, radius: number): Grid {
  const swept = new Float32Array(data.length);
  const row = new Float64Array(width);
  // (a + b ± |a - b|) / 2 is the larger or the smaller without a branch, which noise would make unpredictable.
  const sign = kind === 'max' ? 1 : -1;
  for (let y = 0; y < height; y++) {
    const [first, last] = [Math.max(0, y - radius), Math.min(height - 1, y + radius)];
    row.set(data.subarray(first * width, (first + 1) * width));
    for (let start = (first + 1) * width; start <= last * width; start += width) {
      for (let x = 0; x < width; x++) {
        const value = data[start + x];
        row[x] = (row[x] + value + sign * Math.abs(row[x] - value)) / 2;
      }
    }
    for (let x = 0; x < width; x++) swept[x * height + y] = row[x];
  }
  return { width: height, height: width, data: swept };
}

/** Each pixel becomes the largest or the smallest of the square around it. */
export function filtered(plane: Grid, kind: Filter, radius: number): Grid {
  return sweep(sweep(plane, kind, radius), kind, radius);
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
