import { attempt } from 'es-toolkit';

import { pngLayout } from '@/engine/image/formats/png';
import { profileComponents } from '@/engine/image/iccProfile';
import type { OutputPart } from '@/engine/worker/task';
import type { ByteRange } from '@/utils/bytes';

import { inflate } from '../rewrite/inflate';
import type { PdfImage } from './pdfImage';
import { splitAlpha } from './splitAlpha';

const COLOR_TYPE_BITS = { palette: 1, color: 2, alpha: 4 };
const MAX_PROFILE_BYTES = 8e6;

/** A damaged profile counts as none, as it does in a browser. */
function unpackedProfile(chunk: Uint8Array | undefined, components: number): Uint8Array[] | undefined {
  const [, profile] = attempt(() => chunk && inflate(chunk.subarray(chunk.indexOf(0) + 2), MAX_PROFILE_BYTES));
  return profile && profileComponents(profile) === components ? [profile] : undefined;
}

/** A PNG's own rows, at their own depth. Gives nothing for the kinds whose rows a PDF can't read. */
export async function pngImage(
  bytes: Uint8Array,
  partAt: (range: ByteRange) => OutputPart,
): Promise<Omit<PdfImage, 'orientation'> | undefined> {
  const { width, height, depth, colorType, interlaced, chunks } = pngLayout(bytes);
  // CgBI marks Apple's own variant.
  if (interlaced || chunks.tRNS || chunks.CgBI || !chunks.IDAT) return undefined;
  const contents = (type: string): Uint8Array[] =>
    (chunks[type] ?? []).map(({ start, end }) => bytes.subarray(start, end));

  const colors = colorType & COLOR_TYPE_BITS.color ? 3 : 1;
  const palette = colorType & COLOR_TYPE_BITS.palette ? contents('PLTE')[0].slice() : undefined;
  const pixels =
    colorType & COLOR_TYPE_BITS.alpha
      ? await splitAlpha(contents('IDAT'), { width, height }, { color: (colors * depth) / 8, alpha: depth / 8 })
      : { data: chunks.IDAT.map(partAt) };
  return {
    ...pixels,
    width,
    height,
    coding: 'png',
    components: palette ? 1 : colors,
    bitsPerComponent: depth,
    palette,
    profile: unpackedProfile(contents('iCCP')[0], colors),
  };
}
