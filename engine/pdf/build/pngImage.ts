import { attempt } from 'es-toolkit';

import { pngLayout, type PngLayout } from '@/engine/image/formats/png';
import { profileComponents } from '@/engine/image/iccProfile';
import { viewOf } from '@/utils/bytes';

import { inflate } from '../rewrite/inflate';
import { asFax } from './asFax';
import { inFile, type PdfImage } from './pdfImage';
import { splitAlpha } from './splitAlpha';

const COLOR_TYPE_BITS = { palette: 1, color: 2, alpha: 4 };
const SRGB_GAMMA = 2.2;
const MAX_PROFILE_BYTES = 8e6;

/** A damaged profile counts as none, as it does in a browser. */
function unpackedProfile(chunk: Uint8Array | undefined, components: number): Uint8Array[] | undefined {
  const [, profile] = attempt(() => chunk && inflate(chunk.subarray(chunk.indexOf(0) + 2), MAX_PROFILE_BYTES));
  return profile && profileComponents(profile) === components ? [profile] : undefined;
}

/** Whether it describes its colours other than as sRGB or by a profile, so that only decoding gives them. */
function hasOwnTones(bytes: Uint8Array, { chunks, depth }: PngLayout): boolean {
  if (chunks.iCCP || chunks.sRGB || depth === 1) return false;
  const gamma = chunks.gAMA ? 100_000 / viewOf(bytes).getUint32(chunks.gAMA[0].start) : SRGB_GAMMA;
  return 'cICP' in chunks || Math.abs(gamma - SRGB_GAMMA) > 0.1;
}

/** A PNG's own rows, at their own depth. Gives nothing for the kinds whose rows a PDF can't read. */
export async function pngImage(
  bytes: Uint8Array,
  storedAt?: string,
): Promise<Omit<PdfImage, 'orientation'> | undefined> {
  const layout = pngLayout(bytes);
  const { width, height, depth, colorType, interlaced, chunks } = layout;
  // CgBI marks Apple's own variant.
  if (interlaced || chunks.tRNS || chunks.CgBI || !chunks.IDAT || hasOwnTones(bytes, layout)) return undefined;
  const contents = (type: string): Uint8Array[] =>
    (chunks[type] ?? []).map(({ start, end }) => bytes.subarray(start, end));

  const colors = colorType & COLOR_TYPE_BITS.color ? 3 : 1;
  const palette = colorType & COLOR_TYPE_BITS.palette ? contents('PLTE')[0].slice() : undefined;
  const pixels =
    colorType & COLOR_TYPE_BITS.alpha
      ? await splitAlpha(contents('IDAT'), { width, height }, { color: (colors * depth) / 8, alpha: depth / 8 })
      : { data: storedAt ? inFile(storedAt, chunks.IDAT) : contents('IDAT') };
  const fax = storedAt && depth === 1 && colorType === 0 ? asFax(contents('IDAT'), layout) : undefined;
  return {
    ...(fax ? { coding: 'group4', data: [fax] } : { coding: 'png', ...pixels }),
    width,
    height,
    components: palette ? 1 : colors,
    bitsPerComponent: depth,
    palette,
    profile: unpackedProfile(contents('iCCP')[0], colors),
  };
}
