import { FlashList } from '@shopify/flash-list';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { PageCheckbox, pageColumns, TILE_MARGIN } from '@/components/PageCheckbox';
import { COLUMN, SPACE } from '@/constants/theme';
import type { KeptPage } from '@/engine/protocol/pdfEdit';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { PageThumbnail } from './PageThumbnail';

/** A grid that can be dragged draws all of its pages at once. A longer PDF gets a list that draws only those in view. */
export const MAX_DRAGGABLE_PAGES = 40;

interface Props {
  pages: KeptPage[];
  chosen: Set<number>;
  onToggle(page: number): void;
  onDrop(page: number, index: number): void;
}

export function PagesGrid({ pages, chosen, onToggle, onDrop }: Props): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const scroll = useAnimatedRef<Animated.ScrollView>();
  const columns = pageColumns(size?.width ?? 0);
  const list = {
    data: pages,
    keyExtractor: ({ page }: KeptPage) => String(page),
    renderItem: ({ item, index }: { item: KeptPage; index: number }): ReactElement => (
      <PageCheckbox page={index + 1} selected={chosen.has(item.page)} onPress={() => onToggle(item.page)}>
        <PageThumbnail kept={item} />
      </PageCheckbox>
    ),
  };

  return (
    <View onLayout={onLayout} style={styles.frame}>
      {pages.length > MAX_DRAGGABLE_PAGES ? (
        <FlashList
          {...list}
          extraData={chosen}
          numColumns={columns}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
        />
      ) : (
        <Animated.ScrollView ref={scroll} contentContainerStyle={styles.content}>
          <Sortable.Grid
            {...list}
            columns={columns}
            itemEntering={null}
            itemExiting={null}
            scrollableRef={scroll}
            onDragEnd={({ key, toIndex }) => {
              onDrop(Number(key), toIndex);
              void impactAsync(ImpactFeedbackStyle.Light);
            }}
          />
        </Animated.ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...COLUMN, flex: 1 },
  content: { paddingHorizontal: SPACE.md - TILE_MARGIN, paddingBottom: SPACE.md },
});
