import { attempt, range, uniqBy } from 'es-toolkit';

import { asciiAt } from '@/utils/bytes';
import { jpegLayout } from '@/utils/jpegSegments';

import { LARGE_PIXELS, type PagePicture } from './drawingPlan';
import { readIntegers, withBytes } from './heap';
import type { Pdfium } from './pdfium';
import type { PdfiumPage } from './PdfiumDocument';

const [IMAGE_OBJECT, FORM_OBJECT] = [3, 5];
const BILEVEL_FILTERS = ['CCITTFaxDecode', 'JBIG2Decode'];

function imagesAmong(lib: Pdfium, objects: number[]): number[] {
  return objects.flatMap((object) => {
    const type = lib.FPDFPageObj_GetType(object);
    if (type !== FORM_OBJECT) return type === IMAGE_OBJECT ? object : [];
    const parts = range(lib.FPDFFormObj_CountObjects(object)).map((index) => lib.FPDFFormObj_GetObject(object, index));
    return imagesAmong(lib, parts);
  });
}

export function imageObjectsOf({ lib, handle }: PdfiumPage): number[] {
  const objects = range(lib.FPDFPage_CountObjects(handle)).map((index) => lib.FPDFPage_GetObject(handle, index));
  return imagesAmong(lib, objects);
}

function pictureOf(lib: Pdfium, image: number): PagePicture {
  const [width = 0, height = 0] =
    readIntegers(lib, 2, (out) => lib.FPDFImageObj_GetImagePixelSize(image, out, out + 4)) ?? [];
  const filters = range(lib.FPDFImageObj_GetImageFilterCount(image)).map((index) =>
    withBytes(
      lib,
      (out, room) => lib.FPDFImageObj_GetImageFilter(image, index, out, room),
      (name) => asciiAt(name, 0, Math.min(name.length - 1, 20)),
    ),
  );
  const readStored = (out: number, room: number): number => lib.FPDFImageObj_GetImageDataRaw(image, out, room);
  const isLargeJpeg = filters.join() === 'DCTDecode' && width * height > LARGE_PIXELS;
  const jpeg = isLargeJpeg && withBytes(lib, readStored, (bytes) => attempt(() => jpegLayout(bytes))[1]);
  const bytesPerPixel = filters.some((filter) => BILEVEL_FILTERS.includes(filter)) ? 1 / 8 : 3;
  return { width, height, filters, bytesPerPixel, jpeg: jpeg || undefined, storedBytes: readStored(0, 0) };
}

/** Each picture on the page, once, without decoding any. */
export function picturesOf(page: PdfiumPage): PagePicture[] {
  const pictures = imageObjectsOf(page).map((image) => pictureOf(page.lib, image));
  return uniqBy(pictures, ({ width, height, storedBytes }) => `${width} ${height} ${storedBytes}`);
}
