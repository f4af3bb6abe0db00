import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { FIXED } from '@/constants/theme';
import type { Size } from '@/utils/geometry';
import type { Quad } from '@/utils/quad';

import { pathOf } from '../services/outline';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const GLIDE = { duration: 280 };

/** The page's outline over the preview. It glides from one look to the next. */
export function LiveOutline({ corners, size, captured }: { corners: Quad; size: Size; captured: boolean }): ReactNode {
  const places = useSharedValue(corners.flatMap(({ x, y }) => [x, y]));
  useEffect(() => {
    places.set(
      withTiming(
        corners.flatMap(({ x, y }) => [x, y]),
        GLIDE,
      ),
    );
  }, [corners, places]);
  const path = useAnimatedProps(() => {
    const now = places.get();
    return { d: pathOf([0, 2, 4, 6].map((at) => ({ x: now[at], y: now[at + 1] }))) };
  });

  const color = captured ? FIXED.success : FIXED.indigo;
  return (
    <View role="img" aria-label="Outline of the page" style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <AnimatedPath
          animatedProps={path}
          fill={color}
          fillOpacity={0.2}
          stroke={color}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
