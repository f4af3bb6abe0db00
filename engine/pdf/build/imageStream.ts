import { PDFName, type PDFContext, type PDFDict, type PDFObject, type PDFRef } from 'pdf-lib';

import type { OutputPart } from '@/engine/worker/task';

import { LazyStream } from '../rewrite/LazyStream';
import type { PdfImage } from './pdfImage';

const DEVICE_SPACES: Record<number, string> = { 1: 'DeviceGray', 3: 'DeviceRGB', 4: 'DeviceCMYK' };
/** JPEG writers follow Photoshop, which stores inks inverted. */
const INVERTED_CMYK = [1, 0, 1, 0, 1, 0, 1, 0];

/** The parts are handed over, not copied, so that they are freed once written. */
function streamOf(context: PDFContext, dict: PDFDict, parts: OutputPart[]): PDFRef {
  return context.register(new LazyStream(dict, () => parts.splice(0)));
}

function colorSpaceOf(context: PDFContext, { components, palette, profile }: PdfImage): PDFObject {
  const colors = palette ? 3 : components;
  const device = PDFName.of(DEVICE_SPACES[colors]);
  const base = profile
    ? context.obj(['ICCBased', streamOf(context, context.obj({ N: colors, Alternate: device }), profile)])
    : device;
  if (!palette) return base;
  const highest = Math.floor(palette.length / 3) - 1;
  return context.obj(['Indexed', base, highest, context.register(context.stream(palette))]);
}

function dictOf(context: PDFContext, image: PdfImage): PDFDict {
  const { width, height, coding, components, bitsPerComponent, alpha } = image;
  const predictor = { Predictor: 15, Colors: components, BitsPerComponent: bitsPerComponent, Columns: width };
  const filters = {
    jpeg: { Filter: 'DCTDecode' },
    png: { Filter: 'FlateDecode', DecodeParms: predictor },
    group4: { Filter: 'CCITTFaxDecode', DecodeParms: { K: -1, Columns: width, Rows: height } },
  };
  const mask: PdfImage = { ...image, components: 1, profile: undefined, alpha: undefined };
  return context.obj({
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: bitsPerComponent,
    ColorSpace: colorSpaceOf(context, image),
    Decode: components === 4 ? INVERTED_CMYK : undefined,
    ...filters[coding],
    SMask: alpha && streamOf(context, dictOf(context, mask), alpha),
  });
}

/** An image that is asked for only when the writer reaches it. */
export function registerImage(context: PDFContext, load: () => Promise<PdfImage>): PDFRef {
  const dict = context.obj({});
  const stream = new LazyStream(dict, async () => {
    const image = await load();
    for (const [key, value] of dictOf(context, image).entries()) dict.set(key, value);
    return image.data.splice(0);
  });
  return context.register(stream);
}
