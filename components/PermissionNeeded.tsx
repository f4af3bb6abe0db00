import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { useServices } from '@/hooks/useServices';
import { PERMISSION_REASONS, type Permission } from '@/services/permissions';

import { EmptyState } from './EmptyState';

export function PermissionNeeded({ permission }: { permission: Permission }): ReactNode {
  const { device } = useServices();
  const { title, reason } = PERMISSION_REASONS[permission];
  return (
    <EmptyState
      icon={ShieldAlert}
      tone="warning"
      title={title}
      line={reason}
      action={{ label: 'Open Settings', onPress: () => void device.openSettings() }}
    />
  );
}
