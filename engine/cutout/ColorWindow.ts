import type { Pixels } from '@/engine/pixels/grid';

export const WINDOW_PIXELS = 9;

/**
 * The 3×3 pixels around one pixel. In so small a patch, opacity is close to a linear function of colour
 * (Levin, Lischinski and Weiss, "A Closed-Form Solution to Natural Image Matting").
 */
export class ColorWindow {
  /** From the centre's index to each pixel's. */
  readonly offsets: Int32Array;
  readonly mean = new Float64Array(3);
  /** Each pixel's colour less the mean. */
  readonly deviations = new Float64Array(WINDOW_PIXELS * 3);
  /** What each pixel's opacity adds to the slope of the function that fits best. */
  readonly leverage = new Float64Array(WINDOW_PIXELS * 3);

  /** Colour differences of about `noise` levels, out of 255, are not taken for an edge. */
  constructor(
    private readonly pixels: Pixels,
    private readonly noise: number,
  ) {
    this.offsets = Int32Array.from(
      [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * pixels.width + column)),
    );
  }

  /** The centre must not be on the picture's border. */
  moveTo(centre: number): void {
    const { offsets, mean, deviations, leverage } = this;
    const { data } = this.pixels;
    for (let channel = 0; channel < 3; channel++) {
      let sum = 0;
      for (let i = 0; i < WINDOW_PIXELS; i++)
        sum += deviations[i * 3 + channel] = data[(centre + offsets[i]) * 4 + channel];
      mean[channel] = sum / WINDOW_PIXELS;
      for (let i = 0; i < WINDOW_PIXELS; i++) deviations[i * 3 + channel] -= mean[channel];
    }

    const floor = WINDOW_PIXELS * this.noise ** 2;
    const rr = this.scatter(0, 0) + floor;
    const gg = this.scatter(1, 1) + floor;
    const bb = this.scatter(2, 2) + floor;
    const rg = this.scatter(0, 1);
    const rb = this.scatter(0, 2);
    const gb = this.scatter(1, 2);

    // The scatter matrix's cofactors, which make its inverse.
    const cRR = gg * bb - gb * gb;
    const cRG = rb * gb - rg * bb;
    const cRB = rg * gb - rb * gg;
    const cGG = rr * bb - rb * rb;
    const cGB = rg * rb - rr * gb;
    const cBB = rr * gg - rg * rg;
    const scale = 1 / (rr * cRR + rg * cRG + rb * cRB);
    for (let at = 0; at < deviations.length; at += 3) {
      const red = deviations[at] * scale;
      const green = deviations[at + 1] * scale;
      const blue = deviations[at + 2] * scale;
      leverage[at] = cRR * red + cRG * green + cRB * blue;
      leverage[at + 1] = cRG * red + cGG * green + cGB * blue;
      leverage[at + 2] = cRB * red + cGB * green + cBB * blue;
    }
  }

  private scatter(first: number, second: number): number {
    const { deviations } = this;
    let sum = 0;
    for (let at = 0; at < deviations.length; at += 3) sum += deviations[at + first] * deviations[at + second];
    return sum;
  }
}
