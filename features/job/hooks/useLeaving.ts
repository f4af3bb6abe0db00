import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, useState, type Dispatch, type SetStateAction } from 'react';
import { useStore } from 'zustand';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { hasEnded, type Job } from '@/services/job/Job';

type SetSteps = Dispatch<SetStateAction<(() => void)[]>>;

export const StepsContext = createContext<SetSteps>(() => {});

/** While the calling component is mounted, every way back (arrow, button, swipe) calls `onBack` and stays in the tool. */
export function useStepBack(onBack: () => void): void {
  const setSteps = use(StepsContext);
  const stepBack = useEffectEvent(onBack);
  useEffect(() => {
    const step = (): void => stepBack();
    setSteps((steps) => [...steps, step]);
    return () => setSteps((steps) => steps.filter((other) => other !== step));
  }, [setSteps]);
}

interface Leaving {
  setSteps: SetSteps;
  /** Set while the user is asked about unsaved work. */
  question: { leave(discard: boolean): void; stay(): void } | undefined;
}

/** Going back cancels running work, then closes a step, then asks about unsaved work, and only then leaves. */
export function useLeaving(job: Job): Leaving {
  const navigation = useAppNavigation();
  const [steps, setSteps] = useState<(() => void)[]>([]);
  const [held, setHeld] = useState<NavigationAction>();
  const busy = useStore(job.store, (record) => record.activity !== null);
  const ended = useStore(job.store, (record) => hasEnded(record.state));
  const unsavedOptions = useStore(job.store, () => job.hasUnsavedWork);
  const unsavedInputs = useStore(job.inputs.store, () => job.hasUnsavedWork);
  const step = ended ? undefined : steps.at(-1);

  usePreventRemove(busy || Boolean(step) || unsavedOptions || unsavedInputs, ({ data }) => {
    if (busy) job.cancel();
    else if (step) step();
    else setHeld(data.action);
  });

  return {
    setSteps,
    question: held && {
      stay: () => setHeld(undefined),
      leave: (discard) => {
        setHeld(undefined);
        navigation.dispatch(held);
        void job.close({ discard });
      },
    },
  };
}
