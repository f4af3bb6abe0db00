import type { ReactNode, SyntheticEvent } from 'react';

import type { EngineHostProps } from '@/services/Device';

/** Stands in for the WebView, and carries only strings, as that does. */
export function IframeEngineHost({ onConnect, onMessage }: EngineHostProps): ReactNode {
  const connect = ({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void => {
    const page = currentTarget.contentWindow!;
    const { port1, port2 } = new MessageChannel();
    // They wait outside the events, which would keep megabytes alive that a phone's WebView never holds.
    const sent: string[] = [];
    port1.onmessage = () => onMessage(sent.shift()!);
    Object.assign(page, {
      ReactNativeWebView: { postMessage: (message: unknown) => port2.postMessage(sent.push(String(message))) },
    });
    // Bound to this document, so that a page which is reloading never gets its forerunner's messages.
    const { document } = page;
    port2.onmessage = ({ data }: MessageEvent<string>) => document.dispatchEvent(new MessageEvent('message', { data }));
    onConnect((message) => port1.postMessage(message));
  };
  return <iframe hidden title="Engine" src="/engine/page.html" onLoad={connect} />;
}
