import { range } from 'es-toolkit';

import { filtered, withoutMarks } from '@/engine/pixels/filters';
import { createGrid, gridOf, mappedMask, type Grid } from '@/engine/pixels/grid';
import { quantileBy } from '@/engine/pixels/numbers';

import { findBands, type Band } from './bands';

/** Lighting is measured on a copy of the page with about this many pixels, two to the millimetre on A4. */
export const LIGHTING_PIXELS = 250_000;
const BOLDEST_STROKE_RADIUS = 5;
// As a share of the lit paper. Whatever is darker is print, even where it runs off the page.
const DEEPEST_SHADOW = 0.22;
const USUALLY_SOLID = 0.5;

export interface Lighting {
  /** The page without its writing. Pictures and shaded boxes are still there. */
  ground: Grid;
  /** How light blank paper would be at each place. */
  paper: Grid;
  /** In B/W, whatever has less than this share of the paper's light is black, however wide it is. */
  solid: Grid;
  /** The share of the paper's light that the darkest writing has. */
  darkestInk: number;
}

/** Raises each hollow to the level at which it would spill over the grid's edge. */
function filled({ width, height, data }: Grid): Float32Array {
  const level = data.slice();
  for (let y = 1; y < height - 1; y++) level.fill(Infinity, y * width + 1, (y + 1) * width - 1);
  // Two sweeps each way follow a shadow round the few bends that it has.
  for (const step of [1, -1, 1, -1]) {
    for (let at = step > 0 ? width : level.length - width - 1; at >= width && at < level.length - width; at += step) {
      level[at] = Math.max(data[at], Math.min(level[at], level[at - step], level[at - step * width]));
    }
  }
  return level;
}

/** The ground as it would be had the bands not been printed. A shadow that falls on one is still there. */
function withoutBands(ground: Grid, page: Grid, bands: Band[]): Grid {
  if (bands.length === 0) return ground;
  const data = ground.data.slice();
  const lightest = data.reduce((most, light) => Math.max(most, light));
  for (const { cells, tone } of bands) {
    for (const cell of cells) data[cell] = Math.min(lightest, (page.data[cell] + 1) / tone);
  }
  return withoutMarks({ ...ground, data }, BOLDEST_STROKE_RADIUS);
}

/** In B/W, a band turns black behind light writing, and white behind dark. */
function solidShares(page: Grid, bands: Band[]): Grid {
  const shares = createGrid(page);
  for (const { cells, tone, writing } of bands) {
    const share = { light: (1 + tone) / 2, dark: tone / 2, none: USUALLY_SOLID }[writing];
    for (const cell of cells) shares.data[cell] = share;
  }
  return mappedMask(filtered(shares, 'max', BOLDEST_STROKE_RADIUS), (share) => share || USUALLY_SOLID);
}

/** A shadow comes in from the edge of the page, while a picture has paper all round it. That tells them apart. */
export function lightingOf(page: Grid): Lighting {
  const ground = withoutMarks(page, BOLDEST_STROKE_RADIUS);
  const bands = findBands(page, ground);
  const level = filled(withoutBands(ground, page, bands));
  const sample = range(0, level.length, 13);
  const floor = Math.max(1, DEEPEST_SHADOW * quantileBy(sample, 0.9, (at) => ground.data[at]));
  const paper = gridOf(page, (at) => Math.max(floor, level[at]));
  const darkestInk = quantileBy(sample, 0.003, (at) => page.data[at] / paper.data[at]);
  // Erring towards the dark side of a shadow's edge leaves no line along it.
  return {
    ground: filtered(ground, 'min', 1),
    paper: filtered(paper, 'min', 1),
    solid: solidShares(page, bands),
    darkestInk,
  };
}
