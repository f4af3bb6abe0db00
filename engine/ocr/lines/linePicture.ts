import { clamp, mean, median, range } from 'es-toolkit';

import type { Gray, Sampler } from '../gray';
import { LINE_HEIGHT } from '../models';
import { cutOut } from './cutOut';
import { pointOn, type LineShape } from './lineShape';

// In heights of the line as detected: how much is searched for its ink, and the least that the ink is taken to fill.
const SEARCHED_HEIGHT = 1.6;
const LEAST_HEIGHT = 0.5;
// In heights of the ink: the paper that is kept above and below it, and added at both ends.
const MARGIN = 0.26;
const END_MARGIN = 0.2;
// A row with less than this share of the busiest row's strokes holds no ink.
const QUIET_SHARE = 0.015;
const MAX_WIDTH = 8000;
// The shares of a line's pixels that turn fully black and fully white.
const BLACK_SHARE = 0.005;
const WHITE_SHARE = 0.3;
// Darkens faint strokes and decimal points.
const GAMMA = 1.4;

function straightened(sampler: Sampler, line: LineShape, stretch = 1): Gray {
  const width = clamp(Math.round((stretch * line.length * LINE_HEIGHT) / line.height), LINE_HEIGHT / 3, MAX_WIDTH);
  return cutOut(sampler, line, { width, height: LINE_HEIGHT });
}

/** How much each row changes from left to right: a lot through letters, and little on paper or along a rule. */
function strokesByRow({ data, width, height }: Gray): number[] {
  return range(height).map((row) => {
    let total = 0;
    for (let at = row * width + 2; at < (row + 1) * width; at++) total += (data[at] - data[at - 2]) ** 2;
    return total;
  });
}

/** How many of these rows, which run outwards from a line's middle, belong to that line and not to the next. */
function inkReach(strokes: number[], peak: number): number {
  const least = Math.round((strokes.length * LEAST_HEIGHT) / SEARCHED_HEIGHT);
  const quietest = Math.min(...strokes.slice(least));
  return strokes.findIndex((value, row) => row >= least && value <= quietest + QUIET_SHARE * (peak - quietest));
}

/** The detector's outline is rough: it cuts accents off, or takes in the next line. This one follows the ink. */
export function fittedToInk(sampler: Sampler, line: LineShape): LineShape {
  const strokes = strokesByRow(straightened(sampler, { ...line, height: line.height * SEARCHED_HEIGHT }));
  const rowHeight = (line.height * SEARCHED_HEIGHT) / LINE_HEIGHT;
  const peak = Math.max(...strokes);
  const above = rowHeight * inkReach(strokes.slice(0, LINE_HEIGHT / 2).reverse(), peak);
  const below = rowHeight * inkReach(strokes.slice(LINE_HEIGHT / 2), peak);
  return {
    ...line,
    centre: pointOn(line, 0, (below - above) / 2),
    height: (above + below) * (1 + 2 * MARGIN),
    length: line.length + (above + below) * 2 * END_MARGIN,
  };
}

function isLightOnDark({ data, width }: Gray): boolean {
  const rows = (...indexes: number[]): number[] =>
    indexes.flatMap((row) => Array.from(data.subarray(row * width, (row + 1) * width)));
  const middle = LINE_HEIGHT / 2;
  const [above, below] = [rows(3), rows(LINE_HEIGHT - 4)];
  const inside = rows(middle - 6, middle, middle + 6);
  // Each pixel is set against the margins of its own column, so uneven light plays no part.
  const lighter = [above, below].map((margin) => mean(inside.map((value, at) => value - margin[at % width])) > 0);
  // Where the margins differ, one lies on a rule. Then the ink is whichever tone is the rarer.
  return lighter[0] === lighter[1] ? lighter[0] : mean(inside) > median(inside);
}

/** The paper's brightness at each column. It follows the edge of a shadow, but not the stroke of a letter. */
function paperByColumn({ data, width }: Gray): number[] {
  const brightest = Array<number>(width).fill(1);
  for (let at = 0; at < data.length; at++) brightest[at % width] = Math.max(brightest[at % width], data[at]);
  const spread = (values: number[], pick: (...near: number[]) => number): number[] =>
    values.map((_, x) => pick(...values.slice(Math.max(0, x - LINE_HEIGHT / 4), x + LINE_HEIGHT / 4 + 1)));
  return spread(spread(brightest, Math.max), Math.min);
}

/** The tone that this share of the pixels is darker than. */
function toneAt(counts: Uint32Array, share: number): number {
  let remaining = share * counts.reduce((a, b) => a + b);
  return counts.findIndex((count) => (remaining -= count) <= 0);
}

/** A line as the readers want it: straight, evenly lit, and black on white. */
export function linePicture(sampler: Sampler, line: LineShape, stretch: number): Gray {
  const picture = straightened(sampler, line, stretch);
  const { data, width } = picture;
  if (isLightOnDark(picture)) for (let at = 0; at < data.length; at++) data[at] = 255 - data[at];

  const paper = paperByColumn(picture);
  const counts = new Uint32Array(256);
  for (let at = 0; at < data.length; at++) {
    data[at] = (255 * data[at]) / paper[at % width];
    counts[data[at]]++;
  }
  const black = toneAt(counts, BLACK_SHARE);
  const contrast = Math.max(16, toneAt(counts, 1 - WHITE_SHARE) - black);
  const tones = Uint8ClampedArray.from(counts, (_, tone) => 255 * (Math.max(0, tone - black) / contrast) ** GAMMA);
  for (let at = 0; at < data.length; at++) data[at] = tones[data[at]];
  return picture;
}
