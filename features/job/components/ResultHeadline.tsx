import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconBadge, type BadgeTone } from '@/components/IconBadge';
import { Text } from '@/components/Text';
import { SPACE } from '@/constants/theme';

interface Props {
  icon: LucideIcon;
  tone: BadgeTone;
  title: string;
  /** One row above a result, in place of filling the screen. */
  compact?: boolean;
  children?: ReactNode;
}

export function ResultHeadline({ icon, tone, title, compact, children }: Props): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View style={compact ? styles.compact : styles.filling}>
      <IconBadge round icon={icon} size={72} tone={tone} />
      <View style={styles.text}>
        <Text variant="title" centered={!compact} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  filling: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
  text: { flexShrink: 1, gap: SPACE.xs },
});
