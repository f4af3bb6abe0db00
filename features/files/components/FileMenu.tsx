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

/** What a long press on a file opens. */
export function FileMenu({ file, onClose }: { file: OutputFile; onClose(): void }): ReactNode {
  const { share } = useFileActions();
  const [chosen, setChosen] = useState<'rename' | 'delete'>();
  if (chosen === 'rename') return <RenameDialog file={file} onClose={onClose} />;
  if (chosen === 'delete') return <DeleteDialog files={[file]} onClose={onClose} />;
  return (
    <Sheet title={file.name} onClose={onClose}>
      <MenuRow label="Rename" icon={Pencil} onPress={() => setChosen('rename')} />
      {/* iOS presents the share sheet from this one, so this one has to outlast it. */}
      <MenuRow label="Share" icon={Share2} onPress={() => share([file]).then(onClose)} />
      <MenuRow danger label="Delete" icon={Trash} onPress={() => setChosen('delete')} />
    </Sheet>
  );
}
