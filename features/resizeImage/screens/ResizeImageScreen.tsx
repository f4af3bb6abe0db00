import type { ReactNode } from 'react';

import { InputPicker, ToolLayout, useJob } from '@/features/job';
import { turn, type Rotation } from '@/utils/geometry';

import { ResizeControls } from '../components/ResizeControls';
import { useResizeForm } from '../hooks/useResizeForm';

export function ResizeImageScreen(): ReactNode {
  const { ready } = useJob();
  const form = useResizeForm();
  const { rotations } = form.options;
  const rotationOf = (id: string): Rotation => rotations[id] ?? 0;
  const onTurn = (id: string): void => form.change({ rotations: { ...rotations, [id]: turn(rotationOf(id)) } });
  return (
    <ToolLayout action="Resize" onAction={form.start}>
      <InputPicker camera turning={{ rotationOf, onTurn }} />
      {ready.length > 0 && <ResizeControls form={form} several={ready.length > 1} />}
    </ToolLayout>
  );
}
