import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import SignaturePad from 'signature_pad';

import type { InkPadProps } from '@/services/Device';

/** signature_pad is what react-native-signature-canvas runs inside its WebView. */
export function BrowserInkPad({ color, strokeWidth, onStroke }: InkPadProps): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const report = useEffectEvent(onStroke);

  useEffect(() => {
    const element = canvas.current!;
    const radius = strokeWidth / 2;
    const pad = new SignaturePad(element, {
      penColor: color,
      minWidth: radius,
      maxWidth: radius,
      minDistance: 1,
      throttle: 0,
    });
    pad.addEventListener('endStroke', () => {
      report(pad.toData().flatMap(({ points }) => points.map(({ x, y }) => ({ x, y }))));
      pad.clear();
    });
    const resizing = new ResizeObserver(() =>
      Object.assign(element, { width: element.offsetWidth, height: element.offsetHeight }),
    );
    resizing.observe(element);
    return () => {
      resizing.disconnect();
      pad.off();
    };
  }, [color, strokeWidth]);

  return <canvas ref={canvas} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
