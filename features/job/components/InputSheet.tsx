import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { MenuRow } from '@/components/MenuRow';
import { Sheet } from '@/components/Sheet';
import type { JobInput } from '@/services/job/inputs';

import { useJob } from '../hooks/useJob';

/** Buttons for what dragging does. */
export function InputSheet({ input, onClose }: { input: JobInput; onClose(): void }): ReactNode {
  const { job, inputs } = useJob();
  const index = inputs.findIndex(({ id }) => id === input.id);
  const last = inputs.length - 1;
  const moves = [
    { label: 'Move to start', icon: ArrowUpToLine, to: 0, possible: index > 1 },
    { label: 'Move up', icon: ArrowUp, to: index - 1, possible: index > 0 },
    { label: 'Move down', icon: ArrowDown, to: index + 1, possible: index < last },
    { label: 'Move to end', icon: ArrowDownToLine, to: last, possible: index < last - 1 },
  ].filter((move) => move.possible);
  const closing = (action: () => void) => (): void => {
    onClose();
    action();
  };
  return (
    <Sheet title={input.name} onClose={onClose}>
      {moves.map(({ label, icon, to }) => (
        <MenuRow key={label} label={label} icon={icon} onPress={closing(() => job.inputs.move(input.id, to))} />
      ))}
      <MenuRow danger label="Remove from list" icon={X} onPress={closing(() => job.inputs.remove(input.id))} />
    </Sheet>
  );
}
