import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { FIXED, TOUCH_TARGET } from '@/constants/theme';
import type { Point, Rect } from '@/utils/geometry';

import { slid, withEdgesMoved } from '../services/crop';

const CORNERS = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
] as const;

interface Props {
  crop: Rect;
  /** The picture's place in the parent view. */
  place: Rect;
  onChange(change: (crop: Rect) => Rect): void;
}

/** Drag a corner to resize the crop, or its inside to move it. */
export function CropFrame({ crop, place, onChange }: Props): ReactNode {
  const left = place.x + crop.x * place.w;
  const top = place.y + crop.y * place.h;
  const size = { width: crop.w * place.w, height: crop.h * place.h };
  const edges = { left, top, right: left + size.width, bottom: top + size.height };

  const dragging = (move: (from: Rect, by: Point) => Rect): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((from) => move(from, { x: changeX / place.w, y: changeY / place.h })),
      );

  return (
    <>
      <GestureDetector gesture={dragging(slid)}>
        <View style={[styles.frame, { left, top }, size]} />
      </GestureDetector>
      {CORNERS.map((corner) => (
        <GestureDetector key={corner.join()} gesture={dragging((from, by) => withEdgesMoved(from, corner, by))}>
          <View
            testID={`${corner.join(' ')} corner`}
            style={[styles.handle, { top: edges[corner[0]], left: edges[corner[1]] }]}
          >
            <View style={styles.knob} />
          </View>
        </GestureDetector>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', borderWidth: 2, borderColor: FIXED.indigo },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 3,
    borderColor: FIXED.indigo,
    backgroundColor: FIXED.white,
  },
});
