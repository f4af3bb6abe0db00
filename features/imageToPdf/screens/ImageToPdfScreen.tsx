import { useMemo, type ReactNode } from 'react';

import { InputPicker, ToolLayout, useJob } from '@/features/job';
import { turn, type Rotation } from '@/utils/geometry';

import { PageSetupChoices } from '../components/PageSetupChoices';
import { PageStrip } from '../components/PageStrip';
import { planPages, type ImageToPdfOptions } from '../services/planPages';

export function ImageToPdfScreen(): ReactNode {
  const { inputs, ready, options, setOptions } = useJob<ImageToPdfOptions, 'image'>();
  const pages = useMemo(() => planPages(ready, options), [ready, options]);
  const rotationOf = (id: string): Rotation => options.rotations[id] ?? 0;
  const onTurn = (id: string): void => setOptions({ rotations: { ...options.rotations, [id]: turn(rotationOf(id)) } });

  return (
    <ToolLayout action="Create">
      <InputPicker turning={{ rotationOf, onTurn }} />
      {inputs.some(({ status }) => status !== 'refused') && (
        <>
          <PageStrip pages={pages} />
          <PageSetupChoices setup={options} onChange={setOptions} />
        </>
      )}
    </ToolLayout>
  );
}
