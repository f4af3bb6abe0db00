import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useRoomy } from '@/hooks/useRoomy';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { IconBadge, type BadgeTone } from './IconBadge';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  line?: string;
  tone?: BadgeTone;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, line, tone, action }: Props): ReactNode {
  const roomy = useRoomy();
  return (
    <View style={styles.state}>
      {roomy && <IconBadge icon={icon} size={88} tone={tone} />}
      <Text variant="heading" centered>
        {title}
      </Text>
      {line && (
        <Text tone="muted" centered>
          {line}
        </Text>
      )}
      {action && <Button look="secondary" {...action} />}
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={useTheme().brand} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: SPACE.md },
});
