import { discard, encodeJpeg, resized } from '@/engine/image/canvas';
import { openPicture } from '@/engine/image/openPicture';
import { hasTransparency } from '@/engine/image/strips';
import type { Assets, Task } from '@/engine/worker/task';
import { failure } from '@/utils/errors';

import { writeMask } from './maskFile';
import { modelsOn } from './modelsOn';
import { loadPersonModel } from './personMask';
import { loadSalientModel } from './salientMask';
import { subjectMask } from './subjectMask';

const COPY_SIDE = 1600;
const COPY_QUALITY = 97;

export function warm(assets: Assets): Promise<unknown> {
  return Promise.all([loadSalientModel(assets), loadPersonModel(assets)]);
}

export const findSubject: Task<'findSubject'> = async ({ copy, output, ...source }, context) => {
  const picture = await openPicture({ ...source, maxSide: COPY_SIDE }, context);
  const surface = resized(picture, picture);
  const { canvas } = surface;
  picture.close();
  context.progress(0.2);

  try {
    const mask = await subjectMask(modelsOn(canvas, context));
    if (!mask) throw failure('noSubject');
    const file = await (hasTransparency(canvas) ? canvas.convertToBlob() : encodeJpeg(surface, COPY_QUALITY));
    await Promise.all([context.write(copy, [file]), writeMask(output, mask, context)]);
    return { path: copy, mask: output };
  } finally {
    discard(surface);
  }
};
