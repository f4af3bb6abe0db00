import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { PALETTES, type Palette } from '@/constants/theme';

function subscribe(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

// In a browser, `useColorScheme` misses a change that arrives while its component renders.
export function useTheme(): Palette {
  return useSyncExternalStore(subscribe, () =>
    Appearance.getColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light,
  );
}
