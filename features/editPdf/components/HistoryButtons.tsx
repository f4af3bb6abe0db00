import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { UndoRedo } from '@/components/UndoRedo';

import { useEditor } from '../hooks/useEditor';

export function HistoryButtons(): ReactNode {
  const editor = useEditor();
  const { history } = editor;
  const { past, future } = useStore(history.store);
  return (
    <UndoRedo
      canUndo={past.length > 0}
      canRedo={future.length > 0}
      onUndo={() => editor.inTurn(() => history.undo())}
      onRedo={() => editor.inTurn(() => history.redo())}
    />
  );
}
