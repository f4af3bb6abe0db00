import type { Size } from '@/utils/geometry';

/** The groups of touching cells that count, each as a list of its cells. */
export function islandsOf({ width, height }: Size, counts: (cell: number) => boolean): Int32Array[] {
  const unreached = new Uint8Array(width * height);
  for (let cell = 0; cell < unreached.length; cell++) unreached[cell] = Number(counts(cell));

  const reached = new Int32Array(unreached.length);
  let end = 0;
  const reach = (cell: number): void => {
    if (!unreached[cell]) return;
    unreached[cell] = 0;
    reached[end++] = cell;
  };

  const islands: Int32Array[] = [];
  for (let seed = unreached.indexOf(1); seed >= 0; seed = unreached.indexOf(1, seed)) {
    const start = end;
    reach(seed);
    for (let next = start; next < end; next++) {
      const cell = reached[next];
      if (cell >= width) reach(cell - width);
      if (cell + width < unreached.length) reach(cell + width);
      if (cell % width > 0) reach(cell - 1);
      if (cell % width < width - 1) reach(cell + 1);
    }
    islands.push(reached.subarray(start, end));
  }
  return islands;
}
