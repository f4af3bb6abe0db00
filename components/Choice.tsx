import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** One full-width card an option, in place of a row. */
  stacked?: boolean;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
}

export function Choice<Value>({ label, options, value, onChange, stacked, hideLabel }: Props<Value>): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.group}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={[styles.group, !stacked && styles.row]}>
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                !stacked && styles.inRow,
                chosen && styles.chosen,
                {
                  borderColor: chosen ? theme.brand : theme.border,
                  backgroundColor: chosen ? theme.brandTint : theme.card,
                },
              ]}
            >
              <Text variant="label" tone={chosen ? 'brand' : 'text'} centered={!stacked}>
                {option.label}
              </Text>
              {option.hint && (
                <Text variant="caption" tone={chosen ? 'text' : 'muted'} centered={!stacked}>
                  {option.hint}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  inRow: { flexGrow: 1, alignItems: 'center', maxWidth: '100%' },
  chosen: { borderWidth: 2, paddingHorizontal: 11, paddingVertical: 7 },
});
