import { noop, once } from 'es-toolkit';

/** Leaves room, under 500 MB, for the files themselves and for garbage that awaits collection. */
const BUDGET_BYTES = 300e6;

/** One task's share. */
export interface MemoryClaim {
  /** Replaces what was claimed before, and resolves once all claims together fit the budget, or its own `ceiling`. */
  reserve(bytes: number, ceiling?: number): Promise<void>;
  release(): void;
}

/** Shares memory among the workers, first come, first served. A task that needs more than all of it runs alone. */
export class MemoryBudget {
  /** In order of arrival, so those that are granted come first. */
  private readonly requests = new Map<MemoryClaim, { bytes: number; ceiling: number; grant: () => void }>();
  private grantedCount = 0;

  /** `makeRoom` frees what it can, just before such a task starts. `wholly` is false where a little will do. */
  constructor(private readonly makeRoom: (wholly: boolean) => void = noop) {}

  newClaim(): MemoryClaim {
    const claim: MemoryClaim = {
      reserve: (bytes, ceiling = BUDGET_BYTES) =>
        new Promise((resolve) => {
          const earlier = this.requests.get(claim);
          const grant = (): void => {
            if (bytes > ceiling) this.makeRoom(bytes > Math.min(2 * ceiling, BUDGET_BYTES));
            earlier?.grant();
            resolve();
          };
          // One that grows beside others queues again, or two that both grew would wait on each other.
          const isAlone = this.grantedCount === 1 && this.requests.keys().next().value === claim;
          if (earlier && bytes > earlier.bytes && !isAlone) this.requests.delete(claim);
          this.requests.set(claim, { bytes, ceiling, grant: once(grant) });
          this.admit();
        }),
      release: () => {
        // Nothing else would end a wait that is still going on.
        this.requests.get(claim)?.grant();
        this.requests.delete(claim);
        this.admit();
      },
    };
    return claim;
  }

  private admit(): void {
    let claimed = 0;
    this.grantedCount = 0;
    for (const { bytes, ceiling, grant } of this.requests.values()) {
      if (claimed > 0 && claimed + bytes > ceiling) return;
      claimed += bytes;
      this.grantedCount++;
      grant();
    }
  }
}
