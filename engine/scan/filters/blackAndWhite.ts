import { range } from 'es-toolkit';

import { stripBounds, type Strip } from '@/engine/image/strips';
import { filtered } from '@/engine/pixels/filters';
import type { Grid } from '@/engine/pixels/grid';
import { lumasOf } from '@/engine/pixels/luma';
import { quantileBy } from '@/engine/pixels/numbers';
import type { Size } from '@/utils/geometry';

import type { Lighting } from './lighting';
import { grayPixel, stretchedRows } from './tones';

const BLOCK = 4;
// Shares of the ground's light. Hard pencil takes more than the first, and print that shows through from behind less.
const FAINTEST_MARK = 0.11;
// A stroke's edge lies this far from the ground towards its darkest point: under a half, so hairlines stay whole.
const STROKE_EDGE = 0.42;
// A stroke has clear ground beside it. A stain, a crease or a card's background art fades slowly, and stays white.
const DEEPEST_STAIN = 0.25;
// On a ground that turns black, a stroke that takes this share of the paper's light gets a white outline.
const BOLD = 0.2;
const [BLACK, WHITE] = [0, 255].map(grayPixel);

/** The darkest pixel in each block. */
function darkestByBlock(lumas: Uint8Array, { width, height }: Size): Grid {
  const size = { width: Math.ceil(width / BLOCK), height: Math.ceil(height / BLOCK) };
  const darkest = new Uint8Array(size.width * size.height).fill(255);
  for (let y = 0, at = 0; y < height; y++) {
    const row = ((y / BLOCK) | 0) * size.width;
    for (let x = 0; x < width; x++, at++) {
      const block = row + ((x / BLOCK) | 0);
      if (lumas[at] < darkest[block]) darkest[block] = lumas[at];
    }
  }
  return { ...size, data: new Float32Array(darkest) };
}

/** Roughly the standard deviation of the camera's noise. Most of a page is blank, so the median ignores the writing. */
function noiseOf(lumas: Uint8Array): number {
  return quantileBy(range(0, lumas.length, 997), 0.5, (at) => Math.abs(lumas[at] - lumas[Math.max(0, at - BLOCK)]));
}

/** The level below which a pixel is ink. It follows the nearest stroke, so pencil and print both keep their width. */
function thresholdsOf(lumas: Uint8Array, size: Size, { ground, paper, solid }: Lighting): Grid {
  const blocks = darkestByBlock(lumas, size);
  const darkest = filtered(blocks, 'min', 1);
  const clearest = filtered(blocks, 'max', 3);
  const noise = noiseOf(lumas);
  const [groundIn, paperIn, solidIn] = [ground, paper, solid].map((plane) => stretchedRows(plane, darkest));
  const data = new Float32Array(darkest.data.length);
  for (let y = 0, at = 0; y < darkest.height; y++) {
    const [grounds, papers, solids] = [groundIn(y), paperIn(y), solidIn(y)];
    for (let x = 0; x < darkest.width; x++, at++) {
      const faintest = Math.max(FAINTEST_MARK * grounds[x], 5 * noise);
      const depth = grounds[x] - darkest.data[at];
      const isStroke = depth > faintest && clearest.data[at] - darkest.data[at] > 0.7 * depth;
      const edge = Math.max(
        STROKE_EDGE * depth,
        isStroke ? 0.7 * faintest : Math.max(faintest, DEEPEST_STAIN * grounds[x]),
      );
      const isBold = isStroke && depth > BOLD * papers[x] && grounds[x] < solids[x] * papers[x];
      data[at] = Math.max(grounds[x] - edge, isBold ? 0 : solids[x] * papers[x]);
    }
  }
  return { ...darkest, data };
}

export function* blackAndWhite(strips: Iterable<Strip>, size: Size, lighting: Lighting): Generator<Strip> {
  const lumas = lumasOf(strips, size);
  const thresholdsIn = stretchedRows(thresholdsOf(lumas, size, lighting), size);
  for (const { top, width, height } of stripBounds(size)) {
    const pixels = new Int32Array(width * height);
    for (let y = 0, at = 0; y < height; y++) {
      const thresholds = thresholdsIn(top + y);
      for (let x = 0; x < width; x++, at++) pixels[at] = lumas[top * width + at] < thresholds[x] ? BLACK : WHITE;
    }
    yield { top, width, height, data: new Uint8ClampedArray(pixels.buffer) };
  }
}
