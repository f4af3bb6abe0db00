import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

export const TILE_MARGIN = 5;
const TILE_WIDTH = 130;
const MIN_COLUMNS = 3;

export function pageColumns(width: number): number {
  return Math.max(MIN_COLUMNS, Math.floor(width / TILE_WIDTH));
}

interface Props {
  page: number;
  selected: boolean;
  onPress(): void;
  /** The thumbnail, which is centred. */
  children: ReactNode;
}

/** A tile in a grid of pages to choose from. */
export function PageCheckbox({ page, selected, onPress, children }: Props): ReactNode {
  const theme = useTheme();
  const tick = selected
    ? { backgroundColor: theme.brand, borderColor: theme.brand }
    : { backgroundColor: theme.card, borderColor: theme.outline };
  return (
    <Touchable
      role="checkbox"
      aria-label={`Page ${page}`}
      aria-checked={selected}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, { backgroundColor: theme.well, borderColor: selected ? theme.brand : theme.well }]}>
        {children}
        <View style={[styles.tick, tick]}>{selected && <Check size={14} strokeWidth={3} color={theme.onBrand} />}</View>
      </View>
      <Text variant="tag" tone={selected ? 'brand' : 'muted'} centered>
        {page}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: TILE_MARGIN, gap: SPACE.xs },
  frame: {
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 5,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
  tick: {
    position: 'absolute',
    top: SPACE.xs,
    right: SPACE.xs,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 11,
    borderWidth: 1.5,
  },
});
