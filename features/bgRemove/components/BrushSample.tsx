import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { FIXED } from '@/constants/theme';

/** Shows the brush at its true size, for a moment after each change. */
export function BrushSample({ size, color }: { size: number; color: string }): ReactNode {
  const opacity = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(0.8);
    opacity.set(withDelay(700, withTiming(0)));
  }, [size, opacity]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, fading]}>
      <View style={[styles.tip, { width: size, height: size, borderRadius: size / 2, backgroundColor: color }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  tip: { borderWidth: 2, borderColor: FIXED.white },
});
