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

import type { Action } from '@/components/ActionBar';
import { NudgeArrows, NudgeButton } from '@/components/Nudges';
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
const MOVE_STEP = 3;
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
  const resizings = [
    ...SCALINGS.map((one): Change => ({ ...one, change: (mark, page) => scaled(mark, page, one.factor) })),
    ...STRETCHES.filter(({ types }) => types.includes(selected.type)).map((one): Change => ({
      ...one,
      change: (mark, page) => stretched(editor.pdf.engine, mark, page, stepOn(page, one.step)),
    })),
  ];
  const move = (by: Point): void => editor.changeSelected((mark, page) => nudged(mark, page, stepOn(page, by)));

  return (
    <Bars actions={actions}>
      {panel === 'Color' && (
        <Palette
          tool={selected.type}
          value={selected.color}
          onChange={(color) => editor.changeSelected((mark) => ({ ...mark, color }))}
        />
      )}
      {panel === 'Resize' &&
        resizings.map(({ label, icon, change }) => (
          <NudgeButton key={label} label={label} icon={icon} onPress={() => editor.changeSelected(change)} />
        ))}
      {panel === 'Move' && <NudgeArrows step={MOVE_STEP} onMove={move} />}
    </Bars>
  );
}
