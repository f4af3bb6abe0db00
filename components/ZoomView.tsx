import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTheme } from '@/hooks/useTheme';
import type { Size } from '@/utils/geometry';
import { UNZOOMED, zoomed, type Zoom } from '@/utils/zoom';

import { ZoomButtons } from './ZoomButtons';

const STILL = { x: 0, y: 0 };

interface Props {
  /** For a parent that needs to know what is in view. */
  zoom?: SharedValue<Zoom>;
  /** What one finger does, in the view's coordinates. Moving the content then takes two. */
  oneFinger?: GestureType;
  children(view: Size): ReactNode;
}

/** Fills its parent. Its content is pinched and dragged. */
export function ZoomView({ zoom: givenZoom, oneFinger, children }: Props): ReactNode {
  const theme = useTheme();
  const [size, onLayout] = useLayoutSize();
  const ownZoom = useSharedValue(UNZOOMED);
  const zoom = givenZoom ?? ownZoom;
  const view = size ?? { width: 0, height: 0 };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(zoomed(zoom.get(), view, scaleChange, { x: focalX, y: focalY }, STILL));
  });
  const pan = Gesture.Pan()
    .minPointers(oneFinger ? 2 : 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(zoomed(zoom.get(), view, 1, STILL, { x: changeX, y: changeY }));
    });
  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <View style={[styles.frame, { backgroundColor: theme.well }]}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, ...(oneFinger ? [oneFinger] : []))}>
        <View collapsable={false} onLayout={onLayout} style={styles.frame}>
          <Animated.View style={[styles.content, moved]}>{size && children(size)}</Animated.View>
        </View>
      </GestureDetector>
      <ZoomButtons
        onZoom={(factor) =>
          zoom.set(zoomed(zoom.get(), view, factor, { x: view.width / 2, y: view.height / 2 }, STILL))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top left' },
});
