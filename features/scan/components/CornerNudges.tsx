import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NudgeArrows } from '@/components/Nudges';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Quad } from '@/utils/quad';

import { CORNER_NAMES, withCorner } from '../services/outline';

const STEP = 0.005;

interface Props {
  corners: Quad;
  chosen: number;
  onChange(corners: Quad): void;
}

export function CornerNudges({ corners, chosen, onChange }: Props): ReactNode {
  const from = corners[chosen];
  return (
    <Row style={styles.row}>
      <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.name}>
        {CORNER_NAMES[chosen]}
      </Text>
      <NudgeArrows
        step={STEP}
        onMove={({ x, y }) => onChange(withCorner(corners, chosen, { x: from.x + x, y: from.y + y }))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  name: { flexGrow: 3, flexShrink: 1, flexBasis: 90 },
});
