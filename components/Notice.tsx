import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

const ICONS = { brand: Info, success: CircleCheck, warning: TriangleAlert, error: CircleAlert };

interface Props {
  tone?: keyof typeof ICONS;
  maxFontSizeMultiplier?: number;
  children: ReactNode;
}

export function Notice({ tone = 'brand', ...text }: Props): ReactNode {
  const theme = useTheme();
  const Icon = ICONS[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: theme[`${tone}Tint`] }]}
    >
      <Icon size={18} color={theme[tone]} />
      <Text variant="caption" style={styles.text} {...text} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADIUS.control },
  text: { flex: 1 },
});
