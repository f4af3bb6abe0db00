import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';

import { Card } from './Card';
import { Overlay, type OverlayProps } from './Overlay';

/** A centred card that stays above the keyboard. Open for as long as it is rendered. */
export function Dialog({ title, onClose, children }: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Card title={title} style={styles.card}>
            {children}
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center', padding: SPACE.md },
  card: { width: '100%', maxWidth: 420, alignSelf: 'center', borderRadius: 24, padding: 20, gap: SPACE.md },
});
