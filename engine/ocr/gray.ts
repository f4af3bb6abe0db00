import { free } from '@/engine/worker/free';
import type { Point, Rect, Size } from '@/utils/geometry';

/** One byte a pixel, row by row. */
export interface Gray extends Size {
  data: Uint8Array;
}

export function blankGray({ width, height }: Size): Gray {
  return { width, height, data: new Uint8Array(width * height) };
}

export function copyRect(from: Gray, { x, y, w, h }: Rect, to: Gray, corner: Point): void {
  for (let row = 0; row < h; row++) {
    const start = (y + row) * from.width + x;
    to.data.set(from.data.subarray(start, start + w), (corner.y + row) * to.width + corner.x);
  }
}

export function partOf(picture: Gray, rect: Rect): Gray {
  const part = blankGray({ width: rect.w, height: rect.h });
  copyRect(picture, rect, part, { x: 0, y: 0 });
  return part;
}

function halved({ data, width, height }: Gray): Gray {
  const half = blankGray({ width: Math.ceil(width / 2), height: Math.ceil(height / 2) });
  for (let y = 0, to = 0; y < height; y += 2) {
    const upper = y * width;
    const lower = Math.min(y + 1, height - 1) * width;
    for (let x = 0; x < width; x += 2) {
      const next = Math.min(x + 1, width - 1);
      half.data[to++] = (data[upper + x] + data[upper + next] + data[lower + x] + data[lower + next] + 2) >> 2;
    }
  }
  return half;
}

/** Cuts turned, bent and scaled parts out of one picture. */
export class Sampler {
  private readonly halvings: Gray[];

  constructor(readonly picture: Gray) {
    this.halvings = [picture];
  }

  /** Frees the picture too. */
  close(): void {
    this.halvings.forEach(({ data }) => free(data));
  }

  /**
   * `topOf` gives the place in the picture of a point on the part's top edge, and each row lies `down` further on.
   * The picture's edge pixels continue outwards.
   */
  cut(size: Size, topOf: (x: number) => Point, down: Point): Gray {
    // Thin strokes would fall between samples that are two pixels apart or more.
    const level = Math.max(0, Math.floor(Math.log2(Math.hypot(down.x, down.y)) + 0.25));
    while (this.halvings.length <= level) this.halvings.push(halved(this.halvings[this.halvings.length - 1]));
    const { data, width, height } = this.halvings[level];
    const shrink = 2 ** -level;

    const part = blankGray(size);
    const tops = Array.from({ length: size.width }, (_, column) => topOf(column + 0.5));
    const topXs = Float64Array.from(tops, ({ x }) => x * shrink - 0.5);
    const topYs = Float64Array.from(tops, ({ y }) => y * shrink - 0.5);
    for (let row = 0, to = 0; row < size.height; row++) {
      const shiftX = (row + 0.5) * down.x * shrink;
      const shiftY = (row + 0.5) * down.y * shrink;
      for (let column = 0; column < size.width; column++) {
        const x = Math.max(0, Math.min(width - 1, topXs[column] + shiftX));
        const y = Math.max(0, Math.min(height - 1, topYs[column] + shiftY));
        const partX = x - (x | 0);
        const partY = y - (y | 0);
        const at = (y | 0) * width + (x | 0);
        const right = partX > 0 ? 1 : 0;
        const below = partY > 0 ? at + width : at;
        const upper = data[at] + (data[at + right] - data[at]) * partX;
        const lower = data[below] + (data[below + right] - data[below]) * partX;
        part.data[to++] = upper + (lower - upper) * partY + 0.5;
      }
    }
    return part;
  }
}
