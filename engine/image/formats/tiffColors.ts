import { range } from 'es-toolkit';
import UTIF from 'utif2';

import type { Size } from '@/utils/geometry';

import type { Strip } from '../strips';
import { PHOTOMETRIC, toUtif, type TiffTags } from './tiffTags';

const EXTRA_SAMPLE = { unspecified: 0, premultipliedAlpha: 1 };

/** UTIF reads every depth of a palette, and alpha beside it, but not of grey. */
function withGrayAsPalette(tags: TiffTags): TiffTags {
  const [[photometric], [bits]] = [tags.photometric, tags.bitsPerSample];
  if (photometric > PHOTOMETRIC.blackIsZero) return tags;
  const ramp = range(2 ** bits).map((level) => (level * 0xffff) / (2 ** bits - 1));
  if (photometric === PHOTOMETRIC.whiteIsZero) ramp.reverse();
  return { ...tags, photometric: [PHOTOMETRIC.palette], palette: [...ramp, ...ramp, ...ramp] };
}

/** UTIF has already made the samples little-endian. */
function highBytes(samples: Uint8Array): Uint8Array {
  const high = new Uint8Array(samples.length / 2);
  for (let at = 0; at < high.length; at++) high[at] = samples[2 * at + 1];
  return high;
}

/** UTIF's own conversion needs a `window`, which would mislead the other libraries in a worker. */
function fromCmyk(samples: Uint8Array, samplesPerPixel: number): Uint8ClampedArray {
  const rgba = new Uint8ClampedArray((samples.length / samplesPerPixel) * 4);
  for (let from = 0, to = 0; to < rgba.length; from += samplesPerPixel) {
    for (let ink = 0; ink < 3; ink++) rgba[to++] = (255 - samples[from + ink]) * (1 - samples[from + 3] / 255);
    rgba[to++] = samplesPerPixel > 4 ? samples[from + 4] : 255;
  }
  return rgba;
}

export function rgbaOf(samples: Uint8Array, size: Size, tags: TiffTags): Strip['data'] {
  if (tags.bitsPerSample[0] === 16) return rgbaOf(highBytes(samples), size, { ...tags, bitsPerSample: [8] });
  const { buffer } =
    tags.photometric[0] === PHOTOMETRIC.cmyk
      ? fromCmyk(samples, tags.samplesPerPixel[0])
      : UTIF.toRGBA8({ ...toUtif(withGrayAsPalette(tags)), ...size, data: samples });
  const rgba = new Uint8ClampedArray(buffer as ArrayBuffer);
  const [extraSample] = tags.extraSamples;
  if (extraSample === EXTRA_SAMPLE.unspecified) for (let at = 3; at < rgba.length; at += 4) rgba[at] = 255;
  if (extraSample === EXTRA_SAMPLE.premultipliedAlpha) {
    for (let at = 0; at < rgba.length; at++) if (at % 4 < 3) rgba[at] *= 255 / rgba[at | 3];
  }
  return rgba;
}
