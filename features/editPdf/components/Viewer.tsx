import { range } from 'es-toolkit';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { PagePill } from '@/components/PagePill';
import { ZoomButtons } from '@/components/ZoomButtons';
import { useServices } from '@/hooks/useServices';
import { turn, type Point, type Size } from '@/utils/geometry';
import { shownSize } from '@/utils/pageSpace';

import { useCamera } from '../hooks/useCamera';
import { useEditor, useEditorState, useKeptPages, useSelectedMark } from '../hooks/useEditor';
import { useViewerGesture } from '../hooks/useViewerGesture';
import {
  movedCamera,
  rectInView,
  sheetRect,
  STILL,
  stripOf,
  viewToStrip,
  viewTop,
  type Camera,
  type Strip,
} from '../services/camera';
import { Fingers, markOnStrip, sheetOf } from '../services/Fingers';
import { pageUnit } from '../services/newMarks';
import { PageSheet } from './PageSheet';

interface SlotProps {
  strip: Strip;
  camera: SharedValue<Camera>;
  index: number;
  children: ReactNode;
}

/** Each page is placed by itself. One view of them all would be so long that its position lost whole pixels. */
function Slot({ strip, camera, index, children }: SlotProps): ReactNode {
  const { x, y, w, h } = sheetRect(strip, index);
  const moved = useAnimatedStyle(() => {
    const now = camera.get();
    const [translateX, translateY] = [now.x + x * now.scale, (y - viewTop(strip, now)) * now.scale];
    return { transform: [{ translateX }, { translateY }, { scale: now.scale }] };
  });
  return <Animated.View style={[styles.slot, { width: w, height: h }, moved]}>{children}</Animated.View>;
}

/** The pages, one below another. Only those in view and their neighbours exist. */
export function Viewer({ view }: { view: Size }): ReactNode {
  const editor = useEditor();
  const { InkPad } = useServices().device;
  const pages = useKeptPages();
  const geometries = useStore(editor.pdf.store, (known) => known.geometries);
  const tool = useEditorState((state) => state.tool);
  const inkColor = useEditorState((state) => state.colors.ink);
  const lineWidth = useEditorState((state) => state.lineWidth);
  const selectedMark = useSelectedMark();

  const strip = useMemo(() => {
    const sizes = pages.map((kept) => {
      const { box, rotation } = geometries[kept.page - 1] ?? geometries[0];
      return shownSize(box, turn(rotation, kept.turn));
    });
    return stripOf(sizes, view);
  }, [pages, geometries, view]);
  const [fingers] = useState(() => new Fingers(editor));
  useEffect(() => fingers.lay(strip, pages), [fingers, strip, pages]);

  const { camera, inView, resting } = useCamera(strip);
  const selected = selectedMark && markOnStrip(editor, strip, pages, selectedMark);
  const { gesture, twoFingers } = useViewerGesture({ strip, camera, fingers, tool, selected });
  // On iOS the pad goes on drawing while two fingers move the page, and a view at opacity 0 takes no touches.
  const padShown = useAnimatedStyle(() => ({ opacity: twoFingers.get() ? 0.02 : 1 }));
  const seen = rectInView(strip, resting);
  const current = sheetOf(editor, strip, pages, inView.current);

  const addStroke = (points: Point[]): void => {
    const now = camera.get();
    const onStrip = points.map((point) => viewToStrip(strip, now, point));
    fingers.stroke(onStrip, now.scale);
  };
  const zoomBy = (factor: number): void =>
    camera.set(movedCamera(strip, camera.get(), factor, { x: view.width / 2, y: view.height / 2 }, STILL));

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.frame}>
          {range(Math.max(0, inView.first - 1), Math.min(pages.length, inView.last + 2)).map((index) => {
            const { x, y, w } = sheetRect(strip, index);
            const lens = { zoom: resting.scale, seen: { ...seen, x: seen.x - x, y: seen.y - y } };
            return (
              <Slot key={pages[index].page} strip={strip} camera={camera} index={index}>
                <PageSheet kept={pages[index]} label={`Page ${index + 1}`} width={w} lens={lens} />
              </Slot>
            );
          })}
          {tool === 'ink' && current && (
            <Animated.View style={[StyleSheet.absoluteFill, padShown]}>
              <InkPad
                color={inkColor}
                strokeWidth={(lineWidth * pageUnit(current.page) * resting.scale) / current.pointsPerUnit}
                onStroke={addStroke}
              />
            </Animated.View>
          )}
        </View>
      </GestureDetector>
      <PagePill
        page={inView.current + 1}
        pageCount={pages.length}
        onJump={(page) => camera.set({ ...camera.get(), slot: page - 1 })}
      />
      <ZoomButtons onZoom={zoomBy} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  slot: { position: 'absolute', left: 0, top: 0, transformOrigin: 'top left' },
});
