import { delay } from 'es-toolkit';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/hooks/useServices';
import type { Quad } from '@/utils/quad';

import type { FrameGeometry } from '../services/outline';
import type { ScanCamera } from '../services/ScanCamera';

const LOOK_EVERY_MS = 500;

/** While `active`, looks for a page twice a second. A look that fails is skipped, since the next is on its way. */
export function useLooks(
  camera: ScanCamera,
  { active, portrait }: { active: boolean; portrait: boolean },
  onLook: (corners: Quad | null, frame: FrameGeometry) => void,
): void {
  const { engines } = useServices();
  const report = useEffectEvent(onLook);
  // With Auto capture, minutes pass without a touch.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    let looking = active;
    const look = async (): Promise<void> => {
      const { base64, geometry } = await camera.look(portrait);
      const corners = await engines.image.outlinePage({ base64 });
      if (looking) report(corners, geometry);
    };
    void (async () => {
      while (looking) await Promise.allSettled([look(), delay(LOOK_EVERY_MS)]);
    })();
    return () => {
      looking = false;
    };
  }, [camera, engines, active, portrait]);
}
