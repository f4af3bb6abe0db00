import { useEffect, useEffectEvent } from 'react';

import { useJob } from '@/features/job';
import { useServices } from '@/hooks/useServices';

import { isSearched, type ScanOptions } from '../services/options';
import { useScanPages } from './useScanPages';

/** Finds the page in each new photo, one at a time, starting with the one on screen. */
export function useCornerSearch(shownId: string | undefined): void {
  const { engines } = useServices();
  const { ready, options } = useJob<ScanOptions>();
  const edit = useEffectEvent(useScanPages().edit);
  const waiting = ready.filter((input) => !isSearched(input, options));
  const next = waiting.find(({ id }) => id === shownId) ?? waiting.at(0);

  useEffect(() => {
    if (!next) return;
    let wanted = true;
    void engines.image
      .findPageCorners({ path: next.path })
      // The whole photo is kept, and the user can still place the corners.
      .catch(() => null)
      .then((corners) => wanted && edit(next.id, { corners }));
    return () => {
      wanted = false;
    };
  }, [engines, next]);
}
