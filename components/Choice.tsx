import { sum } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** From an option's edge to its text. */
const INSET = 8;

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
  /** For a choice that doesn't scroll away, and so must leave room for what does. */
  pinned?: boolean;
}

/** Every option gets the room of the widest, unless only their own widths keep them in one row. */
function evenTextWidth(textWidths: number[], rowWidth: number): number {
  const widest = Math.max(...textWidths);
  const roomInOneRow = rowWidth + SPACE.sm - textWidths.length * (2 * INSET + SPACE.sm);
  if (sum(textWidths) <= roomInOneRow && widest * textWidths.length > roomInOneRow) return 0;
  return Math.min(widest, rowWidth - 2 * INSET);
}

export function Choice<Value>({
  label,
  options,
  value,
  onChange,
  stacked,
  hideLabel,
  pinned,
}: Props<Value>): ReactNode {
  const theme = useTheme();
  const [row, onRowLayout] = useLayoutSize();
  const [textWidths, setTextWidths] = useState<Record<string, number>>({});
  const widths = options.map((option) => textWidths[option.label] ?? 0);
  const minWidth = row && evenTextWidth(widths, row.width);
  const textLook = { centered: !stacked, ...(pinned && { maxFontSizeMultiplier: 1.3 }) };

  const measure = (name: string, { nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (!stacked && layout.width > 0) setTextWidths((known) => ({ ...known, [name]: Math.ceil(layout.width) + 1 }));
  };

  return (
    <View style={styles.group}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      <View role="radiogroup" aria-label={label} onLayout={onRowLayout} style={[styles.group, !stacked && styles.row]}>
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
              <View style={stacked ? styles.stackedText : [styles.centeredText, { minWidth }]}>
                <View onLayout={(event) => measure(option.label, event)}>
                  <Text variant="label" tone={chosen ? 'brand' : 'text'} {...textLook}>
                    {option.label}
                  </Text>
                  {option.hint && (
                    <Text variant="caption" tone={chosen ? 'text' : 'muted'} {...textLook}>
                      {option.hint}
                    </Text>
                  )}
                </View>
              </View>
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
  option: { justifyContent: 'center', borderRadius: RADIUS.control, borderWidth: 1, padding: INSET - 1 },
  inRow: { flexGrow: 1, maxWidth: '100%' },
  chosen: { borderWidth: 2, padding: INSET - 2 },
  centeredText: { alignItems: 'center' },
  stackedText: { paddingHorizontal: 5, paddingVertical: 1 },
});
