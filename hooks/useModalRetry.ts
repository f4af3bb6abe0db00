import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

// Longer than a picker or a share sheet takes to slide away.
const RETRY_MS = 900;

/**
 * iOS refuses a modal while another, a picker or a share sheet is on screen, and React Native never asks again.
 * A `Modal` with this key and `onShow` is mounted anew until it has shown.
 */
export function useModalRetry(): { key: number; onShow(): void } {
  const [key, setKey] = useState(0);
  const [shownKey, setShownKey] = useState<number>();
  const waiting = Platform.OS === 'ios' && shownKey !== key;

  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setKey(key + 1), RETRY_MS);
    return () => clearTimeout(timer);
  }, [waiting, key]);

  return { key, onShow: () => setShownKey(key) };
}
