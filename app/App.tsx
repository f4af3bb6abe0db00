import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useLoaded } from '@/hooks/useLoaded';
import { useTheme } from '@/hooks/useTheme';
import { startServices } from '@/services';
import type { Device } from '@/services/Device';
import { createEngines } from '@/services/engines';
import { EngineBridge } from '@/services/engines/EngineBridge';

import { Shell } from './Shell';
import { TOOLS } from './tools';

void SplashScreen.preventAutoHideAsync();

/** Start-up. The screens show as soon as the file list has loaded, without waiting for the engine. */
export function App({ device }: { device: Device }): ReactNode {
  const theme = useTheme();
  const [bridge] = useState(() => new EngineBridge(device));
  const [attempt, setAttempt] = useState(0);
  const [fontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold });
  const services = useLoaded(`start ${attempt}`, () => startServices(device, createEngines(bridge)));
  const started = (fontsLoaded || fontError !== null) && services.status !== 'loading';

  useEffect(() => {
    if (started) SplashScreen.hide();
  }, [started]);

  return (
    <View style={[styles.app, { backgroundColor: theme.page }]}>
      <StatusBar style="auto" />
      <device.EngineHost onConnect={bridge.onConnect} onMessage={bridge.onMessage} onDisconnect={bridge.onDisconnect} />
      {started && services.status === 'ready' && <Shell services={services.value} tools={TOOLS} />}
      {started && services.status === 'failed' && (
        <EmptyState
          icon={CircleAlert}
          tone="error"
          title="Pocketfold couldn’t read its storage"
          line={services.error.message}
          action={{ label: 'Try again', onPress: () => setAttempt(attempt + 1) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
