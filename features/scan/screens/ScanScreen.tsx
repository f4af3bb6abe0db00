import { useState, type ReactNode } from 'react';

import { useJob, useStepBack } from '@/features/job';

import { useCornerSearch } from '../hooks/useCornerSearch';
import { CameraScreen } from './CameraScreen';
import { CornersScreen } from './CornersScreen';
import { OrderScreen } from './OrderScreen';
import { PagesScreen, type Step } from './PagesScreen';
import { SaveScreen } from './SaveScreen';

function StepBack({ onBack }: { onBack(): void }): null {
  useStepBack(onBack);
  return null;
}

/** Starts at the camera. Once there are pages, every other step opens from them and goes back to them. */
export function ScanScreen(): ReactNode {
  const { inputs } = useJob();
  const [step, setStep] = useState<Step | undefined>(inputs.length > 0 ? undefined : 'camera');
  const [shownId, setShownId] = useState<string>();
  const shown = inputs.find(({ id }) => id === shownId) ?? inputs.at(0);
  useCornerSearch(shown?.id);

  const close = (): void => setStep(undefined);
  const review = (id: string | undefined): void => {
    if (id) setShownId(id);
    close();
  };

  function content(): ReactNode {
    if (!shown || step === 'camera') return <CameraScreen onReview={review} />;
    switch (step) {
      case 'retake':
        return <CameraScreen replacedId={shown.id} onReview={review} />;
      case 'corners':
        return <CornersScreen input={shown} onDone={close} />;
      case 'order':
        return <OrderScreen chosen={shown} onChoose={setShownId} onDone={close} />;
      case 'save':
        return <SaveScreen />;
      default:
        return <PagesScreen shown={shown} onShow={setShownId} onOpen={setStep} />;
    }
  }

  return (
    <>
      {shown && step && <StepBack onBack={close} />}
      {content()}
    </>
  );
}
