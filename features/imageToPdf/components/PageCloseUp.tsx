import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenOverlay } from '@/components/ScreenOverlay';
import { ZoomView } from '@/components/ZoomView';
import type { PicturePage } from '@/engine/protocol/pdfBuild';
import { fitInside } from '@/utils/geometry';

import { Paper } from './Paper';

const PREVIEW_PIXELS = 2048;
const SHARE_OF_VIEW = 0.92;

interface Props {
  title: string;
  page: PicturePage;
  onClose(): void;
}

export function PageCloseUp({ title, page, onClose }: Props): ReactNode {
  return (
    <ScreenOverlay title={title} line="As it will print" onClose={onClose}>
      <ZoomView>
        {(view) => (
          <View style={[styles.centered, view]}>
            <Paper page={page} scale={(SHARE_OF_VIEW * fitInside(page, view).w) / page.width} pixels={PREVIEW_PIXELS} />
          </View>
        )}
      </ZoomView>
    </ScreenOverlay>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
