import { createSurface, discard, type Picture } from '@/engine/image/canvas';
import { mappedMask, type Mask } from '@/engine/pixels/grid';
import type { Assets } from '@/engine/worker/task';
import type { Rect } from '@/utils/geometry';

import { personMask } from './personMask';
import { salientMask } from './salientMask';
import type { Models } from './subjectMask';

/** The mask of `part`, found on its mirror image: a model errs differently there. */
async function mirroredLook(picture: Picture, part: Rect, model: (picture: Picture) => Promise<Mask>): Promise<Mask> {
  const width = Math.ceil(part.w * picture.width);
  const height = Math.ceil(part.h * picture.height);
  const surface = createSurface({ width, height });
  surface.setTransform(-width / part.w, 0, 0, height / part.h, width, 0);
  surface.drawImage(picture, -part.x, -part.y, 1, 1);
  const mask = await model(surface.canvas);
  discard(surface);
  return mappedMask(mask, (_, cell) => mask.data[cell + mask.width - 1 - 2 * (cell % mask.width)]);
}

export function modelsOn(picture: Picture, assets: Assets): Models {
  const looksOf = (model: typeof personMask): Models['person'] => ({
    look: () => model(picture, assets),
    lookAgain: (part) => mirroredLook(picture, part, (view) => model(view, assets)),
  });
  return { salient: looksOf(salientMask), person: looksOf(personMask) };
}
