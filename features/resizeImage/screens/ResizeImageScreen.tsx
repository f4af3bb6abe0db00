import type { ReactNode } from 'react';

import { InputPicker, ToolLayout, useJob } from '@/features/job';

import { ResizeControls } from '../components/ResizeControls';
import { useResizeForm } from '../hooks/useResizeForm';

export function ResizeImageScreen(): ReactNode {
  const { ready } = useJob();
  const form = useResizeForm();
  return (
    <ToolLayout action="Resize" onAction={form.start}>
      <InputPicker camera rotatable />
      {ready.length > 0 && <ResizeControls form={form} several={ready.length > 1} />}
    </ToolLayout>
  );
}
