import { clamp, range } from 'es-toolkit';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Picture } from '@/components/Picture';
import { ZoomButtons } from '@/components/ZoomButtons';
import { SPACE } from '@/constants/theme';
import type { PdfPageSource } from '@/engine/protocol/pdfView';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePreview } from '@/hooks/usePreview';
import { useTheme } from '@/hooks/useTheme';
import type { PdfPreviewProps } from '@/services/Device';
import type { Size } from '@/utils/geometry';

const MAX_ZOOM = 4;
const MAX_PIXELS = 4000;

function Page({ source, slot }: { source: PdfPageSource; slot: Size }): ReactNode {
  const maxSide = Math.min(MAX_PIXELS, Math.round(Math.max(slot.width, slot.height) * devicePixelRatio));
  const preview = usePreview({ ...source, maxSide });
  return (
    <View style={{ ...slot, position: 'absolute', top: (source.page - 1) * slot.height, padding: SPACE.xs }}>
      <Picture uri={preview.value?.uri} label={`Page ${source.page}`} style={{ flex: 1 }} />
    </View>
  );
}

/** Stands in for react-native-pdf. Every page gets a slot of the first one's shape, and only those in view are drawn. */
export function EnginePdfPreview({ path, password, pageCount, jumpTo, onPageChange }: PdfPreviewProps): ReactNode {
  const theme = useTheme();
  const scroller = useRef<HTMLDivElement>(null);
  const [view, onLayout] = useLayoutSize();
  const [zoom, setZoom] = useState(1);
  const [pagesAbove, setPagesAbove] = useState(0);
  const shape = usePreview({ path, password, page: 1, maxSide: 160 }).value;
  const width = (view?.width ?? 0) * zoom;
  const height = shape ? Math.round((width * shape.height) / shape.width) : 0;

  const scrollPast = useEffectEvent((pages: number = pagesAbove) =>
    scroller.current?.scrollTo({ top: pages * height }),
  );
  useEffect(() => void scrollPast(jumpTo.page - 1), [jumpTo]);
  useLayoutEffect(() => void scrollPast(), [height]);

  const follow = ({ scrollTop, scrollHeight, clientHeight }: HTMLDivElement): void => {
    setPagesAbove(scrollTop / height);
    onPageChange(
      scrollTop > 0 && scrollTop + clientHeight >= scrollHeight - 1
        ? pageCount
        : Math.min(pageCount, Math.round(scrollTop / height) + 1),
    );
  };
  const inView =
    view && height > 0
      ? range(
          Math.max(1, Math.floor(pagesAbove)),
          Math.min(pageCount, Math.ceil(pagesAbove + view.height / height) + 1) + 1,
        )
      : [];

  return (
    <View onLayout={onLayout} style={{ flex: 1, backgroundColor: theme.well }}>
      <div
        ref={scroller}
        tabIndex={0}
        role="group"
        aria-label="Pages"
        onScroll={(event) => follow(event.currentTarget)}
        style={{ position: 'absolute', inset: 0, overflow: 'auto', scrollbarWidth: 'none' }}
      >
        <View style={{ width, height: height * pageCount }}>
          {inView.map((page) => (
            <Page key={page} source={{ path, password, page }} slot={{ width, height }} />
          ))}
        </View>
      </div>
      <ZoomButtons onZoom={(factor) => setZoom(clamp(zoom * factor, 1, MAX_ZOOM))} />
    </View>
  );
}
