import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/utils/geometry';

/** A view's size once it is laid out, and the `onLayout` to give it. A hidden view keeps its last size. */
export function useLayoutSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>();
  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
  };
  return [size, onLayout];
}
