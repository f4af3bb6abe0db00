import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient } from '@/components/Gradient';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FIXED, RADIUS, SPACE, TOOL_HUES } from '@/constants/theme';
import type { Tool } from '@/features/job';

export function ToolTile({ tool, onPress }: { tool: Tool; onPress(): void }): ReactNode {
  const hue = TOOL_HUES[tool.hue];
  return (
    <Touchable aria-label={tool.title} accessibilityHint={tool.line} onPress={onPress} style={styles.target}>
      <Gradient colors={hue} style={styles.tile}>
        <View style={styles.circle} />
        <View style={styles.chip}>
          <tool.icon size={20} color={hue[0]} />
        </View>
        <Text variant="label" style={styles.title}>
          {tool.title}
        </Text>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 100,
    padding: 10,
    gap: SPACE.sm,
    justifyContent: 'space-between',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
  },
  circle: {
    position: 'absolute',
    right: -24,
    top: -24,
    width: 80,
    height: 80,
    borderRadius: 40,
    backgroundColor: FIXED.glaze,
  },
  chip: {
    width: 36,
    height: 36,
    borderRadius: 11,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: FIXED.white,
  },
  title: { color: FIXED.white, fontSize: 13, lineHeight: 17, letterSpacing: -0.2 },
});
