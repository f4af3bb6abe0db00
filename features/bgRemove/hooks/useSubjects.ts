import { omit } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Subject } from '@/engine/protocol/cutout';
import type { Loaded } from '@/hooks/useLoaded';
import { useServices } from '@/hooks/useServices';
import { isBlocked, type ImageInput, type JobInput } from '@/services/job/inputs';
import { toAppError } from '@/utils/errors';

import { subjectOf } from '../services/subjects';

/** A listed photo, and how the search for its subject stands. */
export interface Search {
  photo: JobInput;
  subject: Loaded<Subject>;
  /** Grows with each `retry`. */
  attempt: number;
  retry(): void;
}

/** Searches each photo as soon as it opens, while the user goes on choosing. */
export function useSubjects(inputs: JobInput[], ready: ImageInput[]): Search[] {
  const { engines } = useServices();
  const [started] = useState(() => new Map<ImageInput, AbortController>());
  const [settled, setSettled] = useState<Record<string, Loaded<Subject>>>({});
  const [attempts, setAttempts] = useState<Record<string, number>>({});

  const start = (photo: ImageInput): void => {
    const controller = new AbortController();
    const settle = (subject: Loaded<Subject>): void => setSettled((all) => ({ ...all, [photo.id]: subject }));
    started.set(photo, controller);
    subjectOf(photo, engines, { signal: controller.signal }).then(
      (value) => settle({ status: 'ready', value }),
      (thrown: unknown) => settle({ status: 'failed', error: toAppError(thrown) }),
    );
  };

  const follow = useEffectEvent((photos: ImageInput[]) => {
    started.forEach((controller, photo) => photos.includes(photo) || controller.abort());
    photos.filter((photo) => !started.has(photo)).forEach(start);
  });
  useEffect(() => follow(ready), [ready]);
  useEffect(() => () => started.forEach((controller) => controller.abort()), [started]);

  return inputs.map((photo) => ({
    photo,
    subject: isBlocked(photo) ? { status: 'failed', error: photo.error } : (settled[photo.id] ?? { status: 'loading' }),
    attempt: attempts[photo.id] ?? 0,
    retry: () => {
      setAttempts((all) => ({ ...all, [photo.id]: (all[photo.id] ?? 0) + 1 }));
      setSettled((all) => omit(all, [photo.id]));
      ready.filter(({ id }) => id === photo.id).forEach(start);
    },
  }));
}
