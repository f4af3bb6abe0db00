import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import { receiveFiles, type ReceivedFiles } from '@/services/job/receiveFiles';
import { counted } from '@/utils/words';

import { ToolSheet } from './ToolSheet';

/** Offers the tools that take the files which another app has shared or opened with this one. */
export function IncomingFiles(): ReactNode {
  const navigation = useAppNavigation();
  const { device } = useServices();
  const { attempt } = useFeedback();
  const [received, setReceived] = useState<ReceivedFiles>();

  /** Deletes the copies of files that no tool was chosen for. */
  const replaceOffer = (next: ReceivedFiles | undefined): void => {
    if (received) void attempt(() => device.storage.remove(received.folder));
    setReceived(next);
  };
  const onReceived = useEffectEvent(replaceOffer);

  useEffect(
    () => device.onIncomingFiles(async (files) => onReceived(await attempt(() => receiveFiles(device.storage, files)))),
    [device, attempt],
  );

  if (!received) return null;
  const { sources, kinds } = received;
  return (
    <ToolSheet
      title={`Open ${sources.length === 1 ? sources[0].name : counted(sources.length, 'file')} in`}
      kinds={kinds}
      onChoose={(toolId) => {
        setReceived(undefined);
        navigation.dispatch(StackActions.push('Tool', { toolId, sources }));
      }}
      onClose={() => replaceOffer(undefined)}
    />
  );
}
