import encodeWithMozjpeg, { init } from '@jsquash/jpeg/encode';
import type { EncodeOptions } from '@jsquash/jpeg/meta';

import type { Assets } from '@/engine/worker/task';

import type { Strips } from '../strips';
import { codedStrip, type CodedStrip, type JpegColors } from './codedStrip';

const COLOR_SPACES = { gray: 1, rgb: 3 };
// Baseline is the JPEG that every printer and portal reads, and the quickest to make.
const BASELINE = { baseline: true, progressive: false, auto_subsample: false, chroma_subsample: 2 };

let mozjpeg: Promise<void> | undefined;

export function loadMozjpeg(assets: Assets): Promise<void> {
  return (mozjpeg ??= assets.wasm('mozjpeg-encoder.wasm').then((module) => init({ module })));
}

/** MozJPEG's heap takes 11 bytes for each pixel that it is given, so it gets a strip at a time. */
export async function* codedStrips(
  strips: Strips,
  { colors, ...options }: Partial<EncodeOptions> & { colors: JpegColors },
  assets: Assets,
): AsyncGenerator<CodedStrip> {
  await loadMozjpeg(assets);
  const settings = { ...BASELINE, ...options, color_space: COLOR_SPACES[colors] };
  for await (const { data, width } of strips) {
    yield codedStrip(new Uint8Array(await encodeWithMozjpeg(new ImageData(data, width), settings)));
  }
}
