import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FIXED, SPACE } from '@/constants/theme';
import { fitInside, type Size } from '@/utils/geometry';

const KNOB = 36;
const RESTING_SPLIT = 0.3;

interface Props {
  /** The space to fill, and the shape of the two pictures in it. */
  view: Size;
  shape: Size;
  before: ReactNode;
  after: ReactNode;
}

/** Two pictures, one over the other, with a divider to drag between them. */
export function BeforeAfter({ view, shape, before, after }: Props): ReactNode {
  const { x, y, w, h } = fitInside(shape, view);
  const split = useSharedValue(1);
  useEffect(() => split.set(withTiming(RESTING_SPLIT, { duration: 600 })), [split]);

  const drag = Gesture.Pan()
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate((touch) => split.set(clamp((touch.x - x) / w, 0, 1)));
  const cover = useAnimatedStyle(() => ({ width: split.get() * w }));
  const knob = useAnimatedStyle(() => ({ left: clamp(x + split.get() * w - KNOB / 2, 0, view.width - KNOB) }));

  const showOnly = (label: string, at: number): ReactNode => (
    <Touchable onPress={() => split.set(withTiming(at))} style={[styles.side, at ? styles.left : styles.right]}>
      <Text variant="tag" maxFontSizeMultiplier={1.5} style={styles.pill}>
        {label}
      </Text>
    </Touchable>
  );

  return (
    <>
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View collapsable={false} style={view}>
          <View style={{ left: x, top: y, width: w, height: h }}>
            {after}
            <Animated.View testID="before" style={[styles.cover, cover]}>
              <View style={{ width: w, height: h }}>{before}</View>
              <View style={styles.divider} />
            </Animated.View>
          </View>
          <Animated.View style={[styles.knob, knob]}>
            <ChevronsLeftRight size={20} color={FIXED.white} />
          </Animated.View>
        </View>
      </GestureDetector>
      {showOnly('Before', 1)}
      {showOnly('After', 0)}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  divider: { position: 'absolute', top: 0, right: 0, bottom: 0, width: 2, backgroundColor: FIXED.white },
  knob: {
    position: 'absolute',
    top: '50%',
    marginTop: -KNOB / 2,
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    borderWidth: 2,
    borderColor: FIXED.white,
    backgroundColor: FIXED.indigo,
    alignItems: 'center',
    justifyContent: 'center',
  },
  side: { position: 'absolute', top: 0, padding: SPACE.sm },
  left: { left: 0 },
  right: { right: 0 },
  pill: {
    color: FIXED.white,
    backgroundColor: FIXED.scrim,
    borderRadius: 14,
    overflow: 'hidden',
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
});
