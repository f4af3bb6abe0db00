import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Picture } from '@/components/Picture';
import { Text } from '@/components/Text';
import { FIXED, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { JobInput } from '@/services/job/inputs';

import { usePagePreview } from '../hooks/usePagePreview';

interface Props {
  input: JobInput;
  number: number;
  chosen?: boolean;
  /** Gives it its size. */
  style: StyleProp<ViewStyle>;
}

export function PageThumbnail({ input, number, chosen, style }: Props): ReactNode {
  const theme = useTheme();
  const preview = usePagePreview(input, 'thumbnail');
  return (
    <View
      style={[styles.frame, { backgroundColor: theme.well, borderColor: chosen ? theme.brand : theme.border }, style]}
    >
      {preview.status === 'loading' && <ActivityIndicator aria-hidden color={theme.muted} />}
      {preview.status === 'failed' && <FileX size={22} color={theme.error} />}
      {preview.value && <Picture uri={preview.value.uri} style={styles.picture} />}
      <View style={[styles.badge, chosen && styles.chosenBadge]}>
        <Text variant="tag" centered maxFontSizeMultiplier={1.2} style={styles.number}>
          {number}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 2,
    overflow: 'hidden',
  },
  picture: { position: 'absolute', top: 3, right: 3, bottom: 3, left: 3 },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderTopLeftRadius: 8,
    backgroundColor: FIXED.ink,
  },
  chosenBadge: { backgroundColor: FIXED.indigo },
  number: { color: FIXED.white },
});
