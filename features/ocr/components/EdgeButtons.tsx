import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import PanelRight from 'lucide-react-native/icons/panel-right';
import PanelTop from 'lucide-react-native/icons/panel-top';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { NudgeArrows } from '@/components/Nudges';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/theme';
import type { Rect } from '@/utils/geometry';

import { withEdgesMoved, type Edge } from '../services/crop';

const STEP = 0.025;

const EDGES = [
  { edge: 'top', label: 'Top', icon: PanelTop },
  { edge: 'bottom', label: 'Bottom', icon: PanelBottom },
  { edge: 'left', label: 'Left', icon: PanelLeft },
  { edge: 'right', label: 'Right', icon: PanelRight },
] as const;

/** Crops by taps: choose an edge, then move it. */
export function EdgeButtons({ onChange }: { onChange(change: (crop: Rect) => Rect): void }): ReactNode {
  const [chosen, setChosen] = useState<Edge>('top');
  const actions = EDGES.map(({ edge, ...look }) => ({
    ...look,
    selected: edge === chosen,
    onPress: () => setChosen(edge),
  }));
  return (
    <Row style={styles.row}>
      <View role="radiogroup" aria-label="Edge to move" style={styles.edges}>
        <ActionBar actions={actions} />
      </View>
      <NudgeArrows
        step={STEP}
        axis={chosen === 'top' || chosen === 'bottom' ? 'y' : 'x'}
        onMove={(by) => onChange((crop) => withEdgesMoved(crop, [chosen], by))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginHorizontal: -SPACE.sm },
  edges: { flexGrow: 4, flexShrink: 1 },
});
