import { useJob } from '@/features/job';
import { useLoaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import type { AppError } from '@/utils/errors';

import { compose, type Composition } from '../services/composition';
import type { Framing } from '../services/framing';
import { backgroundOf, type PassportOptions } from '../services/options';

export interface ReadySitting {
  status: 'ready';
  composition: Composition;
  /** The portrait's area, once it is drawn. */
  previewUri: string | undefined;
  /** Null goes back to the automatic crop. */
  reframe(change: ((framing: Framing) => Framing) | null): void;
}

export type Sitting = ReadySitting | { status: 'empty' | 'measuring' } | { status: 'refused'; error: AppError };

/** The picked photo, on its way from a file to a composition. */
export function useSitting(): Sitting {
  const { image } = useServices().engines;
  const { ready, options, setOptions } = useJob<PassportOptions, 'image'>();
  const input = ready.at(0);
  const path = input?.path ?? '';
  const { cutOut } = backgroundOf(options);
  const measured = useLoaded(input ? path : null, (signal) => image.measurePortrait({ path }, { signal }));
  const portrait = measured.value;
  const preview = useLoaded(portrait ? `${path} ${cutOut}` : null, (signal) =>
    image.previewPortrait({ path, cutOut }, { signal }),
  );

  if (!input) return { status: 'empty' };
  if (measured.status === 'failed') return { status: 'refused', error: measured.error };
  if (preview.status === 'failed') return { status: 'refused', error: preview.error };
  if (!portrait) return { status: 'measuring' };
  return {
    status: 'ready',
    composition: compose(input.id, portrait, options),
    previewUri: preview.value?.uri,
    // A pinch and a drag both report within one frame, so each change starts from the latest options.
    reframe: (change) =>
      setOptions((latest) => {
        const { framing, format } = compose(input.id, portrait, latest);
        return { adjustment: change && { ...change(framing), inputId: input.id, format } };
      }),
  };
}
