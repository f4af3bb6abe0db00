import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { SPACE } from '@/constants/theme';
import { Step, useJob } from '@/features/job';
import type { ImageInput } from '@/services/job/inputs';
import { WHOLE } from '@/utils/geometry';

import { isCropped } from '../services/crop';
import type { OcrOptions } from '../services/options';
import { CropFrame } from './CropFrame';
import { CroppedPicture } from './CroppedPicture';
import { EdgeButtons } from './EdgeButtons';

export function CropStep({ input, onBack }: { input: ImageInput; onBack(): void }): ReactNode {
  const { options, setOptions } = useJob<OcrOptions>();
  const [crop, setCrop] = useState(options.crops[input.id] ?? WHOLE);
  const finish = (): void => {
    setOptions(({ crops }) => ({ crops: { ...crops, [input.id]: isCropped(crop) ? crop : undefined } }));
    onBack();
  };

  return (
    <Step
      title="Crop"
      line="Frame the text that you want"
      scrolls={false}
      headerEnd={<Button look="plain" label="Reset" disabled={!isCropped(crop)} onPress={() => setCrop(WHOLE)} />}
      footer={<EdgeButtons onChange={setCrop} />}
      onDone={finish}
    >
      <CroppedPicture input={input} crop={crop} maxSide={1600} inset={SPACE.xl} style={styles.stage}>
        {(place) => <CropFrame crop={crop} place={place} onChange={setCrop} />}
      </CroppedPicture>
    </Step>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
