import { sumBy } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Panel } from '@/components/Card';
import { Hairline } from '@/components/Hairline';
import { RenameDialog } from '@/components/RenameDialog';
import { Titled } from '@/components/Titled';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { OutputFile } from '@/services/library/outputFile';
import { describeFile } from '@/utils/describeFile';
import { formatBytes } from '@/utils/sizes';
import { counted } from '@/utils/words';

const SHOWN = 3;

/** The first outputs by name and size. Tapping one renames it. */
export function ResultFiles({ outputs, onShowAll }: { outputs: OutputFile[]; onShowAll(): void }): ReactNode {
  const theme = useTheme();
  const [renaming, setRenaming] = useState<OutputFile>();
  const total = formatBytes(sumBy(outputs, (file) => file.sizeBytes));
  return (
    <Panel>
      {outputs.slice(0, SHOWN).map((file, index) => (
        <Fragment key={file.id}>
          {index > 0 && <Hairline />}
          <Touchable
            aria-label={`Rename ${file.name}, ${describeFile(file)}`}
            onPress={() => setRenaming(file)}
            style={styles.row}
          >
            <Titled isFileName title={file.name} line={describeFile(file)} />
            <Pencil size={18} color={theme.brand} />
          </Touchable>
        </Fragment>
      ))}
      {outputs.length > SHOWN && (
        <>
          <Hairline />
          <Button look="plain" label={`See all ${counted(outputs.length, 'file')} · ${total}`} onPress={onShowAll} />
        </>
      )}
      {renaming && <RenameDialog file={renaming} onClose={() => setRenaming(undefined)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: 12 },
});
