import { discard, halvedToward, type Picture, type Surface } from '@/engine/image/canvas';
import { drawnStrips, type Strip } from '@/engine/image/strips';
import type { BrushStroke } from '@/engine/protocol/cutout';
import type { CutoutLayout } from '@/utils/cutoutLayout';

import type { Matte } from './Matte';
import { retouch } from './retouch';

/** The picture as laid out, with nothing but its subject showing. */
export function* cutStrips(
  picture: Picture,
  matte: Matte,
  strokes: BrushStroke[],
  layout: CutoutLayout,
): Generator<Strip> {
  const { x, y, w, h } = layout.photo;
  const halved = halvedToward(picture, { width: Math.ceil(w), height: Math.ceil(h) });
  const draw = (surface: Surface): void => surface.drawImage(halved?.canvas ?? picture, x, y, w, h);
  for (const strip of drawnStrips(layout, draw)) {
    const original = strokes.length > 0 && strip.data.slice();
    matte.cut(strip, { x: -x / w, y: (strip.top - y) / h, w: strip.width / w, h: strip.height / h });
    if (original) retouch(strip, original, strokes, layout.photo);
    yield strip;
  }
  if (halved) discard(halved);
}

/** `color` is #RRGGBB. */
export function* stripsOnColor(strips: Iterable<Strip>, color: string): Generator<Strip> {
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));
  for (const strip of strips) {
    const { data } = strip;
    for (let at = 0; at < data.length; at += 4) {
      if (data[at + 3] === 255) continue;
      const clear = 1 - data[at + 3] / 255;
      data[at] += (red - data[at]) * clear;
      data[at + 1] += (green - data[at + 1]) * clear;
      data[at + 2] += (blue - data[at + 2]) * clear;
      data[at + 3] = 255;
    }
    yield strip;
  }
}
