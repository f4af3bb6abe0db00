import { useMemo, type ReactNode } from 'react';

import { InputPicker, ToolLayout, useJob } from '@/features/job';

import { PageSetupChoices } from '../components/PageSetupChoices';
import { PageStrip } from '../components/PageStrip';
import { planPages, type ImageToPdfOptions } from '../services/planPages';

export function ImageToPdfScreen(): ReactNode {
  const { inputs, ready, options, setOptions } = useJob<ImageToPdfOptions, 'image'>();
  const pages = useMemo(() => planPages(ready, options), [ready, options]);
  return (
    <ToolLayout action="Create">
      <InputPicker rotatable />
      {inputs.some(({ status }) => status !== 'refused') && (
        <>
          <PageStrip pages={pages} />
          <PageSetupChoices setup={options} onChange={setOptions} />
        </>
      )}
    </ToolLayout>
  );
}
