import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks once, and looks again whenever the user comes back, perhaps from Settings. */
export function useCameraAccess(): 'asking' | 'granted' | 'denied' {
  const [permission, , check] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check();
    });
    return () => subscription.remove();
  }, [check]);
  if (!permission) return 'asking';
  return permission.granted ? 'granted' : 'denied';
}
