import { clamp, range } from 'es-toolkit';

import { createSurface, discard, halvedToward, pixelsOf, type Picture } from '@/engine/image/canvas';
import { stripBounds, type Strip } from '@/engine/image/strips';
import { warp } from '@/engine/image/warp';
import type { Pixels } from '@/engine/pixels/grid';
import { scaledSize, type Size } from '@/utils/geometry';
import { frameQuad, mapQuad, perspectiveOf, project, quadArea, rescaledQuad, UNIT, type Quad } from '@/utils/quad';

const TILE_WIDTH = 1024;

/** From the pixel before the least of `places` to the one after the greatest. */
function spanOf(places: number[], length: number): [start: number, length: number] {
  const start = clamp(Math.floor(Math.min(...places)) - 1, 0, length - 1);
  return [start, clamp(Math.ceil(Math.max(...places)) + 1, start + 1, length) - start];
}

function cutTile(photo: Picture, corners: Quad, size: Size): Pixels {
  const [left, width] = spanOf(
    corners.map(({ x }) => x),
    photo.width,
  );
  const [top, height] = spanOf(
    corners.map(({ y }) => y),
    photo.height,
  );
  const surface = createSurface({ width, height }, 'white');
  surface.drawImage(photo, -left, -top);
  const source = pixelsOf(surface);
  discard(surface);
  return warp(
    source,
    mapQuad(corners, ({ x, y }) => ({ x: x - left, y: y - top })),
    size,
  );
}

/** Straightens what lies within `corners`, given in fractions. It reads tile by tile, so a photo of any size fits. */
export function* cutPage(whole: Picture, corners: Quad, size: Size): Generator<Strip> {
  const scale = Math.sqrt((size.width * size.height) / quadArea(rescaledQuad(corners, UNIT, whole)));
  const halved = halvedToward(whole, scaledSize(whole, scale));
  const photo = halved?.canvas ?? whole;
  const perspective = perspectiveOf(rescaledQuad(corners, UNIT, photo));
  for (const { top, width, height } of stripBounds(size)) {
    const data = new Uint8ClampedArray(4 * width * height);
    for (const left of range(0, width, TILE_WIDTH)) {
      const tile = { width: Math.min(TILE_WIDTH, width - left), height };
      const inPhoto = mapQuad(frameQuad(tile), ({ x, y }) =>
        project(perspective, { x: (left + x) / width, y: (top + y) / size.height }),
      );
      const cut = cutTile(photo, inPhoto, tile).data;
      for (let row = 0; row < height; row++) {
        data.set(cut.subarray(4 * row * tile.width, 4 * (row + 1) * tile.width), 4 * (row * width + left));
      }
    }
    yield { top, width, height, data };
  }
  if (halved) discard(halved);
}
