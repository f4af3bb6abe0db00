import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { usePreview } from '@/hooks/usePreview';
import { useTheme } from '@/hooks/useTheme';
import type { OutputFile } from '@/services/library/outputFile';

import { LoadingState } from './EmptyState';
import { Picture } from './Picture';

const PREVIEW_SIDE = 800;

/** A finished picture, so that Result shows what is about to be shared. */
export function OutputPicture({ file }: { file: OutputFile }): ReactNode {
  const theme = useTheme();
  const preview = usePreview({ path: file.path, maxSide: PREVIEW_SIDE });
  if (preview.status === 'failed') return null;
  return (
    <View style={[styles.well, { backgroundColor: theme.well }]}>
      {preview.value ? (
        <Picture uri={preview.value.uri} label={`Preview of ${file.name}`} style={styles.picture} />
      ) : (
        <LoadingState label="Loading the preview" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { height: 204, borderRadius: RADIUS.card, padding: 12 },
  picture: { flex: 1 },
});
