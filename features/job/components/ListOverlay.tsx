import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overlay } from '@/components/Overlay';
import { Screen, type ScreenLayoutProps } from '@/components/Screen';
import { COLUMN, TAB_INSET } from '@/constants/theme';

/** A whole screen for a long list, over the tool's own. */
export function ListOverlay({ onClose, children, ...screen }: ScreenLayoutProps & { onClose(): void }): ReactNode {
  return (
    <Overlay title={screen.title} onClose={onClose}>
      <Screen {...screen} scrolls={false} onBack={onClose}>
        <View style={styles.list}>{children}</View>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  list: { ...COLUMN, flex: 1, padding: TAB_INSET, paddingTop: 0 },
});
