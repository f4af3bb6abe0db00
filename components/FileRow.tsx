import { format } from 'date-fns/format';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileText from 'lucide-react-native/icons/file-text';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FILE_TYPES } from '@/constants/fileTypes';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { OutputFile } from '@/services/library/outputFile';
import { formatBytes } from '@/utils/sizes';

import { IconBadge } from './IconBadge';
import { Picture } from './Picture';
import { Text } from './Text';
import { Titled } from './Titled';
import { Touchable } from './Touchable';

const THUMBNAIL = 38;

interface Props {
  file: OutputFile;
  /** Given only while files are being selected. */
  selected?: boolean;
  /** Among the selected files, from 0. */
  position?: number;
  onPress(): void;
  onLongPress?(): void;
}

function Thumbnail({ file }: { file: OutputFile }): ReactNode {
  const { storage } = useServices().device;
  const theme = useTheme();
  const { kind } = FILE_TYPES[file.mimeType];
  if (kind === 'pdf') return <IconBadge icon={FileText} size={THUMBNAIL} tone="pdf" />;
  if (kind === 'text') return <IconBadge icon={Type} size={THUMBNAIL} />;
  return (
    <Picture
      uri={storage.uri(file.path)}
      recyclingKey={file.id}
      contentFit="cover"
      style={[styles.picture, { backgroundColor: theme.imageTint, borderColor: theme.border }]}
    />
  );
}

export function FileRow({ file, selected, position, ...handlers }: Props): ReactNode {
  const theme = useTheme();
  const selecting = selected !== undefined;
  const Mark = selecting ? (selected ? CircleCheck : Circle) : ChevronRight;
  return (
    <Touchable role={selecting ? 'checkbox' : 'button'} aria-checked={selected} style={styles.row} {...handlers}>
      <Thumbnail file={file} />
      <Titled
        isFileName
        title={file.name}
        line={`${formatBytes(file.sizeBytes)} · ${format(file.createdAt, 'd MMM yyyy, HH:mm')}`}
      />
      {selected && position !== undefined && (
        <Text variant="label" tone="brand">
          {position + 1}
        </Text>
      )}
      <Mark size={selecting ? 22 : 18} color={selected ? theme.brand : theme.muted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12, paddingVertical: 10 },
  picture: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: 10, borderWidth: StyleSheet.hairlineWidth },
});
