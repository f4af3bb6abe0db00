import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadingState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Picture } from '@/components/Picture';
import { Text } from '@/components/Text';
import { FIXED, RADIUS, SPACE } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTheme } from '@/hooks/useTheme';
import { fitInside, turnedSize } from '@/utils/geometry';

import type { Sample } from '../hooks/useSample';

const CONTENT_FIT = { crop: 'cover', pad: 'contain', stretch: 'fill' } as const;

export function SamplePreview({ sample, several }: { sample: Sample; several: boolean }): ReactNode {
  const theme = useTheme();
  const [box, onLayout] = useLayoutSize();
  const { picture, fit, rotation, outcome } = sample;
  if (picture.status === 'failed') return <Notice tone="warning">{picture.error.message}</Notice>;

  const shown = box && outcome && fitInside(outcome, box);
  return (
    <View style={[styles.well, { backgroundColor: theme.well }]}>
      <View onLayout={onLayout} style={styles.box}>
        {shown && picture.value ? (
          <Picture
            uri={picture.value.uri}
            label="Preview"
            contentFit={CONTENT_FIT[fit]}
            style={[
              styles.picture,
              turnedSize({ width: shown.w, height: shown.h }, rotation),
              { transform: [{ rotate: `${rotation}deg` }] },
            ]}
          />
        ) : (
          <LoadingState label="Loading the preview" />
        )}
      </View>
      <Text variant="tag" centered>
        {outcome ? `${several ? 'First image: ' : ''}${outcome.width}×${outcome.height} px` : 'Finding the ink'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: RADIUS.control, padding: SPACE.sm, paddingTop: 12, gap: SPACE.sm },
  box: { height: 120, alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute', backgroundColor: FIXED.white },
});
