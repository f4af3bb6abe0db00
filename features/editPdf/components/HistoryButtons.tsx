import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/IconButton';

import { useEditor } from '../hooks/useEditor';

/** Undo and Redo for a header, before any other buttons. */
export function HistoryButtons({ children }: { children?: ReactNode }): ReactNode {
  const editor = useEditor();
  const { history } = editor;
  const { past, future } = useStore(history.store);
  return (
    <View style={styles.buttons}>
      <IconButton
        label="Undo"
        icon={Undo2}
        disabled={past.length === 0}
        onPress={() => editor.inTurn(() => history.undo())}
      />
      <IconButton
        label="Redo"
        icon={Redo2}
        disabled={future.length === 0}
        onPress={() => editor.inTurn(() => history.redo())}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row' },
});
