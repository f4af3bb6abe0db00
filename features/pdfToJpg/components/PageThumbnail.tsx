import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/Picture';
import { usePreview } from '@/hooks/usePreview';
import { useTheme } from '@/hooks/useTheme';
import { pdfSource, type PdfInput } from '@/services/job/inputs';

const THUMBNAIL_PIXELS = 360;

export function PageThumbnail({ pdf, page }: { pdf: PdfInput; page: number }): ReactNode {
  const theme = useTheme();
  const preview = usePreview({ ...pdfSource(pdf), page, maxSide: THUMBNAIL_PIXELS });
  if (preview.status === 'failed') return <FileX size={28} color={theme.muted} />;
  return <Picture uri={preview.value?.uri} recyclingKey={String(page)} style={styles.picture} />;
}

const styles = StyleSheet.create({
  picture: { width: '100%', height: '100%' },
});
