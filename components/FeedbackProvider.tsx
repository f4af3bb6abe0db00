import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { FeedbackContext, type Feedback } from '@/hooks/useFeedback';
import { explainFailure } from '@/services/job/freeSpace';
import { PermissionDenied, type Permission } from '@/services/permissions';

import { PermissionNeeded } from './PermissionNeeded';
import { Sheet } from './Sheet';
import { ToastContext, type ToastMessage } from './Toast';

const SHOWN_MS = { success: 3500, error: 7000 };

export function FeedbackProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastMessage>();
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
      <ToastContext value={toast}>{children}</ToastContext>
      {refused && (
        <Sheet title="Permission needed" onClose={() => setRefused(undefined)}>
          <PermissionNeeded permission={refused} />
        </Sheet>
      )}
    </FeedbackContext>
  );
}
