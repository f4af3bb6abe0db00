import { Mutex } from 'es-toolkit';
import { useMemo, useState } from 'react';

import type { BrushStroke, CutoutPreview } from '@/engine/protocol/cutout';
import { useJob } from '@/features/job';
import { useLoaded, type Loaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import { throwIfCancelled } from '@/utils/abort';

import { strokesOn, type BgRemoveOptions } from '../services/options';
import type { Search } from './useSubjects';

// Previews take turns, so that they all go to the one worker that has the photo open.
const turn = new Mutex();

/** A preview, and the strokes that it already shows. */
export type DrawnCutout = CutoutPreview & { strokes: BrushStroke[] };

/** The photo's cut-out for the screen. The last one stays while a new stroke is drawn in. */
export function useCutout({ photo, subject, attempt }: Search, maxSide: number): Loaded<DrawnCutout> {
  const { engines } = useServices();
  const strokes = strokesOn(photo, useJob<BgRemoveOptions>().options);
  const found = subject.value;
  const key = useMemo(() => (found ? JSON.stringify([found, attempt, strokes]) : null), [found, attempt, strokes]);

  const latest = useLoaded(key, async (signal) => {
    await turn.acquire();
    try {
      throwIfCancelled(signal);
      return { ...(await engines.backgroundRemover.previewCutout({ ...found!, strokes, maxSide })), strokes };
    } finally {
      turn.release();
    }
  });
  const [shown, setShown] = useState(latest);
  if (latest.status === 'ready' && latest !== shown) setShown(latest);
  if (subject.status !== 'ready') return subject;
  return latest.status === 'loading' ? shown : latest;
}
