import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { COLUMN, SPACE } from '@/constants/theme';
import { useJob } from '@/features/job';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { PdfInput } from '@/services/job/inputs';
import { hasEnded } from '@/services/job/Job';

import type { PageSelection } from '../hooks/usePageSelection';
import { PageTile, TILE_MARGIN } from './PageTile';

const MIN_COLUMNS = 3;
const TILE_WIDTH = 130;

interface Props {
  pdf: PdfInput;
  selection: PageSelection;
  /** Scrolls away above the pages. */
  children: ReactNode;
}

/** Draws only the thumbnails in view, so a long PDF costs no more than a short one. */
export function PageGrid({ pdf, selection: { everyPage, selected, toggle }, children }: Props): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const behindResult = useStore(useJob().job.store, ({ state }) => hasEnded(state));
  // A hidden list measures its rows as empty, and would draw every page to fill itself.
  if (behindResult) return null;
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <FlashList
        data={everyPage}
        extraData={selected}
        keyExtractor={String}
        numColumns={Math.max(MIN_COLUMNS, Math.floor((size?.width ?? 0) / TILE_WIDTH))}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        renderItem={({ item: page }) => (
          <PageTile pdf={pdf} page={page} selected={selected.has(page)} onPress={() => toggle(page)} />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...COLUMN, flex: 1 },
  content: { paddingHorizontal: SPACE.md - TILE_MARGIN, paddingBottom: SPACE.md },
  header: { gap: 12, marginHorizontal: TILE_MARGIN, marginTop: SPACE.xs, marginBottom: SPACE.sm },
});
