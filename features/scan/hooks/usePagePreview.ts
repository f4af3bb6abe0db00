import type { Preview } from '@/engine/protocol/image';
import { useJob } from '@/features/job';
import type { Loaded } from '@/hooks/useLoaded';
import { usePreview } from '@/hooks/usePreview';
import { isBlocked, isReady, type JobInput } from '@/services/job/inputs';

import { isSearched, pageOf, type ScanOptions } from '../services/options';

const SIDES = { thumbnail: 320, full: 1800 };

/** A page as it will be saved. */
export function usePagePreview(input: JobInput, size: keyof typeof SIDES): Loaded<Preview> {
  const { options } = useJob<ScanOptions>();
  const page = pageOf(input, options);
  // B/W is always made at full size, and in a thumbnail it looks like Grayscale.
  const filter = size === 'thumbnail' && page.filter === 'bw' ? 'gray' : page.filter;
  const preview = usePreview(
    isReady(input) && isSearched(input, options) ? { ...page, filter, maxSide: SIDES[size] } : null,
  );
  return isBlocked(input) ? { status: 'failed', error: input.error } : preview;
}
