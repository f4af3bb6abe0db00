import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, SPACE } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRoomy } from '@/hooks/useRoomy';
import { useTheme } from '@/hooks/useTheme';

import { Hairline } from './Hairline';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Toast } from './Toast';

/** The screen's scroll view, for a list that scrolls it during a drag. */
export const ScrollContext = createContext<AnimatedRef<Animated.ScrollView> | undefined>(undefined);

export interface ScreenLayoutProps {
  title: string;
  line?: string;
  /** Buttons at the header's end. */
  headerEnd?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  /** False for content that fills the space and scrolls by itself. */
  scrolls?: boolean;
  onBack?: () => void;
  children?: ReactNode;
}

/** Every screen above the tabs: a plain header, content, and a pinned foot. */
export function Screen({
  title,
  line,
  headerEnd,
  footer,
  scrolls = true,
  onBack,
  children,
}: ScreenLayoutProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const roomy = useRoomy();
  const scroll = useAnimatedRef<Animated.ScrollView>();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.fill, safeArea, { backgroundColor: theme.page }]}
    >
      <View style={styles.header}>
        <IconButton label="Back" icon={ArrowLeft} onPress={onBack ?? (() => navigation.goBack())} />
        <View style={styles.fill}>
          <Text
            variant={title.length > 20 ? 'heading' : 'title'}
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
          {line && roomy && (
            <Text variant="caption" tone="muted">
              {line}
            </Text>
          )}
        </View>
        <View style={styles.headerEnd}>{headerEnd}</View>
      </View>
      {scrolls ? (
        <Animated.ScrollView
          ref={scroll}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <ScrollContext value={scroll}>{children}</ScrollContext>
        </Animated.ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      <Toast />
      <View style={{ paddingBottom: insets.bottom, backgroundColor: footer ? theme.card : theme.page }}>
        {footer && <Hairline />}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...COLUMN, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.sm },
  headerEnd: { flexDirection: 'row' },
  content: { ...COLUMN, flexGrow: 1, gap: 12, padding: SPACE.md, paddingTop: SPACE.xs },
  footer: { ...COLUMN, gap: SPACE.sm, paddingHorizontal: SPACE.md, paddingVertical: 10 },
});
