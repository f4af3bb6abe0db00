import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Overlay } from '@/components/Overlay';
import { Screen } from '@/components/Screen';
import { ZoomView } from '@/components/ZoomView';
import type { PicturePage } from '@/engine/protocol/pdfBuild';
import { fitInside } from '@/utils/geometry';

import { Paper } from './Paper';

const PREVIEW_PIXELS = 2048;
const SHARE_OF_VIEW = 0.92;

export function PageCloseUp({
  title,
  page,
  onClose,
}: {
  title: string;
  page: PicturePage;
  onClose(): void;
}): ReactNode {
  return (
    <Overlay title={title} onClose={onClose}>
      <Screen title={title} line="As it will print" scrolls={false} onBack={onClose}>
        <ZoomView>
          {(view) => (
            <View style={[styles.centered, view]}>
              <Paper
                page={page}
                scale={(SHARE_OF_VIEW * fitInside(page, view).w) / page.width}
                pixels={PREVIEW_PIXELS}
              />
            </View>
          )}
        </ZoomView>
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
