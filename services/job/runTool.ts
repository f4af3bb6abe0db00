import { differenceBy, sumBy } from 'es-toolkit';

import { throwIfCancelled, untilCancelled } from '@/utils/abort';
import { AppError } from '@/utils/errors';
import { counted } from '@/utils/words';

import type { Library } from '../library/Library';
import { requireFreeSpace } from './freeSpace';
import { isProtected, type BlockedInput, type ReadyInput } from './inputs';
import type { RunContext, ToolLogic } from './tool';

export interface JobResult {
  outputIds: string[];
  /** Of the inputs that went into the outputs. */
  inputBytes: number;
  message: string | null;
  fellShort: boolean;
  notes: string[];
  warnings: string[];
  details: Record<string, unknown>;
}

function sizeOf(inputs: ReadyInput[]): number {
  return sumBy(inputs, ({ sizeBytes }) => sizeBytes);
}

/** One run of a tool, from the checks before it to its outputs standing in Files. */
export async function runTool(
  tool: ToolLogic,
  context: RunContext<object>,
  blocked: BlockedInput[],
  library: Library,
): Promise<JobResult> {
  const { inputs, storage, control } = context;
  if (inputs.length < tool.minInputs) {
    throw blocked[0]?.error ?? new AppError('tooFewInputs', `Add at least ${counted(tool.minInputs, 'file')}`);
  }
  await requireFreeSpace(storage, sizeOf(inputs));

  const {
    outputs,
    message = null,
    fellShort = false,
    notes = [],
    leftOut = [],
    details = {},
  } = await untilCancelled(tool.run(context), control.signal);

  control.onProgress?.(1, 'Saving');
  const files = await library.add(tool.id, outputs);
  if (control.signal?.aborted) await library.remove(files);
  throwIfCancelled(control.signal);

  const staysProtected = tool.protection === 'kept' && inputs.some(isProtected);
  return {
    outputIds: files.map((file) => file.id),
    inputBytes: sizeOf(differenceBy(inputs, leftOut, ({ id }) => id)),
    message,
    fellShort,
    details,
    notes: [...notes, ...(staysProtected ? ['Still protected, with the same password and permissions.'] : [])],
    warnings: [...blocked, ...leftOut].map(({ name, error }) => `Left out ${name}: ${error.message}`),
  };
}
