import { PDFArray, PDFBool, PDFDict, type PDFRawStream } from 'pdf-lib';

import { POINTS_PER_INCH, scaledSize, type Size } from '@/utils/geometry';

import { numberAt, valueAt, valuesAt } from '../rewrite/entries';
import { canvasRoom } from '../view/pagePixels';
import { filtersOf, isStream } from '../structure/streams';

/**
 * How a picture's samples are handled. `bilevel`, `gray` and `rgb` ones are scaled as they are and keep their colour
 * space, profile and all. `converted` ones, such as CMYK and palettes, become RGB.
 */
export type Samples = 'bilevel' | 'gray' | 'rgb' | 'converted';

export interface Raster extends Size {
  stream: PDFRawStream;
  samples: Samples;
}

/** A picture that claims more than this is kept as it is, unread. */
const MAX_STORED_PIXELS = 200_000_000;
/** Black-and-white print needs about twice the dots of grey print to read as well. */
const BILEVEL_DPI = { factor: 2, min: 120 };
/** Scaling blurs, which isn't worth it for a side that would keep more than this share. */
const WORTH_SCALING = { bilevel: 0.8, toned: 0.97 };

const SAMPLES_BY_SPACE: Record<string, Samples> = {
  '/DeviceGray': 'gray',
  '/CalGray': 'gray',
  '/Separation': 'gray',
  '/ICCBased 1': 'gray',
  '/DeviceRGB': 'rgb',
  '/CalRGB': 'rgb',
  '/ICCBased 3': 'rgb',
};

function samplesOf(dict: PDFDict): Samples {
  const [family, profile] = valuesAt(dict, 'ColorSpace');
  const space = isStream(profile) ? `${family} ${numberAt(profile.dict, 'N')}` : `${family}`;
  const samples = SAMPLES_BY_SPACE[space] ?? 'converted';
  const oneBit = numberAt(dict, 'BitsPerComponent') === 1 && (samples === 'gray' || space === '/Indexed');
  return oneBit || valueAt(dict, 'ImageMask') === PDFBool.True ? 'bilevel' : samples;
}

/** Undefined for a picture that can't be encoded anew without changing what shows. */
export function rasterOf(stream: PDFRawStream): Raster | undefined {
  const { dict } = stream;
  const [width, height] = [numberAt(dict, 'Width') ?? 0, numberAt(dict, 'Height') ?? 0];
  // A colour key makes exact values see-through, and JPEG keeps none exact.
  const colourKeyed = valueAt(dict, 'Mask') instanceof PDFArray;
  const oddJpx = filtersOf(stream).includes('JPXDecode') && (numberAt(dict, 'SMaskInData') || valueAt(dict, 'Decode'));
  if (Math.min(width, height) < 1 || width * height > MAX_STORED_PIXELS || colourKeyed || oddJpx) return undefined;
  return { stream, width, height, samples: samplesOf(dict) };
}

/** The pixels that a picture needs, drawn at that many points. It is never enlarged. */
export function neededPixels(raster: Omit<Raster, 'stream'>, drawn: Size, dpi: number): Size {
  const bilevel = raster.samples === 'bilevel';
  const perPoint = (bilevel ? Math.max(BILEVEL_DPI.min, dpi * BILEVEL_DPI.factor) : dpi) / POINTS_PER_INCH;
  const side = (stored: number, points: number): number =>
    points * perPoint < stored * WORTH_SCALING[bilevel ? 'bilevel' : 'toned'] ? points * perPoint : stored;
  return scaledSize({ width: side(raster.width, drawn.width), height: side(raster.height, drawn.height) }, 1);
}

/** Its size under `dpi`, cut down to what a canvas holds. Undefined where encoding it anew is no use or would harm it. */
export function recodedSize(raster: Raster, drawn: Size, dpi: number): Size | undefined {
  const size = neededPixels(raster, drawn, dpi);
  const room = canvasRoom(size);
  if (raster.samples !== 'bilevel') return scaledSize(size, Math.min(1, room));
  const [parameters] = valuesAt(raster.stream.dict, 'DecodeParms');
  const isGroup4 = parameters instanceof PDFDict && (numberAt(parameters, 'K') ?? 0) < 0;
  const wellPacked = isGroup4 || filtersOf(raster.stream).includes('JBIG2Decode');
  const sameSize = size.width === raster.width && size.height === raster.height;
  return room < 1 || (wellPacked && sameSize) ? undefined : size;
}
