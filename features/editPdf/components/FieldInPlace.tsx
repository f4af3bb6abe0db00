import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED, RADIUS } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useTheme } from '@/hooks/useTheme';
import type { Size } from '@/utils/geometry';
import type { PdfField } from '@/utils/marks/pdfField';
import { chained } from '@/utils/orientation';
import { grown, mapRect, pageToUpright, shownSize } from '@/utils/pageSpace';

import { useEditor, useKeptPages } from '../hooks/useEditor';
import { pageUnit } from '../services/newMarks';
import { PageSheet } from './PageSheet';
import { Placed } from './Placed';

// A form prints its question before or above the box, so the box starts late in the window.
const BOX_SHOWN = 96;
const SHARE_ABOVE = 0.6;

function Excerpt({ field, room }: { field: PdfField; room: Size }): ReactNode {
  const page = useEditor().shownPage(field.page);
  const kept = useKeptPages().find((one) => one.page === field.page)!;
  const scale = 1 / pageUnit(page);
  const size = shownSize(page.box, page.rotation);
  const [width, height] = [size.width * scale, size.height * scale];
  const box = mapRect(chained(pageToUpright(page.box, page.rotation), [scale, 0, 0, scale, 0, 0]), field.rect);
  const left = Math.min(0, Math.max(room.width - width, room.width - BOX_SHOWN - box.x));
  const top = Math.min(0, (room.height - Math.min(box.h, room.height / 2)) * SHARE_ABOVE - box.y);
  return (
    <View style={[styles.page, { left, top, width, height }]}>
      <PageSheet key={field.page} kept={kept} width={width} />
      <Placed rect={grown(box, 2)} density={1} style={styles.box} />
    </View>
  );
}

/** The part of the page around a field, at a size that can be read. A field's own name is often only "f1_07". */
export function FieldInPlace({ field }: { field: PdfField }): ReactNode {
  const theme = useTheme();
  const [room, onLayout] = useLayoutSize();
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.window, { borderColor: theme.border }]}>
      {room && <Excerpt field={field} room={room} />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    height: 76,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: FIXED.white,
  },
  page: { position: 'absolute' },
  box: { borderWidth: 2, borderRadius: 4, borderColor: FIXED.indigo, backgroundColor: FIXED.indigoWash },
});
