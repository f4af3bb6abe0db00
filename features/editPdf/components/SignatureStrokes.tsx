import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { INK } from '@/constants/markColors';
import type { Point } from '@/utils/geometry';
import { strokePath } from '@/utils/marks/drawing';
import { boundsOf, grown } from '@/utils/pageSpace';

import { ShapeView } from './DrawingView';

export const SIGNATURE_PEN = { color: INK.blue, strokeWidth: 3 };

/** Fills its parent. The strokes lie where they were drawn, or with `fitted` are as large as fits. */
export function SignatureStrokes({ strokes, fitted }: { strokes: Point[][]; fitted?: boolean }): ReactNode {
  const { color, strokeWidth } = SIGNATURE_PEN;
  const { x, y, w, h } = grown(boundsOf(strokes.flat()), strokeWidth);
  return (
    <Svg width="100%" height="100%" viewBox={fitted ? `${x} ${y} ${w} ${h}` : undefined}>
      <ShapeView path={strokes.flatMap(strokePath)} color={color} lineWidth={strokeWidth} />
    </Svg>
  );
}
