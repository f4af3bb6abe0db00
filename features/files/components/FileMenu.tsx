import { delay } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { MenuRow } from '@/components/MenuRow';
import { RenameDialog } from '@/components/RenameDialog';
import { Sheet } from '@/components/Sheet';
import { useFileActions } from '@/hooks/useFileActions';
import type { OutputFile } from '@/services/library/outputFile';

import { DeleteDialog } from './DeleteDialog';

// iOS leaves a modal stuck on screen if it closes under a share sheet, so the menu goes first.
const CLOSING_MS = 200;

/** What a long press on a file opens. */
export function FileMenu({ file, onClose }: { file: OutputFile; onClose(): void }): ReactNode {
  const { share } = useFileActions();
  const [chosen, setChosen] = useState<'rename' | 'delete'>();
  const closeAndShare = async (): Promise<void> => {
    onClose();
    await delay(CLOSING_MS);
    await share([file]);
  };

  if (chosen === 'rename') return <RenameDialog file={file} onClose={onClose} />;
  if (chosen === 'delete') return <DeleteDialog files={[file]} onClose={onClose} />;
  return (
    <Sheet title={file.name} onClose={onClose}>
      <MenuRow label="Rename" icon={Pencil} onPress={() => setChosen('rename')} />
      <MenuRow label="Share" icon={Share2} onPress={closeAndShare} />
      <MenuRow danger label="Delete" icon={Trash} onPress={() => setChosen('delete')} />
    </Sheet>
  );
}
