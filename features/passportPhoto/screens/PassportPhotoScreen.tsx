import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { LoadingState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { InputPicker, ToolLayout } from '@/features/job';

import { BackgroundCard } from '../components/BackgroundCard';
import { OutputCard } from '../components/OutputCard';
import { PhotoCard } from '../components/PhotoCard';
import { PhotoTips } from '../components/PhotoTips';
import { SizeCard } from '../components/SizeCard';
import { usePassportForm } from '../hooks/usePassportForm';
import { useSitting } from '../hooks/useSitting';
import { problemsOf } from '../services/options';
import { CropScreen } from './CropScreen';

export function PassportPhotoScreen(): ReactNode {
  const form = usePassportForm();
  const sitting = useSitting();
  const [cropping, setCropping] = useState(false);
  const ready = sitting.status === 'ready';

  if (ready && cropping) return <CropScreen sitting={sitting} onDone={() => setCropping(false)} />;
  return (
    <ToolLayout action="Save" onAction={form.start} disabled={!ready || Boolean(problemsOf(form.options).layout)}>
      <InputPicker camera />
      {sitting.status === 'measuring' && (
        <Card style={styles.measuring}>
          <LoadingState label="Finding the face" />
          <Text tone="muted" centered>
            Finding the face…
          </Text>
        </Card>
      )}
      {sitting.status === 'refused' && <Notice tone="error">{sitting.error.message}</Notice>}
      {ready && (
        <>
          <PhotoCard sitting={sitting} onCrop={() => setCropping(true)} />
          <SizeCard form={form} />
          <BackgroundCard form={form} />
          <OutputCard form={form} />
        </>
      )}
      {!ready && <PhotoTips />}
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  measuring: { minHeight: 200 },
});
