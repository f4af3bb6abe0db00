import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { InkPadProps } from '@/services/Device';
import type { Point } from '@/utils/geometry';

// Done inside the page: asked for from outside, the clearing would arrive late and cut into the next stroke.
const REPORT_EACH_STROKE =
  'signaturePad.onEnd = () => { getData(); clearSignature(); }; canvas.onpointercancel = clearSignature;';

// The library's own page has a border, a white ground and buttons. Its script needs only this id and a canvas.
function barePage(script: string): string {
  return `<!doctype html><meta name="viewport" content="width=device-width,initial-scale=1,maximum-scale=1,user-scalable=no"><style>canvas{position:fixed;left:0;top:0;width:100%;height:100%;-webkit-user-select:none}</style><div id="signature-pad"><canvas></canvas></div><script>${script};${REPORT_EACH_STROKE}</script>`;
}

export function SignatureInkPad({ color, strokeWidth, onStroke }: InkPadProps): ReactNode {
  const pad = useRef<SignatureViewRef>(null);
  const [loads, setLoads] = useState(0);

  // Given as props, a new pen would reload the page.
  useEffect(() => {
    if (loads === 0) return;
    pad.current?.changePenColor(color);
    pad.current?.changePenSize(strokeWidth / 2, strokeWidth / 2);
  }, [loads, color, strokeWidth]);

  const report = (json: string): void => {
    for (const { points } of JSON.parse(json) as { points: Point[] }[]) onStroke(points.map(({ x, y }) => ({ x, y })));
  };

  return (
    <SignatureCanvas
      ref={pad}
      customHtml={barePage}
      onLoadEnd={() => setLoads((count) => count + 1)}
      minDistance={1}
      onGetData={report}
      style={styles.pad}
      webviewContainerStyle={styles.clear}
      webviewProps={{ startInLoadingState: false }}
    />
  );
}

const styles = StyleSheet.create({
  pad: { position: 'absolute', inset: 0 },
  clear: { backgroundColor: 'transparent' },
});
