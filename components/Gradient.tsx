import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { BRAND_GRADIENT } from '@/constants/theme';

export function Gradient({ colors = BRAND_GRADIENT, ...props }: Partial<LinearGradientProps>): ReactNode {
  return <LinearGradient colors={colors} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} {...props} />;
}
