import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { ToolLayout, useJob } from '@/features/job';
import type { JobInput } from '@/services/job/inputs';

import { PageGrid } from '../components/PageGrid';

interface Props {
  chosen: JobInput;
  onChoose(id: string): void;
  onDone(): void;
}

export function OrderScreen({ chosen, onChoose, onDone }: Props): ReactNode {
  const { job, inputs } = useJob();
  const index = inputs.indexOf(chosen);
  const move = (id: string, toIndex: number): void => {
    onChoose(id);
    job.inputs.move(id, toIndex);
  };
  const actions = [
    { label: 'Earlier', icon: ArrowLeft, disabled: index === 0, onPress: () => move(chosen.id, index - 1) },
    {
      label: 'Later',
      icon: ArrowRight,
      disabled: index === inputs.length - 1,
      onPress: () => move(chosen.id, index + 1),
    },
  ];
  return (
    <ToolLayout
      title="Reorder"
      line="Hold one to drag it"
      action="Done"
      onAction={onDone}
      footer={<ActionBar actions={actions} />}
    >
      <PageGrid chosenId={chosen.id} onChoose={onChoose} onMove={move} />
    </ToolLayout>
  );
}
