import { once } from 'es-toolkit';

import { filtered } from '@/engine/pixels/filters';
import { boundsOf, gridOf, type Grid } from '@/engine/pixels/grid';
import { islandsOf } from '@/engine/pixels/islands';
import { quantileBy } from '@/engine/pixels/numbers';
import type { Rect } from '@/utils/geometry';

// Shares of the page.
const SMALLEST_PATCH = 0.002;
const LEAST_WRITING = 0.0003;
// Within a patch, neighbours differ by less than this share of their light, plus the camera's noise.
const EVEN = { share: 0.1, noise: 5 };
// How many cells away the far side of an edge is read.
const ACROSS = 5;
/**
 * The most that a band has of the light beside it, and the least of that step that it makes within two cells. Without
 * light writing, a paler one may be a fold, and a softer one a shadow in sunlight.
 */
const LETTERED = { palest: 0.85, softest: 0.6 };
const PLAIN = { palest: 0.7, softest: 0.78 };

/** A patch of printed colour, such as a letterhead or a card's stripe. */
export interface Band {
  cells: Int32Array;
  /** Its share of the paper's light. */
  tone: number;
  writing: 'light' | 'dark' | 'none';
}

function steepnessOf(plane: Grid): Grid {
  const [lightest, darkest] = (['max', 'min'] as const).map((kind) => filtered(plane, kind, 1).data);
  return gridOf(plane, (cell) => lightest[cell] - darkest[cell]);
}

/** For each cell, the lightest of the nearest patch cells to its left, to its right, above and below. */
function lightestAround({ width, data }: Grid, patchOf: Int32Array): Float32Array {
  const [lightest, nearest] = [new Float32Array(data.length), data.slice()];
  for (const step of [1, -1, width, -width]) {
    const way = Math.sign(step);
    for (let cell = way > 0 ? step : data.length - 1 + step; cell >= 0 && cell < data.length; cell += way) {
      if (patchOf[cell] >= 0) continue;
      nearest[cell] = nearest[cell - step];
      lightest[cell] = Math.max(lightest[cell], nearest[cell]);
    }
  }
  return lightest;
}

/** How many cells of light and of dark writing each patch has. A mark counts if it has one patch all round it. */
function writingOn(patches: Int32Array[], patchOf: Int32Array, page: Grid): { light: number; dark: number }[] {
  const { width, data } = page;
  const steps = [-width, -1, 1, width];
  const ground = lightestAround(page, patchOf);
  const areas = patches.map(() => ({ light: 0, dark: 0 }));
  for (const mark of islandsOf(page, (cell) => patchOf[cell] < 0)) {
    if (mark.some((cell) => (cell + 1) % width < 2 || cell < width || cell + width >= data.length)) continue;
    const around = new Set<number>();
    for (const cell of mark) for (const step of steps) if (patchOf[cell + step] >= 0) around.add(patchOf[cell + step]);
    if (around.size > 1) continue;
    const [patch] = around;
    for (const cell of mark) {
      if (ground[cell] < LETTERED.palest * data[cell]) areas[patch].light++;
      else if (data[cell] < LETTERED.palest * ground[cell]) areas[patch].dark++;
    }
  }
  return areas;
}

function isStripe({ w, h }: Rect, area: number): boolean {
  return Math.max(w, h) > 0.9 && Math.min(w, h) < 0.5 && area > 0.55 * w * h;
}

/**
 * The patches that are surely print and no shadow. Their edges are sharp, and they either carry light writing or run
 * straight across the page. `ground` is the page without its dark writing.
 */
export function findBands(page: Grid, ground: Grid): Band[] {
  const { data } = page;
  const unevenness = steepnessOf(page).data;
  const patches = islandsOf(page, (cell) => unevenness[cell] < EVEN.share * data[cell] + EVEN.noise).filter(
    (cells) => cells.length > SMALLEST_PATCH * data.length,
  );
  const patchOf = new Int32Array(data.length).fill(-1);
  patches.forEach((cells, patch) => cells.forEach((cell) => (patchOf[cell] = patch)));
  const writings = writingOn(patches, patchOf, page);
  const least = LEAST_WRITING * data.length;
  const beside = filtered(ground, 'max', ACROSS).data;
  // Light writing runs together in the ground, while dark writing would make any edge near it seem sharp.
  const [steepestInPage, steepestInGround] = [page, ground].map((plane) =>
    once(() => filtered(steepnessOf(plane), 'max', ACROSS).data),
  );

  return patches.flatMap((cells, patch) => {
    const { light, dark } = writings[patch];
    const writing = light > least ? 'light' : dark > least ? 'dark' : 'none';
    const lettered = light > Math.max(least, dark);
    const { palest, softest } = lettered ? LETTERED : PLAIN;
    const rim = [...cells.filter((cell) => data[cell] < palest * beside[cell] - EVEN.noise)];
    if (rim.length < (lettered ? 1 : Math.min(page.width, page.height))) return [];
    const bounds = boundsOf(page, (cell) => patchOf[cell] === patch)!;
    if (!lettered && !isStripe(bounds, cells.length / data.length)) return [];
    const steepest = lettered ? steepestInPage() : steepestInGround();
    if (quantileBy(rim, 0.5, (cell) => steepest[cell] / (beside[cell] - data[cell])) < softest) return [];
    return { cells, writing, tone: quantileBy(rim, 0.25, (cell) => (data[cell] + 1) / beside[cell]) };
  });
}
