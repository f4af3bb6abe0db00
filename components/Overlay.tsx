import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FIXED } from '@/constants/theme';
import { useModalRetry } from '@/hooks/useModalRetry';

export interface OverlayProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

/**
 * A dimmed layer over the app, which Android's back button closes. It is never opaque: on iOS that would detach the
 * root view, and suspend the engine's WebView with it.
 */
export function Overlay({
  title,
  onClose,
  closesOnBackdrop,
  children,
}: OverlayProps & { closesOnBackdrop?: boolean }): ReactNode {
  const { key, onShow } = useModalRetry();
  return (
    <Modal
      key={key}
      onShow={onShow}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.layer}>
        {closesOnBackdrop && <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />}
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, backgroundColor: FIXED.scrim },
});
