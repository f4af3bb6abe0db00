import { useState } from 'react';

import { useLoaded } from '@/hooks/useLoaded';
import type { AppError } from '@/utils/errors';

/** Like `useLoaded`, but the last value stays until the next is there, so nothing blinks. */
export function useLastLoaded<T>(
  key: string | null,
  load: (signal: AbortSignal) => Promise<T>,
): { value: T | undefined; error: AppError | undefined } {
  const loaded = useLoaded(key, load);
  const [last, setLast] = useState(loaded.value);
  if (loaded.status === 'ready' && loaded.value !== last) setLast(loaded.value);
  return { value: loaded.value ?? last, error: loaded.status === 'failed' ? loaded.error : undefined };
}
