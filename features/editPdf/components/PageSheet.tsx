import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { FIXED } from '@/constants/theme';
import type { KeptPage } from '@/engine/protocol/pdfEdit';
import { useLoaded } from '@/hooks/useLoaded';
import { turn } from '@/utils/geometry';
import { fieldDrawing, showsValue } from '@/utils/marks/pdfField';
import { chained } from '@/utils/orientation';
import { pageToUpright, shownSize } from '@/utils/pageSpace';

import { useEditor, useEdits, useShownMarks } from '../hooks/useEditor';
import { filledField } from '../services/edits';
import { DrawingView, MarkView } from './DrawingView';
import { PagePicture, type Lens } from './PagePicture';
import { PageTargets } from './PageTargets';

interface Props {
  kept: KeptPage;
  width: number;
  label?: string;
  /** Left out for a thumbnail, which is neither zoomed nor touched. */
  lens?: Lens;
}

/** A page as it will be saved. The engine draws what is unchanged, and the marks and new values lie over that. */
export function PageSheet({ kept, width, label, lens }: Props): ReactNode {
  const { page } = kept;
  const { pdf } = useEditor();
  const edits = useEdits();
  const geometry = useStore(pdf.store, ({ geometries }) => geometries[page - 1]);
  const savedMarks = useStore(pdf.store, ({ marksByPage }) => marksByPage[page]);
  const fields = useStore(pdf.store, (known) => known.fields).filter((field) => field.page === page);
  const marks = useShownMarks(page);
  const reading = useLoaded(`page ${page}`, (signal) => pdf.readPage(page, signal));
  const toSheet = useMemo(() => {
    if (!geometry) return undefined;
    const rotation = turn(geometry.rotation, kept.turn);
    const scale = width / shownSize(geometry.box, rotation).width;
    return chained(pageToUpright(geometry.box, rotation), [scale, 0, 0, scale, 0, 0]);
  }, [geometry, kept.turn, width]);
  if (!toSheet) return <View style={styles.sheet} />;

  const changedFields = fields.filter((field) => filledField(edits, field) !== field);
  const redrawn = [
    ...(savedMarks ?? []).flatMap(({ savedAt }) => savedAt ?? []),
    ...changedFields.filter(showsValue).map(({ index }) => index),
  ];
  const onSheet = { toSheet, zoom: lens?.zoom ?? 1 };
  return (
    <View style={styles.sheet}>
      <PagePicture {...{ kept, geometry, toSheet, label, lens }} hiddenAnnotations={redrawn} />
      {changedFields.map((field) => (
        <DrawingView key={field.index} drawing={fieldDrawing(filledField(edits, field))} {...onSheet} />
      ))}
      {marks.map((mark) => (
        <MarkView key={mark.id} mark={mark} pageRotation={turn(geometry.rotation, kept.turn)} {...onSheet} />
      ))}
      {lens && <PageTargets fields={fields} marks={marks} {...onSheet} />}
      {lens && reading.status === 'failed' && (
        <Notice tone="error">{`Earlier marks and fields on this page can’t be changed. ${reading.error.message}`}</Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: FIXED.white, isolation: 'isolate' },
});
