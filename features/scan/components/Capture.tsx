import { CameraView } from 'expo-camera';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Toast } from '@/components/Toast';
import { FIXED } from '@/constants/theme';
import { useInputSources, useJob } from '@/features/job';
import { useFeedback } from '@/hooks/useFeedback';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useServices } from '@/hooks/useServices';
import { fitInside } from '@/utils/geometry';

import { useLooks } from '../hooks/useLooks';
import { useScanPages } from '../hooks/useScanPages';
import type { ScanOptions } from '../services/options';
import { inPreview, type FrameGeometry } from '../services/outline';
import { ScanCamera } from '../services/ScanCamera';
import { afterCapture, isReadyToCapture, NOT_TRACKING, tracked, type Tracking } from '../services/tracking';
import { CameraHeader } from './CameraHeader';
import { CameraHint } from './CameraHint';
import { LiveOutline } from './LiveOutline';
import { ShutterBar } from './ShutterBar';

interface Props {
  replacedId: string | undefined;
  onReview(id: string | undefined): void;
  onGallery(): void;
  onBroken(): void;
}

function hintFor({ outline, captured }: Tracking, automatic: boolean): string {
  if (!outline) return 'Point at a page';
  if (captured) return 'Captured. Next page?';
  return automatic ? 'Hold still' : 'Page found';
}

export function Capture({ replacedId, onReview, onGallery, onBroken }: Props): ReactNode {
  const { device } = useServices();
  const { attempt } = useFeedback();
  const { tool, options, setOptions } = useJob<ScanOptions>();
  const { room } = useInputSources();
  const { addPhoto } = useScanPages();
  const [camera] = useState(() => new ScanCamera(device.storage));
  const { attach, onTurned } = camera;
  const cameraProps = useStore(camera.store);
  const [state, setState] = useState<'starting' | 'looking' | 'shooting'>('starting');
  const [tracking, setTracking] = useState(NOT_TRACKING);
  const [frame, setFrame] = useState<FrameGeometry>();
  const [firstNewId, setFirstNewId] = useState<string>();

  // The preview has the sensor's shape, because iOS crops each photo to it.
  const window = useWindowDimensions();
  const portrait = window.height >= window.width;
  const [space, onLayout] = useLayoutSize();
  const fitted = space && fitInside(portrait ? { width: 3, height: 4 } : { width: 4, height: 3 }, space);
  const preview = fitted && { width: fitted.w, height: fitted.h };
  const canShoot = state === 'looking' && room > 0;

  const shoot = async (): Promise<void> => {
    setState('shooting');
    const id = await attempt(async () => {
      const photo = await camera.shoot();
      void impactAsync(ImpactFeedbackStyle.Light);
      return addPhoto(photo, replacedId);
    });
    setState('looking');
    // An automatic capture would fail again and again.
    if (!id) return setOptions({ autoCapture: false });
    setTracking(afterCapture);
    setFirstNewId(firstNewId ?? id);
    if (replacedId) onReview(id);
  };

  useLooks(camera, { active: canShoot, portrait }, (corners, geometry) => {
    const phoneTurned = frame && frame.rotation !== geometry.rotation;
    const next = tracked(phoneTurned ? NOT_TRACKING : tracking, corners);
    setFrame(geometry);
    setTracking(next);
    if (options.autoCapture && isReadyToCapture(next)) void shoot();
  });

  const hint = room > 0 ? hintFor(tracking, options.autoCapture) : `A scan holds up to ${tool.maxInputs} pages`;
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <CameraHeader
        title={replacedId ? 'Retake' : tool.title}
        automatic={options.autoCapture}
        onAutomatic={(autoCapture) => setOptions({ autoCapture })}
        torch={cameraProps.enableTorch}
        onTorch={(lit) => void attempt(() => camera.setTorch(lit))}
      />
      <View role="group" aria-label="Camera preview" onLayout={onLayout} style={styles.space}>
        {preview && (
          <View style={preview}>
            <CameraView
              ref={attach}
              {...cameraProps}
              animateShutter={false}
              responsiveOrientationWhenOrientationLocked
              onResponsiveOrientationChanged={onTurned}
              onCameraReady={() => setState((now) => (now === 'starting' ? 'looking' : now))}
              onMountError={onBroken}
              style={StyleSheet.absoluteFill}
            />
            {frame && tracking.outline && (
              <LiveOutline
                corners={inPreview(tracking.outline, frame, preview)}
                size={preview}
                captured={Boolean(tracking.captured)}
              />
            )}
            <CameraHint>{state === 'shooting' ? 'Hold still' : hint}</CameraHint>
          </View>
        )}
      </View>
      <Toast />
      <ShutterBar
        shutterOnly={Boolean(replacedId)}
        canShoot={canShoot}
        shooting={state === 'shooting'}
        onShoot={shoot}
        onGallery={onGallery}
        onReview={() => onReview(firstNewId)}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED.black },
  space: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
