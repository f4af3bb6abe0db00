import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import type { OutputFile } from '@/services/library/outputFile';
import { counted } from '@/utils/words';

interface Props {
  files: OutputFile[];
  onDeleted?(): void;
  onClose(): void;
}

export function DeleteDialog({ files, onDeleted, onClose }: Props): ReactNode {
  const { library } = useServices();
  const { attempt } = useFeedback();
  const remove = async (): Promise<void> => {
    onClose();
    await library.remove(files);
    onDeleted?.();
  };
  return (
    <ConfirmDialog
      title={`Delete ${files.length === 1 ? files[0].name : counted(files.length, 'file')}?`}
      line="This can’t be undone. Copies that you shared or saved elsewhere stay."
      action="Delete"
      onConfirm={() => attempt(remove)}
      onClose={onClose}
    />
  );
}
