import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useEditor, useEditorState, useEdits, useSelectedMark } from '../hooks/useEditor';
import { hasEdits } from '../services/edits';
import { MARK_TOOLS } from '../services/markTools';

function useHint(): string | null {
  const tool = useEditorState((state) => state.tool);
  const isForm = useStore(useEditor().pdf.store, ({ fields }) => fields.some(({ fillable }) => fillable));
  const selected = useSelectedMark();
  const edits = useEdits();
  if (selected) return selected.type === 'note' ? selected.text : null;
  if (tool) return MARK_TOOLS[tool].hint;
  return isForm && !hasEdits(edits) ? 'Tap a shaded field to fill it in' : null;
}

/**
 * A line under the viewer: the selected note's text, or what a finger can do now. No timer takes it away, since that
 * would resize the viewer in the middle of a stroke.
 */
export function ViewerHint(): ReactNode {
  const theme = useTheme();
  const hint = useHint();
  return (
    <View aria-live="polite" style={{ backgroundColor: theme.brandTint }}>
      {hint !== null && (
        <Text variant="caption" centered numberOfLines={3} maxFontSizeMultiplier={1.3} style={styles.hint}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
});
