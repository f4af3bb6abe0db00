import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon: LucideIcon;
  color?: string;
}

export function IconButton({ label, icon: Icon, color, style, ...props }: Props): ReactNode {
  const theme = useTheme();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon size={21} color={color ?? theme.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
