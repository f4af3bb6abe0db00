import type { InputKind } from '@/constants/fileTypes';
import type { ToolId } from '@/constants/toolIds';
import type { TaskName } from '@/engine/protocol';
import type { AppError } from '@/utils/errors';

import type { Storage } from '../Device';
import type { Engines } from '../engines';
import type { Control } from '../engines/control';
import type { NewOutput } from '../library/Library';
import type { Settings } from '../settings';
import type { JobInput, ReadyInput } from './inputs';

export interface RunContext<Options, Kind extends InputKind = InputKind> {
  /** The inputs that opened, in the user's order. */
  inputs: ReadyInput<Kind>[];
  options: Options;
  settings: Settings;
  engines: Engines;
  storage: Storage;
  control: Control;
  /** A fresh path, in a folder that the runner deletes. */
  scratchPath(extension: string): string;
}

export interface LeftOut {
  id: string;
  name: string;
  error: AppError;
}

export interface ToolOutcome {
  /** Scratch files, which the runner moves into Files. */
  outputs: NewOutput[];
  /** Result's headline, where it isn't a plain success. */
  message?: string;
  /** The outputs are the nearest that the tool got to what was asked. */
  fellShort?: boolean;
  /** Sentences that Result adds. */
  notes?: string[];
  /** Inputs that failed without stopping the others. */
  leftOut?: LeftOut[];
  /** Facts for the tool's own part of Result. */
  details?: Record<string, unknown>;
}

/** All that the job runner needs to know about a tool. */
export interface ToolLogic<Options extends object = object, Kind extends InputKind = InputKind> {
  id: ToolId;
  accepts: Kind[];
  minInputs: number;
  maxInputs: number;
  /**
   * For a tool that rewrites PDFs, and so has their size limit: what becomes of their protection.
   * `changed` also takes a real password for a file that opens without one.
   */
  protection?: 'kept' | 'changed';
  /** How many workers to start for which tasks when the tool opens. */
  warms: Partial<Record<TaskName, number>>;
  defaultOptions(settings: Settings): Options;
  /** Throws an `AppError` for a file that opens but that the tool can't use. */
  checkInput?(input: ReadyInput<Kind>): void;
  /** A tool with this keeps a draft while it is true. Its options are stored, so they are plain JSON and no secret. */
  hasUnsavedWork?(inputs: JobInput[], options: Options): boolean;
  /** Whether the options hold something read out of an input. Once a password was typed, those aren't stored. */
  quotesInputs?(options: Options): boolean;
  run(context: RunContext<Options, Kind>): Promise<ToolOutcome>;
}
