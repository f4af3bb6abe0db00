import { useEffect, useState } from 'react';

import type { StackParams } from '@/hooks/useAppNavigation';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { Job } from '@/services/job/Job';

import type { Tool } from '../tool';

/** The job that lives as long as the tool's screen: the tool's draft if it has one and no files were handed over. */
export function useOpenedJob(tool: Tool, { sources, options }: StackParams['Tool']): Job | undefined {
  const services = useServices();
  const { attempt, tell } = useFeedback();
  const [job, setJob] = useState<Job>();

  useEffect(() => {
    let opened: Job | undefined;
    let left = false;
    void services.engines.warm(tool.warms);
    void attempt(async () => (sources ? undefined : Job.resume(services, tool))).then((resumed) => {
      if (left) return resumed?.close();
      opened = resumed ?? new Job(services, tool, options);
      if (resumed) tell('Your unsaved work is back');
      if (sources) void opened.inputs.add(sources);
      setJob(opened);
    });
    return () => {
      left = true;
      void opened?.close();
    };
  }, [services, tool, sources, options, attempt, tell]);

  // A quick tap on a second tile changes the route's tool before its job has opened.
  return job?.tool === tool ? job : undefined;
}
