import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/Choice';
import { IconButton } from '@/components/IconButton';

import type { ReadySitting } from '../hooks/useSitting';
import { withMarkMoved, withPhotoMoved } from '../services/framing';
import { MARKS } from './CropStage';

/** In fractions of the photo: fine enough to land in a head's range of two millimetres. */
const STEP = 0.01;
const ZOOM = 1.02;

const MOVABLE = [{ value: 'photo', label: 'Photo' }, ...MARKS] as const;

const MOVES = [
  { label: 'Zoom out', icon: ZoomOut, zoom: 1 / ZOOM },
  { label: 'Move left', icon: ArrowLeft, shift: { x: -STEP, y: 0 } },
  { label: 'Move up', icon: ArrowUp, shift: { x: 0, y: -STEP } },
  { label: 'Move down', icon: ArrowDown, shift: { x: 0, y: STEP } },
  { label: 'Move right', icon: ArrowRight, shift: { x: STEP, y: 0 } },
  { label: 'Zoom in', icon: ZoomIn, zoom: ZOOM },
];

/** Does by taps what the stage does by pinches and drags. */
export function CropButtons({ sitting: { composition, reframe } }: { sitting: ReadySitting }): ReactNode {
  const [moved, setMoved] = useState<(typeof MOVABLE)[number]['value']>('photo');
  const { portrait } = composition;
  return (
    <>
      <Choice hideLabel label="What the arrows move" options={MOVABLE} value={moved} onChange={setMoved} />
      <View style={styles.buttons}>
        {MOVES.map(({ label, icon, zoom, shift }) => (
          <IconButton
            key={label}
            label={label}
            icon={icon}
            disabled={moved !== 'photo' && !shift?.y}
            onPress={() =>
              reframe((now) =>
                moved === 'photo'
                  ? withPhotoMoved(now, portrait, { zoom, shift })
                  : withMarkMoved(now, portrait, moved, shift?.y ?? 0),
              )
            }
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
