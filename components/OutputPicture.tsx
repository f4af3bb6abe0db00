import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { usePreview } from '@/hooks/usePreview';
import { useTheme } from '@/hooks/useTheme';
import type { OutputFile } from '@/services/library/outputFile';

import { Picture } from './Picture';

const PREVIEW_SIDE = 800;

/** A finished picture, so that Result shows what is about to be shared. */
export function OutputPicture({ file }: { file: OutputFile }): ReactNode {
  const preview = usePreview({ path: file.path, maxSide: PREVIEW_SIDE });
  return (
    <View style={[styles.well, { backgroundColor: useTheme().well }]}>
      <Picture uri={preview.value?.uri} label={`Preview of ${file.name}`} style={styles.picture} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: RADIUS.card, padding: 12 },
  picture: { height: 180 },
});
