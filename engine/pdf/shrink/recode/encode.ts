import encodeWithMozjpeg, { init } from '@jsquash/jpeg/encode';

import { blobOf, deflated } from '@/engine/image/deflate';
import { pngRows } from '@/engine/image/pngRows';
import type { Assets } from '@/engine/worker/task';

import { encodeGroup4 } from './group4';

export type Coding = 'colourJpeg' | 'grayJpeg' | 'losslessGray' | 'group4';

const MOZJPEG_SPACES = { grayJpeg: 1, colourJpeg: 3 };
// Baseline is the JPEG that every printer and portal reads, and the quickest to make.
const MOZJPEG_OPTIONS = { baseline: true, progressive: false, auto_subsample: false, chroma_subsample: 2 };
/** A scaled-down pixel turns to ink at this much cover. It is under half, so that thin strokes don't break. */
const INK_COVER = 0.42;

let mozjpeg: Promise<void> | undefined;

export function loadMozjpeg(assets: Assets): Promise<void> {
  return (mozjpeg ??= assets.wasm('mozjpeg-encoder.wasm').then((module) => init({ module })));
}

/** One byte a pixel, 1 where it is dark. The ink is whichever colour there is less of. */
function darkPixels({ data }: ImageData): Uint8Array {
  const dark = new Uint8Array(data.length / 4);
  let light = 0;
  for (let at = 0; at < data.length; at += 4) light += data[at] >> 7;
  const threshold = 255 * (light * 2 > dark.length ? 1 - INK_COVER : INK_COVER);
  for (let at = 0; at < dark.length; at++) dark[at] = data[at * 4] < threshold ? 1 : 0;
  return dark;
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
