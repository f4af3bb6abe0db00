import type { Rect } from '@/utils/geometry';

import { ColorWindow, WINDOW_PIXELS } from './ColorWindow';
import {
  blurredMask,
  createGrid,
  mappedMask,
  sampleGrid,
  unit,
  WHOLE,
  type Grid,
  type Mask,
  type Pixels,
} from './grid';
import { spreadColors } from './spreadColors';

const NOISE = 5;
/** A pixel this near to clear or to solid shows the pure colour of its side. */
const PURE = 0.05;

function cellAt(fraction: number, cells: number): number {
  return Math.min(cells - 1, (unit(fraction) * cells) | 0);
}

/** For each cell, opacity as a function of colour: slopes for red, green and blue, then the constant. */
function fitOpacity(pixels: Pixels, mask: Mask): Grid {
  const { width, height } = mask;
  const fits = createGrid(mask, 4);
  const means = blurredMask(mask, 1).data;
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

/**
 * What a small copy of a picture and its refined mask tell about the subject's edge. It cuts the subject out of that
 * picture at any resolution, a piece at a time.
 */
export class Matte {
  private readonly cover: Mask;
  private readonly fits: Grid;
  private readonly subject: Grid;
  private readonly background: Grid;

  constructor(pixels: Pixels, mask: Mask) {
    this.cover = blurredMask(mask, 2);
    this.fits = fitOpacity(pixels, mask);
    this.subject = spreadColors(
      pixels,
      mappedMask(mask, (opacity) => unit(1 - (1 - opacity) / PURE)),
    );
    this.background = spreadColors(
      pixels,
      mappedMask(mask, (opacity) => unit(1 - opacity / PURE)),
    );
  }

  /** Makes the background of `piece` transparent. `part` is where the piece lies, in fractions of the picture. */
  cut({ data, width, height }: Pixels, part: Rect = WHOLE): void {
    const { cover } = this;
    const [fit, subject, background] = [new Float32Array(4), new Float32Array(4), new Float32Array(4)];
    for (let y = 0, at = 0; y < height; y++) {
      const down = part.y + (part.h * (y + 0.5)) / height;
      const row = cellAt(down, cover.height) * cover.width;
      for (let x = 0; x < width; x++, at += 4) {
        if (data[at + 3] === 0) continue;
        const across = part.x + (part.w * (x + 0.5)) / width;
        let opacity = cover.data[row + cellAt(across, cover.width)];
        if (opacity > 0 && opacity < 1) {
          sampleGrid(this.fits, across, down, fit);
          opacity = unit(fit[0] * data[at] + fit[1] * data[at + 1] + fit[2] * data[at + 2] + fit[3]);
        }
        if (opacity === 1) continue;
        data[at + 3] *= opacity;
        if (data[at + 3] === 0) {
          // Otherwise the old background would still be in the file, for anyone who turns transparency off.
          data[at] = data[at + 1] = data[at + 2] = 0;
          continue;
        }
        // An edge pixel is a blend with the old background, which would show as a halo.
        sampleGrid(this.subject, across, down, subject);
        sampleGrid(this.background, across, down, background);
        for (let channel = 0; channel < 3; channel++) {
          const blend = opacity * subject[channel] + (1 - opacity) * background[channel];
          data[at + channel] = subject[channel] + opacity * (data[at + channel] - blend);
        }
      }
    }
  }
}
