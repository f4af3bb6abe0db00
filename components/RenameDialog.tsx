import type { ReactNode } from 'react';

import { FILE_TYPES } from '@/constants/fileTypes';
import { useServices } from '@/hooks/useServices';
import type { OutputFile } from '@/services/library/outputFile';
import { stemOf } from '@/utils/names';

import { PromptDialog } from './PromptDialog';

export function RenameDialog({ file, onClose }: { file: OutputFile; onClose(): void }): ReactNode {
  const { library } = useServices();
  return (
    <PromptDialog
      title="Rename file"
      field={{
        label: 'Name',
        suffix: `.${FILE_TYPES[file.mimeType].extension}`,
        selectTextOnFocus: true,
        autoCorrect: false,
      }}
      initial={stemOf(file.name, file.mimeType)}
      action="Rename"
      onSubmit={(name) => library.rename(file, name)}
      onClose={onClose}
    />
  );
}
