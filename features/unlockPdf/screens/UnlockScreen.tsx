import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { Titled } from '@/components/Titled';
import { InputPicker, ToolLayout, useJob } from '@/features/job';

export function UnlockScreen(): ReactNode {
  const { ready } = useJob();
  return (
    <ToolLayout action="Unlock PDF">
      <InputPicker />
      {ready.length > 0 && (
        <Card>
          <Row style={styles.accepted}>
            <IconBadge icon={KeyRound} size={42} tone="success" />
            <Titled title="Password accepted" line="Anyone with the new copy can open, print, copy and edit it." />
          </Row>
        </Card>
      )}
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  accepted: { gap: 14 },
});
