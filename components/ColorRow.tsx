import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { Option } from './Choice';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  colors: readonly Option<string>[];
  value: string;
  onChange(color: string): void;
}

export function ColorRow({ label, colors, value, onChange }: Props): ReactNode {
  const theme = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {colors.map(({ value: color, label: name }) => {
        const chosen = color.toLowerCase() === value.toLowerCase();
        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            onPress={() => onChange(color)}
            style={[styles.ring, chosen && { borderWidth: 2, borderColor: theme.brand }]}
          >
            <View style={[styles.swatch, { backgroundColor: color, borderColor: theme.outline }]} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  ring: { alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH_TARGET / 2 },
  swatch: { width: 32, height: 32, borderRadius: 16, borderWidth: StyleSheet.hairlineWidth },
});
