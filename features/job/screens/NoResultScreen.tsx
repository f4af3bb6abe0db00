import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { MESSAGES } from '@/constants/messages';
import { isTemporary } from '@/utils/errors';

import { ResultHeadline } from '../components/ResultHeadline';
import { useJob } from '../hooks/useJob';

/** A job that failed, was cancelled, or whose outputs have since been deleted. */
export function NoResultScreen(): ReactNode {
  const { job, tool } = useJob();
  const { state, error } = job.record;
  const title = error ? 'That didn’t work' : state === 'cancelled' ? MESSAGES.cancelled : 'Deleted';
  const worthRetrying = error !== null && isTemporary(error);
  return (
    <Screen
      title="Result"
      line={tool.title}
      footer={
        <>
          <Button
            look={worthRetrying ? 'secondary' : 'primary'}
            label="Adjust"
            icon={SlidersHorizontal}
            onPress={() => job.adjust()}
          />
          {worthRetrying && <Button label="Try again" onPress={() => job.runAgain()} />}
        </>
      }
    >
      <ResultHeadline icon={error ? CircleAlert : Ban} tone={error ? 'error' : 'warning'} title={title}>
        <Text tone="muted" role="alert" centered>
          {error?.message ?? 'No file was kept. Your inputs and options are still here.'}
        </Text>
      </ResultHeadline>
    </Screen>
  );
}
