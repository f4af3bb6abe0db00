import type { TaskName } from '@/engine/protocol';
import type { AppFunctions, PageFunctions } from '@/engine/protocol/bridge';
import { throwIfCancelled, untilCancelled } from '@/utils/abort';
import { failure } from '@/utils/errors';
import { AS_JSON, connect, type Peer } from '@/utils/rpc';

import type { Device, EngineHostProps } from '../Device';
import { CallOutputs } from './CallOutputs';
import type { Control } from './control';

interface Call {
  outputs: CallOutputs;
  onProgress: Control['onProgress'];
}

/** The app's end of the string protocol. Calls made before the page has loaded wait for it. */
export class EngineBridge implements EngineHostProps {
  private readonly page: Peer<PageFunctions>;
  private readonly calls = new Map<number, Call>();
  private lastCallId = 0;
  private unsent: string[] = [];
  private send: ((message: string) => void) | undefined;
  private receive: ((message: string) => void) | undefined;

  constructor(readonly device: Pick<Device, 'storage' | 'locateEngineAsset'>) {
    this.page = connect<PageFunctions, AppFunctions>(
      {
        locateFile: (path) => device.storage.uri(path),
        locateAsset: (name) => device.locateEngineAsset(name),
        progress: (callId, fraction, step) => this.calls.get(callId)?.onProgress?.(fraction, step ?? undefined),
        append: (callId, path, parts, last) =>
          this.calls.get(callId)?.outputs.append(path, parts, last) ?? Promise.reject(failure('cancelled')),
      },
      {
        ...AS_JSON,
        post: (message: string) => void (this.send ? this.send(message) : this.unsent.push(message)),
        on: (receive) => void (this.receive = receive),
      },
    );
  }

  readonly onConnect = (send: (message: string) => void): void => {
    // A page that reloaded has forgotten the calls that it had.
    if (this.send) this.onDisconnect();
    this.send = send;
    this.unsent.splice(0).forEach((message) => send(message));
  };

  readonly onMessage = (message: string): void => this.receive?.(message);

  readonly onDisconnect = (): void => {
    this.send = undefined;
    this.unsent = [];
    this.page.$rejectPendingCalls(({ reject }) => reject(failure('engineStopped')));
  };

  async run(task: string, request: unknown, { signal, onProgress }: Control = {}): Promise<unknown> {
    throwIfCancelled(signal);
    const callId = ++this.lastCallId;
    const outputs = new CallOutputs(this.device.storage);
    this.calls.set(callId, { outputs, onProgress });
    try {
      onProgress?.(0);
      const result = await untilCancelled(this.page.run(callId, task, request), signal).finally(() =>
        this.calls.delete(callId),
      );
      onProgress?.(1);
      return result;
    } catch (error) {
      void this.page.cancel.asEvent(callId);
      await outputs.discard();
      throw error;
    }
  }

  /** A failure is left for the job itself to meet and report. */
  async warm(workersByTask: Partial<Record<TaskName, number>>): Promise<void> {
    await this.page.warm(workersByTask).catch(() => {});
  }

  release(pathPrefix: string, wipe: boolean): void {
    void this.page.release.asEvent(pathPrefix, wipe);
  }
}
