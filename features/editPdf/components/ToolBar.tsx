import Highlighter from 'lucide-react-native/icons/highlighter';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PenLine from 'lucide-react-native/icons/pen-line';
import Signature from 'lucide-react-native/icons/signature';
import Square from 'lucide-react-native/icons/square';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '@/components/ActionBar';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { useEditor, useEditorState } from '../hooks/useEditor';
import { MARK_NAMES, PEN_WIDTHS } from '../services/markTools';
import { Bars } from './Bars';
import { FormToolButtons } from './FormTools';
import { Palette } from './Palette';

const ICONS = [
  ['text', Type],
  ['highlight', Highlighter],
  ['ink', PenLine],
  ['rect', Square],
  ['note', MessageSquareText],
] as const;

/** Shows the pen's width, and goes on to the next when tapped. */
function PenWidthButton(): ReactNode {
  const theme = useTheme();
  const editor = useEditor();
  const at = useEditorState(({ lineWidth }) => PEN_WIDTHS.findIndex(({ width }) => width === lineWidth));
  return (
    <Touchable
      aria-label={`Line width: ${PEN_WIDTHS[at].label}`}
      onPress={() => editor.store.setState({ lineWidth: PEN_WIDTHS[(at + 1) % PEN_WIDTHS.length].width })}
      style={[styles.penWidth, { borderColor: theme.border }]}
    >
      <View style={[styles.line, { height: 1 + PEN_WIDTHS[at].width * 1.25, backgroundColor: theme.text }]} />
    </Touchable>
  );
}

/** The tools, with the chosen one's colours. Tapping the chosen tool again puts it down. */
export function ToolBar(): ReactNode {
  const editor = useEditor();
  const tool = useEditorState((state) => state.tool);
  const colors = useEditorState((state) => state.colors);
  const marks = ICONS.map(([type, icon]): Action => ({
    label: MARK_NAMES[type],
    icon,
    selected: tool === type,
    onPress: () => editor.choose(tool === type ? null : type),
  }));
  const fillsIn = tool !== null && !(tool in MARK_NAMES);
  const fillAndSign: Action = {
    label: 'Fill & sign',
    icon: Signature,
    selected: fillsIn,
    onPress: () => (fillsIn ? editor.choose(null) : editor.ask({ about: 'fillAndSign' })),
  };

  return (
    <Bars actions={[...marks, fillAndSign]}>
      {tool && (
        <>
          {fillsIn && <FormToolButtons />}
          <Palette
            tool={tool}
            value={colors[tool]}
            onChange={(color) => editor.store.setState({ colors: { ...colors, [tool]: color } })}
          />
          {(tool === 'ink' || tool === 'rect') && <PenWidthButton />}
        </>
      )}
    </Bars>
  );
}

const styles = StyleSheet.create({
  penWidth: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: RADIUS.control },
  line: { width: 26, borderRadius: 6 },
});
