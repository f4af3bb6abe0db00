import { useState, type ReactNode } from 'react';

import { InputPicker, Step, ToolLayout, useJob } from '@/features/job';

import { useSubjects } from '../hooks/useSubjects';
import type { BgRemoveOptions } from '../services/options';
import { ReviewScreen } from './ReviewScreen';
import { SinglePhotoScreen } from './SinglePhotoScreen';

export function BgRemoveScreen(): ReactNode {
  const { tool, inputs, ready } = useJob<BgRemoveOptions, 'image'>();
  const searches = useSubjects(inputs, ready);
  // Set while the user picks more photos, which ends as soon as one that isn't among these arrives.
  const [earlierIds, setEarlierIds] = useState<string[]>();
  if (earlierIds && inputs.some(({ id }) => !earlierIds.includes(id))) setEarlierIds(undefined);
  const addMore = (): void => setEarlierIds(inputs.map(({ id }) => id));

  if (inputs.length === 0) {
    return (
      <ToolLayout action="Save">
        <InputPicker camera />
      </ToolLayout>
    );
  }
  if (earlierIds) {
    const line = `Up to ${tool.maxInputs}, all with the same background`;
    return (
      <Step title="Apply to more photos" line={line} onDone={() => setEarlierIds(undefined)}>
        <InputPicker camera />
      </Step>
    );
  }
  if (searches.length > 1) return <ReviewScreen searches={searches} onAddMore={addMore} />;
  return <SinglePhotoScreen key={inputs[0].id} search={searches[0]} onAddMore={addMore} />;
}
