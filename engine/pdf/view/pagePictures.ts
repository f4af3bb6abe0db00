import { attempt, groupBy, range } from 'es-toolkit';

import { asciiAt } from '@/utils/bytes';
import { jpegLayout } from '@/utils/jpegSegments';

import { LARGE_PIXELS, type PagePicture } from './drawingPlan';
import { readFloats, readIntegers, withBytes } from './heap';
import type { Pdfium } from './pdfium';
import type { PdfiumPage } from './PdfiumDocument';

const [IMAGE_OBJECT, FORM_OBJECT] = [3, 5];
const BILEVEL_FILTERS = ['CCITTFaxDecode', 'JBIG2Decode'];

/** One place where an image is drawn. */
interface Placement {
  image: number;
  tilted: boolean;
  grouped: boolean;
}

function isTilted(lib: Pdfium, object: number): boolean {
  const [a, b, c, d] = readFloats(lib, 6, (out) => lib.FPDFPageObj_GetMatrix(object, out)) ?? [1, 0, 0, 1];
  const [level, upended] = [Math.hypot(a, d), Math.hypot(b, c)];
  return Math.min(level, upended) > 1e-4 * Math.max(level, upended);
}

function placementsAmong(lib: Pdfium, objects: number[], form?: { tilted: boolean }): Placement[] {
  return objects.flatMap((object) => {
    const type = lib.FPDFPageObj_GetType(object);
    if (type !== IMAGE_OBJECT && type !== FORM_OBJECT) return [];
    const tilted = form?.tilted || isTilted(lib, object);
    if (type === IMAGE_OBJECT) return { image: object, tilted, grouped: form !== undefined };
    const parts = range(lib.FPDFFormObj_CountObjects(object)).map((index) => lib.FPDFFormObj_GetObject(object, index));
    return placementsAmong(lib, parts, { tilted });
  });
}

function objectsOn({ lib, handle }: PdfiumPage): number[] {
  return range(lib.FPDFPage_CountObjects(handle)).map((index) => lib.FPDFPage_GetObject(handle, index));
}

/** Any form counts, since it may hold outlined letters, or a scan that a pattern paints. */
export function hasPicture(page: PdfiumPage): boolean {
  return objectsOn(page).some((object) => [IMAGE_OBJECT, FORM_OBJECT].includes(page.lib.FPDFPageObj_GetType(object)));
}

function measured(lib: Pdfium, image: number): Pick<PagePicture, 'width' | 'height' | 'storedBytes'> {
  const [width = 0, height = 0] =
    readIntegers(lib, 2, (out) => lib.FPDFImageObj_GetImagePixelSize(image, out, out + 4)) ?? [];
  return { width, height, storedBytes: lib.FPDFImageObj_GetImageDataRaw(image, 0, 0) };
}

function pictureAt(lib: Pdfium, placements: Placement[]): PagePicture {
  const [{ image }] = placements;
  const size = measured(lib, image);
  const filters = range(lib.FPDFImageObj_GetImageFilterCount(image)).map((index) =>
    withBytes(
      lib,
      (out, room) => lib.FPDFImageObj_GetImageFilter(image, index, out, room),
      (name) => asciiAt(name, 0, Math.min(name.length - 1, 20)),
    ),
  );
  const readStored = (out: number, room: number): number => lib.FPDFImageObj_GetImageDataRaw(image, out, room);
  const isLargeJpeg = filters.join() === 'DCTDecode' && size.width * size.height > LARGE_PIXELS;
  const jpeg = isLargeJpeg && withBytes(lib, readStored, (bytes) => attempt(() => jpegLayout(bytes))[1]);
  const bytesPerPixel = filters.some((filter) => BILEVEL_FILTERS.includes(filter)) ? 1 / 8 : 3;
  const [tilted, grouped] = [placements.some((one) => one.tilted), placements.some((one) => one.grouped)];
  return { ...size, filters, bytesPerPixel, jpeg: jpeg || undefined, tilted, grouped };
}

/** Each of the page's pictures once, undecoded. PDFium doesn't show those in annotations, patterns and masks. */
export function picturesOf(page: PdfiumPage): PagePicture[] {
  const all = placementsAmong(page.lib, objectsOn(page));
  const alike = groupBy(all, ({ image }) => Object.values(measured(page.lib, image)).join());
  return Object.values(alike).map((placements) => pictureAt(page.lib, placements));
}
