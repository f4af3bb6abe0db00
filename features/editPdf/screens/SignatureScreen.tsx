import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { COLUMN, FIXED, RADIUS, SPACE } from '@/constants/theme';
import { ToolLayout, useStepBack } from '@/features/job';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Point } from '@/utils/geometry';

import { SIGNATURE_PEN, SignatureStrokes } from '../components/SignatureStrokes';
import { useEditor } from '../hooks/useEditor';

export function SignatureScreen({ onSaved, onBack }: { onSaved(): void; onBack(): void }): ReactNode {
  const theme = useTheme();
  const editor = useEditor();
  const { InkPad } = useServices().device;
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const blank = strokes.length === 0;
  useStepBack(onBack);

  return (
    <ToolLayout
      title="Signature"
      line="Kept only on this device"
      action="Save signature"
      disabled={blank}
      onAction={() => editor.inTurn(() => editor.signature.save(strokes).then(onSaved))}
      scrolls={false}
      headerEnd={
        <IconButton label="Undo" icon={Undo2} disabled={blank} onPress={() => setStrokes(strokes.slice(0, -1))} />
      }
    >
      <View style={styles.content}>
        <View role="img" aria-label="Signature pad" style={[styles.pad, { borderColor: theme.outline }]}>
          <View style={styles.baseline} />
          <View style={StyleSheet.absoluteFill}>
            <SignatureStrokes strokes={strokes} />
          </View>
          <InkPad
            {...SIGNATURE_PEN}
            onStroke={(points) => setStrokes((drawn) => (points.length > 0 ? [...drawn, points] : drawn))}
          />
        </View>
        <Button look="plain" label="Clear" disabled={blank} onPress={() => setStrokes([])} />
      </View>
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, flex: 1, justifyContent: 'center', gap: SPACE.sm, padding: SPACE.md },
  pad: {
    flex: 1,
    maxHeight: 280,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: FIXED.white,
  },
  baseline: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    bottom: '30%',
    height: 1,
    backgroundColor: FIXED.checker,
  },
});
