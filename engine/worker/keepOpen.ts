const releasers = new Set<(pathPrefix: string) => void>();

/**
 * Keeps the last thing opened, such as a document or a decoded photo, for the worker's next task.
 * A key starts with the file's path, so the thing is closed when its job ends.
 */
export function keepOpen<T>(close?: (value: T) => void): (key: string, open: () => Promise<T>) => Promise<T> {
  let kept: { key: string; value: T } | undefined;

  function release(pathPrefix: string): void {
    if (!kept?.key.startsWith(pathPrefix)) return;
    close?.(kept.value);
    kept = undefined;
  }
  releasers.add(release);

  return async (key, open) => {
    if (kept?.key === key) return kept.value;
    release('');
    kept = { key, value: await open() };
    return kept.value;
  };
}

export function releaseKept(pathPrefix: string): void {
  releasers.forEach((release) => release(pathPrefix));
}
