import { useState } from 'react';

import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import type { InputSource, JobInput } from '@/services/job/inputs';

import { pickFromFiles, pickFromGallery, takePhoto } from '../services/pickers';
import { useJob } from './useJob';

type PickInputs = () => Promise<JobInput[] | undefined>;

interface InputSources extends Record<'gallery' | 'camera' | 'files', PickInputs> {
  /** How many more files fit. */
  room: number;
  /** This outlasts the picker's screen while the system fetches files from a cloud. */
  picking: boolean;
}

/** The system's pickers, each adding what was picked to the job. */
export function useInputSources(): InputSources {
  const { job, tool } = useJob();
  const { engines } = useServices();
  const { attempt } = useFeedback();
  const [picking, setPicking] = useState(false);
  const { room } = job.inputs;

  const adding =
    (pick: () => Promise<InputSource[]>): PickInputs =>
    () =>
      attempt(async () => {
        setPicking(true);
        const sources = await pick().finally(() => setPicking(false));
        // Idle workers may have ended while the user was choosing.
        void engines.warm(tool.warms);
        return job.inputs.add(sources);
      });

  return {
    room,
    picking,
    gallery: adding(() => pickFromGallery(room)),
    camera: adding(takePhoto),
    files: adding(() => pickFromFiles(tool.accepts, room > 1)),
  };
}
