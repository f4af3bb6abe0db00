import { createSurface, discard, pixelsOf, resized, type Picture, type Surface } from '@/engine/image/canvas';
import { filtered, withoutMarks } from '@/engine/pixels/filters';
import { gridOf } from '@/engine/pixels/grid';
import { quantile, ramp } from '@/engine/pixels/numbers';
import { AppError } from '@/utils/errors';
import { limitedSize, type Rect, type Size } from '@/utils/geometry';

import { inkBounds, longerSide, type Bounds } from './inkBounds';

const SEARCH_SIDE = 1200;
const PAPER_SIDE = 240;
/** Half the widest pen stroke, at `PAPER_SIDE`. */
const STROKE_RADIUS = 12;
const MARGIN_SHARE = 0.03;
/** Anything at least this bright, beside its paper, is the paper's own grain. */
const WHITE_FROM = 0.84;

/** The picture as it would be with nothing written on it, shadows and all. */
function blankPaper(picture: Picture): Surface {
  const surface = resized(picture, limitedSize(picture, PAPER_SIDE), 'white');
  const pixels = pixelsOf(surface);
  for (let channel = 0; channel < 3; channel++) {
    const written = gridOf(pixels, (index) => pixels.data[index * 4 + channel]);
    // The last step widens each shadow a little, or its edge would be taken for ink.
    const { data } = filtered(withoutMarks(written, STROKE_RADIUS), 'min', 2);
    data.forEach((value, index) => (pixels.data[index * 4 + channel] = value));
  }
  surface.putImageData(pixels, 0, 0);
  return surface;
}

function brightness({ data }: ImageData, index: number): number {
  return data[index * 4] + data[index * 4 + 1] + data[index * 4 + 2] + 1;
}

function withMargin(bounds: Bounds, scale: number): Rect {
  const { left, top, right, bottom } = bounds;
  const margin = MARGIN_SHARE * longerSide(bounds);
  const [x, y, xEnd, yEnd] = [left - margin, top - margin, right + 1 + margin, bottom + 1 + margin].map((edge) =>
    Math.round(edge * scale),
  );
  return { x, y, w: xEnd - x, h: yEnd - y };
}

/** A signature in a photo or a scan, which can be drawn by itself on white. */
export class Signature {
  /** In the picture's pixels. Its margin may lie past the picture's edge. */
  readonly area: Rect;
  private readonly paper: Surface;
  /** The brightness, beside the paper's, that becomes black. */
  private readonly blackAt: number;

  constructor(private readonly picture: Picture) {
    const size = limitedSize(picture, SEARCH_SIDE);
    const small = resized(picture, size, 'white');
    this.paper = blankPaper(small.canvas);
    const [written, blank] = [small, resized(this.paper.canvas, size)].map(pixelsOf);
    const paper = gridOf(size, (index) => brightness(blank, index));
    const ink = gridOf(size, (index) => 1 - brightness(written, index) / paper.data[index]);

    const bounds = inkBounds(ink, paper);
    if (!bounds) throw new AppError('noInk', 'Couldn’t find a signature. Sign in dark ink on plain, light paper.');
    this.area = withMargin(bounds, picture.width / size.width);
    const inked = ink.data.filter((darkness) => darkness > 1 - WHITE_FROM);
    // Only part of the way, so that blue ink stays blue.
    this.blackAt = 0.6 * (1 - quantile(inked, 0.9));
  }

  /** `size` must fit a canvas. */
  onWhite(size: Size): Surface {
    const surface = this.areaOf(this.picture, size);
    const paper = this.areaOf(this.paper.canvas, size);
    const [pixels, { data: blank }] = [surface, paper].map(pixelsOf);
    discard(paper);
    const { data } = pixels;
    for (let at = 0; at < data.length; at++) {
      data[at] = 255 * ramp((data[at] + 1) / (blank[at] + 1), this.blackAt, WHITE_FROM);
    }
    surface.putImageData(pixels, 0, 0);
    return surface;
  }

  private areaOf(layer: Picture, size: Size): Surface {
    const { area, picture } = this;
    const surface = createSurface(size, 'white');
    surface.scale(size.width / area.w, size.height / area.h);
    surface.drawImage(layer, -area.x, -area.y, picture.width, picture.height);
    return surface;
  }
}
