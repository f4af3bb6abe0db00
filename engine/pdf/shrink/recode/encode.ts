import encodeWithMozjpeg, { init } from '@jsquash/jpeg/encode';

import { blobOf, deflated } from '@/engine/image/deflate';
import { encodeGroup4 } from '@/engine/image/group4';
import { pngRows } from '@/engine/image/pngRows';
import type { Assets } from '@/engine/worker/task';

import { darkPixels } from './darkPixels';

export type Coding = 'colourJpeg' | 'grayJpeg' | 'losslessGray' | 'group4';

const MOZJPEG_SPACES = { grayJpeg: 1, colourJpeg: 3 };
// Baseline is the JPEG that every printer and portal reads, and the quickest to make.
const MOZJPEG_OPTIONS = { baseline: true, progressive: false, auto_subsample: false, chroma_subsample: 2 };

let mozjpeg: Promise<void> | undefined;

export function loadMozjpeg(assets: Assets): Promise<void> {
  return (mozjpeg ??= assets.wasm('mozjpeg-encoder.wasm').then((module) => init({ module })));
}

export async function encode(pixels: ImageData, coding: Coding, quality: number, assets: Assets): Promise<Uint8Array> {
  const { data, width, height } = pixels;
  if (coding === 'group4') return encodeGroup4(darkPixels(pixels), width);
  if (coding === 'losslessGray') {
    const rows = pngRows([{ data, width, height, top: 0 }], 'gray');
    return new Uint8Array(await (await blobOf(deflated(rows))).arrayBuffer());
  }
  await loadMozjpeg(assets);
  const options = { ...MOZJPEG_OPTIONS, quality, color_space: MOZJPEG_SPACES[coding] };
  return new Uint8Array(await encodeWithMozjpeg(pixels, options));
}
