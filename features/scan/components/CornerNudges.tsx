import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { COLUMN, SPACE } from '@/constants/theme';
import type { Quad } from '@/utils/quad';

import { CORNER_NAMES, withCorner } from '../services/outline';

const STEP = 0.005;
const NUDGES = [
  { way: 'left', icon: ChevronLeft, x: -STEP, y: 0 },
  { way: 'up', icon: ChevronUp, x: 0, y: -STEP },
  { way: 'down', icon: ChevronDown, x: 0, y: STEP },
  { way: 'right', icon: ChevronRight, x: STEP, y: 0 },
];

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
      {NUDGES.map(({ way, icon, x, y }) => (
        <IconButton
          key={way}
          label={`Move corner ${way}`}
          icon={icon}
          onPress={() => onChange(withCorner(corners, chosen, { x: from.x + x, y: from.y + y }))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { ...COLUMN, gap: 0, paddingLeft: SPACE.md, paddingRight: SPACE.sm, paddingVertical: 2 },
  name: { flex: 1 },
});
