import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, FIXED, RADIUS, SPACE, TAB_INSET } from '@/constants/theme';
import { FeedbackContext, type Feedback } from '@/hooks/useFeedback';
import { useTheme } from '@/hooks/useTheme';
import { explainFailure } from '@/services/job/freeSpace';
import { PermissionDenied, type Permission } from '@/services/permissions';

import { Notice } from './Notice';
import { PermissionNeeded } from './PermissionNeeded';
import { Sheet } from './Sheet';

const SHOWN_MS = { success: 3500, error: 7000 };

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: keyof typeof SHOWN_MS }>();
  const [refused, setRefused] = useState<Permission>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), SHOWN_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo<Feedback>(
    () => ({
      tell: (message) => setToast({ message, tone: 'success' }),
      attempt: (action) =>
        action().catch((thrown: unknown) => {
          const error = explainFailure(thrown);
          if (error instanceof PermissionDenied) setRefused(error.permission);
          else if (error.code !== 'cancelled') setToast({ message: error.message, tone: 'error' });
          return undefined;
        }),
    }),
    [],
  );

  return (
    <FeedbackContext value={feedback}>
      {children}
      {toast && (
        <View style={[styles.place, { top: insets.top }]}>
          <View style={[styles.toast, { backgroundColor: theme[`${toast.tone}Tint`] }]}>
            <Notice tone={toast.tone}>{toast.message}</Notice>
          </View>
        </View>
      )}
      {refused && (
        <Sheet title="Permission needed" onClose={() => setRefused(undefined)}>
          <PermissionNeeded permission={refused} />
        </Sheet>
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  place: { ...COLUMN, position: 'absolute', paddingHorizontal: TAB_INSET, paddingTop: SPACE.xs, pointerEvents: 'none' },
  // As high as a screen's header, so that no half of a title shows around it.
  toast: { padding: 6, borderRadius: RADIUS.card, boxShadow: `0 6px 24px -8px ${FIXED.scrim}` },
});
