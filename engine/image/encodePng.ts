import { buf as crc32 } from 'crc-32';
import { zlibSync } from 'fflate';

import { asciiBytes, bigEndian, joinBytes } from '@/utils/bytes';
import { MM_PER_INCH, type Size } from '@/utils/geometry';

import { deflated } from './deflate';
import { pngRows } from './pngRows';
import type { Strips } from './strips';

const DEPTH_AND_COLOR_TYPE = { rgba: [8, 6], rgb: [8, 2], gray: [8, 0], bilevel: [1, 0] };

export interface PngHeader extends Size {
  /** `gray` and `bilevel` take each pixel's green; `bilevel` is one bit a pixel, white from 128. */
  colors: keyof typeof DEPTH_AND_COLOR_TYPE;
  dpi?: number;
  profile?: Uint8Array;
}

export function chunk(type: string, ...fields: ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const body = joinBytes([asciiBytes(type), ...fields]);
  return joinBytes([bigEndian(body.length - type.length, 4), body, bigEndian(crc32(body), 4)]);
}

/** A PNG of any size, piece by piece: hand it to `context.write`, or to `blobOf`. */
export async function* encodePng(
  { width, height, colors, dpi, profile }: PngHeader,
  strips: Strips,
  compress = deflated,
): AsyncGenerator<Uint8Array<ArrayBuffer>> {
  yield Uint8Array.from(asciiBytes('\x89PNG\r\n\x1a\n'));
  yield chunk('IHDR', bigEndian(width, 4), bigEndian(height, 4), DEPTH_AND_COLOR_TYPE[colors], [0, 0, 0]);
  if (profile) yield chunk('iCCP', asciiBytes('ICC\0\0'), zlibSync(profile));
  if (dpi) {
    const perMetre = bigEndian(Math.round((dpi * 1000) / MM_PER_INCH), 4);
    yield chunk('pHYs', perMetre, perMetre, [1]);
  }
  for await (const data of compress(pngRows(strips, colors))) yield chunk('IDAT', data);
  yield chunk('IEND');
}
