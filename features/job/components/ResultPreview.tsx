import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewProps } from 'react-native';

import { Checkerboard } from '@/components/Checkerboard';
import { Picture } from '@/components/Picture';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FILE_TYPES } from '@/constants/fileTypes';
import { FIXED, RADIUS, SPACE } from '@/constants/theme';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useLoaded } from '@/hooks/useLoaded';
import { usePreview } from '@/hooks/usePreview';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { OutputFile } from '@/services/library/outputFile';
import { fitInside, type Size } from '@/utils/geometry';

const SHEETS = 3;
const PAGE_PIXELS = 800;
const PAGE = { width: 210, height: 297 };
const EXCERPT_CHARACTERS = 1200;

interface SheetProps {
  file: OutputFile;
  page: number;
  room: Size;
}

function Paper({ shape, room, style, children }: ViewProps & { shape: Size; room: Size }): ReactNode {
  const { w, h } = fitInside(shape, room);
  return <View style={[styles.paper, { width: w, height: h }, style]}>{children}</View>;
}

function TextSheet({ file, room }: SheetProps): ReactNode {
  const { storage } = useServices().device;
  const text = useLoaded(file.path, () => storage.readText(file.path));
  return (
    <Paper shape={PAGE} room={room} style={styles.margins}>
      <View style={styles.excerpt}>
        <Text maxFontSizeMultiplier={1} style={styles.smallPrint}>
          {text.value?.slice(0, EXCERPT_CHARACTERS)}
        </Text>
      </View>
    </Paper>
  );
}

function ImageSheet({ file, room }: SheetProps): ReactNode {
  const { storage } = useServices().device;
  return (
    <Paper shape={{ width: file.widthPx ?? room.width, height: file.heightPx ?? room.height }} room={room}>
      {file.mimeType === 'png' && <Checkerboard />}
      <Picture uri={storage.uri(file.path)} style={StyleSheet.absoluteFill} />
    </Paper>
  );
}

function PdfSheet({ file: { path }, page, room }: SheetProps): ReactNode {
  const preview = usePreview({ path, password: null, page, maxSide: PAGE_PIXELS });
  const Undrawn = preview.status === 'failed' && (preview.error.code === 'wrongPassword' ? Lock : FileText);
  return (
    <Paper shape={preview.value ?? PAGE} room={room} style={styles.centered}>
      {preview.status === 'loading' && <ActivityIndicator aria-hidden color={FIXED.indigo} />}
      {preview.value && <Picture uri={preview.value.uri} style={StyleSheet.absoluteFill} />}
      {Undrawn && <Undrawn size={32} color={FIXED.indigo} />}
    </Paper>
  );
}

const SHEET_KINDS = { pdf: PdfSheet, image: ImageSheet, text: TextSheet };

function OutputSheet(props: SheetProps): ReactNode {
  const Kind = SHEET_KINDS[FILE_TYPES[props.file.mimeType].kind];
  return <Kind {...props} />;
}

/** The first pages or images of what was made, so that nothing is shared unseen. */
export function ResultPreview({ outputs, onOpen }: { outputs: OutputFile[]; onOpen(): void }): ReactNode {
  const theme = useTheme();
  const [space, onLayout] = useLayoutSize();
  const sheets = outputs
    .slice(0, SHEETS)
    .flatMap((file) =>
      Array.from({ length: Math.min(file.pageCount ?? 1, SHEETS) }, (_, at) => ({ file, page: at + 1 })),
    )
    .slice(0, SHEETS);
  const room = space && { ...space, width: (space.width + SPACE.sm) / sheets.length - SPACE.sm };

  return (
    <View style={styles.frame}>
      <Touchable
        aria-label="Open the preview"
        onPress={onOpen}
        style={[styles.well, { backgroundColor: theme.well }]}
      />
      <View aria-hidden onLayout={onLayout} style={[styles.sheets, styles.centered]}>
        {room && sheets.map((sheet) => <OutputSheet key={sheet.file.id + sheet.page} {...sheet} room={room} />)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 180, maxHeight: 560 },
  well: { flexGrow: 1, borderRadius: RADIUS.card },
  sheets: { position: 'absolute', inset: 12, pointerEvents: 'none', flexDirection: 'row', gap: SPACE.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: FIXED.white, boxShadow: `0 2px 10px -4px ${FIXED.scrim}` },
  margins: { padding: 12 },
  excerpt: { flex: 1, overflow: 'hidden' },
  smallPrint: { color: FIXED.ink, fontSize: 9, lineHeight: 13 },
});
