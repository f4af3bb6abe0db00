import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import PanelRight from 'lucide-react-native/icons/panel-right';
import PanelTop from 'lucide-react-native/icons/panel-top';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import type { Rect } from '@/utils/geometry';

import { withEdgesMoved, type Edge } from '../services/crop';

const STEP = 0.025;

const EDGES = [
  { edge: 'top', label: 'Top', icon: PanelTop },
  { edge: 'bottom', label: 'Bottom', icon: PanelBottom },
  { edge: 'left', label: 'Left', icon: PanelLeft },
  { edge: 'right', label: 'Right', icon: PanelRight },
] as const;

const UP_AND_DOWN = [
  { way: 'up', icon: ArrowUp, by: { x: 0, y: -STEP } },
  { way: 'down', icon: ArrowDown, by: { x: 0, y: STEP } },
];
const SIDEWAYS = [
  { way: 'left', icon: ArrowLeft, by: { x: -STEP, y: 0 } },
  { way: 'right', icon: ArrowRight, by: { x: STEP, y: 0 } },
];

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
      {(chosen === 'top' || chosen === 'bottom' ? UP_AND_DOWN : SIDEWAYS).map(({ way, icon, by }) => (
        <IconButton
          key={way}
          label={`Move the ${chosen} edge ${way}`}
          icon={icon}
          onPress={() => onChange((crop) => withEdgesMoved(crop, [chosen], by))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  edges: { flex: 1 },
});
