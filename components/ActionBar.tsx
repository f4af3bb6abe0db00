import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_FONT_SCALE = 1.3;
// In units of the text's own size. On a narrower screen, labels take two lines so that the bar keeps one row.
const ROOMY_WIDTH = 360;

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
  const { width, fontScale } = useWindowDimensions();
  const crowded = actions.length > 2 && width / Math.min(fontScale, MAX_FONT_SCALE) < ROOMY_WIDTH;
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
            style={[styles.action, selected && { backgroundColor: theme.brandTint }]}
          >
            <Icon size={21} color={theme[tone]} />
            <Text variant="tag" tone={tone} centered maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {crowded ? label.replace(/ (?=\S+$)/, '\n') : label}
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
    paddingHorizontal: 2,
    borderRadius: RADIUS.control,
  },
});
