import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export function Hairline(): ReactNode {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useTheme().border }} />;
}
