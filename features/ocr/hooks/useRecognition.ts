import { useState } from 'react';

import { useJob } from '@/features/job';
import { useFeedback } from '@/hooks/useFeedback';
import type { ImageInput } from '@/services/job/inputs';

import { sourceKey, type OcrOptions } from '../services/options';
import { readInputs } from '../services/readInputs';

type Step = { name: 'pick' | 'askToReplace' | 'text' | 'noText' } | { name: 'crop'; input: ImageInput };

export interface Recognition {
  step: Step;
  goTo(step: Step): void;
  /** Whether the text comes from the files, crops and language that are chosen now. */
  upToDate: boolean;
  recognize(): Promise<void>;
}

export function useRecognition(): Recognition {
  const { job, ready, options, setOptions } = useJob<OcrOptions>();
  const { attempt } = useFeedback();
  const [step, goTo] = useState<Step>({ name: options.text === null ? 'pick' : 'text' });
  const readFrom = sourceKey(ready, options);

  async function recognize(): Promise<void> {
    goTo({ name: 'pick' });
    const text = await attempt(() => job.prepare(readInputs));
    if (text === undefined) return;
    // An earlier text outlasts a try that fails, is cancelled or finds nothing.
    if (text) setOptions({ text, readFrom, edited: false });
    goTo({ name: text ? 'text' : 'noText' });
  }

  return { step, goTo, recognize, upToDate: options.readFrom === readFrom };
}
