import { useEffect, useEffectEvent, useState } from 'react';

import { toAppError, type AppError } from '@/utils/errors';

export type Loaded<T> =
  | { status: 'loading'; value?: undefined }
  | { status: 'ready'; value: T }
  | { status: 'failed'; value?: undefined; error: AppError };

/** Loads whenever `key` changes, and cancels when it changes again or the component leaves. A null key waits. */
export function useLoaded<T>(key: string | null, load: (signal: AbortSignal) => Promise<T>): Loaded<T> {
  const [settled, setSettled] = useState<{ key: string; loaded: Loaded<T> }>();
  const start = useEffectEvent(load);

  useEffect(() => {
    if (key === null) return;
    const controller = new AbortController();
    const settle = (loaded: Loaded<T>): void => {
      if (!controller.signal.aborted) setSettled({ key, loaded });
    };
    start(controller.signal).then(
      (value) => settle({ status: 'ready', value }),
      (error: unknown) => settle({ status: 'failed', error: toAppError(error) }),
    );
    return () => controller.abort();
  }, [key]);

  return settled?.key === key ? settled.loaded : { status: 'loading' };
}
