import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { newId } from '@/utils/ids';

/** Keeps the screen on while the component is mounted. Unlike `useKeepAwake`, it lets a refusal pass quietly. */
export function useScreenAwake(): void {
  useEffect(() => {
    const tag = newId();
    const awake = activateKeepAwakeAsync(tag);
    awake.catch(() => {});
    return () => void awake.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, []);
}
