import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/Picture';
import { turnedSize, type Rect, type Rotation } from '@/utils/geometry';

import { Placed } from './Placed';

interface Props {
  uri: string;
  /** What it covers once it is turned. */
  rect: Rect;
  turn: Rotation;
  density: number;
  label?: string;
}

export function TurnedPicture({ uri, rect, turn, density, label }: Props): ReactNode {
  const size = turnedSize({ width: rect.w * density, height: rect.h * density }, turn);
  return (
    <Placed rect={rect} density={density} style={styles.centred}>
      <Picture
        uri={uri}
        label={label}
        contentFit="fill"
        allowDownscaling={false}
        style={{ ...size, transform: [{ rotate: `${turn}deg` }] }}
      />
    </Placed>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
});
