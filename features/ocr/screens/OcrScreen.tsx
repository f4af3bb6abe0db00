import type { ReactNode } from 'react';

import { CropStep } from '../components/CropStep';
import { NoTextStep } from '../components/NoTextStep';
import { PickStep } from '../components/PickStep';
import { TextStep } from '../components/TextStep';
import { useRecognition } from '../hooks/useRecognition';

export function OcrScreen(): ReactNode {
  const recognition = useRecognition();
  const { step, goTo } = recognition;
  const back = (): void => goTo({ name: 'pick' });
  switch (step.name) {
    case 'crop':
      return <CropStep input={step.input} onBack={back} />;
    case 'text':
      return <TextStep onBack={back} />;
    case 'noText':
      return <NoTextStep onBack={back} />;
    default:
      return <PickStep {...recognition} />;
  }
}
