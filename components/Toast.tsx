import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLUMN, RADIUS, SPACE, TAB_INSET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Notice } from './Notice';

export interface ToastMessage {
  message: string;
  tone: 'success' | 'error';
}

export const ToastContext = createContext<ToastMessage | undefined>(undefined);

/** The passing message, above a screen's foot. It takes a row of its own, so it covers nothing. */
export function Toast(): ReactNode {
  const theme = useTheme();
  const toast = use(ToastContext);
  return (
    toast && (
      <View style={styles.row}>
        <View style={[styles.outline, { borderColor: theme[toast.tone] }]}>
          <Notice tone={toast.tone} maxFontSizeMultiplier={1.5}>
            {toast.message}
          </Notice>
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { ...COLUMN, paddingHorizontal: TAB_INSET, paddingVertical: SPACE.xs },
  outline: { borderWidth: 1, borderRadius: RADIUS.control + 1 },
});
