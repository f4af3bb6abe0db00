import type { WirePart } from '@/engine/protocol/bridge';

import type { FileWriter, Storage } from '../Device';

/** The files that one engine call writes. */
export class CallOutputs {
  private readonly paths = new Set<string>();
  private readonly open = new Map<string, FileWriter>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: Storage) {}

  append(path: string, parts: WirePart[], last: boolean): Promise<void> {
    const written = this.queue.then(async () => {
      this.paths.add(path);
      const writer = this.open.get(path) ?? (await this.storage.openWriter(path));
      this.open.set(path, writer);
      await writer.append(parts);
      if (!last) return;
      this.open.delete(path);
      await writer.close();
    });
    this.queue = written.catch(() => {});
    return written;
  }

  /** Waits for the write under way, so that it can't bring a file back. */
  async discard(): Promise<void> {
    await this.queue;
    await Promise.allSettled([...this.open.values()].map((writer) => writer.close()));
    await Promise.allSettled([...this.paths].map((path) => this.storage.remove(path)));
  }
}
