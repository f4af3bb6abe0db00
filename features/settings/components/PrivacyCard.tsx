import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Titled } from '@/components/Titled';

export function PrivacyCard(): ReactNode {
  return (
    <Card title="Privacy">
      <Row>
        <IconBadge icon={ShieldCheck} size={42} tone="success" />
        <Titled title="All processing stays on this device" />
      </Row>
      <Text variant="caption" tone="muted">
        Pocketfold has no server, no account and no analytics. It never uploads your files, collects no data and shares
        none. Your files are left out of cloud backups, so save a copy of any that you want to keep. Passwords are never
        stored.
      </Text>
    </Card>
  );
}
