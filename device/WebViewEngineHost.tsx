import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { useLoaded } from '@/hooks/useLoaded';
import type { EngineHostProps } from '@/services/Device';

import { locateEnginePage } from './engineFiles';
import { APP_FOLDER } from './places';

// Keeps a page that can't start, as on a full disk, from restarting in a tight loop.
const RESTART_MS = 1000;

export function WebViewEngineHost({ onConnect, onMessage, onDisconnect }: EngineHostProps): ReactNode {
  const webView = useRef<WebView>(null);
  const [life, setLife] = useState({ number: 0, over: false });
  const page = useLoaded(`page ${life.number}`, locateEnginePage);
  const down = life.over || page.status === 'failed';

  useEffect(() => {
    if (!down) return;
    onDisconnect();
    const timer = setTimeout(() => setLife(({ number }) => ({ number: number + 1, over: false })), RESTART_MS);
    return () => clearTimeout(timer);
  }, [down, onDisconnect]);

  if (down || !page.value) return null;
  const end = (): void => setLife({ ...life, over: true });
  return (
    <View aria-hidden collapsable={false} style={styles.hidden}>
      <WebView
        ref={webView}
        testID="engine"
        source={{ uri: page.value }}
        originWhitelist={['file://*']}
        allowFileAccess
        allowFileAccessFromFileURLs
        allowingReadAccessToURL={APP_FOLDER.uri}
        cacheEnabled={false}
        onLoad={() => onConnect((message) => webView.current?.postMessage(message))}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onError={end}
        onRenderProcessGone={end}
        onContentProcessDidTerminate={end}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A WebView without a size is suspended. This one lies behind the screens.
  hidden: { position: 'absolute', width: 1, height: 1, pointerEvents: 'none' },
});
