import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

/** Fills its parent, or waits out of sight with its state. */
export function Hideable({ hidden, children }: { hidden: boolean; children: ReactNode }): ReactNode {
  return (
    <View collapsable={false} aria-hidden={hidden} style={hidden ? styles.hidden : styles.shown}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: Platform.select<ViewStyle>({
    // Under `display: none`, iOS hands the views on to the next screen with their gestures still attached.
    ios: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none' },
    default: { display: 'none' },
  }),
});
