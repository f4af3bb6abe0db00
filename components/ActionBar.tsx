import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon: LucideIcon;
  onPress(): void;
  danger?: boolean;
  disabled?: boolean;
  selected?: boolean;
}

/** A toolbar of icons with their labels below. */
export function ActionBar({ actions }: { actions: Action[] }): ReactNode {
  const theme = useTheme();
  const paddingHorizontal = 2 * useWindowDimensions().fontScale;
  return (
    <View style={styles.bar}>
      {actions.map(({ label, icon: Icon, onPress, danger, disabled, selected }) => {
        const tone = danger ? 'error' : selected === false ? 'muted' : 'brand';
        return (
          <Touchable
            key={label}
            role={selected === undefined ? 'button' : 'radio'}
            aria-label={label}
            aria-checked={selected}
            disabled={disabled}
            onPress={onPress}
            style={[styles.action, { paddingHorizontal }, selected && { backgroundColor: theme.brandTint }]}
          >
            <Icon size={21} color={theme[tone]} />
            <Text variant="tag" tone={tone} centered maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
  },
});
