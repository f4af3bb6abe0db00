import { noop } from 'es-toolkit';
import { createStore, entries, promisifyRequest } from 'idb-keyval';

/** By key. An undefined value deletes its row. */
type Changes = [string, unknown][];

const database = createStore('pocketfold', 'storage');
const unsaved = new Map<string, unknown>();
let latest: Promise<void> = Promise.resolve();

function commit(): Promise<void> {
  const changes = [...unsaved];
  unsaved.clear();
  return database('readwrite', (store) => {
    changes.forEach(([key, value]) => (value === undefined ? store.delete(key) : store.put(value, key)));
    return promisifyRequest(store.transaction);
  });
}

export async function loadRows(): Promise<Map<string, unknown>> {
  return new Map(await entries<string, unknown>(database));
}

/** A transaction is slow, so the changes that come during one share the next. */
export async function saveRows(changes: Changes): Promise<void> {
  if (changes.length === 0) return;
  if (unsaved.size === 0) latest = latest.catch(noop).then(commit);
  changes.forEach(([key, value]) => unsaved.set(key, value));
  await latest;
}
