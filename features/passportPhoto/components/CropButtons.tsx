import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/Choice';
import { NudgeArrows, NudgeButton } from '@/components/Nudges';

import type { ReadySitting } from '../hooks/useSitting';
import { withMarkMoved, withPhotoMoved } from '../services/framing';
import { MARKS } from './CropStage';

/** In fractions of the photo: fine enough to land in a head's range of two millimetres. */
const STEP = 0.01;
const ZOOM = 1.02;

const MOVABLE = [{ value: 'photo', label: 'Photo' }, ...MARKS] as const;

/** Does by taps what the stage does by pinches and drags. */
export function CropButtons({ sitting: { composition, reframe } }: { sitting: ReadySitting }): ReactNode {
  const [moved, setMoved] = useState<(typeof MOVABLE)[number]['value']>('photo');
  const { portrait } = composition;
  const zoomBy = (zoom: number): void => reframe((now) => withPhotoMoved(now, portrait, { zoom }));
  return (
    <>
      <Choice hideLabel label="What the arrows move" options={MOVABLE} value={moved} onChange={setMoved} />
      <View style={styles.buttons}>
        {moved === 'photo' ? (
          <>
            <NudgeButton label="Zoom out" icon={ZoomOut} onPress={() => zoomBy(1 / ZOOM)} />
            <NudgeArrows step={STEP} onMove={(shift) => reframe((now) => withPhotoMoved(now, portrait, { shift }))} />
            <NudgeButton label="Zoom in" icon={ZoomIn} onPress={() => zoomBy(ZOOM)} />
          </>
        ) : (
          <NudgeArrows
            step={STEP}
            axis="y"
            onMove={({ y }) => reframe((now) => withMarkMoved(now, portrait, moved, y))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'center' },
});
