import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Picture } from '@/components/Picture';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { FIXED, RADIUS, SPACE } from '@/constants/theme';
import type { CutoutLook, CutoutPreview } from '@/engine/protocol/cutout';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTheme } from '@/hooks/useTheme';

import { BeforeAfter } from './BeforeAfter';
import { CutoutView, layoutOf } from './CutoutView';

interface Props {
  originalUri: string | undefined;
  /** Undefined while the subject is being found. */
  cutout: CutoutPreview | undefined;
  look: CutoutLook;
}

/** A photo before and after. It takes whatever height the screen has to spare. */
export function Comparison({ originalUri, cutout, look }: Props): ReactNode {
  const theme = useTheme();
  const minHeight = 0.38 * useWindowDimensions().height;
  const [view, onLayout] = useLayoutSize();
  const layout = cutout && layoutOf(cutout, look);
  return (
    <View onLayout={onLayout} style={[styles.well, { minHeight, backgroundColor: theme.well }]}>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>
        {layout && view ? (
          <BeforeAfter
            view={view}
            shape={layout}
            before={<CutoutView uri={originalUri} layout={layout} background={theme.well} label="Original photo" />}
            after={<CutoutView uri={cutout.uri} layout={layout} background={look.background} label="Cut-out" />}
          />
        ) : (
          <>
            <Picture uri={originalUri} style={StyleSheet.absoluteFill} />
            <Row style={styles.waiting}>
              <ActivityIndicator aria-hidden color={FIXED.white} />
              <Text variant="label" style={styles.waitingText}>
                Finding the subject…
              </Text>
            </Row>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  well: { flexGrow: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  waiting: { margin: SPACE.md, padding: 12, borderRadius: RADIUS.control, backgroundColor: FIXED.scrim },
  waitingText: { flexShrink: 1, color: FIXED.white },
});
