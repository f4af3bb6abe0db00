import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenOverlay } from '@/components/ScreenOverlay';
import { COLUMN, TAB_INSET } from '@/constants/theme';

export function ListOverlay({ children, ...screen }: ComponentProps<typeof ScreenOverlay>): ReactNode {
  return (
    <ScreenOverlay {...screen}>
      <View style={styles.list}>{children}</View>
    </ScreenOverlay>
  );
}

const styles = StyleSheet.create({
  list: { ...COLUMN, flex: 1, padding: TAB_INSET, paddingTop: 0 },
});
