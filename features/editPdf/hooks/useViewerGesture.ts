import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withDecay,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Rect } from '@/utils/geometry';
import { distanceToRect } from '@/utils/pageSpace';

import { movedCamera, STILL, viewToStrip, type Camera, type Strip } from '../services/camera';
import { FRAME_GAP, HANDLE_REACH } from '../services/Drag';
import type { Fingers } from '../services/Fingers';
import type { MarkTool } from '../services/markTools';

const TAP_SLOP = 7;
const DOUBLE_TAP_ZOOM = 2.5;

interface Setup {
  strip: Strip;
  camera: SharedValue<Camera>;
  fingers: Fingers;
  tool: MarkTool | null;
  /** Where on the strip the selected mark is. */
  selected: Rect | undefined;
}

interface ViewerGesture {
  gesture: ComposedGesture;
  twoFingers: SharedValue<boolean>;
}

/** One finger scrolls, unless a tool is chosen or it holds the selected mark. Two always move and zoom the page. */
export function useViewerGesture({ strip, camera, fingers, tool, selected }: Setup): ViewerGesture {
  const { touch, drag, drop } = fingers;
  // Where on the strip the finger came down, for as long as it is marking.
  const origin = useSharedValue<Point | null>(null);
  const twoFingers = useSharedValue(false);
  const glide = useSharedValue(0);
  const heading = useSharedValue(STILL);
  const glidesFast = useSharedValue(false);

  function move(factor: number, focus: Point, shift: Point): void {
    'worklet';
    camera.set(movedCamera(strip, camera.get(), factor, focus, shift));
  }

  function tap(focus: Point): void {
    const now = camera.get();
    const zooms = fingers.tap(viewToStrip(strip, now, focus), now.scale);
    if (zooms) move(now.scale > 1 ? 1 / now.scale : DOUBLE_TAP_ZOOM, focus, STILL);
  }

  useAnimatedReaction(
    () => glide.get(),
    (now, before) => {
      const step = now - (before ?? now);
      glidesFast.set(step > 1);
      if (step > 0) move(1, STILL, { x: heading.get().x * step, y: heading.get().y * step });
    },
  );

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    move(scaleChange, { x: focalX, y: focalY }, STILL);
  });

  const pan = Gesture.Pan()
    // The ink pad follows one finger itself.
    .minPointers(tool === 'ink' ? 2 : 1)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .enableTrackpadTwoFingerGesture(true)
    .onTouchesDown(({ numberOfTouches, changedTouches }) => {
      cancelAnimation(glide);
      twoFingers.set(numberOfTouches > 1);
      const point = viewToStrip(strip, camera.get(), changedTouches[0]);
      const holdsMark = selected && distanceToRect(point, selected) * camera.get().scale < FRAME_GAP + HANDLE_REACH;
      origin.set(numberOfTouches === 1 && (tool || holdsMark) ? point : null);
      scheduleOnRN(touch, numberOfTouches);
    })
    .onChange(({ x, y, changeX, changeY }) => {
      glidesFast.set(false);
      const from = origin.get();
      if (from) scheduleOnRN(drag, from, viewToStrip(strip, camera.get(), { x, y }), camera.get().scale);
      else move(1, STILL, { x: changeX, y: changeY });
    })
    .onEnd(({ velocityX, velocityY }, lifted) => {
      const velocity = Math.hypot(velocityX, velocityY);
      if (origin.get()) {
        scheduleOnRN(drop, lifted);
      } else if (velocity > 0) {
        heading.set({ x: velocityX / velocity, y: velocityY / velocity });
        glide.set(withDecay({ velocity }));
      }
    })
    .onFinalize(() => {
      origin.set(null);
      twoFingers.set(false);
    });

  const press = Gesture.Tap()
    .enabled(tool !== 'ink')
    .maxDistance(TAP_SLOP)
    .maxDuration(2000)
    .onStart(({ x, y }) => {
      // A tap that stops the pages means only that.
      if (!glidesFast.get()) scheduleOnRN(tap, { x, y });
      glidesFast.set(false);
    });

  return { gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), press), twoFingers };
}
