import { deflated, joinChunks } from '@/engine/image/deflate';
import { encodeGroup4 } from '@/engine/image/group4';
import { compactJpeg } from '@/engine/image/jpeg';
import { pngRows } from '@/engine/image/pngRows';
import type { Strip } from '@/engine/image/strips';
import { lumasOf } from '@/engine/pixels/luma';
import { free } from '@/engine/worker/free';
import type { Assets } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import { darkPixels } from './darkPixels';

export type Coding = 'colourJpeg' | 'grayJpeg' | 'losslessGray' | 'group4';

function asGroup4(strips: Iterable<Strip>, size: Size): Uint8Array {
  const lumas = lumasOf(strips, size);
  const dark = darkPixels(lumas, size);
  const coded = encodeGroup4(dark, size.width);
  free(lumas, dark);
  return coded;
}

export async function encode(
  strips: Iterable<Strip>,
  size: Size,
  { coding, quality }: { coding: Coding; quality: number },
  assets: Assets,
): Promise<Uint8Array> {
  if (coding === 'group4') return asGroup4(strips, size);
  if (coding === 'losslessGray') return joinChunks(deflated(pngRows(strips, 'gray')));
  return joinChunks(compactJpeg({ ...size, colors: coding === 'grayJpeg' ? 'gray' : 'rgb' }, strips, quality, assets));
}
