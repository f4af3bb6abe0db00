import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Checkerboard } from '@/components/Checkerboard';
import { Picture } from '@/components/Picture';
import { TRANSPARENT } from '@/constants/backgrounds';
import type { CutoutLook, CutoutPreview } from '@/engine/protocol/cutout';
import { ownFrame, productSquare, type CutoutLayout } from '@/utils/cutoutLayout';

export function layoutOf(cutout: CutoutPreview, { squarePx }: CutoutLook): CutoutLayout {
  return squarePx && cutout.bounds ? productSquare(cutout, cutout.bounds, squarePx) : ownFrame(cutout);
}

function percent(part: number, whole: number): DimensionValue {
  return `${(100 * part) / whole}%`;
}

interface Props {
  uri: string | undefined;
  layout: CutoutLayout;
  background: string;
  label?: string;
}

/** Fills its parent, which has the layout's shape, with the picture as it will be saved. */
export function CutoutView({ uri, layout: { width, height, photo }, background, label }: Props): ReactNode {
  const place = {
    left: percent(photo.x, width),
    top: percent(photo.y, height),
    width: percent(photo.w, width),
    height: percent(photo.h, height),
  };
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, { backgroundColor: background }]}>
      {background === TRANSPARENT && <Checkerboard />}
      <Picture uri={uri} label={label} contentFit="fill" allowDownscaling={false} style={[styles.picture, place]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  picture: { position: 'absolute' },
});
