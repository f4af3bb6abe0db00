import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Signature from 'lucide-react-native/icons/signature';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MenuRow } from '@/components/MenuRow';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { FIXED, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useEditor, useEditorState } from '../hooks/useEditor';
import type { Editor } from '../services/Editor';
import type { MarkTool } from '../services/markTools';
import { todayText } from '../services/newMarks';
import { SignatureStrokes } from './SignatureStrokes';

/** What a form without fields needs. */
const FORM_TOOLS = [
  { tool: 'tick', label: 'Check mark', icon: Check },
  { tool: 'cross', label: 'Cross', icon: X },
  { tool: 'date', label: 'Today’s date', icon: Calendar },
  { tool: 'signature', label: 'Signature', icon: Signature },
] as const;

function pickUp(editor: Editor, tool: MarkTool): void {
  if (tool === 'signature') editor.sign();
  else editor.choose(tool);
}

/** Switches between them without the sheet. */
export function FormToolButtons(): ReactNode {
  const theme = useTheme();
  const editor = useEditor();
  const chosen = useEditorState((state) => state.tool);
  return FORM_TOOLS.map(({ tool, ...button }) => (
    <IconButton
      key={tool}
      {...button}
      role="radio"
      aria-checked={tool === chosen}
      color={tool === chosen ? theme.brand : theme.muted}
      style={tool === chosen && { backgroundColor: theme.brandTint }}
      onPress={() => pickUp(editor, tool)}
    />
  ));
}

export function FillAndSignSheet({ onClose }: { onClose(): void }): ReactNode {
  const theme = useTheme();
  const editor = useEditor();
  const strokes = useStore(editor.signature.store);
  const hints: Partial<Record<MarkTool, string>> = {
    date: todayText(),
    signature: strokes.length > 0 ? 'Place the one you saved' : 'Draw it once, and use it again',
  };
  return (
    <Sheet title="Fill & sign" onClose={onClose}>
      {FORM_TOOLS.map(({ tool, ...row }) => (
        <MenuRow key={tool} {...row} hint={hints[tool]} onPress={() => pickUp(editor, tool)} />
      ))}
      {strokes.length > 0 && (
        <>
          <Touchable
            aria-label="Place your saved signature"
            onPress={() => editor.sign()}
            style={[styles.saved, { borderColor: theme.border }]}
          >
            <SignatureStrokes strokes={strokes} fitted />
          </Touchable>
          <Row wrap>
            <Button grow look="secondary" label="Draw again" onPress={() => editor.ask({ about: 'signature' })} />
            <Button
              grow
              look="danger"
              label="Delete signature"
              onPress={() => editor.inTurn(() => editor.signature.save([]))}
            />
          </Row>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  saved: { height: 88, padding: 12, borderWidth: 1, borderRadius: RADIUS.card, backgroundColor: FIXED.white },
});
