import { createContext, use, useMemo } from 'react';
import { useStore } from 'zustand';

import type { InputKind } from '@/constants/fileTypes';
import { isReady, type JobInput, type ReadyInput } from '@/services/job/inputs';
import type { Job } from '@/services/job/Job';

import type { Tool } from '../tool';

export const JobContext = createContext<{ job: Job; tool: Tool } | null>(null);

interface CurrentJob<Options extends object, Kind extends InputKind> {
  job: Job<Options>;
  tool: Tool;
  /** Every listed input, opening and blocked ones too. */
  inputs: JobInput[];
  ready: ReadyInput<Kind>[];
  options: Options;
  setOptions: Job<Options>['setOptions'];
}

export function useJob<Options extends object = object, Kind extends InputKind = InputKind>(): CurrentJob<
  Options,
  Kind
> {
  const context = use(JobContext)!;
  const job = context.job as unknown as Job<Options>;
  const inputs = useStore(job.inputs.store);
  const ready = useMemo(() => inputs.filter(isReady) as ReadyInput<Kind>[], [inputs]);
  const options = useStore(job.store, (record) => record.options);
  return { job, tool: context.tool, inputs, ready, options, setOptions: job.setOptions };
}
