import type { Grid } from '@/engine/pixels/grid';
import type { Size } from '@/utils/geometry';

/** An opaque grey, as one packed RGBA pixel. */
export function grayPixel(level: number): number {
  return 0xff000000 | (level * 0x010101);
}

/** Gives the rows of a small plane as if it were stretched to `size`. Each call reuses the same array. */
export function stretchedRows({ width, height, data }: Grid, size: Size): (y: number) => Float32Array {
  const row = new Float32Array(size.width);
  const short = new Float32Array(width + 1);
  const placeOf = (index: number, from: number, to: number): number =>
    Math.max(0, Math.min(to - 1, ((index + 0.5) * to) / from - 0.5));
  const columns = Float32Array.from(row, (_, x) => placeOf(x, size.width, width));
  return (y) => {
    const place = placeOf(y, size.height, height);
    const [above, below, share] = [Math.floor(place) * width, Math.ceil(place) * width, place % 1];
    for (let x = 0; x < width; x++) short[x] = data[above + x] + share * (data[below + x] - data[above + x]);
    for (let x = 0; x < row.length; x++) {
      const left = columns[x] | 0;
      row[x] = short[left] + (columns[x] - left) * (short[left + 1] - short[left]);
    }
    return row;
  };
}
