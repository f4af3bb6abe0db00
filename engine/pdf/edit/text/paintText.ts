import { createSurface, MAX_CANVAS_PIXELS, type Surface } from '@/engine/image/canvas';
import type { Assets } from '@/engine/worker/task';
import { limitedSize, POINTS_PER_INCH, scaledSize, type Size } from '@/utils/geometry';
import type { TextBlock } from '@/utils/marks/drawing';

import type { TextLayout } from './layOut';
import type { Measure } from './wrapLines';

const DPI = 600;
const FAMILY = 'Bundled Sans';
// Text is measured and painted at this one size and then scaled, because some fonts change their spacing with size.
const EM = 100;

let bundledFace: FontFace | undefined;

function textSurface(size: Size): Surface {
  return Object.assign(createSurface(size), { font: `${EM}px "${FAMILY}", sans-serif`, textAlign: 'left' });
}

export async function canvasMeasure(assets: Assets): Promise<Measure> {
  if (!bundledFace) {
    bundledFace = await new FontFace(FAMILY, await (await assets.asset('noto-sans.ttf')).arrayBuffer()).load();
    (self as unknown as { fonts: Set<FontFace> }).fonts.add(bundledFace);
  }
  const surface = textSurface({ width: 1, height: 1 });
  return (text) => surface.measureText(text).width / EM;
}

/** The whole block, on a clear ground. The layout comes from `canvasMeasure`. */
export function paintText({ width, height, color }: TextBlock, { runs, fontSize }: TextLayout): Surface {
  const pixels = limitedSize(scaledSize({ width, height }, DPI / POINTS_PER_INCH), Math.sqrt(MAX_CANVAS_PIXELS));
  const surface = textSurface(pixels);
  surface.fillStyle = color;
  for (const { text, x, y, rightToLeft } of runs) {
    surface.setTransform(pixels.width / width, 0, 0, pixels.height / height, 0, 0);
    surface.transform(fontSize / EM, 0, 0, fontSize / EM, x, y);
    surface.direction = rightToLeft ? 'rtl' : 'ltr';
    surface.fillText(text, 0, 0);
  }
  return surface;
}
