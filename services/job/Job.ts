import { createStore, type StoreApi } from 'zustand';

import { untilCancelled } from '@/utils/abort';
import type { AppError } from '@/utils/errors';
import { newId } from '@/utils/ids';

import { forgetFiles, type Services } from '..';
import { FOLDERS } from '../folders';
import { Draft } from './Draft';
import { explainFailure } from './freeSpace';
import { InputList } from './InputList';
import { isBlocked, isCopied, isProtected, isReady, mayOpenLater, type JobInput } from './inputs';
import { runTool, type JobResult } from './runTool';
import type { RunContext, ToolLogic } from './tool';

type JobState = 'idle' | 'picking' | 'configuring' | 'running' | 'succeeded' | 'failed' | 'cancelled';

interface JobRecord<Options> {
  id: string;
  state: JobState;
  options: Options;
  /** What Progress shows, while the tool runs or prepares. */
  activity: { progress: number; step: string } | null;
  result: JobResult | null;
  error: AppError | null;
  /** Why the draft isn't stored, if it isn't. */
  draftError: AppError | null;
  startedAt: number;
  endedAt: number | null;
}

export function hasEnded(state: JobState): boolean {
  return state === 'succeeded' || state === 'failed' || state === 'cancelled';
}

function newRecord<Options>(options: Options): JobRecord<Options> {
  const blank = { activity: null, result: null, error: null, draftError: null, endedAt: null };
  return { ...blank, id: newId(), state: 'idle', options, startedAt: Date.now() };
}

/** One visit to a tool. It owns a folder from picking until `close`, and holds the rules that all tools share. */
export class Job<Options extends object = object> {
  readonly store: StoreApi<JobRecord<Options>>;
  readonly inputs: InputList;
  private readonly folder = `${FOLDERS.jobs}/${newId()}`;
  private readonly draft: Draft | undefined;
  private work: AbortController | undefined;
  private stopFollowing: (() => void)[];
  private closed = false;

  constructor(
    private readonly services: Services,
    readonly tool: ToolLogic<Options>,
    options: Partial<Options> = {},
    draft?: Draft,
  ) {
    this.store = createStore(() =>
      newRecord({ ...tool.defaultOptions(services.settings.store.getState()), ...options }),
    );
    this.draft = draft ?? (tool.hasUnsavedWork && Draft.create(services.device.storage, tool.id, this.record.id));
    this.inputs = new InputList(services, tool, this.draft?.folder ?? this.folder);
    this.followInputs();
    this.stopFollowing = [
      this.inputs.store.subscribe(() => {
        this.followInputs();
        void this.saveDraft();
      }),
      this.store.subscribe((now, before) => {
        if (now.options !== before.options || now.state !== before.state) void this.saveDraft();
      }),
    ];
  }

  /** The tool's latest draft as a job, if it has one. */
  static async resume(services: Services, tool: ToolLogic): Promise<Job | undefined> {
    for (const draft of await Draft.list(services.device.storage, tool.id)) {
      const content = await draft.read();
      if (!content) continue;
      const job = new Job(services, tool, content.options, draft);
      void job.inputs.restore(content.inputs);
      return job;
    }
    return undefined;
  }

  get record(): JobRecord<Options> {
    return this.store.getState();
  }

  get hasUnsavedWork(): boolean {
    return this.isUnsavedWith(this.inputs.all);
  }

  /** False while a draft would hold, in the clear, what a password protects. */
  get canKeepDraft(): boolean {
    return !(this.inputs.sawPassword && this.tool.quotesInputs?.(this.record.options));
  }

  readonly setOptions = (change: Partial<Options> | ((options: Options) => Partial<Options>)): void => {
    const { options } = this.record;
    this.store.setState({ options: { ...options, ...(typeof change === 'function' ? change(options) : change) } });
  };

  /** Runs the tool. The outcome, good or bad, is in the record. */
  async start(): Promise<void> {
    if (this.record.state === 'running' || hasEnded(this.record.state)) return;
    const scratch = `${this.folder}/${this.record.id}`;
    const blocked = this.inputs.all.filter(isBlocked);
    this.store.setState({ state: 'running', startedAt: Date.now() });
    const ending = await this.withProgress(scratch, async (context): Promise<Partial<JobRecord<Options>>> => {
      try {
        return { state: 'succeeded', result: await runTool(this.tool, context, blocked, this.services.library) };
      } catch (thrown) {
        return context.control.signal?.aborted
          ? { state: 'cancelled' }
          : { state: 'failed', error: explainFailure(thrown) };
      }
    });
    await Promise.allSettled([this.services.device.storage.remove(scratch)]);
    this.store.setState({ ...ending, activity: null, endedAt: Date.now() });
  }

  /** Work that a screen needs before the run, such as a model's, behind Progress. Its files last until `close`. */
  async prepare<T>(work: (context: RunContext<Options>) => Promise<T>): Promise<T> {
    try {
      return await this.withProgress(`${this.folder}/prepared`, (context) =>
        untilCancelled(work(context), context.control.signal),
      );
    } catch (thrown) {
      throw explainFailure(thrown);
    } finally {
      if (!this.work) this.store.setState({ activity: null });
    }
  }

  cancel(): void {
    this.work?.abort();
  }

  /** Starts a new job with the same inputs and options. */
  adjust(): void {
    if (!hasEnded(this.record.state)) return;
    this.store.setState(newRecord(this.record.options));
    this.followInputs();
  }

  runAgain(change: Partial<Options> = {}): Promise<void> {
    this.adjust();
    this.setOptions(change);
    return this.start();
  }

  /** Ends the visit and deletes its files. Unsaved work stays as a draft unless it is discarded. */
  async close({ discard = false } = {}): Promise<void> {
    if (this.closed) return;
    this.closed = true;
    this.stopFollowing.forEach((stop) => stop());
    this.cancel();
    this.inputs.close();

    const keepsDraft = this.hasUnsavedWork && this.canKeepDraft && !discard;
    const secret = this.tool.protection === 'changed' || this.inputs.sawPassword || this.inputs.all.some(isProtected);
    const folders = this.draft ? [this.folder, this.draft.folder] : [this.folder];
    folders.forEach((folder) => forgetFiles(this.services, folder, secret));
    if (!keepsDraft) {
      this.inputs.clear();
      await Promise.allSettled([this.draft?.save(null)]);
    }
    const { storage } = this.services.device;
    await Promise.allSettled((keepsDraft ? [this.folder] : folders).map((folder) => storage.remove(folder)));
  }

  private followInputs(): void {
    const { state } = this.record;
    if (state === 'running' || hasEnded(state)) return;
    const next = this.inputs.all.filter(isReady).length >= this.tool.minInputs ? 'configuring' : 'picking';
    if (next !== state) this.store.setState({ state: next });
  }

  private isUnsavedWith(inputs: JobInput[]): boolean {
    const { state, options } = this.record;
    // Otherwise a full disk or a dead engine would cost a draft its pages.
    const hopeful = inputs.map((input): JobInput => (mayOpenLater(input) ? { ...input, status: 'opening' } : input));
    return state !== 'succeeded' && Boolean(this.tool.hasUnsavedWork?.(hopeful, options));
  }

  private async saveDraft(): Promise<void> {
    if (!this.draft) return;
    const inputs = this.inputs.all.filter(isCopied);
    const keeps = this.canKeepDraft && this.isUnsavedWith(inputs);
    const saved = this.draft.save(keeps ? { inputs, options: this.record.options } : null);
    const draftError = await saved.then(() => null, explainFailure);
    if (draftError?.code !== this.record.draftError?.code) this.store.setState({ draftError });
  }

  private async withProgress<T>(scratch: string, work: (context: RunContext<Options>) => Promise<T>): Promise<T> {
    this.cancel();
    const controller = new AbortController();
    this.work = controller;
    let activity = { progress: 0, step: 'Getting ready' };
    this.store.setState({ activity });

    const onProgress = (fraction: number, step = activity.step): void => {
      if (controller.signal.aborted) return;
      activity = { progress: Math.min(1, Math.max(activity.progress, fraction)), step };
      this.store.setState({ activity });
    };
    try {
      return await work({
        inputs: this.inputs.all.filter(isReady),
        options: this.record.options,
        settings: this.services.settings.store.getState(),
        engines: this.services.engines,
        storage: this.services.device.storage,
        control: { signal: controller.signal, onProgress },
        scratchPath: (extension) => `${scratch}/${newId()}.${extension}`,
      });
    } finally {
      // After one call has failed, those beside it stop too.
      controller.abort();
      if (this.work === controller) this.work = undefined;
    }
  }
}
