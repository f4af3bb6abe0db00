import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { headReading } from '../services/advice';
import type { Composition } from '../services/composition';

/** The head's height from chin to crown, green while it is in range. */
export function HeadGauge({ composition }: { composition: Composition }): ReactNode {
  const theme = useTheme();
  const { inRange, text } = headReading(composition);
  const tone = inRange ? 'success' : 'warning';
  const Icon = inRange ? CircleCheck : TriangleAlert;
  return (
    <Row style={[styles.gauge, { backgroundColor: theme[`${tone}Tint`] }]}>
      <Icon size={16} color={theme[tone]} />
      <Text variant="tag" tone={tone} aria-live="polite" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  gauge: {
    alignSelf: 'center',
    maxWidth: '100%',
    borderRadius: RADIUS.card,
    paddingHorizontal: 12,
    paddingVertical: 7,
  },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
