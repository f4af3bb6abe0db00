import { useId, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { FIXED } from '@/constants/theme';

/** Fills its parent, behind a see-through picture. */
export function Checkerboard(): ReactNode {
  const id = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={id} width={20} height={20} patternUnits="userSpaceOnUse">
          <Rect width={20} height={20} fill={FIXED.white} />
          <Path d="M0 0h10v20h10V10H0z" fill={FIXED.checker} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
