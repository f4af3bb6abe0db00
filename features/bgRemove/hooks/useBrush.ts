import { round } from 'es-toolkit';
import { useState } from 'react';
import { Gesture, State, type GestureType } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import type { BrushStroke } from '@/engine/protocol/cutout';
import type { Point, Rect } from '@/utils/geometry';
import type { Zoom } from '@/utils/zoom';

export interface Brush {
  mode: BrushStroke['mode'];
  /** In points on the screen, so zooming in makes the brush finer. */
  size: number;
}

/** The gesture that paints on a photo lying at `area` of an unzoomed view, and the stroke under the finger. */
export function useBrush(
  { mode, size }: Brush,
  area: Rect,
  zoom: SharedValue<Zoom>,
  onStroke: (stroke: BrushStroke) => void,
): { gesture: GestureType; live: StoreApi<BrushStroke | null> } {
  const [live] = useState(() => createStore<BrushStroke | null>(() => null));

  const onPhoto = (touch: Point): Point => {
    const { x, y, scale } = zoom.get();
    return {
      x: round(((touch.x - x) / scale - area.x) / area.w, 4),
      y: round(((touch.y - y) / scale - area.y) / area.h, 4),
    };
  };

  const gesture = Gesture.Pan()
    .withTestId('brush')
    .runOnJS(true)
    .minDistance(0)
    .onBegin((touch) => live.setState({ mode, thickness: size / zoom.get().scale / area.w, points: [onPhoto(touch)] }))
    // A second finger means a pinch, whose first finger must leave no mark.
    .onTouchesDown(({ numberOfTouches }) => numberOfTouches > 1 && live.setState(null))
    .onUpdate((touch) => live.setState((stroke) => stroke && { points: [...stroke.points, onPhoto(touch)] }))
    .onFinalize(({ state }) => {
      const stroke = live.getState();
      if (stroke && state !== State.CANCELLED) onStroke(stroke);
      live.setState(null);
    });

  return { gesture, live };
}
