import { blurred } from '@/engine/pixels/filters';
import { createGrid, mappedMask, sampleGrid, type Grid, type Mask, type Pixels } from '@/engine/pixels/grid';
import { unit } from '@/engine/pixels/numbers';
import { WHOLE, type Rect } from '@/utils/geometry';

import { ColorWindow, WINDOW_PIXELS } from './ColorWindow';
import { spreadColors } from './spreadColors';

/** The longer side of the small copy on which a picture's edges are worked out. */
export const MATTE_SIDE = 1024;
const NOISE = 5;
/** A pixel this near to clear or to solid shows the pure colour of its side. */
const PURE = 0.05;
const RIM_CELLS = 3;
/** Small, but not zero: a strap or a stem is all rim, and must keep its own colour. */
const RIM_TRUST = 0.03;

function cellAt(fraction: number, cells: number): number {
  return Math.min(cells - 1, (unit(fraction) * cells) | 0);
}

/** For each cell, opacity as a function of colour: slopes for red, green and blue, then the constant. */
function fitOpacity(pixels: Pixels, mask: Mask): Grid {
  const { width, height } = mask;
  const fits = createGrid(mask, 4);
  const means = blurred(mask, 1).data;
  const window = new ColorWindow(pixels, NOISE);
  for (let y = 0, cell = 0; y < height; y++) {
    for (let x = 0; x < width; x++, cell++) {
      fits.data[cell * 4 + 3] = mask.data[cell];
      const onBorder = x === 0 || y === 0 || x === width - 1 || y === height - 1;
      if (onBorder || means[cell] === 0 || means[cell] === 1) continue;
      window.moveTo(cell);
      for (let channel = 0; channel < 3; channel++) {
        let slope = 0;
        for (let i = 0; i < WINDOW_PIXELS; i++)
          slope += window.leverage[i * 3 + channel] * mask.data[cell + window.offsets[i]];
        fits.data[cell * 4 + channel] = slope;
        fits.data[cell * 4 + 3] -= slope * pixels.data[cell * 4 + channel];
      }
    }
  }
  return fits;
}

/** How far each pixel can be trusted to show the pure colour of the side that `share` measures. */
function purity(mask: Mask, cover: Mask, share: (opacity: number) => number): Mask {
  const pure = (opacity: number): number => unit(1 - (1 - share(opacity)) / PURE);
  return mappedMask(mask, (opacity, cell) => pure(opacity) * Math.max(RIM_TRUST, pure(cover.data[cell])));
}

/** Where a colour lies between the background's, at 0, and the subject's, at 1. */
function likeness(data: Uint8ClampedArray, at: number, subject: Float32Array, background: Float32Array): number {
  let along = 0;
  let length = 1;
  for (let channel = 0; channel < 3; channel++) {
    const span = subject[channel] - background[channel];
    along += (data[at + channel] - background[channel]) * span;
    length += span * span;
  }
  return unit(along / length);
}

/**
 * What a small copy of a picture and its refined mask tell about the subject's edge. It cuts the subject out of that
 * picture at any resolution, a piece at a time.
 */
export class Matte {
  /** The subject's share of each cell's surroundings: between 0 and 1 only on the rim. */
  private readonly cover: Mask;
  private readonly fits: Grid;
  private readonly subject: Grid;
  private readonly background: Grid;
  /** Reused, since a large photo's rim has millions of pixels. */
  private readonly samples = {
    cover: new Float32Array(1),
    fit: new Float32Array(4),
    subject: new Float32Array(4),
    background: new Float32Array(4),
  };

  constructor(pixels: Pixels, mask: Mask) {
    this.cover = blurred(mask, RIM_CELLS);
    this.fits = fitOpacity(pixels, mask);
    const solid = purity(mask, this.cover, (opacity) => opacity);
    const clear = purity(mask, this.cover, (opacity) => 1 - opacity);
    this.subject = spreadColors(pixels, solid);
    this.background = spreadColors(pixels, clear);
  }

  /** Makes the background of `piece` transparent. `part` is where the piece lies, in fractions of the picture. */
  cut({ data, width, height }: Pixels, part: Rect = WHOLE): void {
    const { cover } = this;
    const acrosses = Float64Array.from({ length: width }, (_, x) => part.x + (part.w * (x + 0.5)) / width);
    const columns = Int32Array.from(acrosses, (across) => cellAt(across, cover.width));
    for (let y = 0, at = 0; y < height; y++) {
      const down = part.y + (part.h * (y + 0.5)) / height;
      const row = cellAt(down, cover.height) * cover.width;
      for (let x = 0; x < width; x++, at += 4) {
        const covered = cover.data[row + columns[x]];
        if (covered === 1) continue;
        if (covered > 0) this.cutRimPixel(data, at, acrosses[x], down);
        // Otherwise the old background would still be in the file, for anyone who turns transparency off.
        if (covered === 0 || data[at + 3] === 0) data[at] = data[at + 1] = data[at + 2] = data[at + 3] = 0;
      }
    }
  }

  private cutRimPixel(data: Uint8ClampedArray, at: number, across: number, down: number): void {
    const { cover, fit, subject, background } = this.samples;
    sampleGrid(this.fits, across, down, fit);
    const opacity = unit(fit[0] * data[at] + fit[1] * data[at + 1] + fit[2] * data[at + 2] + fit[3]);
    data[at + 3] *= opacity;
    if (data[at + 3] === 0) return;

    // The pixel is a blend with the old background, which would show as a halo. Close to the outline, its colour
    // may betray more background than its opacity admits.
    sampleGrid(this.cover, across, down, cover);
    sampleGrid(this.subject, across, down, subject);
    sampleGrid(this.background, across, down, background);
    const spill = Math.max(0, opacity - likeness(data, at, subject, background));
    const own = opacity - spill * unit(5 * (1 - cover[0]));
    for (let channel = 0; channel < 3; channel++) {
      const blend = own * subject[channel] + (1 - own) * background[channel];
      data[at + channel] = subject[channel] + opacity * (data[at + channel] - blend);
    }
  }
}
