import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  line: string;
  action: string;
  cancel?: string;
  onConfirm(): void;
  onClose(): void;
}

/** Asks before something is lost. */
export function ConfirmDialog({ title, line, action, cancel = 'Cancel', onConfirm, onClose }: Props): ReactNode {
  return (
    <Dialog title={title} onClose={onClose}>
      <Text tone="muted">{line}</Text>
      <Row wrap>
        <Button grow look="plain" label={cancel} onPress={onClose} />
        <Button grow look="danger" label={action} onPress={onConfirm} />
      </Row>
    </Dialog>
  );
}
