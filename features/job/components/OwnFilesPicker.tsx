import { xor } from 'es-toolkit';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FileList } from '@/components/FileList';
import { FILE_TYPES } from '@/constants/fileTypes';
import { useFiles } from '@/hooks/useServices';
import type { OutputFile } from '@/services/library/outputFile';
import { counted } from '@/utils/words';

import { useJob } from '../hooks/useJob';
import { takesAll } from '../tool';
import { ListOverlay } from './ListOverlay';

export function OwnFilesPicker({ onClose }: { onClose(): void }): ReactNode {
  const { job, tool } = useJob();
  const usable = useFiles().filter((file) => takesAll(tool, [FILE_TYPES[file.mimeType].kind]));
  const [chosen, setChosen] = useState<OutputFile[]>([]);
  const several = tool.maxInputs > 1;

  const add = (files: OutputFile[]): void => {
    onClose();
    void job.inputs.add(files);
  };

  return (
    <ListOverlay
      title="Pocketfold files"
      line={several ? 'Tap files in the order you want them' : 'Tap the file to use'}
      onClose={onClose}
      footer={
        several &&
        usable.length > 0 && (
          <Button
            label={chosen.length > 0 ? `Add ${counted(chosen.length, 'file')}` : 'Add'}
            disabled={chosen.length === 0}
            onPress={() => add(chosen)}
          />
        )
      }
    >
      <FileList
        numbered
        files={usable}
        selectedIds={several ? chosen.map((file) => file.id) : undefined}
        empty={
          <EmptyState
            icon={Layers}
            title="Nothing here for this tool yet"
            action={{ label: 'Pick from somewhere else', onPress: onClose }}
          />
        }
        onPress={(file) => (several ? setChosen(xor(chosen, [file]).slice(0, job.inputs.room)) : add([file]))}
      />
    </ListOverlay>
  );
}
