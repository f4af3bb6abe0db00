import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { TYPE, type Palette } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: keyof Palette;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', centered, style, ...props }: Props): ReactNode {
  const color = useTheme()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[TYPE[variant], { color }, centered && { textAlign: 'center' }, style]}
    />
  );
}
