import { createSurface, pixelsOf, resized, type Picture } from '@/engine/image/canvas';
import { warp } from '@/engine/image/warp';
import type { Pixels } from '@/engine/pixels/grid';
import { opaquePixels } from '@/engine/pixels/surfaces';
import { scaledSize, type Rect, type Size } from '@/utils/geometry';
import { frameQuad, mapQuad, rescaledQuad } from '@/utils/quad';

import { toPicture, type Pose, type Square } from './pose';

/** A picture and its halves, from which any part can be drawn at any angle and scale without skipping pixels. */
export class Pyramid implements Size {
  readonly width: number;
  readonly height: number;
  private readonly levels: ImageBitmap[];

  constructor(picture: ImageBitmap) {
    this.width = picture.width;
    this.height = picture.height;
    this.levels = [picture];
  }

  /** Transparent past the picture's edge. */
  part(pose: Pose, rect: Rect, size: Size): ImageData {
    const surface = createSurface(size);
    surface.scale(size.width / rect.w, size.height / rect.h);
    surface.translate(-rect.x, -rect.y);
    surface.rotate(-pose.angle);
    surface.drawImage(this.levelFor(size.width / rect.w), -pose.origin.x, -pose.origin.y, this.width, this.height);
    return pixelsOf(surface);
  }

  square(square: Square, pixels: number): ImageData {
    const { side } = square;
    return this.part(square, { x: -side / 2, y: -side / 2, w: side, h: side }, { width: pixels, height: pixels });
  }

  /** Opaque, and with the picture's edge repeated past it, so that a model doesn't take that edge for an outline. */
  seamlessPart(pose: Pose, rect: Rect, size: Size): Pixels {
    const level = this.levelFor(size.width / rect.w);
    const quad = mapQuad(frameQuad({ width: rect.w, height: rect.h }), ({ x, y }) =>
      toPicture(pose, { x: rect.x + x, y: rect.y + y }),
    );
    return warp(opaquePixels(level), rescaledQuad(quad, this, level), size);
  }

  close(): void {
    this.levels.forEach((level) => level.close());
  }

  private levelFor(scale: number): Picture {
    const { levels } = this;
    const depth = Math.max(0, Math.floor(-Math.log2(scale)));
    for (let last = levels.length - 1; last < depth; last++) {
      levels.push(resized(levels[last], scaledSize(levels[last], 0.5)).canvas.transferToImageBitmap());
    }
    return levels[depth];
  }
}
