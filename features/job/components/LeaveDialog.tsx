import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';

import { useJob } from '../hooks/useJob';

export function LeaveDialog({ leave, stay }: { leave(discard: boolean): void; stay(): void }): ReactNode {
  const { job, tool } = useJob();
  const aboutDraft = job.record.draftError
    ? `A draft would lack your latest changes. ${job.record.draftError.message}`
    : `A draft comes back the next time you open ${tool.title}.`;
  return (
    <Dialog title="Leave without saving?" onClose={stay}>
      <Text tone="muted">
        {job.canKeepDraft ? aboutDraft : 'This work holds text from a protected PDF, so no draft is kept.'}
      </Text>
      {job.canKeepDraft && <Button label="Keep draft" onPress={() => leave(false)} />}
      <Button look="danger" label="Discard" onPress={() => leave(true)} />
      <Button look="plain" label="Stay" onPress={stay} />
    </Dialog>
  );
}
