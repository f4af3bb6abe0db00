import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createStore, useStore } from 'zustand';

import { Picture } from '@/components/Picture';
import { Touchable } from '@/components/Touchable';
import { FIXED } from '@/constants/theme';
import type { Preview } from '@/engine/protocol/image';
import { fitInside, type Size } from '@/utils/geometry';
import { frameQuad, rescaledQuad, UNIT, type Quad } from '@/utils/quad';

import { CORNER_NAMES, pathOf, withCorner } from '../services/outline';
import { Magnifier } from './Magnifier';

// The photo stands half of this from the edges, so that a handle on its corner is whole.
const HANDLE = 52;

interface Props {
  photo: Preview;
  space: Size;
  /** In fractions of the photo. */
  corners: Quad;
  chosen: number;
  onChoose(index: number): void;
  /** Called when a drag ends. */
  onChange(corners: Quad): void;
}

export function CornerEditor({ photo, space, corners, chosen, onChoose, onChange }: Props): ReactNode {
  // A store, because a drag can end before its last move has rendered.
  const [drag] = useState(() => createStore<Quad | null>(() => null));
  const dragged = useStore(drag);
  const { x, y, w, h } = fitInside(photo, { width: space.width - HANDLE, height: space.height - HANDLE });
  const size = { width: w, height: h };
  const shown = rescaledQuad(dragged ?? corners, UNIT, size);

  const dragging = (index: number): PanGesture =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onBegin(() => onChoose(index))
      .onUpdate(({ translationX, translationY }) => {
        const to = { x: corners[index].x + translationX / w, y: corners[index].y + translationY / h };
        drag.setState((now) => withCorner(now ?? corners, index, to), true);
      })
      .onFinalize(() => {
        onChange(drag.getState() ?? corners);
        drag.setState(null, true);
      });

  return (
    <View role="radiogroup" aria-label="Corner to move" style={StyleSheet.absoluteFill}>
      <View style={[styles.placed, size, { left: x + HANDLE / 2, top: y + HANDLE / 2 }]}>
        <Picture uri={photo.uri} label="The photo" contentFit="fill" style={size} />
        <Svg {...size} style={styles.placed}>
          <Path d={pathOf(frameQuad(size)) + pathOf(shown)} fillRule="evenodd" fill={FIXED.scrim} fillOpacity={0.7} />
          <Path d={pathOf(shown)} fill="none" stroke={FIXED.indigo} strokeWidth={2.5} strokeLinejoin="round" />
        </Svg>
      </View>
      {shown.map((corner, index) => (
        <GestureDetector key={CORNER_NAMES[index]} gesture={dragging(index)}>
          <View collapsable={false} style={[styles.placed, { left: x + corner.x, top: y + corner.y }]}>
            <Touchable
              role="radio"
              aria-label={`${CORNER_NAMES[index]} corner`}
              aria-checked={index === chosen}
              onPress={() => onChoose(index)}
              style={styles.handle}
            >
              <View style={[styles.ring, index === chosen && styles.chosen]} />
            </Touchable>
          </View>
        </GestureDetector>
      ))}
      {dragged && <Magnifier uri={photo.uri} size={size} corners={dragged} index={chosen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  handle: { width: HANDLE, height: HANDLE, alignItems: 'center', justifyContent: 'center' },
  ring: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 3,
    borderColor: FIXED.white,
    backgroundColor: FIXED.indigoWash,
    boxShadow: `0 0 0 2px ${FIXED.indigo}`,
  },
  chosen: { backgroundColor: FIXED.indigo },
});
