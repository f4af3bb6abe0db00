import { mapValues } from 'es-toolkit';
import type { IFD } from 'utif2';

import type { TiffDirectory } from '@/utils/tiffDirectories';

export const TAG = {
  subfileType: 254,
  width: 256,
  height: 257,
  bitsPerSample: 258,
  compression: 259,
  photometric: 262,
  fillOrder: 266,
  stripOffsets: 273,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  stripBytes: 279,
  xResolution: 282,
  yResolution: 283,
  planarConfiguration: 284,
  faxOptions: 292,
  resolutionUnit: 296,
  predictor: 317,
  palette: 320,
  tileWidth: 322,
  tileHeight: 323,
  tileOffsets: 324,
  tileBytes: 325,
  extraSamples: 338,
  sampleFormat: 339,
  jpegTables: 347,
  oldJpegOffset: 513,
  oldJpegBytes: 514,
  oldJpegRestartInterval: 515,
  oldJpegQuantization: 519,
  oldJpegDcTables: 520,
  oldJpegAcTables: 521,
  chromaSubsampling: 530,
  profile: 34675,
};

export type TiffTags = Record<keyof typeof TAG, number[]>;

export const PHOTOMETRIC = { whiteIsZero: 0, blackIsZero: 1, rgb: 2, palette: 3, cmyk: 5, yCbCr: 6 };

export const COMPRESSION = {
  none: 1,
  huffman: 2,
  fax3: 3,
  fax4: 4,
  lzw: 5,
  oldJpeg: 6,
  jpeg: 7,
  deflate: 8,
  packBits: 32773,
  oldDeflate: 32946,
};

/** What the format prescribes for a tag that is absent. */
const DEFAULTS: Partial<TiffTags> = {
  bitsPerSample: [1],
  samplesPerPixel: [1],
  compression: [COMPRESSION.none],
  photometric: [PHOTOMETRIC.whiteIsZero],
  resolutionUnit: [2],
};

export function tagsIn(directory: TiffDirectory): TiffTags {
  return mapValues(TAG, (tag, name) => {
    const values = directory(tag);
    return values.length > 0 ? values : (DEFAULTS[name] ?? []);
  });
}

export function holdsJpeg({ compression }: TiffTags): boolean {
  return compression[0] === COMPRESSION.jpeg || compression[0] === COMPRESSION.oldJpeg;
}

export function planeCount(tags: TiffTags): number {
  return tags.planarConfiguration[0] === 2 ? tags.samplesPerPixel[0] : 1;
}

/** A copy, since UTIF changes the values that it is given. */
export function toUtif(tags: TiffTags): IFD {
  const present = Object.entries(tags).filter(([, values]) => values.length > 0);
  return Object.fromEntries(present.map(([name, values]) => [`t${TAG[name as keyof TiffTags]}`, [...values]])) as IFD;
}
