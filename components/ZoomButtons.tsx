import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED, SPACE, TOUCH_TARGET } from '@/constants/theme';

import { IconButton } from './IconButton';

/** Floats in a viewer's corner, and does what a pinch does. */
export function ZoomButtons({ onZoom }: { onZoom(factor: number): void }): ReactNode {
  return (
    <View style={styles.buttons}>
      <IconButton label="Zoom out" icon={ZoomOut} color={FIXED.white} onPress={() => onZoom(1 / 2)} />
      <IconButton label="Zoom in" icon={ZoomIn} color={FIXED.white} onPress={() => onZoom(2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: SPACE.xs,
    bottom: SPACE.xs,
    flexDirection: 'row',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: FIXED.scrim,
  },
});
