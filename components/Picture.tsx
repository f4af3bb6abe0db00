import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

interface Props extends Omit<ImageProps, 'source' | 'cachePolicy'> {
  uri: string | undefined;
  /** Left out where the picture only decorates. */
  label?: string;
}

/** Every picture on screen. expo-image's disk cache would keep a deleted passport, so it is never used. */
export function Picture({ uri, label, ...props }: Props): ReactNode {
  return (
    <Image
      source={uri ? { uri } : null}
      cachePolicy={uri?.startsWith('data:') ? 'none' : 'memory'}
      contentFit="contain"
      draggable={false}
      accessible={Boolean(label)}
      accessibilityLabel={label ?? ''}
      {...props}
    />
  );
}
