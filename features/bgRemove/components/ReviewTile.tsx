import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Picture } from '@/components/Picture';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import type { CutoutLook, CutoutPreview } from '@/engine/protocol/cutout';
import { usePreview } from '@/hooks/usePreview';
import { useTheme } from '@/hooks/useTheme';
import { isReady } from '@/services/job/inputs';
import { fitInside } from '@/utils/geometry';

import { useCutout } from '../hooks/useCutout';
import type { Search } from '../hooks/useSubjects';
import { CutoutView, layoutOf } from './CutoutView';

const PIXELS = 420;

function Thumbnail({ cutout, look }: { cutout: CutoutPreview; look: CutoutLook }): ReactNode {
  const layout = layoutOf(cutout, look);
  const { w, h } = fitInside(layout, { width: 100, height: 100 });
  return (
    <View style={[styles.thumbnail, { width: `${w}%`, height: `${h}%` }]}>
      <CutoutView uri={cutout.uri} layout={layout} background={look.background} />
    </View>
  );
}

export function ReviewTile({
  search,
  look,
  onPress,
}: {
  search: Search;
  look: CutoutLook;
  onPress(): void;
}): ReactNode {
  const theme = useTheme();
  const cutout = useCutout(search, PIXELS);
  const fault = cutout.status === 'failed' && cutout.error.message;
  const { name, path } = search.photo;
  const missed = usePreview(fault && isReady(search.photo) ? { path, maxSide: PIXELS } : null).value;
  return (
    <Touchable aria-label={`${name}: ${fault || (cutout.value ? 'cut out' : 'waiting')}`} onPress={onPress}>
      <View
        style={[styles.square, { backgroundColor: fault ? theme.errorTint : theme.well, borderColor: theme.border }]}
      >
        {cutout.status === 'loading' && <ActivityIndicator aria-hidden color={theme.brand} />}
        {cutout.value && <Thumbnail cutout={cutout.value} look={look} />}
        {missed && <Picture uri={missed.uri} contentFit="cover" style={[StyleSheet.absoluteFill, styles.missed]} />}
        {fault && <CircleAlert size={28} color={theme.error} />}
      </View>
      <Text variant="tag" tone="muted" centered numberOfLines={1} ellipsizeMode="middle">
        {name}
      </Text>
      {fault && (
        <Text variant="tag" tone="error" centered>
          {fault}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    overflow: 'hidden',
  },
  missed: { opacity: 0.35 },
  thumbnail: { position: 'absolute' },
});
