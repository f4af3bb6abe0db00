import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Picture } from '@/components/Picture';
import { FIXED, SPACE } from '@/constants/theme';
import { scaledSize, type Size } from '@/utils/geometry';
import { mapQuad, rescaledQuad, UNIT, type Quad } from '@/utils/quad';

import { pathOf } from '../services/outline';

const RADIUS = 56;
const LENS = { width: 2 * RADIUS, height: 2 * RADIUS };
const ZOOM = 3;

interface Props {
  uri: string;
  /** Of the photo on the screen. */
  size: Size;
  corners: Quad;
  index: number;
}

/** Shows what lies under the finger, on the side that the finger is not. */
export function Magnifier({ uri, size, corners, index }: Props): ReactNode {
  const enlarged = scaledSize(size, ZOOM);
  const outline = rescaledQuad(corners, UNIT, enlarged);
  const [left, top] = [RADIUS - outline[index].x, RADIUS - outline[index].y];
  return (
    <View role="img" aria-label="Magnifier" style={[styles.lens, corners[index].x < 0.5 ? styles.right : styles.left]}>
      <Picture
        uri={uri}
        contentFit="fill"
        style={[styles.layer, enlarged, { transform: [{ translateX: left }, { translateY: top }] }]}
      />
      <Svg {...LENS} style={styles.layer}>
        <Path
          d={pathOf(mapQuad(outline, ({ x, y }) => ({ x: x + left, y: y + top })))}
          fill="none"
          stroke={FIXED.indigo}
          strokeWidth={2}
        />
        <Circle cx={RADIUS} cy={RADIUS} r={RADIUS - 1.5} fill="none" stroke={FIXED.white} strokeWidth={3} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: {
    ...LENS,
    position: 'absolute',
    top: SPACE.sm,
    borderRadius: RADIUS,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: FIXED.ink,
    boxShadow: `0 4px 16px ${FIXED.scrim}`,
  },
  left: { left: SPACE.sm },
  right: { right: SPACE.sm },
  layer: { position: 'absolute' },
});
