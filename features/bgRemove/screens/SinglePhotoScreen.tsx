import type { ReactNode } from 'react';

import { ToolLayout, useJob } from '@/features/job';

import { LookOptions, useLookForm } from '../components/LookOptions';
import type { Search } from '../hooks/useSubjects';
import type { BgRemoveOptions } from '../services/options';
import { PhotoScreen } from './PhotoScreen';

export function SinglePhotoScreen({ search, onAddMore }: { search: Search; onAddMore(): void }): ReactNode {
  const { job, options } = useJob<BgRemoveOptions>();
  const form = useLookForm(options);
  const failed = search.subject.status === 'failed';
  return (
    <PhotoScreen search={search} onAddMore={onAddMore}>
      {(photo) => (
        <ToolLayout action="Save" disabled={failed} onAction={form.handleSubmit(() => job.start())}>
          {photo}
          {!failed && <LookOptions form={form} />}
        </ToolLayout>
      )}
    </PhotoScreen>
  );
}
