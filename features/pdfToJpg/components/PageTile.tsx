import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@/components/Picture';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePreview } from '@/hooks/usePreview';
import { useTheme } from '@/hooks/useTheme';
import { pdfSource, type PdfInput } from '@/services/job/inputs';

export const TILE_MARGIN = 5;
const THUMBNAIL_PIXELS = 360;

interface Props {
  pdf: PdfInput;
  page: number;
  selected: boolean;
  onPress(): void;
}

export function PageTile({ pdf, page, selected, onPress }: Props): ReactNode {
  const theme = useTheme();
  const preview = usePreview({ ...pdfSource(pdf), page, maxSide: THUMBNAIL_PIXELS });
  const tick = selected
    ? { backgroundColor: theme.brand, borderColor: theme.brand }
    : { backgroundColor: theme.card, borderColor: theme.outline };
  return (
    <Touchable
      role="checkbox"
      aria-label={`Page ${page}`}
      aria-checked={selected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, { backgroundColor: theme.well, borderColor: selected ? theme.brand : theme.well }]}>
        {preview.status === 'failed' ? (
          <FileX size={28} color={theme.muted} />
        ) : (
          <Picture uri={preview.value?.uri} recyclingKey={String(page)} style={styles.picture} />
        )}
        <View style={[styles.tick, tick]}>{selected && <Check size={14} strokeWidth={3} color={theme.onBrand} />}</View>
      </View>
      <Text variant="tag" tone={selected ? 'brand' : 'muted'} centered>
        {page}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: TILE_MARGIN, gap: SPACE.xs },
  frame: {
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 5,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  picture: { width: '100%', height: '100%' },
  tick: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1.5,
  },
});
