import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ActionBar, type Action } from '@/components/ActionBar';
import { SPACE } from '@/constants/theme';

/** The editor's toolbar, under a row of options. Every point of height is the page's, so it scrolls and never wraps. */
export function Bars({ actions, children }: { actions: Action[]; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.bars}>
      {children && <View style={styles.options}>{children}</View>}
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.fill}>
        <View style={styles.fill}>
          <ActionBar actions={actions} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { marginHorizontal: SPACE.xs - SPACE.md, marginTop: -SPACE.xs, gap: 2 },
  options: { flexDirection: 'row', justifyContent: 'space-evenly', alignItems: 'center' },
  fill: { flexGrow: 1 },
});
