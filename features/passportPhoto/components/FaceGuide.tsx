import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Line, Rect } from 'react-native-svg';

import { FIXED } from '@/constants/theme';
import type { Size } from '@/utils/geometry';

import { HEADROOM, headShare, type PhotoFormat } from '../services/framing';

// In heights of the head, and down from its crown.
const HEAD_WIDTH = 0.72;
const EYES = { from: 0.43, to: 0.6 };

/** An oval for the head and a band for the eyes. Each line is light on dark, so that it shows on any photo. */
export function FaceGuide({ format, size }: { format: PhotoFormat; size: Size }): ReactNode {
  const head = headShare(format, 0.5) * size.height;
  const crown = HEADROOM * (size.height - head);
  const middle = size.width / 2;
  const lines = (
    <>
      <Ellipse cx={middle} cy={crown + head / 2} rx={(HEAD_WIDTH * head) / 2} ry={head / 2} />
      <Line x1={middle} x2={middle} y1={0} y2={crown} />
      <Line x1={middle} x2={middle} y1={crown + head} y2={size.height} />
    </>
  );
  return (
    <View aria-hidden style={styles.guide}>
      <Svg {...size}>
        <Rect
          y={crown + EYES.from * head}
          width={size.width}
          height={(EYES.to - EYES.from) * head}
          fill={FIXED.indigoWash}
        />
        <G fill="none" strokeLinecap="round" strokeDasharray="5 7">
          <G stroke={FIXED.indigo} strokeWidth={3}>
            {lines}
          </G>
          <G stroke={FIXED.white} strokeWidth={1.25}>
            {lines}
          </G>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', pointerEvents: 'none' },
});
