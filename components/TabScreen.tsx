import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, FIXED, RADIUS, SPACE, TAB_INSET } from '@/constants/theme';
import { useRoomy } from '@/hooks/useRoomy';
import { useTheme } from '@/hooks/useTheme';

import { Gradient } from './Gradient';
import { Row } from './Row';
import { Text } from './Text';
import { Toast } from './Toast';

interface Props {
  title: string;
  line?: string;
  headerEnd?: ReactNode;
  /** Inside the header card, below the title. */
  headerContent?: ReactNode;
  scrolls?: boolean;
  children: ReactNode;
}

/** Home, Files and Settings: a floating gradient header card over the content. */
export function TabScreen({ title, line, headerEnd, headerContent, scrolls = true, children }: Props): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const roomy = useRoomy();
  const header = (
    <Gradient style={[styles.header, !roomy && styles.lowHeader]}>
      <View style={styles.circle} />
      <Row>
        <View style={styles.fill}>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.3} style={styles.onGradient}>
            {title}
          </Text>
          {line && (
            <Text variant="caption" style={[styles.onGradient, styles.line]}>
              {line}
            </Text>
          )}
        </View>
        {headerEnd}
      </Row>
      {headerContent}
    </Gradient>
  );
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { paddingTop: insets.top, backgroundColor: theme.page }]}
    >
      {scrolls ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {header}
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles.content]}>
          {header}
          {children}
        </View>
      )}
      <Toast />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...COLUMN, padding: TAB_INSET, gap: TAB_INSET },
  header: { borderRadius: RADIUS.panel, padding: SPACE.md, gap: 10, overflow: 'hidden' },
  lowHeader: { paddingVertical: SPACE.sm, gap: SPACE.xs },
  circle: {
    position: 'absolute',
    right: -30,
    top: -60,
    width: 150,
    height: 150,
    borderRadius: 75,
    backgroundColor: FIXED.glaze,
  },
  onGradient: { color: FIXED.white },
  // Small white text stays off the gradient's pink end, where it would lose its contrast.
  line: { maxWidth: '80%' },
});
