import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Rect } from '@/utils/geometry';

interface Props extends ViewProps {
  rect: Rect;
  /** The view is laid out this many times as large and then scaled down, so it is sharp under that much zoom. */
  density: number;
}

/** A view at a place on a sheet. Layout rounds to pixels, which a zoom would magnify, so a transform puts it there. */
export function Placed({ rect: { x, y, w, h }, density, style, ...props }: Props): ReactNode {
  const transform = [{ translateX: x }, { translateY: y }, { scale: 1 / density }];
  return <View {...props} style={[styles.placed, { width: w * density, height: h * density, transform }, style]} />;
}

const styles = StyleSheet.create({
  placed: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
});
