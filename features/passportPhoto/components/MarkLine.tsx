import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '@/components/Text';
import { FIXED, SPACE, TOUCH_TARGET } from '@/constants/theme';

interface Props {
  label: string;
  y: number;
  color: string;
  onDrag(by: number): void;
}

/** A line across the photo. Only its tab is dragged, so that a finger on the line can still pinch the photo. */
export function MarkLine({ label, y, color, onDrag }: Props): ReactNode {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeY }) => onDrag(changeY));
  return (
    <>
      <View style={[styles.line, { top: y - 1, backgroundColor: color }]} />
      <GestureDetector gesture={drag}>
        <View collapsable={false} style={[styles.target, { top: y - TOUCH_TARGET / 2 }]}>
          <View style={[styles.tab, { backgroundColor: color }]}>
            <ChevronsUpDown size={14} color={FIXED.ink} />
            <Text variant="tag" maxFontSizeMultiplier={1.3} style={styles.label}>
              {label}
            </Text>
          </View>
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: SPACE.sm, right: SPACE.sm, height: 2, pointerEvents: 'none' },
  target: { position: 'absolute', right: SPACE.xs, height: TOUCH_TARGET, justifyContent: 'center' },
  tab: { flexDirection: 'row', alignItems: 'center', gap: 2, borderRadius: 14, padding: 6, paddingRight: 10 },
  label: { color: FIXED.ink },
});
