import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN, RADIUS, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Overlay, type OverlayProps } from './Overlay';
import { Row } from './Row';
import { Text } from './Text';

function Handle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useTheme().outline }]} />;
}

/** Open for as long as it is rendered. Anything with a text field belongs in a `Dialog`. */
export function Sheet({ title, onClose, children }: OverlayProps): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose} closesOnBackdrop>
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        onClose={onClose}
        topInset={insets.top + SPACE.xl}
        handleComponent={Handle}
        backgroundComponent={null}
        style={[styles.sheet, { backgroundColor: theme.card }]}
      >
        <BottomSheetScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}>
          <Row>
            <Text variant="heading" role="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} color={theme.muted} onPress={onClose} />
          </Row>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: 2, marginTop: 10, marginBottom: SPACE.xs },
  content: { ...COLUMN, paddingHorizontal: 20, gap: 10 },
  title: { flex: 1 },
});
