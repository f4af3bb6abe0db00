import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { LoadingState } from '@/components/EmptyState';
import { Hideable } from '@/components/Hideable';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useFiles } from '@/hooks/useServices';
import { hasEnded, type Job } from '@/services/job/Job';

import { LeaveDialog } from '../components/LeaveDialog';
import { Progress } from '../components/Progress';
import { JobContext } from '../hooks/useJob';
import { StepsContext, useLeaving } from '../hooks/useLeaving';
import { useOpenedJob } from '../hooks/useOpenedJob';
import { useTools } from '../hooks/useTools';
import type { Tool } from '../tool';
import { NoResultScreen } from './NoResultScreen';
import { ResultScreen } from './ResultScreen';

function Ending({ job }: { job: Job }): ReactNode {
  const result = useStore(job.store, (record) => record.result);
  const outputIds = new Set(result?.outputIds);
  const outputs = useFiles().filter((file) => outputIds.has(file.id));
  return result && outputs.length > 0 ? <ResultScreen result={result} outputs={outputs} /> : <NoResultScreen />;
}

function OpenJob({ job, tool }: { job: Job; tool: Tool }): ReactNode {
  const context = useMemo(() => ({ job, tool }), [job, tool]);
  const ended = useStore(job.store, (record) => hasEnded(record.state));
  const busy = useStore(job.store, (record) => record.activity !== null);
  const { setSteps, question } = useLeaving(job);
  return (
    <JobContext value={context}>
      <StepsContext value={setSteps}>
        <Hideable hidden={ended}>
          <tool.Screen />
        </Hideable>
      </StepsContext>
      {ended && <Ending job={job} />}
      {busy && <Progress />}
      {question && <LeaveDialog {...question} />}
    </JobContext>
  );
}

/** Every tool's route: its own screen, then Progress over it, then Result. */
export function JobScreen({ route }: ScreenProps<'Tool'>): ReactNode {
  const tool = useTools().find(({ id }) => id === route.params.toolId)!;
  const job = useOpenedJob(tool, route.params);
  if (job) return <OpenJob job={job} tool={tool} />;
  return (
    <Screen title={tool.title} line={tool.line}>
      <LoadingState label="Opening" />
    </Screen>
  );
}
