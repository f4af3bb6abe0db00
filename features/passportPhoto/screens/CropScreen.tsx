import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RADIUS } from '@/constants/theme';
import { Step } from '@/features/job';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTheme } from '@/hooks/useTheme';

import { CropButtons } from '../components/CropButtons';
import { CropStage } from '../components/CropStage';
import { HeadGauge } from '../components/HeadGauge';
import type { ReadySitting } from '../hooks/useSitting';

export function CropScreen({ sitting, onDone }: { sitting: ReadySitting; onDone(): void }): ReactNode {
  const theme = useTheme();
  const [stage, onLayout] = useLayoutSize();
  return (
    <Step
      title="Crop"
      line="Keep the eyes in the band"
      headerEnd={<Button look="plain" label="Reset" onPress={() => sitting.reframe(null)} />}
      onDone={onDone}
    >
      <View onLayout={onLayout} style={[styles.stage, { backgroundColor: theme.well }]}>
        {stage && <CropStage sitting={sitting} stage={stage} />}
      </View>
      <HeadGauge composition={sitting.composition} />
      <CropButtons sitting={sitting} />
    </Step>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 250, borderRadius: RADIUS.card, overflow: 'hidden' },
});
