import { fitInside, scaledSize, type Point, type Rect, type Size } from './geometry';

export const FITS = ['crop', 'pad', 'stretch'] as const;

/** How a picture meets a size of another shape. */
export type Fit = (typeof FITS)[number];

/** One side keeps the picture's shape, both sides are exact, and without either `percent` applies. */
export interface WantedSize {
  widthPx: number | null;
  heightPx: number | null;
  percent: number;
  fit: Fit;
}

/** The part `crop` of a picture is scaled to `size` and centred in `frame`. All are whole pixels. */
export interface Layout {
  crop: Rect;
  size: Size;
  frame: Size;
}

function largestInside(shape: Size, box: Size): Size {
  const { w, h } = fitInside(shape, box);
  return scaledSize({ width: w, height: h }, 1);
}

export function centredIn(outer: Size, { width, height }: Size): Rect {
  return { x: (outer.width - width) >> 1, y: (outer.height - height) >> 1, w: width, h: height };
}

export function isSameSize(a: Size, b: Size): boolean {
  return a.width === b.width && a.height === b.height;
}

export function contains({ x, y, w, h }: Rect, point: Point): boolean {
  return point.x > x && point.x < x + w && point.y > y && point.y < y + h;
}

export function layoutOf(source: Size, { widthPx, heightPx, percent, fit }: WantedSize): Layout {
  if (widthPx && heightPx) {
    const frame = { width: widthPx, height: heightPx };
    return {
      crop: centredIn(source, fit === 'crop' ? largestInside(frame, source) : source),
      size: fit === 'pad' ? largestInside(source, frame) : frame,
      frame,
    };
  }
  const scale = widthPx ? widthPx / source.width : heightPx ? heightPx / source.height : percent / 100;
  const size = scaledSize(source, scale);
  return { crop: centredIn(source, source), size, frame: size };
}
