import { maxBy, partition } from 'es-toolkit';

import type { Grid } from '@/engine/pixels/grid';

/** How much darker than its paper a pixel must be to count as ink. */
const FAINTEST_INK = 0.2;
const SMALLEST_SIGNATURE_PIXELS = 20;
/** Beside the main stroke's weight: a stroke that belongs wherever it is, and a speck that never does. */
const MAJOR_SHARE = 0.1;
const SPECK_SHARE = 0.001;
/** How far a dot or an accent may stand off, as a share of the signature's longer side. */
const REACH = 0.12;
/** A ground this much darker than the main stroke's is the desk, not the paper. */
const DESK_SHARE = 0.4;

/** In pixels, the last row and column included. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Mark extends Bounds {
  pixels: number;
  /** The light that it takes from the paper, so a pen stroke outweighs a desk's grain. */
  weight: number;
  ground: number;
}

function traceMark(start: number, ink: Grid, paper: Grid, seen: Uint8Array): Mark {
  const { width, height } = ink;
  const mark = { left: width, top: height, right: 0, bottom: 0, pixels: 0, weight: 0, ground: 0 };
  const pending = [start];
  seen[start] = 1;
  for (let at = pending.pop(); at !== undefined; at = pending.pop()) {
    const x = at % width;
    const y = (at - x) / width;
    mark.left = Math.min(mark.left, x);
    mark.right = Math.max(mark.right, x);
    mark.top = Math.min(mark.top, y);
    mark.bottom = Math.max(mark.bottom, y);
    mark.weight += (ink.data[at] - FAINTEST_INK) * paper.data[at];
    mark.ground += (paper.data[at] - mark.ground) / ++mark.pixels;
    for (let row = Math.max(0, y - 1); row <= Math.min(height - 1, y + 1); row++) {
      for (let column = Math.max(0, x - 1); column <= Math.min(width - 1, x + 1); column++) {
        const next = row * width + column;
        if (seen[next] || ink.data[next] <= FAINTEST_INK) continue;
        seen[next] = 1;
        pending.push(next);
      }
    }
  }
  return mark;
}

function findMarks(ink: Grid, paper: Grid): Mark[] {
  const seen = new Uint8Array(ink.data.length);
  const marks: Mark[] = [];
  ink.data.forEach((darkness, at) => {
    if (darkness > FAINTEST_INK && !seen[at]) marks.push(traceMark(at, ink, paper, seen));
  });
  return marks;
}

function union(a: Bounds, b: Bounds): Bounds {
  return {
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  };
}

function gapBetween(a: Bounds, b: Bounds): number {
  return Math.max(a.left - b.right, b.left - a.right, a.top - b.bottom, b.top - a.bottom);
}

function heightOf({ top, bottom }: Bounds): number {
  return bottom - top;
}

export function longerSide(box: Bounds): number {
  return Math.max(box.right - box.left, heightOf(box));
}

/** Takes in the marks within `reach`, then those within reach of these, as a name in separate letters needs. */
function grown(box: Bounds, marks: Bounds[], reach: number): Bounds {
  const [near, far] = partition(marks, (mark) => gapBetween(mark, box) <= reach);
  return near.length === 0 ? box : grown(near.reduce(union, box), far, reach);
}

/**
 * The box around the handwriting, without specks, the paper's edges or the desk. `ink` is each pixel's darkness
 * against its paper, from 0 to 1, and `paper` is that paper's brightness.
 */
export function inkBounds(ink: Grid, paper: Grid): Bounds | undefined {
  const marks = findMarks(ink, paper);
  const runsOff = ({ left, top, right, bottom }: Mark): boolean =>
    left === 0 || top === 0 || right === ink.width - 1 || bottom === ink.height - 1;
  const main = maxBy(marks, (mark) => mark.weight * (runsOff(mark) ? MAJOR_SHARE : 1));
  if (!main || main.pixels < SMALLEST_SIGNATURE_PIXELS) return undefined;

  const onPaper = marks.filter(
    ({ weight, ground }) => weight >= SPECK_SHARE * main.weight && ground >= DESK_SHARE * main.ground,
  );
  // What runs off the picture is the paper's edge or a ruled line, unless the picture is so tight that letters do.
  const isLetter = (mark: Mark): boolean => !runsOff(mark) || runsOff(main) || heightOf(main) > ink.height / 2;
  const strokes = onPaper.filter((mark) => mark.weight >= MAJOR_SHARE * main.weight && isLetter(mark));
  const core = strokes.reduce<Bounds>(union, main);
  return grown(core, onPaper, REACH * longerSide(core));
}
