import { xor } from 'es-toolkit';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Choice, type Option } from '@/components/Choice';
import { EmptyState } from '@/components/EmptyState';
import { FileList } from '@/components/FileList';
import { TabScreen } from '@/components/TabScreen';
import type { FileKind } from '@/constants/fileTypes';
import { MESSAGES } from '@/constants/messages';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFiles } from '@/hooks/useServices';
import type { OutputFile } from '@/services/library/outputFile';

import { FileMenu } from '../components/FileMenu';
import { SearchField } from '../components/SearchField';
import { SelectionBar } from '../components/SelectionBar';
import { findFiles } from '../services/findFiles';

const KINDS: Option<FileKind | null>[] = [
  { value: null, label: 'All' },
  { value: 'pdf', label: 'PDF' },
  { value: 'image', label: 'Image' },
  { value: 'text', label: 'Text' },
];

const NO_FILTER: { kind: FileKind | null; query: string } = { kind: null, query: '' };

export function FilesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const files = useFiles();
  const [{ kind, query }, setFilter] = useState(NO_FILTER);
  const [selectedIds, setSelectedIds] = useState<string[]>();
  const [menuFile, setMenuFile] = useState<OutputFile>();

  const shown = useMemo(() => findFiles(files, kind, query), [files, kind, query]);
  // A file that the filter hides is never shared or deleted unseen.
  const selectedSet = new Set(selectedIds);
  const selected = shown.filter((file) => selectedSet.has(file.id));

  return (
    <TabScreen
      scrolls={false}
      title={selectedIds ? `${selected.length} selected` : 'Files'}
      line={selectedIds && query ? `Among those that match “${query}”` : undefined}
      headerEnd={
        (files.length > 0 || selectedIds) && (
          <Button
            look="secondary"
            label={selectedIds ? 'Done' : 'Select'}
            onPress={() => setSelectedIds(selectedIds ? undefined : [])}
          />
        )
      }
      headerContent={
        !selectedIds && <SearchField value={query} onChange={(typed) => setFilter({ kind, query: typed })} />
      }
    >
      <Choice
        hideLabel
        pinned
        label="File type"
        options={KINDS}
        value={kind}
        onChange={(chosen) => setFilter({ kind: chosen, query })}
      />
      <FileList
        files={shown}
        selectedIds={selectedIds}
        onPress={({ id }) =>
          selectedIds ? setSelectedIds(xor(selectedIds, [id])) : navigation.navigate('FileDetail', { fileId: id })
        }
        onLongPress={selectedIds ? undefined : setMenuFile}
        empty={
          files.length === 0 ? (
            <EmptyState
              icon={FolderOpen}
              title={MESSAGES.noFiles}
              action={{ label: 'See the tools', onPress: () => navigation.navigate('Tabs', { screen: 'Home' }) }}
            />
          ) : (
            <EmptyState
              icon={SearchX}
              title="No files match"
              action={{ label: 'Show all files', onPress: () => setFilter(NO_FILTER) }}
            />
          )
        }
      />
      {selectedIds && (
        <SelectionBar
          shown={shown}
          selected={selected}
          onSelect={setSelectedIds}
          onDeleted={() => setSelectedIds(undefined)}
        />
      )}
      {menuFile && <FileMenu file={menuFile} onClose={() => setMenuFile(undefined)} />}
    </TabScreen>
  );
}
