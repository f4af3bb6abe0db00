import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { OutputFile } from '@/services/library/outputFile';

import { Panel } from './Card';
import { FileRow } from './FileRow';
import { Hairline } from './Hairline';

interface Props {
  files: OutputFile[];
  /** Given only while files are being selected. */
  selectedIds?: string[];
  /** Shows the order in which they were selected. */
  numbered?: boolean;
  empty?: ReactElement;
  onPress(file: OutputFile): void;
  onLongPress?(file: OutputFile): void;
}

/** Fills its parent, and draws only the rows in view. */
export function FileList({ files, selectedIds, numbered, empty, onPress, onLongPress }: Props): ReactNode {
  return (
    <Panel style={styles.fill}>
      <FlashList
        data={files}
        extraData={selectedIds}
        keyExtractor={(file) => file.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // A new file at the top must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={empty}
        contentContainerStyle={files.length === 0 ? styles.empty : undefined}
        renderItem={({ item }) => (
          <FileRow
            file={item}
            selected={selectedIds?.includes(item.id)}
            position={numbered ? selectedIds?.indexOf(item.id) : undefined}
            onPress={() => onPress(item)}
            onLongPress={onLongPress && (() => onLongPress(item))}
          />
        )}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { flexGrow: 1 },
});
