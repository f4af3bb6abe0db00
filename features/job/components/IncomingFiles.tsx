import { StackActions } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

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

  useEffect(
    () => device.onIncomingFiles((files) => void attempt(() => receiveFiles(device.storage, files)).then(setReceived)),
    [device, attempt],
  );

  if (!received) return null;
  const { sources, kinds, folder } = received;
  return (
    <ToolSheet
      title={`Open ${sources.length === 1 ? sources[0].name : counted(sources.length, 'file')} in`}
      kinds={kinds}
      onChoose={(toolId) => {
        setReceived(undefined);
        navigation.dispatch(StackActions.push('Tool', { toolId, sources }));
      }}
      onClose={() => {
        setReceived(undefined);
        void attempt(() => device.storage.remove(folder));
      }}
    />
  );
}
