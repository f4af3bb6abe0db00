import Crop from 'lucide-react-native/icons/crop';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { fitInside } from '@/utils/geometry';

import type { ReadySitting } from '../hooks/useSitting';
import { retakeAdvice } from '../services/advice';
import { FramedPhoto } from './FramedPhoto';
import { HeadGauge } from './HeadGauge';

const BOX = { width: 240, height: 220 };

export function PhotoCard({ sitting, onCrop }: { sitting: ReadySitting; onCrop(): void }): ReactNode {
  const { composition } = sitting;
  const { w, h } = fitInside(composition.format.size, BOX);
  return (
    <Card>
      <View style={styles.box}>
        <FramedPhoto sitting={sitting} size={{ width: w, height: h }} />
      </View>
      <HeadGauge composition={composition} />
      <Button look="secondary" label="Adjust crop" icon={Crop} onPress={onCrop} />
      {retakeAdvice(composition).map((advice) => (
        <Notice key={advice} tone="warning">
          {advice}
        </Notice>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: { height: BOX.height, alignItems: 'center', justifyContent: 'center' },
});
