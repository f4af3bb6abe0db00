import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { FONTS, RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string;
  hint?: string;
  /** A unit or an extension, shown after the text. */
  suffix?: string;
  /** Hidden behind an eye, never corrected, and not offered to autofill. */
  password?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const AS_TYPED: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: 'no',
};

export function Field({
  label,
  error,
  hint,
  suffix,
  password,
  style,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const borderColor = error ? theme.error : focused ? theme.brand : theme.outline;
  return (
    <View style={[styles.field, style]}>
      <Text variant="label">{label}</Text>
      <View style={[styles.box, { borderColor, backgroundColor: theme.page }]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={theme.muted}
          maxFontSizeMultiplier={2}
          {...(password && { ...AS_TYPED, secureTextEntry: !revealed })}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, { color: theme.text }]}
        />
        {suffix && (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {password && (
          <IconButton
            label={`${revealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
            icon={revealed ? EyeOff : Eye}
            color={theme.muted}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {Boolean(error || hint) && (
        <Text variant="caption" tone={error ? 'error' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1.5, borderRadius: RADIUS.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET + 2,
    paddingHorizontal: 12,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box's own border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: 12, textAlignVertical: 'top' },
  suffix: { paddingRight: 12 },
});
