import Eraser from 'lucide-react-native/icons/eraser';
import Hand from 'lucide-react-native/icons/hand';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import { useState, type ReactNode } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { SliderRow } from '@/components/SliderRow';
import { UndoRedo } from '@/components/UndoRedo';
import type { BrushStroke } from '@/engine/protocol/cutout';
import { Step, useJob } from '@/features/job';
import type { JobInput } from '@/services/job/inputs';

import { BrushCanvas } from '../components/BrushCanvas';
import type { DrawnCutout } from '../hooks/useCutout';
import { strokesOn, type BgRemoveOptions } from '../services/options';

const TOOLS = [
  { id: 'erase', label: 'Erase', icon: Eraser, line: 'Paint what should go' },
  { id: 'restore', label: 'Restore', icon: Paintbrush, line: 'Paint what should stay' },
  { id: 'move', label: 'Move', icon: Hand, line: 'Drag, or pinch to zoom' },
];

interface Props {
  photo: JobInput;
  cutout: DrawnCutout;
  originalUri: string | undefined;
  onDone(): void;
}

export function TouchUpScreen({ photo, cutout, originalUri, onDone }: Props): ReactNode {
  const { options, setOptions } = useJob<BgRemoveOptions>();
  const [tool, setTool] = useState(TOOLS[0]);
  const [size, setSize] = useState(30);
  const [undone, setUndone] = useState<BrushStroke[]>([]);
  const strokes = strokesOn(photo, options);

  const change = (edit: (strokes: BrushStroke[]) => BrushStroke[], redoable: BrushStroke[]): void => {
    setOptions((now) => ({ strokes: { ...now.strokes, [photo.id]: edit(strokesOn(photo, now)) } }));
    setUndone(redoable);
  };
  const undo = (): void => change((all) => all.slice(0, -1), [...strokes.slice(-1), ...undone]);
  const redo = (): void => change((all) => [...all, undone[0]], undone.slice(1));

  return (
    <Step
      onDone={onDone}
      title="Touch up"
      line={tool.line}
      scrolls={false}
      headerEnd={<UndoRedo canUndo={strokes.length > 0} canRedo={undone.length > 0} onUndo={undo} onRedo={redo} />}
      footer={
        <>
          <ActionBar
            actions={TOOLS.map((each) => ({ ...each, selected: each === tool, onPress: () => setTool(each) }))}
          />
          <SliderRow label="Brush size" value={size} min={5} max={80} step={5} onChange={setSize} />
        </>
      }
    >
      <BrushCanvas
        cutout={cutout}
        originalUri={originalUri}
        background={options.background}
        strokes={strokes}
        brush={{ mode: tool.id === 'restore' ? 'restore' : 'erase', size }}
        moving={tool.id === 'move'}
        onStroke={(stroke) => change((all) => [...all, stroke], [])}
      />
    </Step>
  );
}
