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
  children?: ReactNode;
}

export function ResultHeadline({ icon, tone, title, children }: Props): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <View style={styles.headline}>
      <IconBadge round icon={icon} size={72} tone={tone} />
      <Text variant="title" centered>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
});
