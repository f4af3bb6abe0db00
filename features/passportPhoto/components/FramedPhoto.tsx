import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingState } from '@/components/EmptyState';
import { Picture } from '@/components/Picture';
import { useTheme } from '@/hooks/useTheme';
import type { Size } from '@/utils/geometry';

import type { ReadySitting } from '../hooks/useSitting';

/** The picture keeps this width and is scaled by a transform, since a new size would have it decoded again. */
const LAYOUT_WIDTH = 600;

/** The photo as it will be saved, at `size` on the screen. */
export function FramedPhoto({ sitting, size }: { sitting: ReadySitting; size: Size }): ReactNode {
  const theme = useTheme();
  const { portrait, framing, color } = sitting.composition;
  const { area } = portrait;
  const scale = size.width / framing.crop.w;
  const placed = {
    height: (LAYOUT_WIDTH * area.h) / area.w,
    transform: [
      { translateX: (area.x - framing.crop.x) * scale },
      { translateY: (area.y - framing.crop.y) * scale },
      { scale: (area.w * scale) / LAYOUT_WIDTH },
    ],
  };
  return (
    <View style={[styles.frame, size, { backgroundColor: color }]}>
      {sitting.previewUri ? (
        <View style={[styles.area, placed]}>
          <Picture uri={sitting.previewUri} label="Your photo" contentFit="fill" style={styles.picture} />
        </View>
      ) : (
        <LoadingState label="Drawing the photo" />
      )}
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: theme.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  area: { position: 'absolute', width: LAYOUT_WIDTH, transformOrigin: 'top left' },
  outline: { borderWidth: StyleSheet.hairlineWidth, pointerEvents: 'none' },
  picture: { flex: 1 },
});
