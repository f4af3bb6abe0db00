import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import { FIXED, RADIUS, SPACE } from '@/constants/theme';

import { useEditor, useEditorState, useSelectedMark } from '../hooks/useEditor';
import { MARK_TOOLS } from '../services/markTools';

const SHOWN_MS = 3500;

function Bubble({ text }: { text: string }): ReactNode {
  return (
    <View aria-live="polite" style={styles.bubble}>
      <Text variant="caption" numberOfLines={4} maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function useFirstMoments(): boolean {
  const [early, setEarly] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setEarly(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);
  return early;
}

function PassingBubble({ text, covered }: { text: string; covered?: boolean }): ReactNode {
  return useFirstMoments() && !covered && <Bubble text={text} />;
}

/** Floats over the viewer: the selected note's text, or for a moment what a finger can do now. */
export function ViewerHint(): ReactNode {
  const tool = useEditorState((state) => state.tool);
  const isForm = useStore(useEditor().pdf.store, ({ fields }) => fields.some(({ fillable }) => fillable));
  const selected = useSelectedMark();
  return (
    <>
      {isForm && <PassingBubble text="Tap a shaded field to fill it in" covered={Boolean(tool ?? selected)} />}
      {tool && <PassingBubble key={tool} text={MARK_TOOLS[tool].hint} />}
      {selected?.type === 'note' && <Bubble text={selected.text ?? ''} />}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    top: SPACE.md,
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: 12,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: FIXED.ink,
    pointerEvents: 'none',
  },
  text: { color: FIXED.white },
});
