/** Bytes `start` up to `end` of a stored file. The device copies them, so they never cross the bridge. */
export interface FileRange {
  path: string;
  start: number;
  end: number;
}

export type WirePart = { base64: string } | FileRange;

/** What the app calls on the engine page. */
export interface PageFunctions {
  run(callId: number, task: string, request: unknown): Promise<unknown>;
  cancel(callId: number): void;
  /** Starts that many workers for each named task. */
  warm(workersByTask: Record<string, number>): Promise<void>;
  /** Drops what is held of files whose path starts so. `wipe` ends the workers too, which clears their memory. */
  release(pathPrefix: string, wipe: boolean): void;
}

/** What the engine page calls on the app. */
export interface AppFunctions {
  locateFile(path: string): string;
  locateAsset(name: string): Promise<string>;
  progress(callId: number, fraction: number, step: string | null): void;
  append(callId: number, path: string, parts: WirePart[], last: boolean): Promise<void>;
}
