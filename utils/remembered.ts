/** Loads each key once, and again only after a failure. */
export function remembered<T>(
  load: (key: string) => Promise<T>,
  cache: Map<string, Promise<T>> = new Map(),
): (key: string) => Promise<T> {
  return (key) => {
    let value = cache.get(key);
    if (!value) {
      value = load(key);
      cache.set(key, value);
      value.catch(() => cache.delete(key));
    }
    return value;
  };
}
