import { compact } from 'es-toolkit';

import { TRANSPARENT } from '@/constants/backgrounds';
import { mapWithProgress, stage } from '@/services/engines/control';
import type { ImageInput } from '@/services/job/inputs';
import type { LeftOut, RunContext, ToolOutcome } from '@/services/job/tool';
import type { NewOutput } from '@/services/library/Library';
import { toAppError } from '@/utils/errors';

import { strokesOn, type BgRemoveOptions } from './options';
import { CUTTING_COST, isMiss, makeRoomFor, subjectOf } from './subjects';

const FINDING = { step: 'Finding subject', concurrency: 2 };
const CUTTING = { step: 'Cutting out', concurrency: 2 };

export async function removeBackgrounds(context: RunContext<BgRemoveOptions, 'image'>): Promise<ToolOutcome> {
  const { inputs, options, settings, engines, control, scratchPath } = context;
  const { background, squarePx } = options;
  const mimeType = background === TRANSPARENT ? 'png' : 'jpeg';

  const misses: LeftOut[] = [];
  const leaveOut = ({ id, name }: ImageInput, thrown: unknown): undefined => {
    if (!isMiss(thrown)) throw thrown;
    misses.push({ id, name, error: toAppError(thrown) });
  };

  const found = await mapWithProgress(inputs, stage(control, 0, 0.6), FINDING, (photo, share) =>
    subjectOf(photo, engines, share).then(
      ({ mask }) => ({ photo, mask }),
      (thrown: unknown) => leaveOut(photo, thrown),
    ),
  );

  makeRoomFor(inputs, engines, CUTTING_COST);
  const written = await mapWithProgress(compact(found), stage(control, 0.6, 1), CUTTING, ({ photo, mask }, share) => {
    const cutout = { path: photo.path, mask, strokes: strokesOn(photo, options), background, squarePx };
    return engines.backgroundRemover
      .writeCutout({ ...cutout, quality: settings.defaultJpgQuality, output: scratchPath(mimeType) }, share)
      .then(
        ({ path, width, height }): NewOutput => ({ path, mimeType, widthPx: width, heightPx: height }),
        (thrown: unknown) => leaveOut(photo, thrown),
      );
  });

  // The cutting workers keep their garbage, which the next search has no room for.
  makeRoomFor(inputs, engines, CUTTING_COST);

  const outputs = compact(written);
  if (outputs.length === 0) throw misses[0].error;
  return { outputs, leftOut: misses };
}
