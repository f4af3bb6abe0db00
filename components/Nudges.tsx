import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { Point } from '@/utils/geometry';

import type { Action } from './ActionBar';
import { IconButton } from './IconButton';

const WAYS = [
  { label: 'Move left', icon: ArrowLeft, x: -1, y: 0 },
  { label: 'Move up', icon: ArrowUp, x: 0, y: -1 },
  { label: 'Move down', icon: ArrowDown, x: 0, y: 1 },
  { label: 'Move right', icon: ArrowRight, x: 1, y: 0 },
];

/** One small step of a drag or a pinch. Several share a row. */
export function NudgeButton({ label, icon, onPress }: Action): ReactNode {
  const theme = useTheme();
  const colors = { backgroundColor: theme.card, borderColor: theme.border };
  return <IconButton label={label} icon={icon} onPress={onPress} style={[styles.button, colors]} />;
}

interface Props {
  step: number;
  /** For something that moves along one axis only. */
  axis?: keyof Point;
  onMove(by: Point): void;
}

export function NudgeArrows({ step, axis, onMove }: Props): ReactNode {
  return WAYS.filter((way) => !axis || way[axis] !== 0).map(({ x, y, ...look }) => (
    <NudgeButton key={look.label} {...look} onPress={() => onMove({ x: x * step, y: y * step })} />
  ));
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: 96, marginHorizontal: 2, borderWidth: 1 },
});
