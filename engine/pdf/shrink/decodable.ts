import { PDFName, PDFNumber, PDFObjectCopier, PDFRawStream } from 'pdf-lib';

import { bytesIn, viewsIn } from '@/utils/bytes';
import type { Size } from '@/utils/geometry';
import { jpegLayout, type JpegLayout } from '@/utils/jpegSegments';

import { valueAt } from '../rewrite/entries';
import { newDocument } from '../rewrite/newDocument';
import { pdfParts } from '../rewrite/pdfParts';
import { browserPlan, pdfiumPlan, type DecodingPlan } from './decodingPlan';
import type { Raster } from './rasters';
import type { Decodable } from './recode/decode';
import { filtersOf, restated } from '../structure/streams';

/** The browser decodes a JPEG whole. PDFium is slower, but goes row by row. */
const MAX_BROWSER_PIXELS = 26_000_000;

/** Undefined unless the stream is a sound JPEG file. */
function readLayout(stream: PDFRawStream): JpegLayout | undefined {
  try {
    return filtersOf(stream).join() === 'DCTDecode' ? jpegLayout(stream.contents) : undefined;
  } catch {
    return undefined;
  }
}

const layouts = new WeakMap<PDFRawStream, JpegLayout | undefined>();

/** Reading one passes over the whole picture, and each try of a size search asks for it twice. */
function layoutOf(stream: PDFRawStream): JpegLayout | undefined {
  if (!layouts.has(stream)) layouts.set(stream, readLayout(stream));
  return layouts.get(stream);
}

/** The same pixels without the camera's notes, which no viewer reads and which may hold a location. */
export function withoutMetadata(stream: PDFRawStream): PDFRawStream {
  const ranges = layoutOf(stream)?.picture ?? [{ start: 0, end: stream.contents.length }];
  const contents = ranges.length > 1 ? bytesIn(stream.contents, ranges) : stream.contents.subarray(0, ranges[0].end);
  return restated(stream, contents, { Metadata: undefined });
}

/** The picture without its masks, and with a colour space under which its samples come out as they went in. */
function bare({ stream, samples }: Raster): PDFRawStream {
  const unmasked = { SMask: undefined, Mask: undefined, OC: undefined, Metadata: undefined, Alternates: undefined };
  if (samples === 'converted') return restated(stream, stream.contents, unmasked);
  return restated(stream, stream.contents, {
    ...unmasked,
    ...(samples === 'bilevel' && { ImageMask: undefined, BitsPerComponent: PDFNumber.of(1) }),
    ColorSpace: PDFName.of(samples === 'rgb' ? 'DeviceRGB' : 'DeviceGray'),
    Decode: undefined,
  });
}

async function asOnePagePdf(raster: Raster, { width, height }: Size): Promise<Blob> {
  const document = await newDocument();
  const { context } = document;
  const { dict, contents } = bare(raster);
  const picture = PDFRawStream.of(PDFObjectCopier.for(dict.context, context).copy(dict), contents);
  const { node } = document.addPage([width, height]);
  node.set(PDFName.Resources, context.obj({ XObject: { Picture: context.register(picture) } }));
  node.set(PDFName.Contents, context.register(context.stream(`${width} 0 0 ${height} 0 0 cm /Picture Do`)));
  const parts: BlobPart[] = [];
  for await (const part of pdfParts(document)) parts.push(part as BlobPart);
  return new Blob(parts);
}

/** Undefined unless the picture is a JPEG that a browser shows as a PDF reader does, and has room for. */
function plainJpegOf({ stream, samples, width, height }: Raster): JpegLayout | undefined {
  const layout = layoutOf(stream);
  const isPlain =
    layout?.width === width &&
    layout.height === height &&
    samples === { 1: 'gray', 3: 'rgb' }[layout.components] &&
    !`${valueAt(stream.dict, 'DecodeParms')}`.includes('/ColorTransform 0');
  return isPlain && width * height <= MAX_BROWSER_PIXELS ? layout : undefined;
}

export function decodingPlan(raster: Raster, size: Size): DecodingPlan {
  const layout = plainJpegOf(raster);
  return layout ? browserPlan(layout, size) : pdfiumPlan(raster, size, layoutOf(raster.stream));
}

/** What another worker needs to decode the picture at `size`. PDFium knows every filter and colour space. */
export async function decodable(raster: Raster, size: Size): Promise<Decodable> {
  const layout = plainJpegOf(raster);
  // Without its EXIF and profile, which a browser would apply and a PDF doesn't.
  const jpeg = layout && new Blob(viewsIn(raster.stream.contents, layout.picture) as BlobPart[]);
  return { ...decodingPlan(raster, size), size, file: jpeg ?? (await asOnePagePdf(raster, size)) };
}
