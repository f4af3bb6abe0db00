import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function follow(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function useKeyboardShown(): boolean {
  return useSyncExternalStore(follow, () => Keyboard.isVisible());
}
