import { debounce, isEqual } from 'es-toolkit';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AT_START, pagesInView, type Camera, type Strip } from '../services/camera';

const REST_MS = 120;

interface FollowedCamera {
  /** Moves on the UI thread, without a render. */
  camera: SharedValue<Camera>;
  inView: ReturnType<typeof pagesInView>;
  /** Where it last came to rest, which is what gets drawn sharp. */
  resting: Camera;
}

export function useCamera(strip: Strip): FollowedCamera {
  const camera = useSharedValue(AT_START);
  const [passing, setPassing] = useState(AT_START);
  const [resting, setResting] = useState(AT_START);

  const rest = useMemo(
    () => debounce((now: Camera) => [setPassing, setResting].forEach((set) => set(now)), REST_MS),
    [],
  );
  useEffect(() => rest.cancel, [rest]);

  const follow = useCallback(
    (now: Camera) => {
      setPassing((before) => (isEqual(pagesInView(strip, before), pagesInView(strip, now)) ? before : now));
      rest(now);
    },
    [strip, rest],
  );
  useAnimatedReaction(
    () => camera.get(),
    (now) => scheduleOnRN(follow, now),
  );

  return { camera, inView: pagesInView(strip, passing), resting };
}
