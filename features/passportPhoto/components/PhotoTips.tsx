import Eye from 'lucide-react-native/icons/eye';
import Sun from 'lucide-react-native/icons/sun';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { Titled } from '@/components/Titled';

const TIPS = [
  { icon: UserRound, title: 'Two steps from the camera', line: 'Both shoulders in view, and room above the head' },
  { icon: Sun, title: 'Even light, plain wall', line: 'Face a window, so that there are no shadows' },
  { icon: Eye, title: 'Look straight ahead', line: 'Mouth closed, and no glasses' },
];

export function PhotoTips(): ReactNode {
  return (
    <Card title="For a good photo">
      {TIPS.map(({ icon, ...text }) => (
        <Row key={text.title} style={styles.tip}>
          <IconBadge icon={icon} size={38} />
          <Titled {...text} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tip: { gap: 14 },
});
