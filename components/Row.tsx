import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '@/constants/theme';

interface Props extends ViewProps {
  wrap?: boolean;
  /** Pushes the first and last child to the edges. */
  spread?: boolean;
}

export function Row({ wrap, spread, style, ...props }: Props): ReactNode {
  return <View {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
