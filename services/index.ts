import type { Device } from './Device';
import type { Engines } from './engines';
import { FOLDERS } from './folders';
import { mendDrafts } from './job/Draft';
import { Library } from './library/Library';
import { createPreviews, type Previews } from './previews';
import { createSettings, type Settings } from './settings';
import type { StoredValue } from './StoredValue';

export interface Services {
  device: Device;
  engines: Engines;
  previews: Previews;
  library: Library;
  settings: StoredValue<Settings>;
}

/** Loads what is stored, clears what the last run left behind, and applies the retention period. */
export async function startServices(device: Device, engines: Engines): Promise<Services> {
  const { storage } = device;
  const library = new Library(storage);
  const settings = createSettings();
  // None of these is a reason to keep users from their files.
  const housekeeping = Promise.allSettled([
    settings.load(),
    storage.remove(FOLDERS.jobs),
    storage.remove(FOLDERS.outbox),
    mendDrafts(storage),
  ]);
  await Promise.all([library.load(), housekeeping]);

  const { historyRetentionDays } = settings.store.getState();
  if (historyRetentionDays > 0) await Promise.allSettled([library.removeOlderThan(historyRetentionDays)]);

  const services = { device, engines, previews: createPreviews(engines), library, settings };
  library.store.subscribe(({ files }, before) => {
    if (files.length < before.files.length) forgetFiles(services, FOLDERS.files, false);
  });
  return services;
}

/** Drops everything that memory holds of these files. With `secret`, that includes the workers' heaps. */
export function forgetFiles({ engines, previews }: Services, pathPrefix: string, secret: boolean): void {
  previews.forget(pathPrefix);
  engines.release(pathPrefix, secret);
}
