import pMap from 'p-map';

import { throwIfCancelled } from '@/utils/abort';

/** How a caller follows and stops a piece of work. */
export interface Control {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. Without a `step`, the last one stands. */
  onProgress?: (fraction: number, step?: string) => void;
}

/** The control for a stage that fills the progress from `start` to `end`. */
export function stage({ signal, onProgress }: Control, start: number, end: number, name?: string): Control {
  return { signal, onProgress: (fraction, step) => onProgress?.(start + (end - start) * fraction, name ?? step) };
}

/** Works through `items`, a few at a time, each with an equal share of the progress. Results keep their order. */
export function mapWithProgress<Item, Result>(
  items: Item[],
  { signal, onProgress }: Control,
  { step, concurrency }: { step: string; concurrency: number },
  work: (item: Item, control: Control, index: number) => Promise<Result>,
): Promise<Result[]> {
  let done = 0;
  return pMap(
    items,
    async (item, index) => {
      throwIfCancelled(signal);
      let counted = 0;
      const report = (fraction: number): void => {
        done += Math.max(0, fraction - counted);
        counted = Math.max(counted, fraction);
        const position = Math.min(items.length, Math.floor(done) + 1);
        onProgress?.(done / items.length, items.length > 1 ? `${step} ${position} of ${items.length}` : step);
      };
      report(0);
      const result = await work(item, { signal, onProgress: report }, index);
      report(1);
      return result;
    },
    { concurrency },
  );
}
