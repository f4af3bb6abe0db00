import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/IconBadge';
import { Picture } from '@/components/Picture';
import { usePreview } from '@/hooks/usePreview';
import { useTheme } from '@/hooks/useTheme';
import { isReady, pdfSource, type JobInput } from '@/services/job/inputs';
import type { PreviewRequest } from '@/services/previews';
import type { Rotation } from '@/utils/geometry';

const SIDE = 44;
const PIXELS = 160;

function thumbnailOf(input: JobInput): PreviewRequest | null {
  if (!isReady(input)) return null;
  return input.kind === 'pdf'
    ? { ...pdfSource(input), page: 1, maxSide: PIXELS }
    : { path: input.path, maxSide: PIXELS };
}

export function InputThumbnail({ input, rotation }: { input: JobInput; rotation: Rotation }): ReactNode {
  const theme = useTheme();
  const preview = usePreview(thumbnailOf(input));
  if (input.status === 'locked') return <IconBadge icon={Lock} size={SIDE} tone="warning" />;
  if (input.status === 'refused') return <IconBadge icon={FileX} size={SIDE} tone="error" />;
  return (
    <View style={[styles.frame, { backgroundColor: theme.well }]}>
      <Picture uri={preview.value?.uri} style={[styles.picture, { transform: [{ rotate: `${rotation}deg` }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIDE, height: SIDE, borderRadius: 8, padding: 2, overflow: 'hidden' },
  picture: { flex: 1 },
});
