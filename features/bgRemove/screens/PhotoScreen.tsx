import ImageMinus from 'lucide-react-native/icons/image-minus';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useState, type ReactNode } from 'react';

import { ActionBar, type Action } from '@/components/ActionBar';
import { EmptyState } from '@/components/EmptyState';
import { useJob } from '@/features/job';
import { usePreview } from '@/hooks/usePreview';
import { isReady } from '@/services/job/inputs';

import { Comparison } from '../components/Comparison';
import { useCutout } from '../hooks/useCutout';
import type { Search } from '../hooks/useSubjects';
import type { BgRemoveOptions } from '../services/options';
import { fitsBesideModel, isMiss } from '../services/subjects';
import { TouchUpScreen } from './TouchUpScreen';

const PIXELS = 1600;
const ADVICE = 'Try a photo where one person, animal or thing stands out from what is behind it.';

interface Props {
  search: Search;
  onAddMore?: () => void;
  /** Puts the photo and its actions on a screen. */
  children(photo: ReactNode): ReactNode;
}

/** One photo before and after, and the brush that it leads to. */
export function PhotoScreen({ search, onAddMore, children }: Props): ReactNode {
  const { job, ready, options } = useJob<BgRemoveOptions, 'image'>();
  const [touchingUp, setTouchingUp] = useState(false);
  const { photo, subject, retry } = search;
  const cutout = useCutout(search, PIXELS);
  // A very large photo shows only once the search has made its small copy.
  const source = ready.find((each) => each === photo && fitsBesideModel([each])) ?? subject.value;
  const originalUri = usePreview(source ? { path: source.path, maxSide: PIXELS } : null).value?.uri;
  const dismiss = { label: onAddMore ? 'Change photo' : 'Leave out', onPress: () => job.inputs.remove(photo.id) };

  if (cutout.status === 'failed') {
    const { error } = cutout;
    const final = isMiss(error) || !isReady(photo);
    return children(
      <EmptyState
        icon={ScanSearch}
        tone="warning"
        title={error.message}
        line={error.code === 'noSubject' ? ADVICE : undefined}
        action={final ? dismiss : { label: 'Try again', onPress: retry }}
      />,
    );
  }

  if (touchingUp && cutout.value) {
    return (
      <TouchUpScreen
        photo={photo}
        cutout={cutout.value}
        originalUri={originalUri}
        onDone={() => setTouchingUp(false)}
      />
    );
  }

  const actions: Action[] = [
    { label: 'Touch up', icon: Paintbrush, disabled: !cutout.value, onPress: () => setTouchingUp(true) },
    ...(onAddMore ? [{ label: 'Apply to more photos', icon: ImagePlus, onPress: onAddMore }] : []),
    { ...dismiss, icon: ImageMinus },
  ];
  return children(
    <>
      <Comparison originalUri={originalUri} cutout={cutout.value} look={options} />
      <ActionBar actions={actions} />
    </>,
  );
}
