import { Matte, MATTE_SIDE } from '@/engine/cutout/Matte';
import { personMask } from '@/engine/cutout/personMask';
import { refineMask } from '@/engine/cutout/refineMask';
import { withoutSpecks } from '@/engine/cutout/withoutSpecks';
import { mappedMask, resizedMask, sampleGrid, type Mask } from '@/engine/pixels/grid';
import { unit } from '@/engine/pixels/numbers';
import { surfaceOf } from '@/engine/pixels/surfaces';
import type { Assets } from '@/engine/worker/task';
import { limitedSize, scaledSize, type Point, type Rect } from '@/utils/geometry';

import type { Pose } from './pose';
import type { Pyramid } from './Pyramid';

/** The head and the top of the shoulders, in eye-to-chin lengths from between the eyes. */
const CLOSE_UP = { x: -1.6, y: -1.7, w: 3.2, h: 3.4 };
const CLOSE_UP_SIZE = { width: 512, height: 512 };
/** The share of the close-up's side over which it fades into the wider view. */
const FADE = 0.08;

/** How much of the person is at a point, from 0 to 1. */
export type Cover = (point: Point) => number;

function coverOf(mask: Mask, over: Rect): Cover {
  const sample = new Float32Array(1);
  return ({ x, y }) => {
    sampleGrid(mask, (x - over.x) / over.w, (y - over.y) / over.h, sample);
    return sample[0];
  };
}

/** The model looks at the whole area and at a close-up. It errs differently in each, so their mean beats either. */
export async function outlinePerson(
  picture: Pyramid,
  { eyes, chinY, area }: { eyes: Pose; chinY: number; area: Rect },
  assets: Assets,
): Promise<{ cover: Cover; matte: Matte }> {
  const pixels = picture.seamlessPart(eyes, area, limitedSize({ width: area.w, height: area.h }, MATTE_SIDE));
  const wide = resizedMask(await personMask(surfaceOf(pixels, [pixels]).canvas, assets), scaledSize(pixels, 0.5));

  const head = { x: CLOSE_UP.x * chinY, y: CLOSE_UP.y * chinY, w: CLOSE_UP.w * chinY, h: CLOSE_UP.h * chinY };
  const closeUp = surfaceOf(CLOSE_UP_SIZE, [picture.seamlessPart(eyes, head, CLOSE_UP_SIZE)]);
  const close = coverOf(await personMask(closeUp.canvas, assets), head);

  const coarse = mappedMask(wide, (value, index) => {
    const x = area.x + (((index % wide.width) + 0.5) / wide.width) * area.w;
    const y = area.y + ((Math.floor(index / wide.width) + 0.5) / wide.height) * area.h;
    const inside = Math.min(x - head.x, head.x + head.w - x, y - head.y, head.y + head.h - y);
    return inside > 0 ? value + ((close({ x, y }) - value) / 2) * unit(inside / (FADE * head.w)) : value;
  });
  const mask = refineMask(pixels, withoutSpecks(coarse));
  return { cover: coverOf(mask, area), matte: new Matte(pixels, mask) };
}
