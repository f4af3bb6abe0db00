import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PageCheckbox, pageColumns, TILE_MARGIN } from '@/components/PageCheckbox';
import { COLUMN, SPACE } from '@/constants/theme';
import { useJob } from '@/features/job';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { PdfInput } from '@/services/job/inputs';
import { hasEnded } from '@/services/job/Job';

import type { PageSelection } from '../hooks/usePageSelection';
import { PageThumbnail } from './PageThumbnail';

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
        numColumns={pageColumns(size?.width ?? 0)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        renderItem={({ item: page }) => (
          <PageCheckbox page={page} selected={selected.has(page)} onPress={() => toggle(page)}>
            <PageThumbnail pdf={pdf} page={page} />
          </PageCheckbox>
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
