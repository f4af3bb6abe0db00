import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Folder from 'lucide-react-native/icons/folder';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Gradient } from '@/components/Gradient';
import { Hairline } from '@/components/Hairline';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { COLUMN, FIXED } from '@/constants/theme';
import type { TabParams } from '@/hooks/useAppNavigation';
import { useTheme } from '@/hooks/useTheme';

const ICONS: Record<keyof TabParams, LucideIcon> = { Home: House, Files: Folder, Settings };

function Tab({ name, active, onPress }: { name: keyof TabParams; active: boolean; onPress(): void }): ReactNode {
  const theme = useTheme();
  const Icon = ICONS[name];
  const spring = useAnimatedStyle(() => ({
    opacity: active ? 1 : 0,
    transform: [{ scale: withSpring(active ? 1 : 0.7, { duration: 250, dampingRatio: 0.6 }) }],
  }));
  return (
    <Touchable role="tab" aria-label={name} aria-selected={active} onPress={onPress} style={styles.tab}>
      <View style={styles.pill}>
        <Animated.View style={[StyleSheet.absoluteFill, spring]}>
          <Gradient style={styles.pill} />
        </Animated.View>
        <View>
          <Icon size={20} color={active ? FIXED.white : theme.muted} />
        </View>
      </View>
      <Text variant="tag" tone={active ? 'brand' : 'muted'} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View style={{ backgroundColor: useTheme().card, paddingBottom: insets.bottom }}>
      <Hairline />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name }, index) => (
          <Tab
            key={key}
            name={name as keyof TabParams}
            active={index === state.index}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { ...COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  pill: { width: 60, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
});
