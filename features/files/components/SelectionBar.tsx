import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { Panel } from '@/components/Card';
import { useFileActions } from '@/hooks/useFileActions';
import type { OutputFile } from '@/services/library/outputFile';

import { DeleteDialog } from './DeleteDialog';

interface Props {
  shown: OutputFile[];
  selected: OutputFile[];
  onSelect(ids: string[]): void;
  onDeleted(): void;
}

export function SelectionBar({ shown, selected, onSelect, onDeleted }: Props): ReactNode {
  const { share, save } = useFileActions();
  const [deleting, setDeleting] = useState(false);
  const disabled = selected.length === 0;
  const all = !disabled && selected.length === shown.length;
  return (
    <Panel>
      <ActionBar
        actions={[
          {
            label: all ? 'Select none' : 'Select all',
            icon: ListChecks,
            onPress: () => onSelect(all ? [] : shown.map(({ id }) => id)),
          },
          { label: 'Share', icon: Share2, disabled, onPress: () => share(selected) },
          { label: 'Save to device', icon: Download, disabled, onPress: () => save(selected) },
          { label: 'Delete', icon: Trash, disabled, danger: true, onPress: () => setDeleting(true) },
        ]}
      />
      {deleting && <DeleteDialog files={selected} onDeleted={onDeleted} onClose={() => setDeleting(false)} />}
    </Panel>
  );
}
