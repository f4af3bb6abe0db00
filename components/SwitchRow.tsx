import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Titled } from './Titled';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, which gives it a full-size target. */
export function SwitchRow({ label, hint, value, onChange }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Titled title={label} line={hint} />
      <View style={[styles.track, value && styles.on, { backgroundColor: value ? theme.brand : theme.outline }]}>
        <View style={[styles.thumb, { backgroundColor: theme.card }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  track: { width: 48, borderRadius: 14, padding: 3 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
