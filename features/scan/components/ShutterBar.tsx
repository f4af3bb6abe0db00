import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { COLUMN, FIXED, RADIUS, SPACE } from '@/constants/theme';
import { useInputSources, useJob } from '@/features/job';
import { counted } from '@/utils/words';

import { PageThumbnail } from './PageThumbnail';

function SideButton({ text, children, ...props }: TouchableProps & { text: string }): ReactNode {
  return (
    <Touchable aria-label={text} {...props} style={styles.sideButton}>
      <Text variant="tag" maxFontSizeMultiplier={1.3} style={styles.text}>
        {text}
      </Text>
      {children}
    </Touchable>
  );
}

interface Props {
  shutterOnly: boolean;
  canShoot: boolean;
  shooting: boolean;
  onShoot(): void;
  onGallery(): void;
  onReview(): void;
}

export function ShutterBar({ shutterOnly, canShoot, shooting, onShoot, onGallery, onReview }: Props): ReactNode {
  const { inputs } = useJob();
  const { room } = useInputSources();
  const last = inputs.at(-1);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {!shutterOnly && (
          <SideButton text="Gallery" disabled={shooting || room === 0} onPress={onGallery}>
            <View style={[styles.tile, styles.gallery]}>
              <Images size={22} color={FIXED.white} />
            </View>
          </SideButton>
        )}
      </View>
      <Touchable aria-label="Capture" disabled={!canShoot} onPress={onShoot} style={styles.shutter}>
        <View style={styles.disc}>{shooting && <ActivityIndicator aria-hidden color={FIXED.ink} />}</View>
      </Touchable>
      <View style={styles.side}>
        {!shutterOnly && last && (
          <SideButton
            text="Review"
            aria-label={`Review ${counted(inputs.length, 'page')}`}
            disabled={shooting}
            onPress={onReview}
          >
            <PageThumbnail input={last} number={inputs.length} chosen style={styles.tile} />
          </SideButton>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...COLUMN, flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.md },
  side: { flex: 1, alignItems: 'center' },
  // The text comes first, so that it is read in the order of the button's label.
  sideButton: { flexDirection: 'column-reverse', alignItems: 'center', gap: SPACE.xs },
  text: { color: FIXED.white },
  tile: { width: 52, height: 52 },
  gallery: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: FIXED.glaze,
  },
  shutter: { width: 78, height: 78, borderRadius: 39, borderWidth: 4, borderColor: FIXED.white, padding: SPACE.xs },
  disc: { flex: 1, borderRadius: 31, justifyContent: 'center', backgroundColor: FIXED.white },
});
