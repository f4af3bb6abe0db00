import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { FONTS, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }): ReactNode {
  const theme = useTheme();
  return (
    <Row style={[styles.box, { backgroundColor: theme.card }]}>
      <Search size={18} color={theme.muted} />
      <TextInput
        aria-label="Search by name"
        placeholder="Search by name"
        placeholderTextColor={theme.muted}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={[styles.input, { color: theme.text }]}
      />
      {value !== '' && <IconButton label="Clear search" icon={X} color={theme.muted} onPress={() => onChange('')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 14, paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
