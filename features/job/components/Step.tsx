import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen, type ScreenLayoutProps } from '@/components/Screen';

import { useStepBack } from '../hooks/useLeaving';

/** A screen inside the tool, which Done and every way back close. */
export function Step({ onDone, footer, ...screen }: ScreenLayoutProps & { onDone(): void }): ReactNode {
  useStepBack(onDone);
  return (
    <Screen
      {...screen}
      footer={
        <>
          {footer}
          <Button label="Done" onPress={onDone} />
        </>
      }
    />
  );
}
