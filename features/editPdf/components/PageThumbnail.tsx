import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeptPage } from '@/engine/protocol/pdfEdit';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { fitInside } from '@/utils/geometry';
import { shownSize } from '@/utils/pageSpace';

import { useEditor } from '../hooks/useEditor';
import { PageSheet } from './PageSheet';

/** A page with its marks, as large as fits its parent. */
export function PageThumbnail({ kept }: { kept: KeptPage }): ReactNode {
  const [room, onLayout] = useLayoutSize();
  const { box, rotation } = useEditor().shownPage(kept.page);
  const sheet = room && fitInside(shownSize(box, rotation), room);
  return (
    <View onLayout={onLayout} style={styles.room}>
      {sheet && (
        // The key keeps a recycled tile from showing another page's picture while its own loads.
        <View key={kept.page} style={{ width: sheet.w, height: sheet.h }}>
          <PageSheet kept={kept} width={sheet.w} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
