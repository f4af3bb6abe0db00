import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';

import { Picture } from '@/components/Picture';
import { ZoomView } from '@/components/ZoomView';
import { FIXED } from '@/constants/theme';
import type { BrushStroke } from '@/engine/protocol/cutout';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { brushPath } from '@/utils/brushPath';
import { ownFrame } from '@/utils/cutoutLayout';
import { fitInside, type Rect } from '@/utils/geometry';
import { UNZOOMED } from '@/utils/zoom';

import { useBrush, type Brush } from '../hooks/useBrush';
import type { DrawnCutout } from '../hooks/useCutout';
import { BrushSample } from './BrushSample';
import { CutoutView } from './CutoutView';

const TINTS = { erase: FIXED.error, restore: FIXED.success };

/** The strokes that the picture doesn't show yet. */
function Trails({
  waiting,
  live,
  area,
}: {
  waiting: BrushStroke[];
  live: StoreApi<BrushStroke | null>;
  area: Rect;
}): ReactNode {
  const underFinger = useStore(live);
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {waiting.concat(underFinger ?? []).map(({ mode, thickness, points }, index) => (
        <Path
          key={index}
          d={brushPath(points, area)}
          fill="none"
          stroke={TINTS[mode]}
          strokeOpacity={0.55}
          strokeWidth={thickness * area.w}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

interface Props {
  cutout: DrawnCutout;
  originalUri: string | undefined;
  background: string;
  strokes: BrushStroke[];
  brush: Brush;
  /** One finger moves the picture instead of painting. */
  moving: boolean;
  onStroke(stroke: BrushStroke): void;
}

export function BrushCanvas({ cutout, originalUri, background, strokes, brush, moving, onStroke }: Props): ReactNode {
  const [view, onLayout] = useLayoutSize();
  const zoom = useSharedValue(UNZOOMED);
  const area = fitInside(cutout, view ?? cutout);
  const { gesture, live } = useBrush(brush, area, zoom, onStroke);
  return (
    <View onLayout={onLayout} style={styles.fill}>
      <ZoomView zoom={zoom} oneFinger={moving ? undefined : gesture}>
        {() => (
          <>
            <View style={{ left: area.x, top: area.y, width: area.w, height: area.h }}>
              <CutoutView
                uri={cutout.uri}
                layout={ownFrame(cutout)}
                background={background}
                label="Cut-out to touch up"
              />
              {brush.mode === 'restore' && <Picture uri={originalUri} contentFit="fill" style={styles.removed} />}
            </View>
            <Trails waiting={strokes.filter((stroke) => !cutout.strokes.includes(stroke))} live={live} area={area} />
          </>
        )}
      </ZoomView>
      <BrushSample size={brush.size} color={TINTS[brush.mode]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Shows faintly what there is to restore.
  removed: { flex: 1, opacity: 0.35 },
});
