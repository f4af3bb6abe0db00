import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { IconButton } from './IconButton';

interface Props {
  canUndo: boolean;
  canRedo: boolean;
  onUndo(): void;
  onRedo(): void;
}

export function UndoRedo({ canUndo, canRedo, onUndo, onRedo }: Props): ReactNode {
  return (
    <>
      <IconButton label="Undo" icon={Undo2} disabled={!canUndo} onPress={onUndo} />
      <IconButton label="Redo" icon={Redo2} disabled={!canRedo} onPress={onRedo} />
    </>
  );
}
