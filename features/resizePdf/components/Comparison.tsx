import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Choice } from '@/components/Choice';
import { LoadingState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { PagePill } from '@/components/PagePill';
import { Picture } from '@/components/Picture';
import { ScreenOverlay } from '@/components/ScreenOverlay';
import { ZoomView } from '@/components/ZoomView';
import { SPACE } from '@/constants/theme';
import type { PdfSource } from '@/engine/protocol/pdfView';
import { usePreview } from '@/hooks/usePreview';
import { formatBytes } from '@/utils/sizes';
import { UNZOOMED, zoomed } from '@/utils/zoom';

// More than the best level keeps of an A4 page, so that the loss can show.
const PAGE_PIXELS = 2800;
const FIRST_ZOOM = 2.5;

export interface Version {
  label: string;
  source: PdfSource;
  sizeBytes: number;
}

interface Props {
  before: Version;
  after: Version;
  firstPage: number;
  pageCount: number;
  onClose(): void;
}

/** Two versions of a page lie on each other, because the eye sees a flicker sooner than a difference side by side. */
export function Comparison({ before, after, firstPage, pageCount, onClose }: Props): ReactNode {
  const [page, setPage] = useState(firstPage);
  const [shownLabel, setShownLabel] = useState(after.label);
  const zoom = useSharedValue(UNZOOMED);
  const layers = [
    { ...before, preview: usePreview({ ...before.source, page, maxSide: PAGE_PIXELS }) },
    { ...after, preview: usePreview({ ...after.source, page, maxSide: PAGE_PIXELS }) },
  ];
  const shown = layers.find(({ label }) => label === shownLabel)!.preview;

  const zoomToMiddle = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const middle = { x: layout.width / 2, y: layout.height / 2 };
    zoom.set(zoomed(UNZOOMED, layout, FIRST_ZOOM, middle, { x: 0, y: 0 }));
  };

  return (
    <ScreenOverlay
      title="Compare"
      onClose={onClose}
      headerEnd={
        pageCount > 1 && (
          <>
            <IconButton
              label="Previous page"
              icon={ChevronLeft}
              disabled={page === 1}
              onPress={() => setPage(page - 1)}
            />
            <IconButton
              label="Next page"
              icon={ChevronRight}
              disabled={page === pageCount}
              onPress={() => setPage(page + 1)}
            />
          </>
        )
      }
      footer={
        <Choice
          hideLabel
          pinned
          label="Version"
          options={layers.map(({ label, sizeBytes }) => ({ value: label, label, hint: formatBytes(sizeBytes) }))}
          value={shownLabel}
          onChange={setShownLabel}
        />
      }
    >
      <View onLayout={zoomToMiddle} style={styles.viewer}>
        <ZoomView zoom={zoom}>
          {() =>
            layers.map(({ label, preview }) => (
              <Picture
                key={label}
                uri={preview.value?.uri}
                label={label === shownLabel ? `${label}, page ${page}` : undefined}
                allowDownscaling={false}
                style={[StyleSheet.absoluteFill, label !== shownLabel && styles.hidden]}
              />
            ))
          }
        </ZoomView>
        <View style={styles.status}>
          {shown.status === 'loading' && <LoadingState label="Drawing the page" />}
          {shown.status === 'failed' && <Notice tone="error">{shown.error.message}</Notice>}
        </View>
        {pageCount > 1 && <PagePill page={page} pageCount={pageCount} onJump={setPage} />}
      </View>
    </ScreenOverlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  hidden: { opacity: 0 },
  status: { ...StyleSheet.absoluteFill, justifyContent: 'center', padding: SPACE.md, pointerEvents: 'none' },
});
