import { Mutex, sumBy } from 'es-toolkit';

import type { Subject } from '@/engine/protocol/cutout';
import type { Engines } from '@/services/engines';
import { stage, type Control } from '@/services/engines/control';
import type { ImageInput } from '@/services/job/inputs';
import { throwIfCancelled } from '@/utils/abort';
import { toAppError } from '@/utils/errors';

/** What can be decoded beside the model's heap within 500 MB. */
const PIXELS_BESIDE_MODEL = 17e6;

// Two searches at once would each start a copy of the model.
const model = new Mutex();
const searches = new WeakMap<ImageInput, Promise<Subject>>();

/** Cutting and encoding take twice the room of decoding alone. */
export const CUTTING_COST = 2;

export function fitsBesideModel(photos: ImageInput[], cost = 1): boolean {
  return cost * sumBy(photos, ({ facts }) => facts.width * facts.height) <= PIXELS_BESIDE_MODEL;
}

/** Frees the model's heap, which only ending its worker does, if these photos need the room. */
export function makeRoomFor(photos: ImageInput[], engines: Engines, cost = 1): void {
  if (!fitsBesideModel(photos, cost)) engines.release(photos[0].path, true);
}

async function roughSubject(photo: ImageInput, engines: Engines, control: Control): Promise<Subject> {
  const { path } = photo;
  await model.acquire();
  try {
    throwIfCancelled(control.signal);
    makeRoomFor([photo], engines);
    return await engines.backgroundRemover.findSubject(
      { path, copy: `${path}.copy`, output: `${path}.rough` },
      control,
    );
  } finally {
    model.release();
  }
}

/**
 * Searches a photo once, for the screen and for the run. The files lie beside the photo, and go when it does.
 * Only a failure that is no fault of the photo is tried again.
 */
export function subjectOf(photo: ImageInput, engines: Engines, control: Control): Promise<Subject> {
  let search = searches.get(photo);
  if (!search) {
    search = roughSubject(photo, engines, stage(control, 0, 0.8)).then((rough) =>
      engines.backgroundRemover.refineSubject({ ...rough, output: `${photo.path}.mask` }, stage(control, 0.8, 1)),
    );
    searches.set(photo, search);
    search.catch((thrown: unknown) => isMiss(thrown) || searches.delete(photo));
  }
  return search;
}

/** Whether a failure is the photo's own, so that the other photos can go on. */
export function isMiss(thrown: unknown): boolean {
  return ['noSubject', 'unreadable'].includes(toAppError(thrown).code);
}
