import * as z from 'zod/mini';

import type { ToolId } from '@/constants/toolIds';

import type { Storage } from '../Device';
import { FOLDERS, inputsIn } from '../folders';
import { decodeStored, encodeStored } from '../storedFormat';

const contentSchema = z.object({
  inputs: z.array(z.object({ id: z.string(), name: z.string(), path: z.string(), sizeBytes: z.number() })),
  options: z.looseObject({}),
});

type DraftContent = z.infer<typeof contentSchema>;

/**
 * Unsaved work in a folder that start-up keeps. Each save is a new numbered file, and the last one goes only
 * afterwards, so a kill at any moment leaves a whole one.
 */
export class Draft {
  private revision = 0;
  private pending: DraftContent | null | undefined;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: Storage,
    readonly folder: string,
  ) {}

  static create(storage: Storage, tool: ToolId, id: string): Draft {
    return new Draft(storage, `${FOLDERS.drafts}/${tool}-${Date.now()}-${id}`);
  }

  /** Newest first. */
  static async list(storage: Storage, tool?: ToolId): Promise<Draft[]> {
    const names = (await storage.list(FOLDERS.drafts)).filter((name) => !tool || name.startsWith(`${tool}-`));
    return names
      .sort()
      .reverse()
      .map((name) => new Draft(storage, `${FOLDERS.drafts}/${name}`));
  }

  async read(): Promise<DraftContent | undefined> {
    const revisions = (await this.storage.list(this.stateFolder)).map(Number).sort((a, b) => b - a);
    this.revision = revisions[0] ?? 0;
    for (const revision of revisions) {
      const content = decodeStored(await this.storage.readText(`${this.stateFolder}/${revision}`), contentSchema);
      if (content) return content;
    }
    return undefined;
  }

  /** Null means that nothing is left to keep. Saves that pile up collapse into the latest. */
  save(content: { inputs: DraftContent['inputs']; options: object } | null): Promise<void> {
    // Parsing drops every other field of an input, its password among them.
    this.pending = content && contentSchema.parse(content);
    const saved = this.queue.then(() => this.writePending());
    this.queue = saved.catch(() => {});
    return saved;
  }

  /** Makes the state and the copies agree, where a kill came between the two. A draft with nothing left goes. */
  async mend(): Promise<void> {
    const { storage, folder } = this;
    const content = await this.read();
    const copiedIds = await storage.list(inputsIn(folder));
    const inputs = content?.inputs.filter(({ id }) => copiedIds.includes(id)) ?? [];
    const whole = inputs.length === content?.inputs.length;
    if (!content || (!whole && inputs.length === 0)) return storage.remove(folder);

    const strayIds = copiedIds.filter((copied) => !inputs.some(({ id }) => id === copied));
    for (const id of strayIds) await storage.remove(`${inputsIn(folder)}/${id}`);
    if (!whole) await this.save({ ...content, inputs });
  }

  private get stateFolder(): string {
    return `${this.folder}/state`;
  }

  private async writePending(): Promise<void> {
    const content = this.pending;
    this.pending = undefined;
    if (content === null) await this.storage.remove(this.stateFolder);
    if (!content) return;
    const older = await this.storage.list(this.stateFolder);
    await this.storage.write(`${this.stateFolder}/${++this.revision}`, encodeStored(content));
    for (const name of older) await this.storage.remove(`${this.stateFolder}/${name}`);
  }
}

export async function mendDrafts(storage: Storage): Promise<void> {
  await Promise.allSettled((await Draft.list(storage)).map((draft) => draft.mend()));
}
