import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Minus from 'lucide-react-native/icons/minus';
import Move from 'lucide-react-native/icons/move';
import PaletteIcon from 'lucide-react-native/icons/palette';
import Plus from 'lucide-react-native/icons/plus';
import Scaling from 'lucide-react-native/icons/scaling';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from '@/components/ActionBar';
import { IconButton } from '@/components/IconButton';
import { useTheme } from '@/hooks/useTheme';
import type { Point } from '@/utils/geometry';
import type { Annotation } from '@/utils/marks/annotation';

import { useEditor } from '../hooks/useEditor';
import { stretched } from '../services/fitText';
import { nudged, scaled } from '../services/markGeometry';
import { pageUnit, type ShownPage } from '../services/newMarks';
import { Bars } from './Bars';
import { Palette } from './Palette';

const PANELS = [
  { label: 'Color', icon: PaletteIcon },
  { label: 'Resize', icon: Scaling },
  { label: 'Move', icon: Move },
] as const;

// Steps are in points, on a page of ordinary size.
const MOVES = [
  { label: 'Move left', icon: ArrowLeft, step: { x: -3, y: 0 } },
  { label: 'Move up', icon: ArrowUp, step: { x: 0, y: -3 } },
  { label: 'Move down', icon: ArrowDown, step: { x: 0, y: 3 } },
  { label: 'Move right', icon: ArrowRight, step: { x: 3, y: 0 } },
];
const SCALINGS = [
  { label: 'Smaller', icon: Minus, factor: 1 / 1.15 },
  { label: 'Larger', icon: Plus, factor: 1.15 },
];
const STRETCHES = [
  { label: 'Narrower', icon: FoldHorizontal, step: { x: -12, y: 0 }, types: ['text', 'highlight', 'rect'] },
  { label: 'Wider', icon: UnfoldHorizontal, step: { x: 12, y: 0 }, types: ['text', 'highlight', 'rect'] },
  { label: 'Shorter', icon: FoldVertical, step: { x: 0, y: -6 }, types: ['highlight', 'rect'] },
  { label: 'Taller', icon: UnfoldVertical, step: { x: 0, y: 6 }, types: ['highlight', 'rect'] },
];

interface Change extends Pick<Action, 'label' | 'icon'> {
  change(mark: Annotation, page: ShownPage): Annotation | Promise<Annotation>;
}

function stepOn(page: ShownPage, { x, y }: Point): Point {
  return { x: x * pageUnit(page), y: y * pageUnit(page) };
}

/** Takes the tools' place while a mark is selected. Its buttons do all that dragging the mark does. */
export function SelectionBar({ selected }: { selected: Annotation }): ReactNode {
  const theme = useTheme();
  const editor = useEditor();
  const [panel, setPanel] = useState<(typeof PANELS)[number]['label']>('Color');
  const editText: Action = {
    label: 'Edit text',
    icon: TextCursorInput,
    onPress: () => editor.ask({ about: 'markText', mark: selected }),
  };
  const actions: Action[] = [
    ...PANELS.map((one) => ({ ...one, selected: panel === one.label, onPress: () => setPanel(one.label) })),
    ...(selected.text === null ? [] : [editText]),
    { label: 'Delete', icon: Trash, danger: true, onPress: () => editor.inTurn(() => editor.remove(selected)) },
    { label: 'Done', icon: Check, onPress: () => editor.inTurn(() => editor.select(undefined)) },
  ];
  const changes: Record<typeof panel, Change[]> = {
    Color: [],
    Resize: [
      ...SCALINGS.map((one): Change => ({ ...one, change: (mark, page) => scaled(mark, page, one.factor) })),
      ...STRETCHES.filter(({ types }) => types.includes(selected.type)).map((one): Change => ({
        ...one,
        change: (mark, page) => stretched(editor.pdf.engine, mark, page, stepOn(page, one.step)),
      })),
    ],
    Move: MOVES.map((one) => ({ ...one, change: (mark, page) => nudged(mark, page, stepOn(page, one.step)) })),
  };

  return (
    <Bars actions={actions}>
      {panel === 'Color' && (
        <Palette
          tool={selected.type}
          value={selected.color}
          onChange={(color) => editor.changeSelected((mark) => ({ ...mark, color }))}
        />
      )}
      {changes[panel].map(({ label, icon, change }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          onPress={() => editor.changeSelected(change)}
          style={[styles.step, { borderColor: theme.border }]}
        />
      ))}
    </Bars>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, maxWidth: 96, marginHorizontal: 3, borderWidth: 1 },
});
