import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { FIXED, SPACE } from '@/constants/theme';

/** Floats over the preview, and is spoken, so that a page can be framed without seeing it. */
export function CameraHint({ children }: { children: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <View style={styles.pill}>
      <Text variant="label" centered maxFontSizeMultiplier={1.3} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    bottom: SPACE.sm,
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: 20,
    backgroundColor: FIXED.scrim,
  },
  text: { color: FIXED.white },
});
