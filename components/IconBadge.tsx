import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export type BadgeTone = 'brand' | 'success' | 'error' | 'warning' | 'pdf';

interface Props {
  icon: LucideIcon;
  size: number;
  tone?: BadgeTone;
  round?: boolean;
}

export function IconBadge({ icon: Icon, size, tone = 'brand', round }: Props): ReactNode {
  const theme = useTheme();
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.28) };
  return (
    <View style={[styles.badge, shape, { backgroundColor: theme[`${tone}Tint`] }]}>
      <Icon size={Math.round(size / 2)} color={theme[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
