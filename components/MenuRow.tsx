import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './ActionBar';
import { IconBadge } from './IconBadge';
import { Titled } from './Titled';
import { Touchable } from './Touchable';

export function MenuRow({ label, hint, icon, onPress, danger, disabled }: Action & { hint?: string }): ReactNode {
  return (
    <Touchable accessibilityHint={hint} disabled={disabled} onPress={onPress} style={styles.row}>
      <IconBadge icon={icon} size={42} tone={danger ? 'error' : 'brand'} />
      <Titled lineIsHint title={label} line={hint} tone={danger ? 'error' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 2 },
});
