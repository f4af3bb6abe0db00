import { clamp } from 'es-toolkit';

import { mapWithProgress } from '@/services/engines/control';
import type { LeftOut, RunContext, ToolOutcome } from '@/services/job/tool';
import { AppError } from '@/utils/errors';
import { refuseProblems } from '@/utils/problems';

import { problemsOf, type ResizeOptions } from './options';
import { outcomeOf } from './outcome';
import { resizePicture } from './resizePicture';

// Each picture is held whole, at four bytes a pixel.
const PIXELS_AT_ONCE = 40e6;
const MOST_AT_ONCE = 3;
/** Failures that are one picture's own, and no reason to lose the others. */
const OWN_FAULTS = ['unreadable', 'tooLarge', 'noInk'];

export async function resizeAll(context: RunContext<ResizeOptions, 'image'>): Promise<ToolOutcome> {
  const { inputs, options } = context;
  refuseProblems(problemsOf(options));

  const pictures = inputs.flatMap((input) =>
    input.facts.pages.map(({ width, height }, index) => ({ input, page: index + 1, pixels: width * height })),
  );
  const typedSide = Math.max(options.widthPx ?? 0, options.heightPx ?? 0);
  const largest = pictures.reduce((most, { pixels }) => Math.max(most, pixels), typedSide ** 2);
  const concurrency = clamp(Math.floor(PIXELS_AT_ONCE / largest), 1, MOST_AT_ONCE);

  const leftOut: LeftOut[] = [];
  const results = await mapWithProgress(pictures, context.control, { step: 'Resizing', concurrency }, (one, control) =>
    resizePicture(one, pictures.length, { ...context, control }).catch((error: unknown) => {
      if (!(error instanceof AppError && OWN_FAULTS.includes(error.code))) throw error;
      leftOut.push({ ...one.input, error });
      return [];
    }),
  );
  if (leftOut.length === pictures.length) throw leftOut[0].error;

  return { ...outcomeOf(results.flat(), options), leftOut };
}
