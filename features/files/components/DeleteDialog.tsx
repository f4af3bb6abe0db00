import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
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
    <Dialog title={`Delete ${files.length === 1 ? files[0].name : counted(files.length, 'file')}?`} onClose={onClose}>
      <Text tone="muted">This can’t be undone. Copies that you shared or saved elsewhere stay.</Text>
      <Row wrap>
        <Button grow look="plain" label="Cancel" onPress={onClose} />
        <Button grow look="danger" label="Delete" onPress={() => attempt(remove)} />
      </Row>
    </Dialog>
  );
}
