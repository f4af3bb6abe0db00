import { useState } from 'react';

import { useJob } from '@/features/job';
import { useNumberForm, type NumberForm } from '@/hooks/useNumberForm';

import { PERCENT, problemsOf, type ResizeOptions, type ResizeSettings } from '../services/options';

const TYPED = ['widthPx', 'heightPx', 'minKb', 'targetKb'] as const;

/** `locked` and `exact` are in pixels, with the ratio locked or not. */
type Sizing = 'locked' | 'exact' | 'percent';

export interface ResizeForm extends NumberForm<(typeof TYPED)[number], ResizeOptions> {
  options: ResizeOptions;
  sizing: Sizing;
  setSizing(sizing: Sizing): void;
  apply(settings: ResizeSettings): void;
  start(): void;
}

function sizingOf({ widthPx, heightPx, percent }: ResizeSettings): Sizing {
  return widthPx && heightPx ? 'exact' : percent < PERCENT.max ? 'percent' : 'locked';
}

/** Clears what the screen no longer shows, so that nothing hidden shapes the result. */
function clearedFor(sizing: Sizing, { widthPx }: ResizeSettings): Partial<ResizeSettings> {
  if (sizing === 'percent') return { widthPx: null, heightPx: null };
  return { percent: PERCENT.max, ...(sizing === 'locked' && widthPx !== null && { heightPx: null }) };
}

export function useResizeForm(): ResizeForm {
  const current = useJob<ResizeOptions, 'image'>();
  const { job, options } = current;
  const form = useNumberForm(TYPED, current, problemsOf);
  const [sizing, showSizing] = useState(() => sizingOf(options));

  return {
    ...form,
    options,
    sizing,
    setSizing(next) {
      showSizing(next);
      form.change(clearedFor(next, options));
    },
    apply(settings) {
      showSizing(sizingOf(settings));
      form.change(settings);
    },
    start: () =>
      form.submit(() => {
        job.setOptions({ cleaner: false });
        void job.start();
      }),
  };
}
