import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { IconButton } from '@/components/IconButton';
import { RenameDialog } from '@/components/RenameDialog';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { FILE_TYPES } from '@/constants/fileTypes';
import { ToolSheet, useTools } from '@/features/job';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useFileActions } from '@/hooks/useFileActions';
import { useFiles } from '@/hooks/useServices';
import { describeFile } from '@/utils/describeFile';

import { DeleteDialog } from '../components/DeleteDialog';
import { ImageContent } from '../components/ImageContent';
import { PdfContent } from '../components/PdfContent';
import { TextContent } from '../components/TextContent';

const CONTENT = { pdf: PdfContent, image: ImageContent, text: TextContent };

export function FileDetailScreen({ route, navigation }: ScreenProps<'FileDetail'>): ReactNode {
  const file = useFiles().find(({ id }) => id === route.params.fileId);
  const maker = useTools().find(({ id }) => id === file?.sourceTool);
  const { share, save, openWith } = useFileActions();
  const [asking, setAsking] = useState<'rename' | 'delete' | 'tool'>();
  if (!file) return <Screen title="Deleted" />;

  const { kind } = FILE_TYPES[file.mimeType];
  const Content = CONTENT[kind];
  const close = (): void => setAsking(undefined);
  // A delete may wait for a save, and the user may have moved on by then.
  const leave = (): void => void (navigation.isFocused() && navigation.goBack());

  return (
    <Screen
      scrolls={false}
      title={file.name}
      headerEnd={
        kind !== 'text' && (
          <IconButton label="Use in another tool" icon={LayoutGrid} onPress={() => setAsking('tool')} />
        )
      }
      footer={
        <>
          <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={1.3}>
            {describeFile(file) + (maker ? ` · Made with ${maker.title}` : '')}
          </Text>
          <ActionBar
            actions={[
              { label: 'Share', icon: Share2, onPress: () => share([file]) },
              { label: 'Open with', icon: ExternalLink, onPress: () => openWith(file) },
              { label: 'Save to device', icon: Download, onPress: () => save([file]) },
              { label: 'Rename', icon: Pencil, onPress: () => setAsking('rename') },
              { label: 'Delete', icon: Trash, danger: true, onPress: () => setAsking('delete') },
            ]}
          />
        </>
      }
    >
      <Content file={file} />
      {asking === 'rename' && <RenameDialog file={file} onClose={close} />}
      {asking === 'delete' && <DeleteDialog files={[file]} onDeleted={leave} onClose={close} />}
      {asking === 'tool' && (
        <ToolSheet
          title="Use in another tool"
          kinds={[kind]}
          onChoose={(toolId) => {
            close();
            navigation.push('Tool', { toolId, sources: [{ name: file.name, path: file.path }] });
          }}
          onClose={close}
        />
      )}
    </Screen>
  );
}
