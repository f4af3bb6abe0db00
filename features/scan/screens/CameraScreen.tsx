import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState, LoadingState } from '@/components/EmptyState';
import { PermissionNeeded } from '@/components/PermissionNeeded';
import { Screen } from '@/components/Screen';
import { useInputSources, useJob } from '@/features/job';

import { Capture } from '../components/Capture';
import { useCameraAccess } from '../hooks/useCameraAccess';

interface Props {
  /** The page that is being retaken. */
  replacedId?: string;
  /** Leaves for the pages, at the first new one. */
  onReview(id: string | undefined): void;
}

/** The camera, or why there is none. Photos from the gallery work either way. */
export function CameraScreen({ replacedId, onReview }: Props): ReactNode {
  const { tool } = useJob();
  const { gallery } = useInputSources();
  const access = useCameraAccess();
  const [broken, setBroken] = useState(false);
  const [picking, setPicking] = useState(false);

  const pick = async (): Promise<void> => {
    setPicking(true);
    const [first] = (await gallery()) ?? [];
    setPicking(false);
    if (first) onReview(first.id);
  };

  if (access === 'granted' && !broken && !picking) {
    return <Capture replacedId={replacedId} onReview={onReview} onGallery={pick} onBroken={() => setBroken(true)} />;
  }
  const waiting = picking || access === 'asking';
  return (
    <Screen
      title={tool.title}
      line={tool.line}
      footer={!replacedId && !waiting && <Button label="Scan photos from the gallery" icon={Images} onPress={pick} />}
    >
      {waiting && <LoadingState label={picking ? 'Opening photos' : 'Opening the camera'} />}
      {!waiting && access === 'denied' && <PermissionNeeded permission="camera" />}
      {!waiting && access === 'granted' && (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title="The camera didn’t start"
          line="Close any other app that is using it."
          action={{ label: 'Try again', onPress: () => setBroken(false) }}
        />
      )}
    </Screen>
  );
}
