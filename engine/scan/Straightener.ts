import { clamp, range } from 'es-toolkit';

import { createSurface, discard, halvedToward, type Picture, type Surface } from '@/engine/image/canvas';
import { distance, scaledSize, type Point, type Rect, type Size } from '@/utils/geometry';
import { perspectiveOf, project, quadArea, rescaledQuad, UNIT, type Quad } from '@/utils/quad';

const TILE_SIDE = 1024;
/** In pixels of the photo. */
const MOST_ERROR = 0.2;
/** Bounds the work where corners were dragged to a wild slant. */
const SMALLEST_CELL = 16 * 16;

function cornersOf({ x, y, w, h }: Rect): Point[] {
  return [x, x + w].flatMap((across) => [y, y + h].map((down) => ({ x: across, y: down })));
}

function halvesOf({ x, y, w, h }: Rect): Rect[] {
  const [across, down] = w > h ? [w >> 1, 0] : [0, h >> 1];
  return [
    { x, y, w: across || w, h: down || h },
    { x: x + across, y: y + down, w: w - across, h: h - down },
  ];
}

/** From a little before the least of `places` to a little after the greatest. */
function spanOf(places: number[], length: number): [start: number, length: number] {
  const start = clamp(Math.floor(Math.min(...places)) - 2, 0, length - 1);
  return [start, clamp(Math.ceil(Math.max(...places)) + 2, start + 1, length) - start];
}

/**
 * Draws what lies within a photo's `corners`, given in fractions, as a flat page. A canvas knows no perspective, but
 * it is several times faster than a loop over pixels, and in a small enough cell a perspective is affine.
 */
export class Straightener {
  private readonly halved: Surface | undefined;
  private readonly photo: Picture;
  private readonly perspective: ReturnType<typeof perspectiveOf>;

  constructor(
    whole: Picture,
    corners: Quad,
    readonly size: Size,
  ) {
    const scale = Math.sqrt((size.width * size.height) / quadArea(rescaledQuad(corners, UNIT, whole)));
    this.halved = halvedToward(whole, scaledSize(whole, scale));
    this.photo = this.halved?.canvas ?? whole;
    this.perspective = perspectiveOf(rescaledQuad(corners, UNIT, this.photo));
  }

  /** Onto the whole page, or onto one of `drawnStrips`. */
  readonly draw = (surface: Surface): void => {
    const { width, height } = surface.canvas;
    const top = -surface.getTransform().f;
    for (const y of range(0, height, TILE_SIDE)) {
      for (const x of range(0, width, TILE_SIDE)) {
        const tile = { x, y: top + y, w: Math.min(TILE_SIDE, width - x), h: Math.min(TILE_SIDE, height - y) };
        this.drawTile(surface, tile);
      }
    }
  };

  close(): void {
    if (this.halved) discard(this.halved);
  }

  private inPhoto({ x, y }: Point): Point {
    return project(this.perspective, { x: x / this.size.width, y: y / this.size.height });
  }

  /** The cells read a small copy in main memory, since a browser may fetch all of a bitmap for each draw. */
  private drawTile(surface: Surface, tile: Rect): void {
    const corners = cornersOf(tile).map((corner) => this.inPhoto(corner));
    const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
    const [[x, width], [y, height]] = [spanOf(xs, this.photo.width), spanOf(ys, this.photo.height)];
    const source = createSurface({ width, height });
    source.drawImage(this.photo, -x, -y);
    this.drawCell(surface, tile, () => surface.drawImage(source.canvas, x, y));
    // Until a pixel is read, the draws are only noted, and they hold on to every copy.
    surface.getImageData(0, 0, 1, 1);
    discard(source);
  }

  private drawCell(surface: Surface, cell: Rect, drawPhoto: () => void): void {
    const [x, y] = [cell.x + cell.w / 2, cell.y + cell.h / 2];
    const [at, right, below] = [this.inPhoto({ x, y }), this.inPhoto({ x: x + 1, y }), this.inPhoto({ x, y: y + 1 })];
    const toPhoto = new DOMMatrix([right.x - at.x, right.y - at.y, below.x - at.x, below.y - at.y, at.x, at.y]);
    toPhoto.translateSelf(-x, -y);
    const isOff = (corner: Point): boolean =>
      distance(toPhoto.transformPoint(corner), this.inPhoto(corner)) > MOST_ERROR;
    if (cell.w * cell.h > SMALLEST_CELL && cornersOf(cell).some(isOff)) {
      return halvesOf(cell).forEach((half) => this.drawCell(surface, half, drawPhoto));
    }

    const { a, b, c, d, e, f } = toPhoto.invertSelf();
    surface.save();
    surface.beginPath();
    surface.rect(cell.x, cell.y, cell.w, cell.h);
    surface.clip();
    surface.transform(a, b, c, d, e, f);
    drawPhoto();
    surface.restore();
  }
}
