import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import LICENCES from '@/assets/licences/index.json';
import { Hairline } from '@/components/Hairline';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { Titled } from '@/components/Titled';
import { Touchable } from '@/components/Touchable';
import { COLUMN, SPACE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function LicencesScreen(): ReactNode {
  const theme = useTheme();
  const [openName, setOpenName] = useState<string>();
  return (
    <Screen scrolls={false} title="Licenses" line="Tap a name to read its terms">
      <FlashList
        data={LICENCES}
        extraData={openName}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, licence, text } }) => {
          const open = name === openName;
          const Chevron = open ? ChevronUp : ChevronDown;
          return (
            <View style={styles.entry}>
              <Touchable aria-expanded={open} onPress={() => setOpenName(open ? undefined : name)} style={styles.row}>
                <Titled title={name} line={licence} />
                <Chevron size={18} color={theme.muted} />
              </Touchable>
              {open && (
                <Text selectable variant="caption" style={styles.text}>
                  {text}
                </Text>
              )}
              <Hairline />
            </View>
          );
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  entry: { ...COLUMN, paddingHorizontal: SPACE.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.sm },
  text: { paddingBottom: SPACE.md },
});
