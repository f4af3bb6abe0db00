import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

export function Card({ title, style, children, ...props }: ViewProps & { title?: string }): ReactNode {
  const theme = useTheme();
  return (
    <View {...props} style={[styles.card, { backgroundColor: theme.card, borderColor: theme.border }, style]}>
      {title && (
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** The outlined frame around Home's tiles and around lists of files. */
export function Panel({ style, ...props }: ViewProps): ReactNode {
  return <Card {...props} style={[styles.panel, style]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.md, gap: 12 },
  panel: { borderRadius: RADIUS.panel, borderWidth: 1.5, padding: 0, gap: 0, overflow: 'hidden' },
});
