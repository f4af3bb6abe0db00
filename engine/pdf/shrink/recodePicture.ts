import { PDFName, PDFNumber, type PDFRawStream } from 'pdf-lib';

import type { PictureSetting } from '@/engine/protocol/pdfShrink';
import type { TaskContext } from '@/engine/worker/task';
import type { Size } from '@/utils/geometry';

import { numberAt, valueAt } from '../rewrite/entries';
import { decodable } from './decodable';
import type { Pace } from './pace';
import { rasterOf, recodedSize, type Raster } from './rasters';
import type { Coding } from './recode/encode';
import { scannableDpi } from './scannableDpi';
import { filtersOf, isStream, restated } from '../structure/streams';

/** A new encoding costs sharpness, so it must come under this share of the old one's bytes. */
const WORTH_REPLACING = 0.92;
const MIN_BYTES = 1500;
const LOSSY_FILTERS = ['DCTDecode', 'JPXDecode'];

export function softMaskOf({ dict }: PDFRawStream): PDFRawStream | undefined {
  const mask = valueAt(dict, 'SMask');
  return isStream(mask) ? mask : undefined;
}

export function bytesWithMask(picture: PDFRawStream): number {
  return picture.contents.length + (softMaskOf(picture)?.contents.length ?? 0);
}

/** JPEG's ripples would show as a haze around a cut-out, so a mask that was lossless stays so. */
function codingOf({ stream, samples }: Raster, isMask: boolean): Coding {
  if (samples === 'bilevel') return 'group4';
  if (isMask && !filtersOf(stream).some((filter) => LOSSY_FILTERS.includes(filter))) return 'losslessGray';
  return isMask || samples === 'gray' ? 'grayJpeg' : 'colourJpeg';
}

function withPixels({ stream, samples }: Raster, data: Uint8Array, coding: Coding, size: Size): PDFRawStream {
  const { context } = stream.dict;
  const jpeg = { Filter: PDFName.of('DCTDecode'), DecodeParms: undefined };
  const filters = {
    colourJpeg: jpeg,
    grayJpeg: jpeg,
    losslessGray: { Filter: PDFName.FlateDecode, DecodeParms: context.obj({ Predictor: 15, Columns: size.width }) },
    group4: {
      Filter: PDFName.of('CCITTFaxDecode'),
      DecodeParms: context.obj({ K: -1, Columns: size.width, Rows: size.height }),
    },
  };
  const deviceSpace = PDFName.of(coding === 'colourJpeg' ? 'DeviceRGB' : 'DeviceGray');
  return restated(stream, data, {
    ...filters[coding],
    ...(samples === 'converted' && { ColorSpace: deviceSpace, Decode: undefined }),
    Width: PDFNumber.of(size.width),
    Height: PDFNumber.of(size.height),
    BitsPerComponent: PDFNumber.of(coding === 'group4' ? 1 : 8),
    Alternates: undefined,
    DL: undefined,
  });
}

/** The picture and its soft mask under `setting`, for the size at which it is `drawn`; or itself, if that is no smaller. */
export async function recodePicture(
  picture: PDFRawStream,
  drawn: Size,
  { dpi: wantedDpi, quality }: PictureSetting,
  pace: Pace,
  task: TaskContext,
): Promise<PDFRawStream> {
  const { recodeRaster } = task.delegate<typeof import('./recode/recode.worker')>();
  const mask = softMaskOf(picture);
  if (bytesWithMask(picture) < MIN_BYTES) return picture;
  const dpi = await scannableDpi(mask ? [picture, mask] : [picture], drawn, wantedDpi, task);

  async function recoded(stream: PDFRawStream): Promise<PDFRawStream | undefined> {
    const raster = rasterOf(stream);
    const size = raster && recodedSize(raster, drawn, dpi);
    if (!size) return undefined;
    const coding = codingOf(raster, stream === mask);
    const data = await recodeRaster({ source: await decodable(raster, size), coding, quality, pace });
    return data && withPixels(raster, data, coding, size);
  }

  async function smaller(stream: PDFRawStream): Promise<PDFRawStream> {
    const result = stream.contents.length < MIN_BYTES ? undefined : await recoded(stream);
    return result && result.contents.length < stream.contents.length * WORTH_REPLACING ? result : stream;
  }

  if (!mask) return smaller(picture);
  if (!valueAt(mask.dict, 'Matte')) {
    const [colour, SMask] = [await smaller(picture), await smaller(mask)];
    return SMask === mask ? colour : restated(colour, colour.contents, { SMask });
  }

  // Colours that are blended with a matte must keep their space, and stay pixel for pixel with their mask.
  if (rasterOf(picture)?.samples === 'converted') return picture;
  const [colour, SMask] = [await recoded(picture), await recoded(mask)];
  const aligned = ['Width', 'Height'].every((side) => numberAt(colour?.dict, side) === numberAt(SMask?.dict, side));
  const pair = colour && aligned && restated(colour, colour.contents, { SMask });
  return pair && bytesWithMask(pair) < bytesWithMask(picture) * WORTH_REPLACING ? pair : picture;
}
