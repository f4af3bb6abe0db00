import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACE, type Palette } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: 'brand', ink: 'onBrand' },
  secondary: { fill: 'brandTint', ink: 'brand' },
  danger: { fill: 'errorTint', ink: 'error' },
  plain: { fill: null, ink: 'brand' },
} satisfies Record<string, { fill: keyof Palette | null; ink: keyof Palette }>;

interface Props extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  look?: keyof typeof LOOKS;
  busy?: boolean;
  /** Shares a wrapping `Row` with other buttons. */
  grow?: boolean;
}

export function Button({
  label,
  icon: Icon,
  look = 'primary',
  busy,
  grow,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const theme = useTheme();
  const { fill, ink } = LOOKS[look];
  const primary = look === 'primary';
  return (
    <Touchable
      aria-label={label}
      {...props}
      disabled={disabled || busy}
      style={[
        styles.button,
        primary && styles.primary,
        grow && styles.grow,
        fill && { backgroundColor: theme[fill] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme[ink]} />
      ) : (
        Icon && <Icon size={18} color={theme[ink]} style={styles.icon} />
      )}
      <Text variant={primary ? 'heading' : 'label'} tone={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACE.sm,
    borderRadius: 14,
    maxWidth: '100%',
  },
  primary: { minHeight: 52 },
  grow: { flexGrow: 1 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
