import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { FIXED, SPACE } from '@/constants/theme';
import { fitInside, type Size } from '@/utils/geometry';

import type { ReadySitting } from '../hooks/useSitting';
import { headReading } from '../services/advice';
import { withMarkMoved, withPhotoMoved } from '../services/framing';
import { FaceGuide } from './FaceGuide';
import { FramedPhoto } from './FramedPhoto';
import { MarkLine } from './MarkLine';

export const MARKS = [
  { value: 'crownY', label: 'Crown' },
  { value: 'chinY', label: 'Chin' },
] as const;

/** Fills a parent of size `stage` with the photo under its guide, to be pinched and dragged. */
export function CropStage({ sitting, stage }: { sitting: ReadySitting; stage: Size }): ReactNode {
  const { composition, reframe } = sitting;
  const { portrait, format, framing } = composition;
  const { w, h } = fitInside(format.size, { width: stage.width - SPACE.xl, height: stage.height - SPACE.lg });
  const size = { width: w, height: h };
  const [left, top] = [(stage.width - w) / 2, (stage.height - h) / 2];

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: (focalX - left) / w, y: (focalY - top) / h };
      reframe((now) => withPhotoMoved(now, portrait, { zoom: scaleChange, focus }));
    });
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      reframe((now) => withPhotoMoved(now, portrait, { shift: { x: changeX / w, y: changeY / h } })),
    );

  return (
    <>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View style={[size, { left, top }]}>
            <FramedPhoto sitting={sitting} size={size} />
            <FaceGuide format={format} size={size} />
          </View>
        </View>
      </GestureDetector>
      {MARKS.map(({ value: mark, label }) => (
        <MarkLine
          key={mark}
          label={label}
          y={top + ((framing[mark] - framing.crop.y) / framing.crop.h) * h}
          color={headReading(composition).inRange ? FIXED.success : FIXED.warning}
          onDrag={(by) => reframe((now) => withMarkMoved(now, portrait, mark, by / h))}
        />
      ))}
    </>
  );
}
