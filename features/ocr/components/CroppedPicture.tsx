import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { LoadingState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Picture } from '@/components/Picture';
import { FIXED } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePreview } from '@/hooks/usePreview';
import { useTheme } from '@/hooks/useTheme';
import type { ImageInput } from '@/services/job/inputs';
import { fitInside, type Rect, type Size } from '@/utils/geometry';

interface Props {
  input: ImageInput;
  crop: Rect | undefined;
  maxSide: number;
  /** The least room between the picture and the well's edge. */
  inset: number;
  style: StyleProp<ViewStyle>;
  /** Drawn over the well, given the picture's place in it. */
  children?: (place: Rect) => ReactNode;
}

function placeIn(well: Size, picture: Size, inset: number): Rect {
  const fitted = fitInside(picture, { width: well.width - 2 * inset, height: Math.max(1, well.height - 2 * inset) });
  return { ...fitted, x: fitted.x + inset, y: fitted.y + inset };
}

function bordersAround({ x, y, w, h }: Rect, place: Rect): ViewStyle {
  return {
    borderLeftWidth: x * place.w,
    borderTopWidth: y * place.h,
    borderRightWidth: Math.max(0, 1 - x - w) * place.w,
    borderBottomWidth: Math.max(0, 1 - y - h) * place.h,
  };
}

/** A picture in a well, dimmed outside its crop. */
export function CroppedPicture({ input, crop, maxSide, inset, style, children }: Props): ReactNode {
  const theme = useTheme();
  const [well, onLayout] = useLayoutSize();
  const preview = usePreview({ path: input.path, maxSide });
  const place = well && placeIn(well, input.facts, inset);
  return (
    <View onLayout={onLayout} style={[style, { backgroundColor: theme.well }]}>
      {preview.status === 'loading' && <LoadingState label="Opening the image" />}
      {preview.status === 'failed' && <Notice tone="error">{preview.error.message}</Notice>}
      {preview.value && place && (
        <>
          <View style={[styles.placed, { left: place.x, top: place.y, width: place.w, height: place.h }]}>
            <Picture uri={preview.value.uri} style={StyleSheet.absoluteFill} />
            {crop && <View style={[styles.shade, bordersAround(crop, place)]} />}
          </View>
          {children?.(place)}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placed: { position: 'absolute' },
  shade: { flex: 1, borderColor: FIXED.scrim },
});
