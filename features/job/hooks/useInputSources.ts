import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import type { InputSource, JobInput } from '@/services/job/inputs';

import { pickFromFiles, pickFromGallery, takePhoto } from '../services/pickers';
import { useJob } from './useJob';

type PickInputs = () => Promise<JobInput[] | undefined>;

/** The system's pickers, each adding what was picked to the job. `room` is how many more files fit. */
export function useInputSources(): { room: number; gallery: PickInputs; camera: PickInputs; files: PickInputs } {
  const { job, tool } = useJob();
  const { engines } = useServices();
  const { attempt } = useFeedback();
  const { room } = job.inputs;

  const adding =
    (pick: () => Promise<InputSource[]>): PickInputs =>
    () =>
      attempt(async () => {
        const sources = await pick();
        // Idle workers may have ended while the user was choosing.
        void engines.warm(tool.warms);
        return job.inputs.add(sources);
      });

  return {
    room,
    gallery: adding(() => pickFromGallery(room)),
    camera: adding(takePhoto),
    files: adding(() => pickFromFiles(tool.accepts, room > 1)),
  };
}
