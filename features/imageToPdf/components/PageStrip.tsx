import { useState, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import type { PicturePage } from '@/engine/protocol/pdfBuild';
import { useTheme } from '@/hooks/useTheme';

import { PageCloseUp } from './PageCloseUp';
import { Paper } from './Paper';

const LONG_SIDE = 136;
const PREVIEW_PIXELS = 3 * LONG_SIDE;

/** The pages in a row. Tapping one shows it large. */
export function PageStrip({ pages }: { pages: PicturePage[] }): ReactNode {
  const theme = useTheme();
  const [openIndex, setOpenIndex] = useState<number>();
  const titleOf = (index: number): string => `Page ${index + 1} of ${pages.length}`;
  return (
    <View style={[styles.well, { backgroundColor: theme.well }]}>
      <FlatList
        horizontal
        data={pages}
        keyExtractor={({ pictures: [first] }) => `${first.path} ${first.page}`}
        initialNumToRender={4}
        windowSize={3}
        contentContainerStyle={styles.row}
        ListEmptyComponent={
          <ActivityIndicator aria-label="Opening the images" color={theme.brand} style={styles.slot} />
        }
        renderItem={({ item: page, index }) => (
          <Touchable aria-label={titleOf(index)} onPress={() => setOpenIndex(index)} style={styles.page}>
            <View style={styles.slot}>
              <Paper page={page} scale={LONG_SIDE / Math.max(page.width, page.height)} pixels={PREVIEW_PIXELS} />
            </View>
            <Text variant="tag">{index + 1}</Text>
          </Touchable>
        )}
      />
      {openIndex !== undefined && (
        <PageCloseUp title={titleOf(openIndex)} page={pages[openIndex]} onClose={() => setOpenIndex(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { borderRadius: RADIUS.card, overflow: 'hidden' },
  row: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACE.sm, paddingTop: 12, paddingBottom: 6 },
  page: { alignItems: 'center', gap: 6, paddingHorizontal: 6 },
  slot: { height: LONG_SIDE, justifyContent: 'center' },
});
